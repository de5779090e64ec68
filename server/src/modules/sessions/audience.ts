import type { Crowd } from '@learning/core/contract/sessions';
import { MAX_SESSION_DAYS } from '@learning/core/rules/sessions';
import type { Instant } from '@learning/core/rules/time';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';

/** Whose a session is, as SQL. Each fragment calls the session `s`. */

const NAMES_SHOWN = 8;

/** A course's sessions are open to the people with such an enrollment, called `e`. */
export const takingPart = sql`e.latest and e.status in ('active', 'completed')`;

/** Whether the session is open to a person. Its host always takes part. */
export const openTo = (userId: SQLWrapper): SQL => sql`(
  s.course_id is null or s.host_id is not distinct from ${userId} or exists (
    select from enrollments e
    where e.user_id = ${userId} and e.course_id = s.course_id and ${takingPart}))`;

/** The bound on a session's length lets an index on its start find all that overlap. */
export const heldDuring = (from: SQLWrapper, to: SQLWrapper): SQL => sql`
  s.cancelled_at is null and s.start_at < ${to} and s.end_at > ${from}
  and s.start_at >= ${from} - ${sql.raw(`interval '${MAX_SESSION_DAYS * 24} hours'`)}`;

export const firstOf = (matching: SQL, limit: SQLWrapper): SQL =>
  sql`select s.id, s.start_at from sessions s where ${matching} order by s.start_at, s.id limit ${limit}`;

/**
 * The `id` and `start_at` of the sessions that are open to a person and meet `matching`: at least
 * the first `limit`. It starts from the person's courses, so other sessions cost nothing.
 */
export const sessionsOpenTo = (userId: SQLWrapper, matching: SQL, limit: SQLWrapper): SQL => sql`
  (${firstOf(sql`s.course_id is null and ${matching}`, limit)})
  union all
  select found.* from enrollments e,
    lateral (${firstOf(sql`s.course_id = e.course_id and ${matching}`, limit)}) found
  where e.user_id = ${userId} and ${takingPart}`;

export const bookedBy = (userId: SQLWrapper, matching: SQL): SQL => sql`
  select found.* from bookings b,
    lateral (${firstOf(sql`s.id = b.session_id and ${matching}`, sql`1`)}) found
  where b.user_id = ${userId} and b.status = 'booked'`;

/** `sessionsOpenTo` for a person's own calendar: what needs no booking, what they booked, what they host. */
export const sessionsOf = (userId: SQLWrapper, matching: SQL, limit: SQLWrapper): SQL => sql`
  ${sessionsOpenTo(userId, sql`not s.booking_required and ${matching}`, limit)}
  union
  ${bookedBy(userId, matching)}
  union
  (${firstOf(sql`s.host_id = ${userId} and ${matching}`, limit)})`;

export interface Participant {
  id: string;
  name: string;
  timeZone: string | null;
  /** The first of the sessions that concerns them. */
  sessionId: string;
}

const findParticipants = preparedSql<Participant>(sql`
  with chosen as (select * from sessions where id = any(${sql.placeholder('ids')}::uuid[])),
  first_open as (select * from chosen where not booking_required order by start_at limit 1),
  link as (
    select s.id, s.start_at, b.user_id, b.at as since, b.status = 'waitlisted' as waiting
    from chosen s join bookings b on b.session_id = s.id
    union all
    select id, start_at, host_id, null, false from chosen
    union all
    select s.id, s.start_at, e.user_id, e.activated_at, false
    from first_open s join enrollments e on e.course_id = s.course_id and ${takingPart}
    union all
    select s.id, s.start_at, users.id, users.registered_at, false
    from first_open s join users on s.course_id is null and users.registered_at is not null
  )
  select distinct on (users.id)
    users.id, users.name, users.time_zone as "timeZone", link.id as "sessionId"
  from link join users on users.id = link.user_id and users.active
  where ${sql.placeholder('seatedBy')}::timestamptz is null
    or not (waiting or coalesce(since > ${sql.placeholder('seatedBy')}::timestamptz, false))
  order by users.id, link.start_at`);

/**
 * Everyone whom some sessions of one series concern, each once. With `seatedBy`, only those who had
 * the session on their calendar by that moment, which leaves out the waitlist.
 */
export const participantsOf = (
  scope: Scope,
  ids: string[],
  seatedBy: Instant | null = null,
): Promise<Participant[]> => findParticipants(scope, { ids, seatedBy });

export const crowdOf = (people: { name: string }[]): Crowd => ({
  count: people.length,
  names: people
    .map(person => person.name)
    .sort()
    .slice(0, NAMES_SHOWN),
});

/** `crowdOf` as an aggregate over a column of names. */
export const crowdJson = (name: SQL): SQL => sql`json_build_object(
  'count', count(*),
  'names', coalesce((array_agg(${name} order by ${name}))[:${sql.raw(String(NAMES_SHOWN))}], '{}'))`;
