import type { UserChanges } from '@learning/core/contract/people';
import type { Person } from '@learning/core/contract/views';
import { appLink } from '@learning/core/rules/links';
import { canManage, domainOf } from '@learning/core/rules/people';
import { and, eq, ne } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import { conflict, forbidden, found, invalid, notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { usableAdmin } from './accounts';
import { resolveListValue } from './lists';
import { personColumns } from './members';
import { assertMayReportTo, lockDirectory, newReportNotice } from './reportingLines';
import { searchColumns } from './search';
import { type UserRow, users } from './tables';

/** Locks the directory and then the person, and reads them as they are once both are held. */
export async function lockPerson(tx: Scope, id: string): Promise<UserRow> {
  await lockDirectory(tx);
  const [person] = await tx.db.select().from(users).where(eq(users.id, id)).for('no key update');
  return found(person);
}

/** Sending a value that the person already has is no change, and needs no right to make one. */
const realChanges = (person: UserRow, wanted: UserChanges): UserChanges =>
  Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => person[field as keyof UserChanges] !== value),
  );

function assertMayChangeOwn(person: UserRow, changes: UserChanges): void {
  const own = ['timeZone', 'wantsMail', ...(person.imported ? [] : ['name'])];
  if (Object.keys(changes).some(field => !own.includes(field))) {
    throw forbidden('Only an admin can change this.');
  }
}

async function assertAnotherAdmin(tx: Scope, id: string): Promise<void> {
  if ((await tx.db.$count(users, and(usableAdmin, ne(users.id, id)))) === 0) {
    throw conflict(
      'last_admin',
      'This is the last active admin. Make someone else an admin first.',
    );
  }
}

async function assertAddressFree(tx: Scope, email: string): Promise<void> {
  if (!tx.settings.ALLOWED_DOMAINS.includes(domainOf(email))) {
    throw invalid('email', `Use an address at ${tx.settings.ALLOWED_DOMAINS.join(' or ')}.`);
  }
  if ((await tx.db.$count(users, eq(users.email, email))) > 0) {
    throw invalid('email', 'Someone else has this address.');
  }
}

/** Answers the person as they were, and what really changed. */
export async function changePerson(
  tx: Scope,
  by: Member,
  id: string,
  wanted: UserChanges,
): Promise<{ before: UserRow; changes: UserChanges }> {
  if (by.role !== 'admin' && by.id !== id) {
    throw forbidden('Only an admin can change another person.');
  }
  const before = await lockPerson(tx, id);
  const changes = realChanges(before, wanted);
  if (by.role !== 'admin') {
    assertMayChangeOwn(before, changes);
  }
  if (before.role === 'admin' && (changes.role || changes.active === false)) {
    await assertAnotherAdmin(tx, id);
  }
  if (changes.managerId) {
    await assertMayReportTo(tx, id, changes.managerId);
  }
  if (changes.email) {
    await assertAddressFree(tx, changes.email);
  }
  if (changes.department) {
    changes.department = await resolveListValue(
      tx,
      'departments',
      changes.department,
      'department',
    );
  }
  if (changes.jobRole) {
    changes.jobRole = await resolveListValue(tx, 'jobRoles', changes.jobRole, 'jobRole');
  }

  const after = { ...before, ...changes };
  const wasManager = before.wasManager || (canManage(before) && !canManage(after));
  await tx.db
    .update(users)
    .set({ ...changes, ...searchColumns(after), wasManager })
    .where(eq(users.id, id));
  if (changes.managerId && after.active) {
    await notify(tx, [newReportNotice(changes.managerId, after)]);
  }
  return { before, changes };
}

export async function disownReport(tx: Scope, manager: Member, id: string): Promise<Person> {
  await lockDirectory(tx);
  const [report] = await tx.db
    .update(users)
    .set({ managerId: null })
    .where(and(eq(users.id, id), eq(users.managerId, manager.id)))
    .returning(personColumns);
  if (!report) {
    throw notFound();
  }
  const admins = await tx.db.select({ id: users.id }).from(users).where(usableAdmin);
  await notify(tx, [
    {
      userId: id,
      kind: 'manager_declined',
      title: `${manager.name} is not listed as your manager any more`,
      body: 'The training team will set your manager. Until then they decide your nominations.',
      link: appLink('profile'),
    },
    ...admins
      .filter(admin => admin.id !== manager.id && admin.id !== id)
      .map(admin => ({
        userId: admin.id,
        kind: 'needs_manager',
        title: `${report.name} needs a manager`,
        body: `${manager.name} answered “Not my report”.`,
        link: appLink('adminPerson', id),
      })),
  ]);
  return report;
}
