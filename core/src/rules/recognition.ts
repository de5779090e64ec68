import moment from 'moment-timezone';
import { POINTS, type PointReason } from './points';
import type { Instant } from './time';

export const BADGE_RULES = ['first_course', 'five_courses', 'perfect_score', 'streak_7'] as const;
export type BadgeRule = (typeof BADGE_RULES)[number];

export const DAILY_FORUM_POINTS = 20;

/** The awards that make a day count towards a streak. */
export const LEARNING_REASONS: readonly PointReason[] = [
  'module_completed',
  'course_completed',
  'assessment_passed',
  'perfect_score',
];

export interface CompanyDay {
  /** YYYY-MM-DD, as is `monday`. */
  date: string;
  monday: string;
}

export function companyDay(now: Instant, zone: string): CompanyDay {
  const day = moment.utc(now).add(moment.tz(now, zone).utcOffset(), 'minutes');
  return { date: day.format('YYYY-MM-DD'), monday: day.isoWeekday(1).format('YYYY-MM-DD') };
}

export const startOfCompanyDay = (now: Instant, zone: string): Instant =>
  moment.tz(now, zone).startOf('day').toISOString();

export const replyEarnsPoints = (forumPointsToday: number): boolean =>
  forumPointsToday + POINTS.forum_answer <= DAILY_FORUM_POINTS;

export interface LearningRecord {
  coursesCompleted: number;
  perfectScores: number;
  streakDays: number;
}

const MEETS: Record<BadgeRule, (record: LearningRecord) => boolean> = {
  first_course: record => record.coursesCompleted >= 1,
  five_courses: record => record.coursesCompleted >= 5,
  perfect_score: record => record.perfectScores >= 1,
  streak_7: record => record.streakDays >= 7,
};

export const badgeRulesMet = (record: LearningRecord): BadgeRule[] =>
  BADGE_RULES.filter(rule => MEETS[rule](record));

export interface RedemptionRefusal {
  code: string;
  message: string;
}

export function whyNotRedeemable(
  balance: number,
  reward: { costPoints: number; stock: number },
): RedemptionRefusal | null {
  if (balance < reward.costPoints) {
    return { code: 'not_enough_points', message: 'Not enough points' };
  }
  return reward.stock > 0 ? null : { code: 'out_of_stock', message: 'Out of stock' };
}
