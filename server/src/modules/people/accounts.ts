import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Identity } from '../../platform/identity';
import { conflict, forbidden } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { lockLearner } from './members';
import { lockDirectory } from './reportingLines';
import { searchColumns } from './search';
import { type UserRow, users } from './tables';

/** An imported admin who has never registered cannot act, and so does not count. */
export const usableAdmin = and(
  eq(users.role, 'admin'),
  eq(users.active, true),
  isNotNull(users.registeredAt),
);

interface Match {
  /** The person whom this identity is, or may claim. */
  person: UserRow | undefined;
  /** Whether someone else has the identity's address. */
  addressTaken: boolean;
}

/** Finds who an identity is, and refuses one that may not sign in. It writes nothing. */
export async function matchIdentity(scope: Scope, identity: Identity): Promise<Match> {
  const { issuer, subject, email, emailVerified } = identity;
  const rows = await scope.db
    .select()
    .from(users)
    .where(or(and(eq(users.issuer, issuer), eq(users.subject, subject)), eq(users.email, email)));
  const own = rows.find(row => row.issuer === issuer && row.subject === subject);
  const holder = rows.find(row => row !== own);

  if (!own && holder?.issuer) {
    throw conflict(
      'email_taken',
      `${email} already belongs to another company account here. Ask your training team.`,
    );
  }
  if (!own && holder && !emailVerified) {
    throw forbidden(
      `Your company's sign-in did not confirm that ${email} is yours. Ask your training team.`,
      'email_unverified',
    );
  }
  const person = own ?? holder;
  if (person?.active === false) {
    throw forbidden('This account has been deactivated. Ask your training team.', 'deactivated');
  }
  return { person, addressTaken: !!own && !!holder };
}

const needsLinking = ({ person, addressTaken }: Match, identity: Identity): boolean =>
  !!person &&
  (!person.issuer || (person.email !== identity.email && identity.emailVerified && !addressTaken));

/**
 * Claims an imported person, or follows a changed address. Answers the person, if there is one,
 * locked so that a deactivation cannot miss this sign-in.
 */
export async function linkIdentity(tx: Scope, identity: Identity): Promise<UserRow | undefined> {
  const seen = await matchIdentity(tx, identity);
  if (!seen.person) {
    return undefined;
  }
  // An ordinary sign-in must not wait for a long import.
  if (needsLinking(seen, identity)) {
    await lockDirectory(tx);
  }
  await lockLearner(tx, seen.person.id);
  const match = await matchIdentity(tx, identity);
  const { person } = match;
  if (!person || !needsLinking(match, identity)) {
    return person;
  }
  const { issuer, subject, email } = identity;
  const changes = { issuer, subject, email, ...searchColumns({ ...person, email }) };
  await tx.db.update(users).set(changes).where(eq(users.id, person.id));
  return { ...person, ...changes };
}

export const isFirstAdmin = ({ settings }: Scope, identity: Identity): boolean =>
  identity.emailVerified && settings.ADMIN_EMAILS.includes(identity.email);

/** The way in for a company whose first admin registered before their address could be verified. */
export async function appointFirstAdmin(
  tx: Scope,
  identity: Identity,
  person: UserRow,
): Promise<void> {
  if (
    person.role !== 'admin' &&
    isFirstAdmin(tx, identity) &&
    (await tx.db.$count(users, usableAdmin)) === 0
  ) {
    await tx.db.update(users).set({ role: 'admin' }).where(eq(users.id, person.id));
  }
}
