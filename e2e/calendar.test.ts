import { readFile } from 'node:fs/promises';
import { DAY, MINUTE, SECOND, shift } from '@learning/core/rules/time';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { book, givenSession } from '../server/test/sessions/support';
import { START } from '../server/test/support/company';
import { enroll, givenCourse, someQuestions } from '../server/test/support/given';
import {
  blockApi,
  button,
  expectAccessible,
  field,
  fill,
  foreground,
  gone,
  onScreen,
  openApp,
  pick,
  screenshot,
  see,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const { admin, clock } = company;
beforeEach(() => clock.set(START));

const showTab = (page, name) => page.getByRole('tab', { name }).click();
const choose = (page, name) => page.getByRole('radio', { name }).click();

async function givenClass(fields = {}, profile = {}) {
  const course = await givenCourse(company, fields);
  const learner = await company.hire(profile);
  await enroll(learner, course);
  return {
    course,
    learner,
    schedule: more => givenSession(company, { courseId: course.id, ...more }),
  };
}

test('a learner reads the month and agenda, saves an event, and opens them again offline', async () => {
  const questions = someQuestions(1);
  const { learner, schedule } = await givenClass({
    assessment: { questions, dueAt: '2027-01-08T17:00:00Z', timeLimitMin: 10 },
  });
  await enroll(
    learner,
    await givenCourse(company, {
      title: 'Protecting Customer Data',
      assessment: { questions, dueAt: shift(START, MINUTE) },
    }),
  );
  const lab = await schedule({ roomName: 'Cedar room' });
  await schedule({
    title: 'Escalation clinic',
    type: 'virtual',
    capacity: 6,
    startsIn: 14 * MINUTE,
  });
  await schedule({
    title: 'Peer call reviews',
    startAt: '2027-02-09T09:30',
    endAt: '2027-02-09T11:00',
  });
  clock.advance(5 * MINUTE);

  const page = await openApp(company, { as: learner, path: '/calendar' });
  await see(page, 'January 2027', 'Overdue: Protecting Customer Data');
  await tap(page, 'Friday 8 January, 2 activities');
  await see(page, 'In person · Cedar room', 'Assessment · 10 min');
  await screenshot(page, 'calendar-month');
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, `Add to device calendar: ${lab.title}`),
  ]);
  const file = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  expect(
    new ICAL.Event(file.getFirstSubcomponent('vevent')).startDate.toJSDate().toISOString(),
  ).toBe(lab.startAt);

  await pick(page, 'Kind', 'Session');
  await gone(page, 'Assessment · 10 min');
  await pick(page, 'Kind', 'All');
  await showTab(page, 'Agenda');
  await see(page, 'Overdue', 'Tuesday 9 February');
  await expect(button(page, 'Join: Escalation clinic')).toBeEnabled();
  await screenshot(page, 'calendar-agenda');
  await expectAccessible(page);

  await blockApi(page);
  await page.reload();
  await see(page, /Last synced: Today, 09:0\d/);
  const { x, y } = await button(page, /^Saturday 16 January/).boundingBox();
  await page.mouse.move(x, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 10, { steps: 6 });
  await page.mouse.up();
  await see(page, 'February 2027');
  await tap(page, 'Tuesday 9 February, 1 activity');
  await see(page, 'Peer call reviews');
  await tap(page, 'Today');
  await see(page, 'January 2027', 'Escalation clinic');
});

