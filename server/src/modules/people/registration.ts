import {
  REGISTRATION_FIELDS,
  type RegistrationForm,
  type RegistrationInput,
} from '@learning/core/contract/people';
import { eq } from 'drizzle-orm';
import type { Identity } from '../../platform/identity';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { notify } from '../notifications/notify';
import { isFirstAdmin, linkIdentity, matchIdentity } from './accounts';
import { resolveListValue } from './lists';
import { personColumns, toUser } from './members';
import { assertMayReportTo, lockDirectory, newReportNotice } from './reportingLines';
import { searchColumns } from './search';
import { type UserRow, users } from './tables';

export async function registrationForm(
  scope: Scope,
  identity: Identity,
): Promise<RegistrationForm> {
  const { person } = await matchIdentity(scope, identity);
  const [manager = null] = person?.managerId
    ? await scope.db.select(personColumns).from(users).where(eq(users.id, person.managerId))
    : [];
  return {
    email: identity.email,
    name: person?.name ?? identity.name,
    department: person?.department ?? '',
    jobRole: person?.jobRole ?? '',
    manager,
    locked: REGISTRATION_FIELDS.filter(field => person?.[field]),
    user: person?.registeredAt ? toUser(scope, person) : null,
  };
}

/** What an import filled in wins over the form. Someone already registered is left as they are. */
export async function register(
  tx: Scope,
  identity: Identity,
  form: RegistrationInput,
): Promise<{ known: UserRow | undefined; user: UserRow }> {
  await lockDirectory(tx);
  const known = await linkIdentity(tx, identity);
  if (known?.registeredAt) {
    return { known, user: known };
  }
  if (!known?.managerId && form.managerId) {
    await assertMayReportTo(tx, known?.id, form.managerId);
  }
  const profile = {
    email: known?.email ?? identity.email,
    name: known?.name || form.name,
    department:
      known?.department ||
      (await resolveListValue(tx, 'departments', form.department, 'department')),
    jobRole: known?.jobRole || (await resolveListValue(tx, 'jobRoles', form.jobRole, 'jobRole')),
    managerId: known?.managerId ?? form.managerId,
    role: isFirstAdmin(tx, identity) ? 'admin' : (known?.role ?? 'learner'),
    registeredAt: tx.now,
  };
  const values = { ...profile, ...searchColumns(profile) };
  const [saved] = await tx.db
    .insert(users)
    .values({ ...values, issuer: identity.issuer, subject: identity.subject, createdAt: tx.now })
    .onConflictDoUpdate({ target: [users.issuer, users.subject], set: values })
    .returning();
  const user = found(saved);

  await recordActivity(tx, [
    { userId: user.id, type: 'registered', refId: user.id, title: user.name },
  ]);
  await notify(tx, user.managerId ? [newReportNotice(user.managerId, user)] : []);
  return { known, user };
}
