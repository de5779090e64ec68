import { appLink } from '@learning/core/rules/links';
import { fillSeats } from '@learning/core/rules/sessions';
import { type SQL, sql } from 'drizzle-orm';
import { isoText, preparedSql, queryRows } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { notify } from '../notifications/notify';
import { lockLearner } from '../people/members';
import { heldDuring, openTo } from './audience';
import { assertEnrolled, countBookings } from './findSessions';
import { momentSpeller } from './momentSpeller';

const SEATING_LOCK = 7_202_705;
const sessionId = sql`${sql.placeholder('sessionId')}::uuid`;
const userId = sql`${sql.placeholder('userId')}::uuid`;
const now = sql`${sql.placeholder('now')}::timestamptz`;

const takeSeatingLock = preparedSql(sql`select pg_advisory_xact_lock(${SEATING_LOCK})`);

/**
 * Whatever frees seats or moves sessions takes turns, since it may lock several sessions and must
 * not seat one person in two that clash. Take it after `lockLearner` and before any session's row.
 * Booking locks only its own session, and check-in nothing.
 */
export async function lockSeating(tx: Scope): Promise<void> {
  await takeSeatingLock(tx);
}

const lockToBook = preparedSql<{
  title: string;
  enrolled: boolean;
  cancelled: boolean;
  over: boolean;
}>(sql`
  select s.title, s.cancelled_at is not null as cancelled, s.end_at <= ${now} as over,
    ${openTo(userId)} and (select active from users where id = ${userId}) as enrolled
  from sessions s
  where s.id = ${sessionId}
    and (${openTo(userId)} or (select published from courses where id = s.course_id))
  for no key update`);

// A waiting person meets a free seat only after being passed over for a clash, which booking again accepts.
const insertBooking = preparedSql<{ status: string }>(sql`
  insert into bookings (session_id, user_id, status, at)
  select s.id, ${userId},
    case when ${countBookings('booked')} < s.capacity then 'booked' else 'waitlisted' end, ${now}
  from sessions s where s.id = ${sessionId}
  on conflict (session_id, user_id) do update set status = excluded.status, at = excluded.at
    where bookings.status = 'waitlisted' and excluded.status = 'booked'
  returning status`);

export const book = (scope: Scope, user: Member, id: string): Promise<void> =>
  scope.transact(async tx => {
    const values = { sessionId: id, userId: user.id, now: tx.now };
    await lockLearner(tx, user.id);
    const session = found((await lockToBook(tx, values))[0]);
    assertEnrolled(session);
    if (session.cancelled || session.over) {
      throw conflict(
        'closed',
        `This session ${session.cancelled ? 'was cancelled' : 'has ended'}.`,
      );
    }
    const [booking] = await insertBooking(tx, values);
    if (booking?.status === 'booked') {
      await recordActivity(tx, [
        { userId: user.id, type: 'session_booked', refId: id, title: session.title },
      ]);
    }
  });

const lockAffected = preparedSql<{ id: string }>(sql`
  select s.id from sessions s
  where s.cancelled_at is null and s.end_at > ${now} and s.id = any(
    ${sql.placeholder('sessionIds')}::uuid[] || array(
      select session_id from bookings
      where user_id = any(${sql.placeholder('userIds')}::uuid[]) and status = 'waitlisted'))
  for no key update`);

interface Vacancy {
  id: string;
  title: string;
  startAt: string;
  timeZone: string;
  freeSeats: number;
}

const findVacancies = preparedSql<Vacancy>(sql`
  select s.id, s.title, ${isoText(sql`s.start_at`)} as "startAt", s.time_zone as "timeZone",
    s.capacity - ${countBookings('booked')} as "freeSeats"
  from sessions s
  where s.id = any(${sql.placeholder('ids')}::uuid[]) and ${countBookings('booked')} < s.capacity
    and exists (select from bookings where session_id = s.id and status = 'waitlisted')
  order by s.start_at`);

