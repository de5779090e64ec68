import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { recomputeCourse } from '../progress/recomputeCourse';
import { settleEnrollment } from '../progress/settleEnrollment';
import { NOW } from './holding';
import { IDS } from './routing';

interface Activated {
  userId: string;
  courseId: string;
  completedModuleIds: string[];
}

const MAX_SETTLED_SINGLY = 200;

/** Work kept from an earlier enrollment is measured against the course as it is now. */
export async function resumeKeptWork(tx: Scope, activated: Activated[]): Promise<void> {
  const rejoined = activated.filter(place => place.completedModuleIds.length > 0);
  if (rejoined.length > MAX_SETTLED_SINGLY) {
    for (const courseId of new Set(rejoined.map(place => place.courseId))) {
      await recomputeCourse(tx, courseId);
    }
    return;
  }
  for (const { userId, courseId } of rejoined) {
    await settleEnrollment(tx, userId, courseId);
  }
}

type Ending =
  | { status: 'active'; decidedBy: string }
  | { status: 'rejected'; decidedBy: string; reason: string | null }
  | { status: 'withdrawn' };

const STATUS = sql`${sql.placeholder('status')}::text`;

const closeOpen = sql`update approval_requests set open = false where id = any(${IDS}) and open`;

// The request is closed first, as rerouting locks it first.
const endPending = preparedSql<Activated>(sql`
  with closed as (${closeOpen} returning id)
  update enrollments set status = ${STATUS},
    decided_by = ${sql.placeholder('decidedBy')}::uuid,
    reject_reason = ${sql.placeholder('reason')}::text,
    activated_at = case when ${STATUS} = 'active' then ${NOW} end,
    ended_at = case when ${STATUS} <> 'active' then ${NOW} end
  where id = any(array(select id from closed))
  returning user_id as "userId", course_id as "courseId", completed_module_ids as "completedModuleIds"`);

/** Ends open requests and gives their enrollments the outcome. The caller holds the learners. */
export async function closeRequests(tx: Scope, ids: string[], ending: Ending): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const ended = await endPending(tx, {
    ids,
    decidedBy: null,
    reason: null,
    ...ending,
    now: tx.now,
  });
  if (ending.status === 'active') {
    await resumeKeptWork(tx, ended);
  }
}
