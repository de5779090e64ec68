import { POINTS, type PointReason } from '@learning/core/rules/points';
import {
  badgeRulesMet,
  companyDay,
  LEARNING_REASONS,
  type LearningRecord,
} from '@learning/core/rules/recognition';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { awardBadges } from './awardBadges';

export interface Award {
  reason: PointReason;
  /** The module, course, reply or survey that earned it. An assessment's awards use its course. */
  sourceId: string;
  /** What that is called, for the points history. */
  title: string;
}

export interface PaidAward {
  reason: PointReason;
  amount: number;
}

const person = sql`${sql.placeholder('userId')}::uuid`;
const now = sql`${sql.placeholder('now')}::timestamptz`;
const today = sql`${sql.placeholder('date')}::date`;
const monday = sql`${sql.placeholder('monday')}::date`;

// The badge counts are taken only when this payment adds to them. A statement does not see the
// rows that it inserts, hence the sum of two counts.
const payAwards = preparedSql<PaidAward & LearningRecord>(sql`
  with paid as (
    insert into point_events (user_id, reason, source_id, title, amount, at)
    select ${person}, reason, "sourceId", title, amount, ${now}
    from json_to_recordset(${sql.placeholder('awards')}::json)
      as award(reason text, "sourceId" uuid, title text, amount integer)
    on conflict do nothing
    returning reason, amount
  ), gain as (
    select sum(amount) as total,
      bool_or(reason = any(${sql.placeholder('learningReasons')}::text[])) as learned,
      count(*) filter (where reason = 'course_completed') as courses,
      count(*) filter (where reason = 'perfect_score') as perfect
    from paid
  ), standing as (
    update users set
      points = points + total,
      earned_points = earned_points + total,
      last_earned_at = greatest(last_earned_at, ${now}),
      week_points = case
        when points_week = ${monday} then week_points + total
        when points_week > ${monday} then week_points
        else total end,
      points_week = greatest(points_week, ${monday}),
      streak_days = case
        when not learned or last_learned_on >= ${today} then streak_days
        when last_learned_on = ${today} - 1 then streak_days + 1
        else 1 end,
      last_learned_on = greatest(last_learned_on, case when learned then ${today} end)
    from gain
    where id = ${person} and total is not null
    returning
      case when learned then streak_days else 0 end as "streakDays",
      perfect as "perfectScores",
      case when courses = 0 then 0 else courses + (
        select count(*) from point_events where user_id = ${person} and reason = 'course_completed'
      ) end as "coursesCompleted"
  )
  select * from paid, standing`);

/**
 * Pays each award once for each person and source, and answers those that were new. It keeps the
 * leaderboard's totals and gives any badge that the payment earns. The caller holds `lockLearner`.
 */
export async function awardPoints(
  tx: Scope,
  userId: string,
  awards: Award[],
): Promise<PaidAward[]> {
  if (awards.length === 0) {
    return [];
  }
  const paid = await payAwards(tx, {
    userId,
    now: tx.now,
    ...companyDay(tx.now, tx.settings.TIME_ZONE),
    learningReasons: LEARNING_REASONS,
    awards: JSON.stringify(awards.map(award => ({ ...award, amount: POINTS[award.reason] }))),
  });
  await awardBadges(tx, userId, paid[0] ? badgeRulesMet(paid[0]) : []);
  return paid.map(({ reason, amount }) => ({ reason, amount }));
}
