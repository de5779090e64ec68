import { SIGN_IN_RETURN } from '@learning/core/contract/signIn';
import { MINUTE, shift } from '@learning/core/rules/time';
import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Identity } from '../../platform/identity';
import { Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { digest, newSecret } from '../../platform/secrets';
import { signInTrips } from './tables';

const TIME_AT_PROVIDER = 30 * MINUTE;
const CODE_LIFETIME = 2 * MINUTE;
const EXPIRED = 'That sign-in took too long or was already used. Sign in again.';

type AppRequest = Pick<typeof signInTrips.$inferSelect, 'client' | 'appState' | 'codeChallenge'>;

type ProviderError = Error & { error?: string; error_description?: string; cause?: Error };

const backToApp = (client: AppRequest['client'], answer: Record<string, string>): string =>
  `${SIGN_IN_RETURN[client]}?${new URLSearchParams(answer)}`;

/** The app's address with the reason for a refusal. Any other error is a fault of ours. */
function backWithRefusal(app: AppRequest, error: unknown, log: FastifyBaseLogger): string {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  if (error.cause instanceof Error) {
    // Only these fields, since the rest of the provider's answer can hold tokens.
    const { message, error: code, error_description: detail, cause } = error.cause as ProviderError;
    log.warn(
      { reason: message, code, detail: detail ?? cause?.message },
      'A sign-in failed at the provider',
    );
  }
  return backToApp(app.client, { state: app.appState, error: error.code, message: error.message });
}

/** Answers the address of the provider's sign-in page. */
export async function startTrip(
  scope: Scope,
  app: AppRequest,
  log: FastifyBaseLogger,
): Promise<string> {
  const trip = { state: newSecret(), verifier: newSecret() };
  await scope.db
    .insert(signInTrips)
    .values({ ...app, ...trip, expiresAt: shift(scope.now, TIME_AT_PROVIDER) });
  return scope.identity.signInUrl(trip).catch((error: unknown) => backWithRefusal(app, error, log));
}

/** Answers the app's address, carrying a one-time code or the reason that there is none. */
export async function finishTrip(
  scope: Scope,
  answer: URLSearchParams,
  log: FastifyBaseLogger,
): Promise<string> {
  const isTrip = eq(signInTrips.state, answer.get('state') ?? '');
  const [trip] = await scope.db.select().from(signInTrips).where(isTrip);
  if (!trip) {
    return backToApp('web', { error: 'expired', message: EXPIRED });
  }
  try {
    if (trip.codeHash || trip.expiresAt <= scope.now) {
      throw new Refusal(400, 'expired', EXPIRED);
    }
    const identity = await scope.identity.identify(answer, trip);
    const code = newSecret();
    await scope.db
      .update(signInTrips)
      .set({ identity, codeHash: digest(code), expiresAt: shift(scope.now, CODE_LIFETIME) })
      .where(and(isTrip, isNull(signInTrips.codeHash)));
    return backToApp(trip.client, { state: trip.appState, code });
  } catch (error) {
    return backWithRefusal(trip, error, log);
  }
}

/** A code works once, and only for the app that holds the verifier it was bound to. */
export async function redeemCode(
  scope: Scope,
  code: string,
  codeVerifier: string,
): Promise<Identity> {
  const [trip] = await scope.db
    .delete(signInTrips)
    .where(eq(signInTrips.codeHash, digest(code)))
    .returning();
  if (
    !trip?.identity ||
    trip.expiresAt <= scope.now ||
    trip.codeChallenge !== digest(codeVerifier)
  ) {
    throw new Refusal(400, 'expired', EXPIRED);
  }
  return trip.identity;
}
