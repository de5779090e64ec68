import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { NOW } from './holding';
import { IDS } from './routing';

type Ending =
  | { status: 'active'; decidedBy: string }
  | { status: 'rejected'; decidedBy: string; reason: string | null }
  | { status: 'withdrawn' };

const STATUS = sql`${sql.placeholder('status')}::text`;

const endPending = preparedSql<{ userId: string; courseId: string; rejoined: boolean }>(sql`
  with closed as (update approval_requests set open = false where id = any(${IDS}) and open)
  update enrollments e set status = ${STATUS},
    decided_by = ${sql.placeholder('decidedBy')}::uuid,
    reject_reason = ${sql.placeholder('reason')}::text,
    activated_at = case when ${STATUS} = 'active' then ${NOW} end,
    ended_at = case when ${STATUS} <> 'active' then ${NOW} end
  where id = any(${IDS}) and status = 'pending_approval'
  returning user_id as "userId", course_id as "courseId",
    cardinality(completed_module_ids) > 0 as rejoined`);

/** Ends open requests and gives their enrollments the outcome. The caller holds the learners. */
export async function closeRequests(tx: Scope, ids: string[], ending: Ending): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await endPending(tx, { ids, decidedBy: null, reason: null, ...ending, now: tx.now });
}
