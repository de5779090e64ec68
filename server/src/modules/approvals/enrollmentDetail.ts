import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { isOpen, retryAt } from '@learning/core/rules/nomination';
import { toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assertMaySee } from '../people/members';
import { actingFor, isEscalated, principals } from './holding';
import { logEntryJson, readLogEntry } from './log';
import { planJson, readPlan, type StoredPlan } from './plannedSteps';
import {
  courseJson,
  holderJson,
  instantOrNull,
  learnerJson,
  named,
  namedSteps,
  type StoredHolder,
} from './requestRows';

type Row = Omit<EnrollmentDetail, 'ahead' | 'retryAt' | 'mayWithdraw'> & {
  holder: StoredHolder | null;
  later: StoredPlan;
  /** The viewer holds its step, or did when it closed. */
  wasAsked: boolean;
};

const selectDetail = preparedSql<Row>(sql`
  with recursive ${principals}
  select e.id, e.user_id as "userId", e.course_id as "courseId", e.status, e.source, e.note, e.latest,
    e.progress_pct as "progressPct", e.completed_module_ids as "completedModuleIds",
    e.nominated_at as "nominatedAt", e.decided_by as "decidedBy", e.reject_reason as "rejectReason",
    e.completed_at as "completedAt", e.ended_at as "endedAt", e.due_at as "dueAt",
    ${learnerJson} as learner, ${courseJson} as course, ${named('e.nominated_by')} as "nominatedBy",
    ${namedSteps(sql`r.steps`)} as steps,
    case when r.open then r.step end as step,
    case when r.open then r.held_since end as "heldSince",
    case when r.open then ${holderJson} end as holder,
    ${planJson(
      sql`e.user_id`,
      sql`case when r.open then jsonb_path_query_array(
        r.steps, '$[*] ? (@.order > $step)', jsonb_build_object('step', r.step)) end`,
    )} as later,
    coalesce(r.open and ${isEscalated}, false) as escalated,
    coalesce(r.open and ${actingFor} is not null, false) as "mayDecide",
    r.id is not null and ${actingFor} is not null as "wasAsked",
    (select coalesce(json_agg(${logEntryJson} order by l.seq), '[]')
      from approval_log l where l.enrollment_id = e.id) as log
  from enrollments e
  join users learner on learner.id = e.user_id
  join courses c on c.id = e.course_id
  left join approval_requests r on r.id = e.id
  where e.id = ${sql.placeholder('id')}`);

/** An admin's assignment can be ended only by an admin other than its learner. */
export const mayWithdraw = (
  viewer: Member,
  { userId, source }: Pick<EnrollmentDetail, 'userId' | 'source'>,
): boolean => (viewer.id === userId ? source !== 'admin' : viewer.role === 'admin');

/** For the learner, managers above them, admins, and anyone whom the request has been put to. */
export async function enrollmentDetail(
  scope: Scope,
  viewer: Member,
  id: string,
): Promise<EnrollmentDetail> {
  const [stored] = await selectDetail(scope, { id, viewerId: viewer.id, now: scope.now });
  const { holder, later, wasAsked, ...row } = found(stored);
  const tookPart = row.log.some(entry =>
    [entry.by, entry.onBehalfOf, entry.to].some(person => person?.id === viewer.id),
  );
  if (!wasAsked && !tookPart) {
    await assertMaySee(scope, viewer, row.userId);
  }
  const open = row.steps.find(step => step.order === row.step);
  const endedAt = instantOrNull(row.endedAt);
  return {
    ...row,
    nominatedAt: toInstant(row.nominatedAt),
    completedAt: instantOrNull(row.completedAt),
    dueAt: instantOrNull(row.dueAt),
    heldSince: instantOrNull(row.heldSince),
    endedAt,
    retryAt: retryAt({ status: row.status, endedAt }),
    ahead: open && holder ? readPlan([{ ...open, holder }, ...later]) : [],
    log: row.log.map(readLogEntry),
    mayWithdraw: isOpen(row.status) && mayWithdraw(viewer, row),
  };
}