test('viewers in four zones each see a London series in their own time, across both clock changes', async () => {
  const { learner, schedule } = await givenClass();
  await schedule({
    startAt: '2027-03-09T18:00',
    endAt: '2027-03-09T19:00',
    repeat: { frequency: 'weekly', interval: 2, count: 3 },
  });
  await schedule({
    startAt: '2027-09-21T18:00',
    endAt: '2027-09-21T19:00',
    repeat: { frequency: 'weekly', interval: 6, count: 2 },
  });
  const expected = {
    'Europe/London': [
      'Tuesday 9 March',
      '18:00',
      'Tuesday 23 March',
      '18:00',
      'Tuesday 6 April',
      '18:00',
      'Tuesday 21 September',
      '18:00',
      'Tuesday 2 November',
      '18:00',
    ],
    'America/Los_Angeles': [
      'Tuesday 9 March',
      '10:00',
      'Tuesday 23 March',
      '11:00',
      'Tuesday 6 April',
      '10:00',
      'Tuesday 21 September',
      '10:00',
      'Tuesday 2 November',
      '11:00',
    ],
    // In the London winter it runs over Kolkata's midnight, and is on both days.
    'Asia/Kolkata': [
      'Tuesday 9 March',
      '23:30',
      'Wednesday 10 March',
      '00:30',
      'Tuesday 23 March',
      '23:30',
      'Wednesday 24 March',
      '00:30',
      'Tuesday 6 April',
      '22:30',
      'Tuesday 21 September',
      '22:30',
      'Tuesday 2 November',
      '23:30',
      'Wednesday 3 November',
      '00:30',
    ],
    'Pacific/Auckland': [
      'Wednesday 10 March',
      '07:00',
      'Wednesday 24 March',
      '07:00',
      'Wednesday 7 April',
      '05:00',
      'Wednesday 22 September',
      '05:00',
      'Wednesday 3 November',
      '07:00',
    ],
  };
  for (const [timeZone, lines] of Object.entries(expected)) {
    const page = await openApp(company, { as: learner, path: '/calendar', timeZone });
    await showTab(page, 'Agenda');
    await see(page, /2 November|3 November/);
    const agenda = await page.getByRole('main').last().innerText();
    const shown = [...agenda.matchAll(/^(\w+day \d+ \w+)\s+In \d+ days\s+(\d\d:\d\d)/gm)].flatMap(
      match => match.slice(1),
    );
    expect(shown, timeZone).toEqual(lines);
    expect(agenda.includes('18:00–19:00 London time'), timeZone).toBe(timeZone !== 'Europe/London');
    await page.close();
  }
});

test('a learner waits for a seat despite a clash warning, gets it, and Join opens by itself', async () => {
  const { course, learner, schedule } = await givenClass();
  const holder = await company.hire();
  await enroll(holder, course);
  const session = await schedule({
    title: 'Escalation clinic',
    type: 'virtual',
    capacity: 1,
    bookingRequired: true,
    hostId: admin.id,
    timeZone: 'Asia/Kolkata',
  });
  await schedule({ startsIn: 2 * DAY + 30 * MINUTE });
  await book(holder, session);

  const page = await openApp(company, { as: learner, path: '/calendar' });
  await tap(page, 'Open to book');
  await showTab(page, 'Agenda');
  await tap(page, /Escalation clinic.*Full/);
  await tap(page, 'Join the waitlist');
  await see(page, 'You have something else then');
  await tap(page, 'Join anyway');
  await see(page, 'You are number 1 on the waitlist', '14:30–15:30 Kolkata time');
  await screenshot(page, 'session-waitlisted');
  await expectAccessible(page);

  await holder.delete(`/sessions/${session.id}/booking`);
  await foreground(page);
  await see(page, 'Booked', 'The room opens: Fri 8 Jan, 08:50');
  await expect(button(page, 'Join')).toBeDisabled();
  clock.set(shift(session.startAt, -10 * MINUTE - 3 * SECOND));
  await foreground(page);
  await expect(button(page, 'Join')).toBeEnabled();

  await tap(page, 'Cancel booking');
  await tap(page, 'Give up seat');
  await see(page, '1 of 1 seat left');
});

