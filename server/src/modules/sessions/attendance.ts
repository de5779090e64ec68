import { createHmac } from 'node:crypto';
import {
  ALREADY_MARKED,
  type Attendance,
  type AttendanceMethod,
} from '@learning/core/contract/attendance';
import type { SessionType } from '@learning/core/contract/sessions';
import {
  attendanceCode,
  CODE_PROBLEMS,
  codeProblem,
  slotAt,
} from '@learning/core/rules/attendanceCode';
import { checkInWindow, type Span } from '@learning/core/rules/sessions';
import { sql } from 'drizzle-orm';
import { prepared, preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found, invalid, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { sameSecret } from '../../platform/secrets';
import { recordActivity } from '../activity/recordActivity';
import { openTo } from './audience';
import { assertEnrolled, clashColumns } from './findSessions';
import { attendance } from './tables';

interface Door extends Span {
  id: string;
  title: string;
  type: SessionType;
  qrSecret: string;
  cancelled: boolean;
  enrolled: boolean;
}

const userId = sql`${sql.placeholder('userId')}::uuid`;

const findDoor = preparedSql<Door>(sql`
  select ${clashColumns}, s.type, s.qr_secret as "qrSecret", s.cancelled_at is not null as cancelled,
    ${openTo(userId)} and exists (select from users where id = ${userId} and active) as enrolled
  from sessions s where s.id = ${sql.placeholder('id')}`);

const readDoor = async (scope: Scope, id: string, personId: string): Promise<Door> =>
  found((await findDoor(scope, { id, userId: personId }))[0]);

const codeOf = ({ id, qrSecret }: Door, slot: number): string =>
  attendanceCode(id, slot, message => createHmac('sha256', qrSecret).update(message).digest('hex'));

function assertHeld({ cancelled }: Door): void {
  if (cancelled) {
    throw conflict('cancelled', 'This session was cancelled.');
  }
}

export async function currentCode(scope: Scope, admin: Member, id: string): Promise<string> {
  const door = await readDoor(scope, id, admin.id);
  assertHeld(door);
  if (door.type === 'virtual') {
    throw conflict('virtual', 'A virtual session has no code. Joining its room marks attendance.');
  }
  return codeOf(door, slotAt(scope.now));
}

const insertAttendance = prepared(db =>
  db
    .insert(attendance)
    .values({
      sessionId: sql.placeholder('sessionId'),
      userId: sql.placeholder('userId'),
      method: sql.placeholder('method'),
      at: sql.placeholder('at'),
      markedBy: sql.placeholder('markedBy'),
      reason: sql.placeholder('reason'),
    })
    .onConflictDoNothing()
    .returning(),
);

interface Arrival {
  userId: string;
  method: AttendanceMethod;
  markedBy?: string;
  reason?: string;
}

/**
 * Answers null if they were marked before. It locks nothing that another person needs, so a whole
 * hall can scan at once; who came over capacity is worked out when the roster is read.
 */
export const recordAttendance = (
  scope: Scope,
  session: { id: string; title: string },
  arrival: Arrival,
): Promise<Attendance | null> =>
  scope.transact(async tx => {
    const [row] = await insertAttendance(tx, {
      markedBy: null,
      reason: null,
      ...arrival,
      sessionId: session.id,
      at: tx.now,
    });
    if (row) {
      await recordActivity(tx, [
        { userId: row.userId, type: 'session_attended', refId: session.id, title: session.title },
      ]);
    }
    return row ?? null;
  });

async function recordFirstAttendance(
  scope: Scope,
  door: Door,
  arrival: Arrival,
): Promise<Attendance> {
  const recorded = await recordAttendance(scope, door, arrival);
  if (!recorded) {
    throw conflict('already_marked', ALREADY_MARKED);
  }
  return recorded;
}

const NOT_OPEN_YET = 'Check-in opens 15 minutes before the session starts.';

export async function checkIn(
  scope: Scope,
  user: Member,
  { sessionId, payload }: { sessionId: string; payload: string },
): Promise<Attendance> {
  const door = await readDoor(scope, sessionId, user.id);
  const isGenuine = (slot: number) => sameSecret(payload, codeOf(door, slot));
  const problem = codeProblem(payload, sessionId, isGenuine, scope.now);
  if (problem) {
    throw new Refusal(400, problem, CODE_PROBLEMS[problem]);
  }
  assertHeld(door);
  const window = checkInWindow(door, scope.now);
  if (window !== 'open') {
    throw conflict('outside_window', window === 'early' ? NOT_OPEN_YET : 'This session has ended.');
  }
  assertEnrolled(door);
  return recordFirstAttendance(scope, door, { userId: user.id, method: 'qr' });
}

export async function markByHand(
  scope: Scope,
  admin: Member,
  id: string,
  mark: { userId: string; reason: string },
): Promise<Attendance> {
  const door = await readDoor(scope, id, mark.userId);
  assertHeld(door);
  if (checkInWindow(door, scope.now) === 'early') {
    throw conflict('outside_window', NOT_OPEN_YET);
  }
  if (!door.enrolled) {
    throw invalid(
      'userId',
      'This session is not open to that person. Enroll them in its course first.',
    );
  }
  return recordFirstAttendance(scope, door, { ...mark, method: 'manual', markedBy: admin.id });
}
