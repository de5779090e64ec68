import { signInRoutes } from '@learning/core/contract/signIn';
import { eq, lte } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { endSignIns } from './devices';
import { signIns, signInTrips } from './tables';
import { issueToken } from './tokens';
import { finishTrip, redeemCode, startTrip } from './trips';

export const signInModule: ServerModule = {
  endpoints: [
    handle(signInRoutes.start, async ({ scope, query: { state, ...app }, reply }) =>
      reply.redirect(await startTrip(scope, { ...app, appState: state }, reply.log)),
    ),
    handle(signInRoutes.callback, async ({ scope, request, reply }) =>
      reply.redirect(
        await finishTrip(
          scope,
          new URL(request.url, scope.settings.PUBLIC_URL).searchParams,
          reply.log,
        ),
      ),
    ),
    handle(signInRoutes.createSession, async ({ scope, body: { code, codeVerifier, ...device } }) =>
      issueToken(scope, await redeemCode(scope, code, codeVerifier), device),
    ),
    handle(signInRoutes.endSession, async ({ scope, caller }) => {
      await endSignIns(scope, eq(signIns.tokenHash, caller.tokenHash));
      return { ok: true as const };
    }),
  ],
  timedWork: [
    {
      name: 'forget-expired-sign-ins',
      schedule: '0 * * * *',
      async run(scope) {
        await endSignIns(scope, lte(signIns.expiresAt, scope.now));
        await scope.db.delete(signInTrips).where(lte(signInTrips.expiresAt, scope.now));
      },
    },
  ],
};
