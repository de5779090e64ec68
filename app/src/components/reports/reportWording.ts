import type { ActivityType } from '@learning/core/contract/activity';
import type { ActivityReport, CourseReport, CourseSummary } from '@learning/core/contract/reports';
import type { Tone } from '../../config/theme';
import { formatDuration } from '../../services/dates';
import type { IconName } from '../Icon';

const GROUPS = {
  Courses: { icon: 'school', tone: 'brand' },
  Modules: { icon: 'book-open-variant', tone: 'success' },
  Attempts: { icon: 'clipboard-text', tone: 'pending' },
  Sessions: { icon: 'calendar', tone: 'info' },
  Other: { icon: 'account-group', tone: 'accent' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

const EVENTS: Record<ActivityType, [label: string, group: keyof typeof GROUPS]> = {
  registered: ['Registered', 'Other'],
  nominated: ['Nominated', 'Courses'],
  assigned: ['Was assigned a course', 'Courses'],
  approved: ['Nomination approved', 'Courses'],
  rejected: ['Nomination rejected', 'Courses'],
  withdrew: ['Withdrew', 'Courses'],
  course_completed: ['Completed a course', 'Courses'],
  course_failed: ['Failed a course', 'Courses'],
  course_reviewed: ['Reviewed a course', 'Courses'],
  module_completed: ['Completed a module', 'Modules'],
  assessment_submitted: ['Submitted an assessment', 'Attempts'],
  session_booked: ['Booked a session', 'Sessions'],
  session_attended: ['Attended a session', 'Sessions'],
  forum_asked: ['Asked in the forum', 'Other'],
  forum_replied: ['Replied in the forum', 'Other'],
  survey_answered: ['Answered a survey', 'Other'],
  document_shared: ['Shared a document', 'Other'],
  badge_earned: ['Earned a badge', 'Other'],
  reward_redeemed: ['Redeemed a reward', 'Other'],
};

export interface Figure<Value = string | number> {
  label: string;
  value: Value;
  icon: IconName;
  tone: Tone;
}

export function eventLook(type: ActivityType): Omit<Figure, 'value'> {
  const [label, group] = EVENTS[type];
  return { label, ...GROUPS[group] };
}

export const activityFigures = (totals: ActivityReport['totals']): Figure<number>[] =>
  Object.entries(GROUPS).map(([label, look]) => ({
    label,
    ...look,
    value: totals.reduce(
      (sum, { type, count }) => sum + (EVENTS[type][1] === label ? count : 0),
      0,
    ),
  }));

const percent = (score: number | null): string => (score === null ? '–' : `${score}%`);

export const courseFigures = (course: CourseSummary): Figure[] => [
  {
    label: 'Modules done',
    value: `${course.modulesDone} of ${course.moduleCount}`,
    ...GROUPS.Modules,
  },
  {
    label: 'Time spent',
    value: formatDuration(Math.ceil(course.timeSpentSec / 60)),
    icon: 'clock-outline',
    tone: 'info',
  },
  { label: 'Attempts', value: course.attempts, ...GROUPS.Attempts },
  { label: 'Best score', value: percent(course.bestScore), icon: 'trophy', tone: 'brand' },
];

export function resultLook({ status, score, passMark }: CourseReport['results'][number]): {
  label: string;
  tone: Tone;
} {
  if (status !== 'graded' || score === null) return { label: 'Being marked', tone: 'pending' };
  return score >= passMark
    ? { label: `Passed, ${percent(score)}`, tone: 'success' }
    : { label: `Not passed, ${percent(score)}`, tone: 'danger' };
}
