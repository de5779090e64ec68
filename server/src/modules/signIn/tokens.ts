import { type SignIn, WORK_ACCOUNT_ONLY } from '@learning/core/contract/signIn';
import { domainOf } from '@learning/core/rules/people';
import { DAY, shift } from '@learning/core/rules/time';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Authenticate } from '../../platform/http/endpoint';
import type { Identity } from '../../platform/identity';
import { forbidden, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { digest, newSecret } from '../../platform/secrets';
import { appointFirstAdmin, linkIdentity } from '../people/accounts';
import { memberColumns, toUser } from '../people/members';
import { users } from '../people/tables';
import { syncDevices } from './devices';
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

export async function issueToken(
  scope: Scope,
  identity: Identity,
  device: { deviceId?: string; pushToken?: string } = {},
): Promise<SignIn> {
  const { ALLOWED_DOMAINS, SIGN_IN_DAYS } = scope.settings;
  if (!ALLOWED_DOMAINS.includes(domainOf(identity.email))) {
    throw forbidden(WORK_ACCOUNT_ONLY, 'unknown_domain');
  }
  const token = newSecret();
  return scope.transact(async tx => {
    const person = await linkIdentity(tx, identity);
    await tx.db.insert(signIns).values({
      ...identity,
      ...device,
      tokenHash: digest(token),
      expiresAt: shift(tx.now, SIGN_IN_DAYS * DAY),
    });
    if (!person?.registeredAt) {
      return { token, user: null };
    }
    await appointFirstAdmin(tx, identity, person);
    await syncDevices(tx, [person]);
    return { token, user: toUser(tx, found((await authenticate(tx, token))?.user)) };
  });
}
