import { DAY, HOUR, MINUTE, shift } from '@learning/core/rules/time';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { START, startCompany } from '../support/company';
import { enroll, finishModules, givenCourse, someQuestions } from '../support/given';
import { book, givenSession, hireMany, kindsOf, noticesAbout, refusal } from './support';

const company = await startCompany();
const { admin, clock } = company;
beforeEach(() => clock.set(START));

const inDays = days => shift(START, days * DAY);
const itemsOf = async (person, query = '') => (await person.get(`/calendar?${query}`)).items;
const titlesOf = async (person, query?) => (await itemsOf(person, query)).map(item => item.title);

/** A course with one learner, so that its sessions stay off the other tests' calendars. */
async function givenClass(fields = {}, profile = {}) {
  const course = await givenCourse(company, fields);
  const learner = await company.hire(profile);
  const enrollment = await enroll(learner, course);
  const schedule = (more = {}) => givenSession(company, { courseId: course.id, ...more });
  return { course, learner, enrollment, schedule };
}

const assign = (course, person, dueAt) =>
  admin.post(`/courses/${course.id}/assignments`, { userIds: [person.id], dueAt });

describe('what is on it', () => {
  test('sessions are mine by default, and offered until booked where booking is required', async () => {
    const { learner, schedule } = await givenClass();
    const outsider = await company.hire();
    await schedule({ title: 'Open' });
    await schedule({
      title: 'Hosted',
      startsIn: 4 * DAY,
      bookingRequired: true,
      hostId: outsider.id,
    });
    const offered = await schedule({ title: 'Offered', startsIn: 3 * DAY, bookingRequired: true });
    expect(await titlesOf(learner)).toEqual(['Open']);
    expect(await titlesOf(outsider)).toEqual(['Hosted']);
    expect(await itemsOf(learner, 'view=bookable')).toMatchObject([
      { title: 'Offered', offer: { seatsLeft: 10, waitlisted: false } },
      { title: 'Hosted' },
    ]);
    expect(await titlesOf(outsider, 'view=bookable')).toEqual([]);

    await book(learner, offered);
    expect(await titlesOf(learner)).toEqual(['Open', 'Offered']);
    expect(await titlesOf(learner, 'view=bookable')).toEqual(['Hosted']);
    await admin.post(`/sessions/${offered.id}/cancel`);
    expect(await titlesOf(learner)).toEqual(['Open']);
  });

  test('due dates are fixed, counted from activation or personal, and stay while overdue', async () => {
    const questions = someQuestions(1);
    const { learner, course } = await givenClass({
      title: 'Counted',
      assessment: { questions, dueDays: 3, timeLimitMin: 10 },
    });
    await enroll(
      learner,
      await givenCourse(company, { title: 'Fixed', assessment: { questions, dueAt: inDays(5) } }),
    );
    await assign(
      await givenCourse(company, {
        title: 'Personal',
        assessment: { questions, dueAt: inDays(5) },
      }),
      learner,
      inDays(7),
    );
    const plain = await givenCourse(company, { title: 'No assessment' });
    await assign(plain, learner, inDays(8));
    expect(await itemsOf(learner)).toMatchObject([
      {
        kind: 'assessment',
        title: 'Counted',
        startAt: inDays(3),
        timeLimitMin: 10,
        link: `app://course/${course.id}`,
      },
      { kind: 'assessment', title: 'Fixed', startAt: inDays(5) },
      { kind: 'assessment', title: 'Personal', startAt: inDays(7) },
      { kind: 'course', title: 'No assessment', startAt: inDays(8) },
    ]);

    clock.set(inDays(60));
    await finishModules(learner, plain);
    expect(await titlesOf(learner)).toEqual(['Counted', 'Fixed', 'Personal']);
    expect(await titlesOf(learner, `from=${inDays(4)}&to=${inDays(7)}`)).toEqual(['Fixed']);
  });

  test('a survey is there until it is answered', async () => {
    const learner = await company.hire();
    const closesAt = inDays(-20);
    clock.set(inDays(-25));
    const survey = await admin.post('/surveys', {
      title: 'Winter survey',
      closesAt,
      questions: [{ type: 'short', text: 'How was it?' }],
    });
    expect(await itemsOf(learner, `to=${inDays(-10)}`)).toMatchObject([
      { kind: 'survey', startAt: closesAt, questionCount: 1, link: `app://survey/${survey.id}` },
    ]);
    await learner.post(`/surveys/${survey.id}/responses`, {
      answers: { [survey.questions[0].id]: 'Good' },
    });
    expect(await itemsOf(learner, `to=${inDays(-10)}`)).toEqual([]);
  });

  test('pages without loss among sessions that start together, and bounds the range', async () => {
    const { learner, schedule } = await givenClass();
    const sessions = await Promise.all([1, 2, 3, 4, 5].map(() => schedule()));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await learner.get(`/calendar?limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(item => item.id));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(sessions.map(session => session.id).sort());
    expect(refusal(await learner.tries.get(`/calendar?from=${START}&to=${inDays(367)}`))).toEqual([
      400,
      'Ask for a year or less at a time.',
    ]);
    expect((await learner.tries.get(`/calendar?from=${START}&to=${inDays(-1)}`)).status).toBe(400);
    expect((await learner.tries.get('/calendar?from=soon')).status).toBe(400);
  });

  test.each([
    ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00Z', 23],
    ['America/Los_Angeles', '2027-11-07', '2027-11-07T07:00:00Z', 25],
    ['Europe/London', '2027-03-28', '2027-03-28T00:00:00Z', 23],
    ['Europe/London', '2027-10-31', '2027-10-30T23:00:00Z', 25],
    ['Asia/Kolkata', '2027-03-28', '2027-03-27T18:30:00Z', 24],
    ['Pacific/Auckland', '2027-04-04', '2027-04-03T11:00:00Z', 25],
    ['Pacific/Auckland', '2027-09-26', '2027-09-25T12:00:00Z', 23],
  ])('in %s, %s starts at %s and has %i hours', async (timeZone, day, midnight, hours) => {
    const { learner, schedule } = await givenClass();
    await learner.patch(`/users/${learner.id}`, { timeZone });
    const starts = { Before: -1, 'Over midnight': -0.5, Last: hours - 1, After: hours };
    for (const [title, hour] of Object.entries(starts)) {
      await schedule({ title, startsIn: Date.parse(midnight) + hour * HOUR - Date.parse(START) });
    }
    expect(await titlesOf(learner, `from=${day}&to=${day}`)).toEqual(['Over midnight', 'Last']);
  });
});

describe('managers', () => {
  test('see who below them is where, and nobody else', async () => {
    const director = await company.hire({ role: 'manager' });
    const lead = await company.hire({ role: 'manager', manager: director });
    const stranger = await company.hire({ role: 'manager' });
    const { course, learner, schedule } = await givenClass(
      { assessment: { questions: someQuestions(1), dueAt: inDays(5) } },
      { manager: lead },
    );
    await enroll(lead, course);
    await schedule({ title: 'Open' });
    await schedule({ title: 'Unbooked', bookingRequired: true });
    await book(
      learner,
      await schedule({ title: 'Booked', startsIn: 3 * DAY, bookingRequired: true }),
    );

    expect(await itemsOf(director, 'view=team')).toMatchObject([
      { title: 'Open', people: { count: 2 } },
      { title: 'Booked', people: { count: 1, names: [learner.name] } },
      { kind: 'assessment', people: { count: 2 } },
    ]);
    expect(await titlesOf(director, `view=team&userId=${lead.id}`)).toEqual(['Open', course.title]);
    expect(await titlesOf(stranger, 'view=team')).toEqual([]);
    expect((await stranger.tries.get(`/calendar?view=team&userId=${learner.id}`)).status).toBe(404);
    expect((await learner.tries.get('/calendar?view=team')).status).toBe(403);
  });

  test("an approver sees a request's clashes with the nominee and the team", async () => {
    const manager = await company.hire({ role: 'manager' });
    const { course, learner, schedule } = await givenClass({}, { manager });
    const teammate = await company.hire({ manager });
    await enroll(teammate, course);
    const held = await schedule();
    const wanted = await givenCourse(company, { steps: [{ approverType: 'manager' }] });
    await givenSession(company, { courseId: wanted.id, startsIn: 2 * DAY + 30 * MINUTE });
    await givenSession(company, { courseId: wanted.id, startsIn: 3 * DAY });
    const path = `/enrollments/${(await enroll(learner, wanted)).id}/clashes`;

    expect((await manager.get(path)).items).toMatchObject([
      { own: [{ id: held.id }], teammates: { count: 1, names: [teammate.name] } },
      { own: [], teammates: { count: 0 } },
    ]);
    expect((await teammate.tries.get(path)).status).toBe(404);
    expect((await learner.tries.get(path)).status).toBe(404);
  });
});

describe('reminders', () => {
  async function runAt(moment) {
    clock.set(moment);
    await company.runTimedWork();
    await company.runTimedWork();
  }
  const reminders = async (person, about) =>
    (await noticesAbout(company, person, about)).filter(({ kind }) => kind.endsWith('_reminder'));

  test("go out 24 hours and 15 minutes before a session, once each, in the reader's zone", async () => {
    const { learner, schedule } = await givenClass();
    await learner.patch(`/users/${learner.id}`, { timeZone: 'Asia/Kolkata' });
    const session = await schedule({ roomName: 'Cedar' });
    const counts = [];
    for (const before of [DAY + 1, DAY, 15 * MINUTE + 1, 15 * MINUTE, 0]) {
      await runAt(shift(session.startAt, -before));
      counts.push((await reminders(learner, session)).length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
    expect((await reminders(learner, session))[0].body).toBe(
      'Fri 8 Jan, 14:30 Kolkata time · Cedar',
    );
  });

  test('follow a move, stop at a cancellation, and skip the waitlist and a moment that had passed', async () => {
    const session = await givenSession(company, { capacity: 2, bookingRequired: true });
    const [early, late, waiting] = await hireMany(company, 3);
    await book(early, session);
    await admin.patch(`/sessions/${session.id}`, { startAt: inDays(4) });
    await runAt(inDays(1));
    expect(await reminders(early, session)).toEqual([]);

    clock.set(shift(inDays(3), MINUTE));
    await book(late, session);
    await book(waiting, session);
    await runAt(shift(inDays(3), 2 * MINUTE));
    await admin.post(`/sessions/${session.id}/cancel`);
    await runAt(shift(inDays(4), -10 * MINUTE));
    expect(kindsOf(await noticesAbout(company, early, session))).toEqual([
      'session_moved',
      'session_reminder',
      'session_cancelled',
    ]);
    expect(kindsOf(await noticesAbout(company, late, session))).toEqual(['session_cancelled']);
    expect(kindsOf(await noticesAbout(company, waiting, session))).toEqual(['session_cancelled']);
  });

  test('go out once, 24 hours before a due date', async () => {
    const { course, learner } = await givenClass({
      assessment: { questions: someQuestions(1), dueAt: inDays(3) },
    });
    await runAt(shift(inDays(2), -1));
    expect(await reminders(learner, course)).toEqual([]);
    clock.set(shift(inDays(2), MINUTE));
    const latecomer = await company.hire();
    await enroll(latecomer, course);
    await runAt(shift(inDays(2), 2 * MINUTE));
    expect(await reminders(learner, course)).toMatchObject([
      { title: `Assessment due: ${course.title}`, body: 'Finish by Sat 9 Jan, 09:00 London time.' },
    ]);
    expect(await reminders(latecomer, course)).toEqual([]);
  });
});

describe('the feed, as ical.js reads it', () => {
  const parse = bytes =>
    new ICAL.Component(ICAL.parse(bytes.toString()))
      .getAllSubcomponents('vevent')
      .map(component => {
        const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
        const [startAt, endAt] = [startDate, endDate].map(time => time.toJSDate().toISOString());
        return {
          uid,
          sequence,
          summary,
          location,
          startAt,
          endAt,
          status: component.getFirstPropertyValue('status'),
        };
      });
  const subscribe = async person => new URL((await person.post('/calendar/feed')).url).pathname;
  const read = async (path, { id }) =>
    parse(await company.anonymous.get(path)).filter(event => event.uid.includes(id));

  test('keeps its UID, raises SEQUENCE with each change and carries cancellations', async () => {
    const { course, learner, schedule } = await givenClass({
      assessment: { questions: someQuestions(1), dueAt: inDays(5) },
    });
    const title = `Calls; part 1, \\ 難しい電話 ${'🎧'.repeat(30)}\nEND:VEVENT`;
    const session = await schedule({ title, roomName: 'Cedar, floor 2', bookingRequired: true });
    await book(learner, session);
    const path = await subscribe(learner);
    const [first] = await read(path, session);
    expect(first).toMatchObject({
      summary: title,
      location: 'Cedar, floor 2',
      startAt: session.startAt,
      endAt: session.endAt,
      sequence: 0,
      status: 'CONFIRMED',
    });
    expect(await read(path, session)).toEqual([first]);
    expect(await read(path, course.assessment)).toMatchObject([
      { summary: `Assessment due: ${course.title}`, startAt: inDays(5) },
    ]);
    expect(parse(await learner.get(`/calendar/items/${session.id}/event.ics`))).toMatchObject([
      { uid: first.uid, startAt: session.startAt },
    ]);

    const { uid } = first;
    await admin.patch(`/sessions/${session.id}`, { startAt: inDays(3) });
    expect(await read(path, session)).toMatchObject([{ uid, sequence: 1, startAt: inDays(3) }]);
    await learner.delete(`/sessions/${session.id}/booking`);
    expect(await read(path, session)).toMatchObject([{ uid, sequence: 2, status: 'CANCELLED' }]);
    await book(learner, session);
    expect(await read(path, session)).toMatchObject([{ uid, sequence: 3, status: 'CONFIRMED' }]);
    await admin.post(`/sessions/${session.id}/cancel`);
    expect(await read(await subscribe(learner), session)).toMatchObject([
      { uid, sequence: 4, status: 'CANCELLED' },
    ]);
  });

  test('ends when it is replaced or turned off, or its owner is deactivated', async () => {
    const learner = await company.hire();
    const status = async path => (await company.anonymous.tries.get(path)).status;
    const [replaced, current] = [await subscribe(learner), await subscribe(learner)];
    expect([await status(replaced), await status(current)]).toEqual([404, 200]);
    await learner.delete('/calendar/feed');
    expect(await status(current)).toBe(404);

    const last = await subscribe(learner);
    await admin.patch(`/users/${learner.id}`, { active: false });
    expect(await status(last)).toBe(404);
    await admin.patch(`/users/${learner.id}`, { active: true });
    expect(await status(last)).toBe(404);
  });
});
