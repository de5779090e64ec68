import { DAY } from '@learning/core/rules/time';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { book, bookingOf, givenSession, hireMany } from '../sessions/support';
import { startCompany } from '../support/company';

const company = await startCompany();
const { admin } = company;
const people = await hireMany(company, 50);
const headcount = session => admin.get(`/sessions/${session.id}/headcount`);
const leave = (person, session) => person.delete(`/sessions/${session.id}/booking`);

test('fifty people racing for ten seats get exactly ten, and freed seats go down the line', async () => {
  const session = await givenSession(company, { bookingRequired: true });
  await Promise.all([...people, ...people].map(person => book(person, session)));
  expect(await headcount(session)).toMatchObject({ booked: 10, waiting: 40 });
  const before = await Promise.all(people.map(person => bookingOf(person, session)));
  expect(new Set(before.map(booking => booking.position)).size).toBe(41);

  const latecomers = await hireMany(company, 10);
  await Promise.all([
    ...people
      .filter((_, index) => before[index].status === 'booked')
      .map(person => leave(person, session)),
    ...latecomers.map(person => book(person, session)),
  ]);
  const { items } = await admin.get(`/sessions/${session.id}/roster?group=booked`);
  const nextTen = before.filter(({ position }) => position && position <= 10);
  expect(items.map(entry => entry.id).sort()).toEqual(
    nextTen.map(booking => booking.userId).sort(),
  );
});

test('lowering the capacity during a rush never leaves more people than seats', async () => {
  const session = await givenSession(company, { capacity: 40, startsIn: 3 * DAY });
  const rush = people.map(person => () => book(person, session));
  rush.splice(3, 0, () => admin.tries.patch(`/sessions/${session.id}`, { capacity: 15 }));
  await Promise.all(rush.map(call => call()));
  expect((await admin.get(`/sessions/${session.id}`)).seatsLeft).toBe(0);
});

test('two seats freed at once do not put one person in two places', async () => {
  const fields = { capacity: 1, bookingRequired: true, startsIn: 4 * DAY };
  const pair = [await givenSession(company, fields), await givenSession(company, fields)];
  const waiter = people[2];
  for (const [index, session] of pair.entries()) {
    await book(people[index], session);
    await book(waiter, session);
  }
  await Promise.all(pair.map((session, index) => leave(people[index], session)));
  const statuses = await Promise.all(
    pair.map(async session => (await bookingOf(waiter, session)).status),
  );
  expect(statuses.sort()).toEqual(['booked', 'waitlisted']);
});

test('a hall scans in, twice each, while the session is locked by a booking', async () => {
  const session = await givenSession(company, { startsIn: 0 });
  const { payload } = await admin.get(`/sessions/${session.id}/qr`);
  const booker = new pg.Client(company.services.settings.DATABASE_URL);
  onTestFinished(() => booker.end());
  await booker.connect();
  await booker.query('begin');
  await booker.query('select from sessions where id = $1 for no key update', [session.id]);

  const replies = await Promise.all(
    [...people, ...people].map(person =>
      person.tries.post('/attendance', { sessionId: session.id, payload }),
    ),
  );
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(50);
  expect(replies.filter(reply => reply.body.message === 'Already marked')).toHaveLength(50);
  expect(await headcount(session)).toMatchObject({ attended: 50, overCapacity: 40 });
});
