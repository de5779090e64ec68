import * as fields from '@learning/core/contract/fields';
import type { Clash, Session, sessionRoutes } from '@learning/core/contract/sessions';
import type { Page } from '@learning/core/contract/views';
import { MAX_SESSION_DAYS, type Span } from '@learning/core/rules/sessions';
import { DAY, shift } from '@learning/core/rules/time';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { likePatterns } from '../../platform/database/search';
import { isoText, preparedSql, queryRows } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { heldDuring, openTo, sessionsOf } from './audience';

const MAX_CLASHES = sql`20`;
const userId = sql`${sql.placeholder('userId')}::uuid`;

export const countBookings = (status: 'booked' | 'waitlisted'): SQL => sql`(
  select count(*)::int from bookings where session_id = s.id and status = ${sql.raw(`'${status}'`)})`;

/** The columns of a `Clash`. */
export const clashColumns = sql`
  s.id, s.title, ${isoText(sql`s.start_at`)} as "startAt", ${isoText(sql`s.end_at`)} as "endAt"`;

/** A draft course's sessions are as hidden as the course. */
const selectSessions = (viewerId: SQL, isAdmin: SQL): SQL => sql`
  select ${clashColumns}, s.course_id as "courseId", courses.title as "courseTitle",
    s.series_id as "seriesId", s.description, s.type, s.time_zone as "timeZone",
    s.room_name as "roomName", s.host_id as "hostId", s.capacity, s.version,
    (select name from users where id = s.host_id) as "hostName",
    s.booking_required as "bookingRequired", s.cancel_reason as "cancelReason",
    ${isoText(sql`s.cancelled_at`)} as "cancelledAt",
    s.capacity - ${countBookings('booked')} as "seatsLeft",
    ${countBookings('waitlisted')} as waiting,
    ${openTo(viewerId)} as enrolled,
    (select json_build_object('status', mine.status, 'position', case
        when mine.status = 'waitlisted' then (
          select count(*) from bookings
          where session_id = s.id and status = 'waitlisted' and seq <= mine.seq) end)
      from bookings mine where session_id = s.id and user_id = ${viewerId}) as booking,
    (select ${isoText(sql`at`)} from attendance
      where session_id = s.id and user_id = ${viewerId}) as "attendedAt"
  from sessions s left join courses on courses.id = s.course_id
  where (${isAdmin} or courses.published or ${openTo(viewerId)})`;

const findSession = preparedSql<Session>(sql`
  ${selectSessions(userId, sql`${sql.placeholder('isAdmin')}::boolean`)}
  and s.id = ${sql.placeholder('id')}`);

export const readSession = async (scope: Scope, viewer: Member, id: string): Promise<Session> =>
  found((await findSession(scope, { id, userId: viewer.id, isAdmin: viewer.role === 'admin' }))[0]);

export function assertEnrolled({ enrolled }: { enrolled: boolean }): void {
  if (!enrolled) {
    throw forbidden("Only people enrolled in this session's course can take part.", 'not_enrolled');
  }
}

/** A session that the caller may take part in. Anyone else is refused. */
export async function readOpenSession(scope: Scope, user: Member, id: string): Promise<Session> {
  const session = await readSession(scope, user, id);
  assertEnrolled(session);
  return session;
}

const cursorKey = z.tuple([fields.instant, fields.id]);

export async function listSessions(
  scope: Scope,
  viewer: Member,
  { courseId, past, q, cursor, limit }: z.output<typeof sessionRoutes.list.query>,
): Promise<Page<Session>> {
  const { now } = scope;
  const after = readCursor(cursor, cursorKey);
  const isAdmin = viewer.role === 'admin';
  const [direction, beyond] = past ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const conditions = [
    selectSessions(sql`${viewer.id}::uuid`, sql`${isAdmin}::boolean`),
    past
      ? sql`s.end_at <= ${now} and s.start_at <= ${now}`
      : sql`s.end_at > ${now} and s.start_at >= ${shift(now, -MAX_SESSION_DAYS * DAY)}`,
    ...likePatterns(q).map(pattern => sql`s.search_text like ${pattern}`),
    ...(courseId ? [sql`s.course_id = ${courseId}`] : []),
    ...(after ? [sql`(s.start_at, s.id) ${beyond} (${after[0]}, ${after[1]})`] : []),
  ];
  const rows = await queryRows<Session>(
    scope,
    sql`${sql.join(conditions, sql` and `)}
      order by s.start_at ${direction}, s.id ${direction} limit ${limit + 1}`,
  );
  return toPage(rows, limit, row => [row.startAt, row.id]);
}

/** The other sessions on a person's calendar between two moments. */
export const selectClashes = (personId: SQL, exceptId: SQL, from: SQL, to: SQL): SQL => sql`
  select ${clashColumns}
  from (${sessionsOf(personId, sql`s.id <> ${exceptId} and ${heldDuring(from, to)}`, MAX_CLASHES)}) mine
  join sessions s using (id)
  order by s.start_at, s.id limit ${MAX_CLASHES}`;

const findClashes = preparedSql<Clash>(
  selectClashes(
    userId,
    sql`${sql.placeholder('id')}::uuid`,
    sql`${sql.placeholder('startAt')}::timestamptz`,
    sql`${sql.placeholder('endAt')}::timestamptz`,
  ),
);

export const clashesWith = (
  scope: Scope,
  user: Member,
  session: Span & { id: string },
): Promise<Clash[]> => findClashes(scope, { ...session, userId: user.id });