const findQueue = preparedSql<{ id: string; timeZone: string | null; clash: string | null }>(sql`
  select users.id, users.time_zone as "timeZone", (
    select s.title from bookings held join sessions s on s.id = held.session_id
    where held.user_id = users.id and held.status = 'booked'
      and ${heldDuring(sql`wanted.start_at`, sql`wanted.end_at`)}
    limit 1) as clash
  from bookings b
  join users on users.id = b.user_id
  join sessions wanted on wanted.id = b.session_id
  where b.session_id = ${sessionId} and b.status = 'waitlisted'
    and exists (select from sessions s where s.id = wanted.id and ${openTo(sql`users.id`)})
  order by b.seq`);

const seat = preparedSql(sql`
  update bookings set status = 'booked', at = ${now}
  where session_id = ${sessionId} and user_id = any(${sql.placeholder('userIds')}::uuid[])`);

async function fillVacancy(tx: Scope, session: Vacancy): Promise<void> {
  const { id, title } = session;
  const { seated, skipped } = fillSeats(session.freeSeats, await findQueue(tx, { sessionId: id }));
  const link = appLink('session', id);
  const spell = momentSpeller();
  await seat(tx, { sessionId: id, now: tx.now, userIds: seated.map(person => person.id) });
  await recordActivity(
    tx,
    seated.map(person => ({ userId: person.id, type: 'session_booked', refId: id, title })),
  );
  await notify(tx, [
    ...seated.map(person => ({
      userId: person.id,
      kind: 'waitlist_promoted',
      title: `You have a seat: ${title}`,
      body: `A seat came free, and it is yours: ${spell(session.startAt, person.timeZone ?? session.timeZone)}.`,
      link,
      mail: true,
    })),
    ...skipped.map(person => ({
      userId: person.id,
      kind: 'waitlist_skipped',
      title: `Still on the waitlist: ${title}`,
      body: `A seat came free, but it clashes with your booking for ${person.clash}. You keep your place.`,
      link,
      onceKey: `skipped:${id}:${session.startAt}:${person.clash?.slice(0, 100)}`,
    })),
  ]);
}

/**
 * Gives out the free seats of some sessions, and of those that some people wait for, whose clash may
 * have gone. The caller holds `lockSeating`.
 */
export async function moveWaitlists(
  tx: Scope,
  sessionIds: string[],
  userIds: string[],
): Promise<void> {
  const locked = await lockAffected(tx, { sessionIds, userIds, now: tx.now });
  for (const vacancy of await findVacancies(tx, { ids: locked.map(row => row.id) })) {
    await fillVacancy(tx, vacancy);
  }
}

/** Removes the bookings, called `b`, that meet `matching`. Past ones stay, as history. */
async function release(tx: Scope, matching: SQL): Promise<void> {
  const held = sql`s.id = b.session_id and s.end_at > ${tx.now} and ${matching}`;
  // Most withdrawals and sweeps find nothing, and need not wait for the lock.
  if (
    (await queryRows(tx, sql`select from bookings b, sessions s where ${held} limit 1`)).length ===
    0
  ) {
    return;
  }
  await lockSeating(tx);
  const freed = await queryRows<{ sessionId: string; userId: string }>(
    tx,
    sql`delete from bookings b using sessions s where ${held}
      returning b.session_id as "sessionId", b.user_id as "userId"`,
  );
  await moveWaitlists(
    tx,
    freed.map(row => row.sessionId),
    freed.map(row => row.userId),
  );
}

export const cancelBooking = (scope: Scope, user: Member, id: string): Promise<void> =>
  scope.transact(tx => release(tx, sql`b.user_id = ${user.id} and s.id = ${id}`));

/** Frees a person's coming seats and waitlist places: all of them, or those of one course. */
export const releaseSeats = (
  tx: Scope,
  holder: { userId: string; courseId?: string },
): Promise<void> =>
  release(
    tx,
    sql`b.user_id = ${holder.userId}
      ${holder.courseId ? sql`and s.course_id = ${holder.courseId}` : sql``}`,
  );

/** Frees the seats of people to whom a session is no longer open, such as after a failed course. */
export const releaseLapsedSeats = (scope: Scope): Promise<void> =>
  scope.transact(tx => release(tx, sql`not ${openTo(sql`b.user_id`)}`));
