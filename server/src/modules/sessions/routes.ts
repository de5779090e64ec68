import { attendanceRoutes } from '@learning/core/contract/attendance';
import { type Booking, bookingRoutes, sessionRoutes } from '@learning/core/contract/sessions';
import { nextSlotAt } from '@learning/core/rules/attendanceCode';
import { handle, type Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { checkIn, currentCode, markByHand } from './attendance';
import { cancelSession, changeSession, previewCancel, previewChange } from './changeSessions';
import { createSession, previewNewSession } from './createSessions';
import { clashesWith, listSessions, readSession } from './findSessions';
import { headcount, listRoster, sendRoster } from './roster';
import { book, cancelBooking, releaseLapsedSeats } from './seats';

async function readBooking(scope: Scope, user: Member, sessionId: string): Promise<Booking> {
  const session = await readSession(scope, user, sessionId);
  return {
    ...found(session.booking),
    sessionId,
    userId: user.id,
    clashes: await clashesWith(scope, user, session),
  };
}

export const sessionsModule: ServerModule = {
  endpoints: [
    handle(sessionRoutes.list, ({ scope, user, query }) => listSessions(scope, user, query)),
    handle(sessionRoutes.get, async ({ scope, user, params }) => {
      const session = await readSession(scope, user, params.id);
      return { ...session, clashes: await clashesWith(scope, user, session) };
    }),
    handle(sessionRoutes.previewNew, ({ scope, body }) => previewNewSession(scope, body)),
    handle(sessionRoutes.create, ({ scope, user, body }) => createSession(scope, user, body)),
    handle(sessionRoutes.previewChange, ({ scope, params, body }) =>
      previewChange(scope, params.id, body),
    ),
    handle(sessionRoutes.change, ({ scope, user, params, body }) =>
      changeSession(scope, user, params.id, body),
    ),
    handle(sessionRoutes.previewCancel, ({ scope, params, query }) =>
      previewCancel(scope, params.id, query.following),
    ),
    handle(sessionRoutes.cancel, ({ scope, user, params, body }) =>
      cancelSession(scope, user, params.id, body),
    ),

    handle(bookingRoutes.book, async ({ scope, user, params }) => {
      await book(scope, user, params.id);
      return readBooking(scope, user, params.id);
    }),
    handle(bookingRoutes.get, ({ scope, user, params }) => readBooking(scope, user, params.id)),
    handle(bookingRoutes.cancel, async ({ scope, user, params }) => {
      await readSession(scope, user, params.id);
      await cancelBooking(scope, user, params.id);
      return { ok: true as const };
    }),

    handle(attendanceRoutes.code, async ({ scope, user, params }) => ({
      payload: await currentCode(scope, user, params.id),
      rotatesAt: nextSlotAt(scope.now),
    })),
    handle(attendanceRoutes.checkIn, ({ scope, user, body }) => checkIn(scope, user, body)),
    handle(attendanceRoutes.mark, ({ scope, user, params, body }) =>
      markByHand(scope, user, params.id, body),
    ),
    handle(attendanceRoutes.headcount, async ({ scope, params }) =>
      found(await headcount(scope, params.id)),
    ),
    handle(attendanceRoutes.roster, async ({ scope, user, params, query }) => {
      await readSession(scope, user, params.id);
      return listRoster(scope, params.id, query);
    }),
    handle(attendanceRoutes.exportRoster, async ({ scope, user, params, reply }) =>
      sendRoster(scope, reply, await readSession(scope, user, params.id)),
    ),
  ],
  timedWork: [{ name: 'release-lapsed-seats', schedule: '*/10 * * * *', run: releaseLapsedSeats }],
};
