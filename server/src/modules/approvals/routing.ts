import type { WorkflowStep } from '@learning/core/rules/approval';
import { type SQL, sql } from 'drizzle-orm';
import { opaque, preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { approverOf, NOW } from './holding';
import { type Held, heldAfter } from './notices';

/** The ways a request reaches an approver. Callers hold `lockForRouting` or `lockAllRouting`. */

export const IDS = opaque('ids', 'uuid[]');
const STEPS = sql`${sql.placeholder('steps')}::jsonb`;
const REASSIGNED_TO = sql`${sql.placeholder('approverId')}::uuid`;

const insertRequest = preparedSql<Held>(
  heldAfter(sql`
    insert into approval_requests
      (id, user_id, course_id, steps, step, approver_id, waiting_since, held_since)
    select e.id, e.user_id, e.course_id, ${STEPS}, 1,
      ${approverOf(sql`e.user_id`, sql`(${STEPS} -> 0)`)}, e.nominated_at, e.nominated_at
    from enrollments e where e.id = ${sql.placeholder('id')}
    returning *`),
);

export const openRequest = (tx: Scope, id: string, steps: WorkflowStep[]): Promise<Held[]> =>
  insertRequest(tx, { id, steps: JSON.stringify(steps), now: tx.now });

const sendTo = (steps: SQL, step: SQL, reassignedTo = sql`null::uuid`) =>
  preparedSql<Held>(
    heldAfter(sql`
      update approval_requests r set steps = ${steps}, step = ${step}, reassigned_to = ${reassignedTo},
        approver_id = ${approverOf(sql`r.user_id`, sql`(${steps} -> (${step} - 1))`, reassignedTo)},
        waiting_since = ${NOW}, held_since = ${NOW}, reminded = false, admins_told = false
      where r.id = any(${IDS}) and r.open
      returning r.*`),
  );

const sendToNextStep = sendTo(sql`r.steps`, sql`r.step + 1`);
const sendToFirstStep = sendTo(STEPS, sql`1`);
const sendToPerson = sendTo(sql`r.steps`, sql`r.step`, REASSIGNED_TO);

export const advanceRequests = async (tx: Scope, ids: string[]): Promise<Held[]> =>
  ids.length > 0 ? sendToNextStep(tx, { ids, now: tx.now }) : [];

export const restartRequests = (tx: Scope, ids: string[], steps: WorkflowStep[]): Promise<Held[]> =>
  sendToFirstStep(tx, { ids, steps: JSON.stringify(steps), now: tx.now });

export const reassignRequest = (tx: Scope, id: string, approverId: string): Promise<Held[]> =>
  sendToPerson(tx, { ids: [id], approverId, now: tx.now });
