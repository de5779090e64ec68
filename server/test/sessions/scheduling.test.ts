import { DAY, HOUR, shift } from '@learning/core/rules/time';
import { toWallClock } from '@learning/core/rules/wallClock';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { START, startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';
import { book, bookingOf, givenSession, hireMany, kindsOf, noticesAbout, refusal } from './support';

const company = await startCompany();
const { admin, clock } = company;
beforeEach(() => clock.set(START));
afterEach(() => vi.unstubAllEnvs());

const FORM = {
  title: 'Lab',
  type: 'in_person',
  startAt: '2027-03-01T09:00',
  endAt: '2027-03-01T10:00',
  capacity: 5,
};
const preview = fields => admin.post('/sessions/preview', { ...FORM, ...fields });
const daysOf = async fields => (await preview(fields)).dates.map(date => date.startAt.slice(0, 10));

async function givenSeries(title, fields = {}) {
  await admin.post('/sessions', { ...FORM, title, bookingRequired: true, ...fields });
  return datesOf(title);
}
const datesOf = async title => (await admin.get(`/sessions?q=${title}`)).items;

describe('creating', () => {
  test("takes the spec's fields alone, in the company's zone, and never shows the secret", async () => {
    const session = await givenSession(company, {
      startAt: '2027-07-01T12:00:00+02:00',
      endAt: '2027-07-01T12:00',
    });
    expect(session).toMatchObject({
      startAt: '2027-07-01T10:00:00.000Z',
      endAt: '2027-07-01T11:00:00.000Z',
      timeZone: 'Europe/London',
      courseId: null,
      bookingRequired: false,
      seatsLeft: 10,
    });
    expect(session).not.toHaveProperty('qrSecret');
  });

  test.each([
    [{ endAt: '2027-03-01T08:00' }, 'endAt', /end must be after the start/],
    [{ endAt: '2027-03-01T09:00' }, 'endAt', /end must be after the start/],
    [{ endAt: '2027-04-01T09:00' }, 'endAt', /up to 14 days/],
    [{ startAt: '2027-02-30T09:00' }, 'startAt', /Enter a date and a time/],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone', /time zone/],
    [{ timeZone: 'constructor' }, 'timeZone', /time zone/],
    [
      { startAt: '2027-03-28T01:30', endAt: '2027-03-28T03:00' },
      'startAt',
      /01:30 on 28 March 2027 does not exist in London time/,
    ],
    [
      {
        startAt: '2027-03-21T01:30',
        endAt: '2027-03-21T03:00',
        repeat: { frequency: 'weekly', count: 3 },
      },
      'startAt',
      /28 March 2027 does not exist/,
    ],
    [{ repeat: { frequency: 'daily', count: 501 } }, 'repeat.count', /at most 500 dates/],
    [{ repeat: { frequency: 'daily', until: '2029-01-01' } }, 'repeat.until', /at most 500 dates/],
    [
      { repeat: { frequency: 'daily', until: '2027-02-01' } },
      'repeat.until',
      /not be before the first/,
    ],
    [
      { repeat: { frequency: 'monthly', interval: 52, count: 500 } },
      'repeat.count',
      /must end by 2199/,
    ],
    [{ repeat: { frequency: 'daily' } }, 'repeat.count', /how many dates/],
    [{ type: 'virtual', capacity: 7 }, 'capacity', /up to 6 people/],
    [{ courseId: crypto.randomUUID() }, 'courseId', /Choose a course/],
    [{ hostId: crypto.randomUUID() }, 'hostId', /Choose a host/],
  ])('refuses %j at its field', async (fields, field, message) => {
    const { status, body } = await admin.tries.post('/sessions', {
      ...FORM,
      title: 'Refused',
      ...fields,
    });
    expect([status, body.fields?.[field]]).toEqual([400, expect.stringMatching(message)]);
    expect(await datesOf('Refused')).toEqual([]);
  });

  test('warns of a double-booked host or room, but not of a session that only touches', async () => {
    const host = await company.hire();
    const day = { startAt: '2027-02-02T09:00', endAt: '2027-02-02T10:00' };
    const held = await givenSession(company, { ...day, roomName: 'Cedar', hostId: host.id });
    expect(kindsOf(await noticesAbout(company, host, held))).toEqual(['session_hosting']);
    const warned = async fields => (await preview({ ...day, ...fields })).doubleBookings;
    expect(await warned({ roomName: 'cedar' })).toMatchObject([
      { id: held.id, room: true, host: false },
    ]);
    expect(await warned({ hostId: host.id })).toMatchObject([
      { id: held.id, room: false, host: true },
    ]);
    expect(
      await warned({ roomName: 'Cedar', startAt: day.endAt, endAt: '2027-02-02T11:00' }),
    ).toEqual([]);
    expect((await admin.patch(`/sessions/${held.id}`, { title: 'Lab 2' })).doubleBookings).toEqual(
      [],
    );
  });
});

describe('series', () => {
  describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'on a server in %s',
    serverZone => {
      test.each([
        ['America/Los_Angeles', ['T17:00', 'T16:00', 'T17:00']],
        ['Europe/London', ['T09:00', 'T08:00', 'T09:00']],
        ['Asia/Kolkata', ['T03:30']],
        ['Pacific/Auckland', ['T20:00', 'T21:00', 'T20:00']],
      ])('keeps 09:00 in %s through both clock changes', async (timeZone, utcTimes) => {
        vi.stubEnv('TZ', serverZone);
        const { dates } = await preview({
          timeZone,
          repeat: { frequency: 'weekly', until: '2027-12-06' },
        });
        expect(dates).toHaveLength(41);
        const times = dates.map(date => date.startAt.slice(10, 16));
        expect(times.filter((time, index) => time !== times[index - 1])).toEqual(utcTimes);
      });
    },
  );

  test('picks weekdays, month ends and nth weekdays', async () => {
    expect(
      await daysOf({ repeat: { frequency: 'weekly', interval: 2, weekdays: ['TH'], count: 4 } }),
    ).toEqual(['2027-03-01', '2027-03-04', '2027-03-15', '2027-03-18']);
    const on = day => ({ startAt: `${day}T09:00`, endAt: `${day}T10:00` });
    expect(
      await daysOf({ ...on('2027-01-31'), repeat: { frequency: 'monthly', count: 4 } }),
    ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    const repeat = { frequency: 'monthly', monthlyOn: 'weekday', count: 3 };
    expect(await daysOf({ ...on('2027-01-12'), repeat })).toEqual([
      '2027-01-12',
      '2027-02-09',
      '2027-03-09',
    ]);
    expect(await daysOf({ ...on('2027-01-29'), repeat })).toEqual([
      '2027-01-29',
      '2027-02-26',
      '2027-03-26',
    ]);
    expect(await daysOf({ repeat: { frequency: 'daily', count: 500 } })).toHaveLength(500);
  });

  test('"this and following" moves by the wall clock, keeps exceptions and tells each person once', async () => {
    const [first, second, third, fourth] = await givenSeries('Weekly', {
      startAt: '2027-03-15T09:00',
      endAt: '2027-03-15T10:00',
      repeat: { frequency: 'weekly', count: 4 },
    });
    const [early, regular] = await hireMany(company, 2);
    await book(early, first);
    await book(regular, third);
    await book(regular, fourth);
    await admin.patch(`/sessions/${third.id}`, { description: 'Bring a headset' });

    const change = { description: '', startAt: '2027-03-23T14:00', following: true };
    expect((await admin.post(`/sessions/${second.id}/preview`, change)).told).toEqual({
      count: 1,
      names: [regular.name],
    });
    await admin.patch(`/sessions/${second.id}`, change);
    await admin.patch(`/sessions/${second.id}`, change);

    const dates = await datesOf('Weekly');
    expect(dates.map(date => toWallClock(date.endAt, 'Europe/London'))).toEqual([
      '2027-03-15T10:00',
      '2027-03-23T15:00',
      '2027-03-30T15:00',
      '2027-04-06T15:00',
    ]);
    expect(dates[2].description).toBe('Bring a headset');
    expect(await noticesAbout(company, early, first)).toEqual([]);
    expect(await noticesAbout(company, regular, fourth)).toEqual([]);
    expect(await noticesAbout(company, regular, third)).toMatchObject([
      { kind: 'session_moved', body: expect.stringContaining('Now Tue 30 Mar, 14:00 London time') },
    ]);

    await admin.post(`/sessions/${third.id}/cancel`, { following: true, reason: 'Trainer away' });
    await admin.post(`/sessions/${third.id}/cancel`, { following: true });
    expect((await datesOf('Weekly')).map(date => date.cancelReason)).toEqual([
      null,
      null,
      'Trainer away',
      'Trainer away',
    ]);
    expect(kindsOf(await noticesAbout(company, regular, third))).toEqual([
      'session_moved',
      'session_cancelled',
    ]);
  });

  test('saving the form leaves a session in the second 01:30 of the night where it is', async () => {
    const session = await givenSession(company, {
      startAt: '2027-10-31T01:30:00Z',
      endAt: '2027-10-31T02:30:00Z',
    });
    const saved = await admin.patch(`/sessions/${session.id}`, {
      startAt: '2027-10-31T01:30',
      endAt: '2027-10-31T02:30',
      version: 1,
    });
    expect(saved.startAt).toBe(session.startAt);
    expect((await admin.tries.patch(`/sessions/${session.id}`, { version: 1 })).body.code).toBe(
      'stale',
    );
  });
});

describe('seats', () => {
  test('the waitlist is first come, first served, and moves when a seat is freed or added', async () => {
    const session = await givenSession(company, { capacity: 2, bookingRequired: true });
    const people = await hireMany(company, 5);
    for (const person of [...people, ...people]) {
      await book(person, session);
    }
    const places = async () =>
      Promise.all(people.slice(2).map(async person => (await bookingOf(person, session)).position));
    expect(await places()).toEqual([1, 2, 3]);
    expect(refusal(await admin.tries.patch(`/sessions/${session.id}`, { capacity: 1 }))).toEqual([
      400,
      '2 seats are taken. Capacity cannot be lower than that.',
    ]);

    await people[0].delete(`/sessions/${session.id}/booking`);
    await people[0].delete(`/sessions/${session.id}/booking`);
    expect((await people[0].tries.get(`/sessions/${session.id}/booking`)).status).toBe(404);
    expect(await places()).toEqual([null, 1, 2]);
    expect(await admin.patch(`/sessions/${session.id}`, { capacity: 3 })).toMatchObject({
      seatsLeft: 0,
      waiting: 1,
    });
    expect(await places()).toEqual([null, null, 1]);
    expect(kindsOf(await noticesAbout(company, people[3], session))).toEqual(['waitlist_promoted']);
  });

  test('someone with a clashing booking is skipped, told why and keeps their place', async () => {
    const fields = { capacity: 1, bookingRequired: true, startsIn: 9 * DAY };
    const wanted = await givenSession(company, fields);
    const other = await givenSession(company, {
      ...fields,
      title: 'First aid',
      startsIn: 9 * DAY + HOUR / 2,
    });
    const [holder, busy, free] = await hireMany(company, 3);
    await book(holder, wanted);
    await book(busy, other);
    expect((await book(busy, wanted)).clashes).toMatchObject([{ title: 'First aid' }]);
    await book(free, wanted);

    await holder.delete(`/sessions/${wanted.id}/booking`);
    expect((await bookingOf(free, wanted)).status).toBe('booked');
    await free.delete(`/sessions/${wanted.id}/booking`);
    expect(await bookingOf(busy, wanted)).toMatchObject({ status: 'waitlisted', position: 1 });
    expect(await noticesAbout(company, busy, wanted)).toMatchObject([
      { kind: 'waitlist_skipped', body: expect.stringContaining('First aid') },
    ]);

    await admin.post(`/sessions/${other.id}/cancel`);
    expect((await bookingOf(busy, wanted)).status).toBe('booked');
  });

  test("a course's session is for its learners, and withdrawing or leaving frees the seat", async () => {
    const course = await givenCourse(company);
    const session = await givenSession(company, { courseId: course.id, capacity: 1 });
    const [first, second, third, outsider] = await hireMany(company, 4);
    expect((await outsider.tries.post(`/sessions/${session.id}/booking`)).status).toBe(403);
    expect((await outsider.get(`/sessions?courseId=${course.id}`)).items).toMatchObject([
      { enrolled: false },
    ]);
    const enrollment = await enroll(first, course);
    await Promise.all([enroll(second, course), enroll(third, course)]);
    for (const person of [first, second, third]) {
      await book(person, session);
    }

    await first.post(`/enrollments/${enrollment.id}/withdraw`);
    expect((await bookingOf(second, session)).status).toBe('booked');
    await admin.patch(`/users/${second.id}`, { active: false });
    expect((await bookingOf(third, session)).status).toBe('booked');
  });

  test("a draft course's sessions are not found, and a closed session takes no booking", async () => {
    const learner = await company.hire();
    const draft = await givenCourse(company, { published: false });
    const hidden = await givenSession(company, { courseId: draft.id });
    expect(refusal(await learner.tries.get(`/sessions/${hidden.id}`))).toEqual([
      404,
      'Content not found',
    ]);
    expect((await learner.tries.post(`/sessions/${hidden.id}/booking`)).status).toBe(404);
    expect((await learner.get(`/sessions?courseId=${draft.id}`)).items).toEqual([]);

    const [ended, cancelled] = [await givenSession(company), await givenSession(company)];
    await admin.post(`/sessions/${cancelled.id}/cancel`);
    expect(refusal(await learner.tries.post(`/sessions/${cancelled.id}/booking`))).toEqual([
      409,
      'This session was cancelled.',
    ]);
    clock.set(shift(ended.endAt, 1));
    expect(refusal(await learner.tries.post(`/sessions/${ended.id}/booking`))).toEqual([
      409,
      'This session has ended.',
    ]);
  });
});
