import type {
  Cancellation,
  SavedSession,
  Session,
  SessionChange,
  SessionPreview,
} from '@learning/core/contract/sessions';
import { placeOf } from '@learning/core/rules/calendarEvent';
import { appLink } from '@learning/core/rules/links';
import { nextSessionReminder } from '@learning/core/rules/reminders';
import { and, desc, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { crowdOf, type Participant, participantsOf } from './audience';
import { assertMayHost, assertRoomHolds, doubleBookings } from './checkPlan';
import { searchTextOf, tellHost } from './createSessions';
import { readSession } from './findSessions';
import { momentSpeller } from './momentSpeller';
import { lockSeating, moveWaitlists } from './seats';
import { changedSpan, followingSpan } from './sessionTimes';
import { bookings, type SessionRow, sessions } from './tables';

const idsOf = (rows: { id: string }[]): string[] => rows.map(row => row.id);

/** A session, then the later dates of its series if asked for. They stay locked for `tx`. */
async function lockDates(tx: Scope, id: string, following: boolean): Promise<SessionRow[]> {
  await lockSeating(tx);
  const { seriesId, startAt } = found(
    (await tx.db.select().from(sessions).where(eq(sessions.id, id)))[0],
  );
  const later =
    following && seriesId
      ? and(
          eq(sessions.seriesId, seriesId),
          gt(sessions.startAt, startAt),
          isNull(sessions.cancelledAt),
        )
      : undefined;
  return tx.db
    .select()
    .from(sessions)
    .where(or(eq(sessions.id, id), later))
    .orderBy(sessions.startAt)
    .for('no key update');
}

interface Edit {
  before: SessionRow;
  after: SessionRow;
}

const DETAILS = [
  'title',
  'description',
  'type',
  'roomName',
  'hostId',
  'capacity',
  'bookingRequired',
] as const;

const retimed = ({ before, after }: Edit): boolean =>
  before.startAt !== after.startAt || before.endAt !== after.endAt;

const moved = (edit: Edit): boolean =>
  retimed(edit) ||
  edit.before.type !== edit.after.type ||
  edit.before.roomName !== edit.after.roomName;

/** It leaves the calendars of everyone who has not booked. */
const closed = ({ before, after }: Edit): boolean =>
  after.bookingRequired && !before.bookingRequired;

async function assertSeatsKept(tx: Scope, rows: SessionRow[], capacity: number): Promise<void> {
  const taken = sql<number>`count(*)`;
  const [fullest] = await tx.db
    .select({ taken })
    .from(bookings)
    .where(and(inArray(bookings.sessionId, idsOf(rows)), eq(bookings.status, 'booked')))
    .groupBy(bookings.sessionId)
    .orderBy(desc(taken))
    .limit(1);
  if (fullest && fullest.taken > capacity) {
    throw invalid(
      'capacity',
      `${fullest.taken} seats are taken. Capacity cannot be lower than that.`,
    );
  }
}

/** Later dates take only what this change alters, and so keep their own exceptions. */
async function planEdits(tx: Scope, id: string, change: SessionChange): Promise<Edit[]> {
  const rows = await lockDates(tx, id, change.following);
  const edited = found(rows[0]);
  if (edited.cancelledAt) {
    throw conflict('cancelled', 'This session was cancelled, so it cannot be changed.');
  }
  if (change.version !== undefined && change.version !== edited.version) {
    throw conflict(
      'stale',
      'Someone else changed this session. Open it again to see their changes.',
    );
  }
  const given = { ...change, roomName: change.roomName === '' ? null : change.roomName };
  const details: Partial<SessionRow> = Object.fromEntries(
    DETAILS.filter(key => given[key] !== undefined && given[key] !== edited[key]).map(key => [
      key,
      given[key],
    ]),
  );
  await assertMayHost(tx, details.hostId);
  if (details.capacity) {
    await assertSeatsKept(tx, rows, details.capacity);
  }
  const span = changedSpan(edited, change);
  const newTimes =
    span.timeZone !== edited.timeZone || retimed({ before: edited, after: { ...edited, ...span } });

  return rows.map(before => {
    const times = newTimes && (before === edited ? span : followingSpan(before, edited, span));
    const after = { ...before, ...details, ...times };
    if (details.type ?? details.capacity) {
      assertRoomHolds(after);
    }
    if (after.startAt !== before.startAt) {
      after.nextReminderAt = nextSessionReminder(after.startAt, tx.now);
    }
    return { before, after: { ...after, searchText: searchTextOf(after) } };
  });
}

/** Correcting the record of a session that is over concerns nobody. */
const toldOfEdits = (tx: Scope, edits: Edit[]): Promise<Participant[]> =>
  participantsOf(
    tx,
    edits
      .filter(edit => moved(edit) || closed(edit))
      .filter(({ before, after }) => before.endAt > tx.now || after.endAt > tx.now)
      .map(edit => edit.before.id),
  );

const toldOfCancelling = (tx: Scope, rows: SessionRow[]): Promise<Participant[]> =>
  participantsOf(tx, idsOf(rows.filter(row => !row.cancelledAt && row.endAt > tx.now)));

export const previewChange = (
  scope: Scope,
  id: string,
  change: SessionChange,
): Promise<SessionPreview> =>
  scope.transact(async tx => {
    const edits = await planEdits(tx, id, change);
    const dates = edits.map(edit => edit.after);
    return {
      dates,
      told: crowdOf(await toldOfEdits(tx, edits)),
      doubleBookings: await doubleBookings(tx, dates),
    };
  });

const saveEdits = preparedSql(sql`
  update sessions set title = new.title, description = new.description, type = new.type,
    start_at = new."startAt", end_at = new."endAt", time_zone = new."timeZone",
    room_name = new."roomName", host_id = new."hostId", capacity = new.capacity,
    booking_required = new."bookingRequired", next_reminder_at = new."nextReminderAt",
    search_text = new."searchText", version = version + 1
  from json_to_recordset(${sql.placeholder('rows')}::json) as new(
    id uuid, title text, description text, type text, "startAt" timestamptz, "endAt" timestamptz,
    "timeZone" text, "roomName" text, "hostId" uuid, capacity int, "bookingRequired" boolean,
    "nextReminderAt" timestamptz, "searchText" text)
  where sessions.id = new.id`);

const LATER_TOO = 'This also applies to the later dates of the series.';
const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

async function announceEdits(tx: Scope, edits: Edit[], told: Participant[]): Promise<void> {
  const byId = new Map(edits.map(edit => [edit.before.id, edit]));
  const spell = momentSpeller();
  await notify(
    tx,
    told.map(person => {
      const edit = found(byId.get(person.sessionId));
      const { before, after } = edit;
      const zone = person.timeZone ?? after.timeZone;
      return {
        userId: person.id,
        kind: moved(edit) ? 'session_moved' : 'session_changed',
        title: `${moved(edit) ? 'Session moved' : 'Booking now needed'}: ${after.title}`,
        body: sentences(
          `Now ${spell(after.startAt, zone)} · ${placeOf(after)}.`,
          before.startAt !== after.startAt && `It was ${spell(before.startAt, zone)}.`,
          before.startAt === after.startAt &&
            retimed(edit) &&
            `It now ends ${spell(after.endAt, zone)}.`,
          closed(edit) && 'It stays on your calendar only if you book a seat.',
          edit !== edits.at(-1) && LATER_TOO,
        ),
        link: appLink('session', after.id),
        mail: true,
      };
    }),
  );
}

export const changeSession = (
  scope: Scope,
  admin: Member,
  id: string,
  change: SessionChange,
): Promise<SavedSession> =>
  scope.transact(async tx => {
    const edits = await planEdits(tx, id, change);
    const rows = edits.map(edit => edit.after);
    const told = await toldOfEdits(tx, edits);
    await saveEdits(tx, { rows: JSON.stringify(rows) });
    await announceEdits(tx, edits, told);
    const { before, after } = found(edits[0]);
    if (after.hostId !== before.hostId) {
      await tellHost(tx, admin, after);
    }
    await moveWaitlists(tx, idsOf(rows), idsOf(told));
    return {
      ...(await readSession(tx, admin, id)),
      doubleBookings: await doubleBookings(tx, rows),
    };
  });

export const previewCancel = (
  scope: Scope,
  id: string,
  following: boolean,
): Promise<SessionPreview> =>
  scope.transact(async tx => {
    const dates = await lockDates(tx, id, following);
    return { dates, told: crowdOf(await toldOfCancelling(tx, dates)), doubleBookings: [] };
  });

/** Cancelling again changes nothing and tells nobody. */
export const cancelSession = (
  scope: Scope,
  admin: Member,
  id: string,
  { reason, following }: Cancellation,
): Promise<Session> =>
  scope.transact(async tx => {
    const rows = await lockDates(tx, id, following);
    const told = await toldOfCancelling(tx, rows);
    await tx.db
      .update(sessions)
      .set({
        cancelledAt: tx.now,
        cancelReason: reason || null,
        nextReminderAt: null,
        version: sql`${sessions.version} + 1`,
      })
      .where(and(inArray(sessions.id, idsOf(rows)), isNull(sessions.cancelledAt)));

    const byId = new Map(rows.map(row => [row.id, row]));
    const spell = momentSpeller();
    await notify(
      tx,
      told.map(person => {
        const session = found(byId.get(person.sessionId));
        return {
          userId: person.id,
          kind: 'session_cancelled',
          title: `Session cancelled: ${session.title}`,
          body: sentences(
            `It was to be on ${spell(session.startAt, person.timeZone ?? session.timeZone)}.`,
            session !== rows.at(-1) && LATER_TOO,
            reason && `Reason: ${reason}`,
          ),
          link: appLink('session', session.id),
          mail: true,
        };
      }),
    );
    await moveWaitlists(tx, [], idsOf(told));
    return readSession(tx, admin, id);
  });
