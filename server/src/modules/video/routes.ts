import type { Session } from '@learning/core/contract/sessions';
import { type Admission, SIGNALLING_PATH, videoRoutes } from '@learning/core/contract/video';
import { joinWindow } from '@learning/core/rules/sessions';
import type { Instant } from '@learning/core/rules/time';
import { handle, type Member } from '../../platform/http/endpoint';
import { conflict } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { recordAttendance } from '../sessions/attendance';
import { readOpenSession } from '../sessions/findSessions';
import { Room } from './Room';
import { serveSignalling } from './signalling';
import { iceServersFor } from './turn';

const CLOSED = {
  early: 'The room opens 10 minutes before the session starts.',
  over: 'This session has ended.',
};

function assertRoomOpen(session: Session, now: Instant): void {
  if (session.type !== 'virtual') {
    throw conflict('in_person', 'This session is in person. Scan its code to check in.');
  }
  if (session.cancelledAt) {
    throw conflict('cancelled', 'This session was cancelled.');
  }
  const window = joinWindow(session, now);
  if (window !== 'open') {
    throw conflict('outside_window', CLOSED[window]);
  }
}

/** Rooms live in this process's memory, beside the connections that they describe. */
export function videoModule(): ServerModule {
  const rooms = new Map<string, Room>();

  function openRoom(name: string, now: Instant): Room {
    rooms.forEach((room, key) => room.isFinished(now) && rooms.delete(key));
    const room = rooms.get(name) ?? new Room();
    rooms.set(name, room);
    return room;
  }

  async function join(scope: Scope, user: Member, id: string): Promise<Admission> {
    const session = await readOpenSession(scope, user, id);
    assertRoomOpen(session, scope.now);
    const roomName = `session-${session.id}`;
    const ticket = openRoom(roomName, scope.now).admit(session, user, scope.now);
    if (!session.attendedAt) {
      await recordAttendance(scope, session, { userId: user.id, method: 'video_join' });
    }
    const origin = scope.settings.PUBLIC_URL.replace(/^http/, 'ws');
    return {
      sessionId: session.id,
      roomName,
      signalling: { url: `${origin}${SIGNALLING_PATH}/${roomName}`, ticket },
      iceServers: iceServersFor(scope.settings, user.id, session.endAt),
    };
  }

  return {
    plugin: (app, { clock }) => serveSignalling(app, rooms, clock),
    endpoints: [
      handle(videoRoutes.join, ({ scope, user, params }) => join(scope, user, params.id)),
      handle(videoRoutes.status, ({ scope: { settings } }) => ({
        turnConfigured: Boolean(settings.TURN_URLS && settings.TURN_SECRET),
      })),
    ],
  };
}
