import type { Delegation, DelegationInput } from '@learning/core/contract/delegations';
import { id, instant, type PageQuery } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import { closesCircle, type Handover } from '@learning/core/rules/approval';
import { appLink } from '@learning/core/rules/links';
import { and, eq, gt, lte, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import moment from 'moment-timezone';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, found, invalid, notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { type Notice, notify } from '../notifications/notify';
import { users } from '../people/tables';
import { countToApprove } from './inbox';
import { lockAllRouting } from './locks';
import { writeLog } from './log';
import { delegations } from './tables';

const approver = alias(users, 'approver');
const delegate = alias(users, 'delegate');

const notOver = (scope: Scope): SQL => gt(delegations.endsAt, scope.now);

const selectDelegations = (scope: Scope, which: SQL | undefined) =>
  scope.db
    .select({
      id: delegations.id,
      approver: { id: approver.id, name: approver.name },
      delegate: { id: delegate.id, name: delegate.name, active: delegate.active },
      startsOn: delegations.startsOn,
      endsOn: delegations.endsOn,
      startsAt: delegations.startsAt,
      reason: delegations.reason,
      begun: sql<boolean>`${lte(delegations.startsAt, scope.now)}`,
    })
    .from(delegations)
    .innerJoin(approver, eq(approver.id, delegations.approverId))
    .innerJoin(delegate, eq(delegate.id, delegations.delegateId))
    .where(and(notOver(scope), which))
    .orderBy(delegations.startsAt, delegations.id);

export async function listDelegations(
  scope: Scope,
  viewer: Member,
  { cursor, limit }: PageQuery,
): Promise<Page<Delegation>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await selectDelegations(
    scope,
    and(
      viewer.role === 'admin'
        ? undefined
        : or(eq(approver.id, viewer.id), eq(delegate.id, viewer.id)),
      after &&
        sql`(${delegations.startsAt}, ${delegations.id}) > (${after[0]}::timestamptz, ${after[1]}::uuid)`,
    ),
  ).limit(limit + 1);
  return toPage(rows, limit, row => [row.startsAt, row.id]);
}

const showDay = (day: string): string => moment(day).format('D MMMM YYYY');
const span = ({ startsOn, endsOn }: Delegation): string =>
  `from ${showDay(startsOn)} to ${showDay(endsOn)}`;

const notice = (userId: string, title: string, body: string): Notice => ({
  userId,
  kind: 'delegation',
  title,
  body,
  link: appLink('delegations'),
  mail: true,
});

const toOthers = (actor: Member, delegation: Delegation, title: string, body: string): Notice[] =>
  [delegation.approver, delegation.delegate]
    .filter(person => person.id !== actor.id)
    .map(person => notice(person.id, title, body));

/** Tells each delegate whose first day has come, once, what is waiting for them. */
export async function announceDelegations(tx: Scope): Promise<void> {
  const due = and(not(delegations.announced), lte(delegations.startsAt, tx.now), notOver(tx));
  const notices: Notice[] = [];
  for (const begun of await selectDelegations(tx, due)) {
    const waiting = await countToApprove(tx, begun.delegate);
    const body = `This runs ${span(begun)}. Requests waiting for you: ${waiting}.`;
    notices.push({
      ...notice(begun.delegate.id, `You now decide for ${begun.approver.name}`, body),
      link: appLink('approvals'),
    });
  }
  await tx.db.update(delegations).set({ announced: true }).where(due);
  await notify(tx, notices);
}

export async function assertActive(scope: Scope, userId: string, field: string): Promise<void> {
  if ((await scope.db.$count(users, and(eq(users.id, userId), users.active))) === 0) {
    throw invalid(field, 'Choose someone whose account is active.');
  }
}

async function assertAllowed(tx: Scope, added: Handover): Promise<void> {
  if (added.delegateId === added.approverId) {
    throw invalid('delegateId', 'Nobody can delegate to themselves. Choose a colleague.');
  }
  if (added.endsAt <= tx.now) {
    throw invalid('endsOn', 'Choose a last day that has not passed.');
  }
  await assertActive(tx, added.approverId, 'approverId');
  await assertActive(tx, added.delegateId, 'delegateId');
  const overlapping = (await tx.db.select().from(delegations).where(notOver(tx))).filter(
    other => other.startsAt < added.endsAt && added.startsAt < other.endsAt,
  );
  if (overlapping.some(other => other.approverId === added.approverId)) {
    throw invalid('startsOn', 'These days overlap another delegation. End that one first.');
  }
  if (closesCircle(added, overlapping)) {
    throw invalid(
      'delegateId',
      'This would go in a circle: their approvals are delegated back on these days.',
    );
  }
}

export const createDelegation = (
  scope: Scope,
  actor: Member,
  input: DelegationInput,
): Promise<Delegation> =>
  scope.transact(async tx => {
    const approverId = input.approverId ?? actor.id;
    if (approverId !== actor.id && actor.role !== 'admin') {
      throw forbidden('Only an admin can delegate someone else’s approvals.');
    }
    const midnight = (day: string) => moment.tz(day, tx.settings.TIME_ZONE);
    const added = {
      ...input,
      approverId,
      reason: input.reason || null,
      startsAt: midnight(input.startsOn).toISOString(),
      endsAt: midnight(input.endsOn).add(1, 'day').startOf('day').toISOString(),
    };
    // Two delegations made at once could each pass the checks and together close a circle.
    await lockAllRouting(tx);
    await assertAllowed(tx, added);
    const [row] = await tx.db.insert(delegations).values(added).returning({ id: delegations.id });
    const saved = found((await selectDelegations(tx, eq(delegations.id, found(row).id)))[0]);
    await writeLog(tx, [
      {
        action: 'delegated',
        byId: actor.id,
        onBehalfOfId: approverId,
        toId: input.delegateId,
        comment: `${saved.startsOn} to ${saved.endsOn}${saved.reason ? `: ${saved.reason}` : ''}`,
      },
    ]);
    const body = `${saved.delegate.name} decides for ${saved.approver.name} ${span(saved)}.`;
    const told = toOthers(actor, saved, `${actor.name} delegated approvals`, body);
    await notify(
      tx,
      told.filter(({ userId }) => !saved.begun || userId !== saved.delegate.id),
    );
    await announceDelegations(tx);
    return saved;
  });

export const endDelegation = (scope: Scope, actor: Member, delegationId: string): Promise<void> =>
  scope.transact(async tx => {
    await lockAllRouting(tx);
    const [ended] = await selectDelegations(tx, eq(delegations.id, delegationId));
    if (!ended || (ended.approver.id !== actor.id && actor.role !== 'admin')) {
      throw notFound();
    }
    await tx.db.update(delegations).set({ endsAt: tx.now }).where(eq(delegations.id, ended.id));
    await writeLog(tx, [
      {
        action: 'delegation_ended',
        byId: actor.id,
        onBehalfOfId: ended.approver.id,
        toId: ended.delegate.id,
        comment: `It was to run ${span(ended)}.`,
      },
    ]);
    const body = `${ended.delegate.name} no longer decides for ${ended.approver.name}.`;
    await notify(tx, toOthers(actor, ended, `${actor.name} ended a delegation`, body));
  });