test('an admin schedules a series, then moves and cancels its later dates, seeing who is told', async () => {
  const manager = await company.hire({ role: 'manager' });
  const { course, schedule } = await givenClass(
    { title: 'Giving Useful Feedback' },
    { name: 'Jonas Berg', manager },
  );
  await schedule({
    title: 'Board prep',
    roomName: 'Birch room',
    startAt: '2027-03-29T09:30',
    endAt: '2027-03-29T10:30',
    bookingRequired: true,
  });
  const page = await openApp(company, { as: admin, path: '/admin/sessions', desk: true });
  await tap(page, 'New session');
  await fill(page, 'Title', 'Feedback circle');
  await pick(page, 'Course', course.title);
  await fill(page, 'Room or place', 'Birch room');
  await fill(page, 'Starts date', '2027-03-28');
  await fill(page, 'Starts time', '01:30');
  await tap(page, 'Schedule');
  await see(page, '01:30 on 28 March 2027 does not exist in London time');
  await fill(page, 'Starts date', '2027-03-22');
  await fill(page, 'Starts time', '09:00');
  await expect(field(page, 'Ends time')).toHaveValue('10:00');
  await choose(page, 'Virtual');
  await see(page, 'holds up to 6 people');
  await choose(page, 'In person');
  await choose(page, 'Weekly');
  await fill(page, 'Number of dates', '3');
  await screenshot(page, 'session-editor');
  await expectAccessible(page);
  await tap(page, 'Schedule');
  await see(page, '3 dates, in London time', 'Board prep has the same room');
  await tap(page, 'Confirm');
  await see(page, 'Monday 22 March, 09:00–10:00');

  await tap(page, 'Edit or move');
  await choose(page, 'This and the following');
  await fill(page, 'Starts time', '14:00');
  await tap(page, 'Save changes');
  await see(page, '1 person will be told', 'Jonas Berg', 'Mon 5 Apr, 14:00–15:00');
  await screenshot(page, 'session-review');
  await tap(page, 'Confirm');
  await see(page, 'Monday 22 March, 14:00–15:00');

  const team = await openApp(company, { as: manager, path: '/calendar', desk: true });
  await tap(team, 'My team');
  await tap(team, 'Next month');
  await tap(team, 'Next month');
  await expect(button(team, 'Monday 29 March, 1 activity')).toContainText('Feedback circle');
  await tap(team, 'Monday 22 March, 1 activity');
  await see(team, 'Jonas Berg');
  await screenshot(team, 'calendar-desk');

  await tap(page, 'Cancel session');
  await choose(page, 'This and the following');
  await see(page, '3 dates', '1 person will be told');
  await fill(page, 'Reason (optional)', 'The trainer is away');
  await tap(page, 'Cancel them');
  await see(page, 'This session was cancelled', 'The trainer is away');
  await foreground(team);
  await gone(team, 'Feedback circle');
});

test("an approver sees what a request's sessions clash with", async () => {
  const manager = await company.hire({ role: 'manager' });
  const { course, learner, schedule } = await givenClass({}, { manager });
  await enroll(await company.hire({ manager, name: 'Priya Nair' }), course);
  await schedule({});
  const wanted = await givenCourse(company, {
    title: 'Forecasting',
    steps: [{ approverType: 'manager' }],
  });
  await givenSession(company, { courseId: wanted.id, title: 'Reading the queue dashboard' });
  const request = await enroll(learner, wanted);

  const page = await openApp(company, { as: manager, path: `/approval/${request.id}` });
  await see(page, 'Already has Coaching practice lab', 'Also in training then: Priya Nair');
  await page.getByText('Also in training then').scrollIntoViewIfNeeded();
  await screenshot(page, 'request-clashes');
});

test('a person makes a private feed link on their profile, and turns it off', async () => {
  const page = await openApp(company, { as: await company.hire(), path: '/profile' });
  await onScreen(page, 'Profile');
  await tap(page, 'Create a private link');
  const { pathname } = new URL(await page.getByText(/calendar\.ics$/).innerText());
  expect((await company.anonymous.get(pathname)).toString()).toContain('BEGIN:VCALENDAR');
  await button(page, 'Turn off').scrollIntoViewIfNeeded();
  await screenshot(page, 'calendar-feed');
  await tap(page, 'Turn off');
  await tap(page, 'Turn off feed');
  await see(page, 'Create a private link');
  expect((await company.anonymous.tries.get(pathname)).status).toBe(404);
});
