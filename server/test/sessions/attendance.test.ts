import { createHmac } from 'node:crypto';
import { HOUR, MINUTE, SECOND, shift } from '@learning/core/rules/time';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { START, startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';
import { book, givenSession, hireMany, refusal } from './support';

const company = await startCompany();
const { admin, clock } = company;
beforeEach(() => clock.set(START));

const codeOf = async session => (await admin.get(`/sessions/${session.id}/qr`)).payload;
const scan = async (person, session, payload?) =>
  person.tries.post('/attendance', {
    sessionId: session.id,
    payload: payload ?? (await codeOf(session)),
  });
const headcount = session => admin.get(`/sessions/${session.id}/headcount`);

test("the code is the spec's payload, and marks attendance once", async () => {
  const session = await givenSession(company, { startsIn: 0 });
  const learner = await company.hire();
  const { rows } = await company.services.database.executeSql(
    'select qr_secret from sessions where id = $1',
    [session.id],
  );
  const slot = Math.floor(Date.parse(START) / 1000 / 30);
  const hmac = createHmac('sha256', rows[0].qr_secret)
    .update(session.id + slot)
    .digest('hex');
  expect(await codeOf(session)).toBe(`${session.id}:${slot}:${hmac}`);

  expect((await scan(learner, session)).body).toMatchObject({
    sessionId: session.id,
    userId: learner.id,
    method: 'qr',
    at: START,
  });
  expect(refusal(await scan(learner, session))).toEqual([409, 'Already marked']);
  expect((await learner.get(`/sessions/${session.id}`)).attendedAt).toBe(START);
  expect((await learner.tries.get(`/sessions/${session.id}/qr`)).status).toBe(403);
});

test('a code lasts for its own slot and the next, and a future one is refused', async () => {
  const session = await givenSession(company, { startsIn: 0 });
  const [prompt, late] = await hireMany(company, 2);
  const code = await codeOf(session);
  clock.advance(60 * SECOND - 1);
  expect((await scan(prompt, session, code)).status).toBe(200);
  clock.advance(1);
  expect(refusal(await scan(late, session, code))).toEqual([400, 'Code expired']);
  clock.set(shift(START, -1));
  expect((await scan(late, session, code)).body.code).toBe('future_code');
  expect((await headcount(session)).attended).toBe(1);
});

test('refusals come in order: genuine, expiry, window, enrollment', async () => {
  const course = await givenCourse(company);
  const session = await givenSession(company, { courseId: course.id, startsIn: HOUR });
  const outsider = await company.hire();
  const problem = async (payload?) => (await scan(outsider, session, payload)).body.code;
  const old = await codeOf(session);
  const [id, slot, hmac] = old.split(':');
  clock.advance(2 * MINUTE);

  expect(await problem('https://example.com/menu')).toBe('foreign_code');
  expect(await problem(await codeOf(await givenSession(company)))).toBe('other_session');
  expect(await problem(`${id}:${Number(slot) + 4}:${hmac}`)).toBe('altered_code');
  expect(await problem(`${id}:0${slot}:${hmac}`)).toBe('altered_code');
  expect(await problem(old)).toBe('code_expired');
  clock.set(shift(session.startAt, -15 * MINUTE - 1));
  expect(await problem()).toBe('outside_window');
  clock.advance(1);
  expect(await problem()).toBe('not_enrolled');

  const enrollment = await enroll(outsider, course);
  clock.set(shift(session.endAt, 1));
  expect(await problem()).toBe('outside_window');
  clock.set(session.endAt);
  expect((await scan(outsider, session)).status).toBe(200);
  expect((await outsider.get(`/enrollments/${enrollment.id}`)).status).toBe('active');
});

test('the roster flags walk-ins over capacity, keeps a manual reason and exports as CSV', async () => {
  const session = await givenSession(company, { startsIn: 0, capacity: 2, bookingRequired: true });
  const booked = await company.hire({ name: 'Ada Booked' });
  const walkIn = await company.hire({ name: 'Ben Walk-in' });
  const extra = await company.hire({ name: 'Cy Extra' });
  await book(booked, session);
  await scan(walkIn, session);
  await scan(extra, session);

  const mark = reason =>
    admin.tries.post(`/sessions/${session.id}/attendance`, { userId: booked.id, reason });
  expect((await mark(' ')).body.fields).toHaveProperty('reason');
  expect((await mark('=Flat battery')).body.method).toBe('manual');
  expect(refusal(await mark('Again'))).toEqual([409, 'Already marked']);
  expect(await headcount(session)).toEqual({ booked: 1, waiting: 0, attended: 3, overCapacity: 1 });

  const first = await admin.get(`/sessions/${session.id}/roster?group=attended&limit=2`);
  const rest = await admin.get(
    `/sessions/${session.id}/roster?group=attended&cursor=${first.nextCursor}`,
  );
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'Ada Booked', booking: 'booked', markedBy: admin.name, overCapacity: false },
    { name: 'Ben Walk-in', booking: null, overCapacity: false },
    { name: 'Cy Extra', overCapacity: true },
  ]);

  const csv = (await admin.get(`/sessions/${session.id}/roster.csv`)).toString();
  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    {
      Email: booked.email,
      'Attended (Europe/London)': '2027-01-06 09:00',
      Reason: "'=Flat battery",
    },
    { Method: 'qr' },
    { 'Over capacity': 'yes' },
  ]);
});
