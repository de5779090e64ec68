import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { type Notice, notify } from '../notifications/notify';
import { closeRequests } from './closeRequests';
import { approverOf, NOW } from './holding';
import { lockAllRouting } from './locks';
import { writeLog } from './log';
import { type Held, heldAfter, holderNotices, learnerNotice, nowWith } from './notices';

const PERSON = sql`${sql.placeholder('personId')}::uuid`;

/** Whether a change to one person can alter what `approverOf` gives for `r`. */
const dependsOnPerson = sql`(${PERSON} is null
  or ${PERSON} in (r.user_id, r.approver_id, r.reassigned_to)
  or r.user_id in (select id from users where manager_id = ${PERSON})
  or (r.approver_id is null and r.steps -> (r.step - 1) ->> 'approverType' <> 'admin'))`;

const selectOfLeavers = preparedSql<{ id: string; step: number }>(sql`
  select r.id, r.step from approval_requests r
  where r.open and r.user_id in (select id from users where not active)`);

const moveMisplaced = preparedSql<Held>(
  heldAfter(sql`
    update approval_requests moved
    set approver_id = due.approver_id, held_since = ${NOW}, reminded = false
    from (
      select r.id, r.approver_id as stored,
        ${approverOf(sql`r.user_id`, sql`(r.steps -> (r.step - 1))`, sql`r.reassigned_to`)} as approver_id
      from approval_requests r where r.open and ${dependsOnPerson} offset 0) due
    where moved.id = due.id and moved.open and due.approver_id is distinct from due.stored
    returning moved.*`),
);

// Only an admin's own request can have nobody to decide it: when there is no second admin.
const selectOfAdmins = preparedSql<Held>(
  heldAfter(sql`
    select r.* from approval_requests r
    where r.open and r.approver_id is null
      and r.user_id in (select id from users where role = 'admin')
      and not exists (
        select from users other join notifications told on told.user_id = other.id
        where other.role = 'admin' and other.active and other.id <> r.user_id
          and told.kind = 'approval_requested' and told.at >= r.held_since)`),
);

async function withdrawLeavers(tx: Scope): Promise<void> {
  const requests = await selectOfLeavers(tx);
  await closeRequests(
    tx,
    requests.map(({ id }) => id),
    { status: 'withdrawn' },
  );
  await writeLog(
    tx,
    requests.map(({ id, step }) => ({
      enrollmentId: id,
      action: 'withdrawn',
      step,
      comment: 'The account was deactivated.',
    })),
  );
}

export const movedNotices = (moved: Held[]): Notice[] => [
  ...holderNotices('approval_requested', moved),
  ...moved.map(request =>
    learnerNotice(request, 'nomination_moved', 'Your nomination has moved', nowWith(request)),
  ),
];

/**
 * Gives every open request to its approver as of now, and tells those concerned. Call it in the
 * transaction that changes anyone's manager, role or `active`, after the change. Naming the one
 * person who changed only makes it quicker.
 */
export async function rerouteOpenRequests(
  tx: Scope,
  personId: string | null = null,
): Promise<void> {
  await lockAllRouting(tx);
  await withdrawLeavers(tx);
  const moved = await moveMisplaced(tx, { personId, now: tx.now });
  await writeLog(
    tx,
    moved.map(({ id, step, approverId }) => ({
      enrollmentId: id,
      action: 'moved',
      step,
      toId: approverId,
    })),
  );
  await notify(tx, movedNotices(moved));
  await notify(tx, holderNotices('approval_requested', await selectOfAdmins(tx, { now: tx.now })));
}
