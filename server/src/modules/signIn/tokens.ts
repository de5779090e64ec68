import { type SignIn, WORK_ACCOUNT_ONLY } from '@learning/core/contract/signIn';
import { DAY, shift } from '@learning/core/rules/time';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Authenticate } from '../../platform/http/endpoint';
import type { Identity } from '../../platform/identity';
import { forbidden } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { digest, newSecret } from '../../platform/secrets';
import { memberColumns, toUser } from '../people/members';
import { users } from '../people/tables';
import { signIns } from './tables';

const findCaller = prepared(db =>
  db
    .select({
      tokenHash: signIns.tokenHash,
      identity: {
        issuer: signIns.issuer,
        subject: signIns.subject,
        email: signIns.email,
        emailVerified: signIns.emailVerified,
        name: signIns.name,
      },
      user: memberColumns,
    })
    .from(signIns)
    .leftJoin(
      users,
      and(
        eq(users.issuer, signIns.issuer),
        eq(users.subject, signIns.subject),
        isNotNull(users.registeredAt),
      ),
    )
    .where(
      and(
        eq(signIns.tokenHash, sql.placeholder('tokenHash')),
        gt(signIns.expiresAt, sql.placeholder('now')),
      ),
    ),
);

export const authenticate: Authenticate = async (scope, token) => {
  const [caller] = await findCaller(scope, { tokenHash: digest(token), now: scope.now });
  return caller?.user?.active === false ? undefined : caller;
};

export async function issueToken(scope: Scope, identity: Identity): Promise<SignIn> {
  const { ALLOWED_DOMAINS, SIGN_IN_DAYS } = scope.settings;
  if (!ALLOWED_DOMAINS.includes(identity.email.slice(identity.email.lastIndexOf('@') + 1))) {
    throw forbidden(WORK_ACCOUNT_ONLY, 'unknown_domain');
  }
  const token = newSecret();
  return scope.transact(async tx => {
    await tx.db
      .insert(signIns)
      .values({
        ...identity,
        tokenHash: digest(token),
        expiresAt: shift(tx.now, SIGN_IN_DAYS * DAY),
      });
    const caller = await authenticate(tx, token);
    if (!caller) {
      throw forbidden('This account has been deactivated. Ask your training team.', 'deactivated');
    }
    return { token, user: caller.user && toUser(tx, caller.user) };
  });
}
