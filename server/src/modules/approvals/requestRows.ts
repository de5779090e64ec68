import type { Holder, Request } from '@learning/core/contract/requestViews';
import type { ApproverType } from '@learning/core/rules/approval';
import { type Instant, toInstant } from '@learning/core/rules/time';
import { type SQL, sql } from 'drizzle-orm';
import { holders, isEscalated } from './holding';

/** Pieces of queries over a request `r`, its enrollment `e`, its `learner` and its course `c`. */

export const named = (id: string): SQL =>
  sql.raw(`(select json_build_object('id', n.id, 'name', n.name) from users n where n.id = ${id})`);

export const learnerJson = sql`json_build_object(
  'id', learner.id, 'name', learner.name, 'department', learner.department, 'jobRole', learner.job_role)`;

export const courseJson = sql`json_build_object(
  'id', c.id, 'title', c.title, 'durationMin', c.duration_min, 'kpiTags', c.kpi_tags)`;

/** Stored steps as `stepView`s. */
export const namedSteps = (steps: SQL): SQL => sql`(
  select coalesce(jsonb_agg(s.step || jsonb_strip_nulls(jsonb_build_object('approverName',
    (select n.name from users n where n.id = (s.step ->> 'approverId')::uuid))) order by s.place), '[]')
  from jsonb_array_elements(${steps}) with ordinality s(step, place))`;

export const requestColumns = sql`
  r.id, e.status, e.note, e.nominated_at as "nominatedAt", r.step, r.held_since as "heldSince",
  r.open and ${isEscalated} as escalated, ${namedSteps(sql`r.steps`)} as steps,
  ${learnerJson} as learner, ${courseJson} as course`;

export const requestJoins = sql`
  join enrollments e on e.id = r.id
  join users learner on learner.id = r.user_id
  join courses c on c.id = r.course_id`;

export const instantOrNull = (stored: string | null): Instant | null => stored && toInstant(stored);

export const readRequest = <Row extends Request>(row: Row): Row => ({
  ...row,
  nominatedAt: toInstant(row.nominatedAt),
  heldSince: toInstant(row.heldSince),
});

export type StoredHolder = Omit<Holder, 'note'>;

export const holderJson = sql`(
  select json_build_object(
    'approver', ${named('r.approver_id')},
    'delegate', ${named('last_delegate')},
    'canBeDecided', anyone)
  from (
    select count(*) > 0 as anyone, (array_agg(h.id order by cardinality(h.path) desc)
      filter (where h.for_approver and cardinality(h.path) > 1))[1] as last_delegate
    from ${holders} h) found)`;

const WHY_ADMINS: Record<ApproverType, string | null> = {
  manager: 'There is no manager to decide this step, so it goes to the admins.',
  managers_manager: 'There is no manager’s manager to decide this step, so it goes to the admins.',
  person: 'The named approver can’t decide this step, so it goes to the admins.',
  admin: null,
};

const NOBODY =
  'Nobody may approve their own nomination, and there is no other admin. It waits until there is one, or until it is reassigned.';

export function readHolder(holder: StoredHolder, approverType: ApproverType = 'admin'): Holder {
  const rerouted = holder.approver ? null : WHY_ADMINS[approverType];
  return { ...holder, note: holder.canBeDecided ? rerouted : NOBODY };
}
