import { POINTS, type PointReason } from '@learning/core/rules/points';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';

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

const payAwards = preparedSql<PaidAward>(sql`
  with paid as (
    insert into point_events (user_id, reason, source_id, title, amount, at)
    select ${sql.placeholder('userId')}::uuid, reason, "sourceId", title, amount, ${sql.placeholder('now')}::timestamptz
    from json_to_recordset(${sql.placeholder('awards')}::json)
      as award(reason text, "sourceId" uuid, title text, amount integer)
    on conflict do nothing
    returning reason, amount
  ), balance as (
    update users set points = points + (select sum(amount) from paid)
    where id = ${sql.placeholder('userId')}::uuid and exists (select from paid)
  )
  select reason, amount from paid`);

/** Pays each award once for each person and source, and answers those that were new. */
export async function awardPoints(
  tx: Scope,
  userId: string,
  awards: Award[],
): Promise<PaidAward[]> {
  const priced = awards.map(award => ({ ...award, amount: POINTS[award.reason] }));
  return awards.length > 0
    ? payAwards(tx, { userId, now: tx.now, awards: JSON.stringify(priced) })
    : [];
}
