import { randomUUID } from 'node:crypto';
import type { NewSession, SavedSession, SessionPreview } from '@learning/core/contract/sessions';
import { appLink } from '@learning/core/rules/links';
import { nextSessionReminder } from '@learning/core/rules/reminders';
import { fold } from '@learning/core/rules/search';
import { spellMoment } from '@learning/core/rules/wallClock';
import { eq } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import { found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { newSecret } from '../../platform/secrets';
import { courses } from '../catalog/tables';
import { notify } from '../notifications/notify';
import { crowdOf } from './audience';
import { assertMayHost, assertRoomHolds, doubleBookings } from './checkPlan';
import { readSession } from './findSessions';
import { resolveSpan, seriesDates } from './sessionTimes';
import { type SessionRow, sessions } from './tables';

export const searchTextOf = (session: Pick<SessionRow, 'title' | 'roomName'>): string =>
  fold(`${session.title} ${session.roomName ?? ''}`);

async function plan(scope: Scope, input: NewSession): Promise<SessionRow[]> {
  const { repeat, title, type, capacity, courseId = null, hostId = null } = input;
  const first = resolveSpan(input.startAt, input.endAt, input.timeZone ?? scope.settings.TIME_ZONE);
  const dates = repeat ? seriesDates(first, repeat) : [first];
  assertRoomHolds(input);
  await assertMayHost(scope, hostId);
  if (courseId && (await scope.db.$count(courses, eq(courses.id, courseId))) === 0) {
    throw invalid('courseId', 'Choose a course from the list.');
  }
  const roomName = input.roomName || null;
  const shared = {
    courseId,
    seriesId: dates.length > 1 ? randomUUID() : null,
    title,
    description: input.description ?? '',
    type,
    roomName,
    hostId,
    capacity,
    bookingRequired: input.bookingRequired ?? false,
    cancelledAt: null,
    cancelReason: null,
    searchText: searchTextOf({ title, roomName }),
    version: 1,
  };
  return dates.map(date => ({
    ...shared,
    ...date,
    id: randomUUID(),
    qrSecret: newSecret(),
    nextReminderAt: nextSessionReminder(date.startAt, scope.now),
  }));
}

export async function previewNewSession(scope: Scope, input: NewSession): Promise<SessionPreview> {
  const dates = await plan(scope, input);
  return { dates, told: crowdOf([]), doubleBookings: await doubleBookings(scope, dates) };
}

export async function tellHost(tx: Scope, admin: Member, session: SessionRow): Promise<void> {
  if (session.hostId && session.hostId !== admin.id) {
    await notify(tx, [
      {
        userId: session.hostId,
        kind: 'session_hosting',
        title: `You are hosting: ${session.title}`,
        body: `${admin.name} made you its host. It starts on ${spellMoment(session.startAt, session.timeZone)}.`,
        link: appLink('session', session.id),
        mail: true,
      },
    ]);
  }
}

export async function createSession(
  scope: Scope,
  admin: Member,
  input: NewSession,
): Promise<SavedSession> {
  const rows = await plan(scope, input);
  const first = found(rows[0]);
  await scope.transact(async tx => {
    await tx.db.insert(sessions).values(rows);
    await tellHost(tx, admin, first);
  });
  return {
    ...(await readSession(scope, admin, first.id)),
    doubleBookings: await doubleBookings(scope, rows),
  };
}
