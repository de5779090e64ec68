import type { attendanceRoutes, Headcount, RosterEntry } from '@learning/core/contract/attendance';
import { id, text } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import { toWallClock } from '@learning/core/rules/wallClock';
import { type SQL, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { sendCsv } from '../../platform/csv';
import { readCursor, toPage } from '../../platform/database/paging';
import { likePatterns } from '../../platform/database/search';
import { isoText, preparedSql, queryRows } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { countBookings } from './findSessions';

/** People without a booking take the unbooked seats in their order of arrival. The host takes none. */
const roster = (sessionId: SQL): SQL => sql`
  select user_id, b.status, a.at, a.method, a.reason, a.marked_by,
    case when b.status = 'waitlisted' then rank() over (partition by b.status order by b.seq) end as position,
    walk_in and count(*) filter (where walk_in) over (order by a.seq) > room.unbooked as over_capacity
  from (select * from bookings where session_id = ${sessionId}) b
  full join (select * from attendance where session_id = ${sessionId}) a using (user_id),
    (select s.host_id, s.capacity - ${countBookings('booked')} as unbooked
      from sessions s where s.id = ${sessionId} limit 1) room,
    lateral (select a.id is not null and b.status is distinct from 'booked'
      and user_id is distinct from room.host_id as walk_in) arrival`;

const GROUPS = {
  booked: sql`r.status = 'booked'`,
  waiting: sql`r.status = 'waitlisted'`,
  attended: sql`r.at is not null`,
};

const countHeads = preparedSql<Headcount>(sql`
  select count(*) filter (where ${GROUPS.booked}) as booked,
    count(*) filter (where ${GROUPS.waiting}) as waiting,
    count(*) filter (where ${GROUPS.attended}) as attended,
    count(*) filter (where r.over_capacity) as "overCapacity"
  from (${roster(sql`${sql.placeholder('id')}::uuid`)}) r
  having exists (select from sessions where id = ${sql.placeholder('id')}::uuid)`);

export const headcount = async (scope: Scope, sessionId: string): Promise<Headcount | undefined> =>
  (await countHeads(scope, { id: sessionId }))[0];

const ORDER = sql`coalesce(r.position, 0), users.name, users.id`;
const cursorKey = z.tuple([z.int32(), text(200), id]);

const findEntries = (scope: Scope, sessionId: string, conditions: SQL[], limit: number | null) =>
  queryRows<RosterEntry & { email: string }>(
    scope,
    sql`select users.id, users.name, users.email, users.department, users.job_role as "jobRole",
        r.status as booking, r.position, ${isoText(sql`r.at`)} as "attendedAt", r.method, r.reason,
        (select name from users marker where marker.id = r.marked_by) as "markedBy",
        r.over_capacity as "overCapacity"
      from (${roster(sql`${sessionId}::uuid`)}) r join users on users.id = r.user_id
      where ${sql.join([sql`true`, ...conditions], sql` and `)}
      order by ${ORDER} limit ${limit}`,
  );

export async function listRoster(
  scope: Scope,
  sessionId: string,
  { group, q, cursor, limit }: z.output<typeof attendanceRoutes.roster.query>,
): Promise<Page<RosterEntry>> {
  const after = readCursor(cursor, cursorKey);
  const conditions = [
    ...likePatterns(q).map(pattern => sql`users.search_text like ${pattern}`),
    ...(group ? [GROUPS[group]] : []),
    ...(after ? [sql`(${ORDER}) > (${after[0]}, ${after[1]}, ${after[2]})`] : []),
  ];
  const rows = await findEntries(scope, sessionId, conditions, limit + 1);
  return toPage(rows, limit, row => [row.position ?? 0, row.name, row.id]);
}

export async function sendRoster(
  scope: Scope,
  reply: FastifyReply,
  session: { id: string; startAt: string; timeZone: string },
): Promise<FastifyReply> {
  const local = (at: string) => toWallClock(at, session.timeZone).replace('T', ' ');
  const entries = await findEntries(scope, session.id, [], null);
  return sendCsv(
    reply,
    `roster-${local(session.startAt).slice(0, 10)}.csv`,
    [
      'Name',
      'Email',
      'Department',
      'Booking',
      'Waitlist place',
      `Attended (${session.timeZone})`,
      'Method',
      'Over capacity',
      'Marked by',
      'Reason',
    ],
    entries.map(entry => [
      entry.name,
      entry.email,
      entry.department,
      entry.booking,
      entry.position,
      entry.attendedAt && local(entry.attendedAt),
      entry.method,
      entry.overCapacity ? 'yes' : null,
      entry.markedBy,
      entry.reason,
    ]),
  );
}
