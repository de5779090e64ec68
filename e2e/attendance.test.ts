import { readFile } from 'node:fs/promises';
import { MINUTE, SECOND } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { givenSession } from '../server/test/sessions/support';
import { enroll, givenCourse } from '../server/test/support/given';
import {
  expectAccessible,
  fill,
  openApp,
  pick,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';
import { fakeCamera } from './support/fakeCamera';

const company = await startCompany();
const { admin, clock } = company;
const camera = await fakeCamera();
const course = await givenCourse(company);

/** A live session, an enrolled learner on its screen, and their camera on the admin's real screen. */
async function inTheRoom(permissions = ['camera']) {
  const learner = await company.hire();
  await enroll(learner, course);
  const session = await givenSession(company, {
    courseId: course.id,
    roomName: 'Cedar room',
    startsIn: -5 * MINUTE,
  });
  const path = `/session/${session.id}`;
  const projector = await openApp(company, { as: admin, path, desk: true, args: camera.args });
  await tap(projector, 'Show attendance code');
  const code = projector.getByRole('img', { name: 'Attendance code' });
  const aim = async () => camera.pointAt(await code.screenshot());
  await see(projector, '0 checked in');
  await aim();
  const phone = await openApp(company, { as: learner, path, args: camera.args, permissions });
  return { learner, session, projector, phone, code, aim };
}

test('check 7: scanning the admin\'s QR records attendance, and a second scan shows "Already marked"', async () => {
  const { projector, phone } = await inTheRoom();
  await tap(phone, 'Scan attendance');
  await see(phone, 'You are checked in');
  await screenshot(phone, 'scanner-recorded');
  await see(projector, '1 checked in');
  await screenshot(projector, 'attendance-code');
  await expectAccessible(projector);

  await tap(phone, 'Scan again');
  await see(phone, 'Already marked');
  await expectAccessible(phone);
  await tap(phone, 'Done');
  await see(phone, 'Attended');
});

test('check 8: a QR code older than 60 s shows "Code expired" and records nothing', async () => {
  const { session, phone, code, aim } = await inTheRoom();
  const oldCode = await code.innerHTML();
  clock.advance(61 * SECOND);
  await tap(phone, 'Scan attendance');
  await see(phone, 'Code expired');
  expect((await admin.get(`/sessions/${session.id}/headcount`)).attended).toBe(0);

  await expect.poll(() => code.innerHTML(), { timeout: 20_000 }).not.toBe(oldCode);
  await aim();
  await tap(phone, 'Scan again');
  await see(phone, 'You are checked in');
});

test('with no connection or no camera the learner is told what to do, and the admin marks them by hand', async () => {
  const { learner, projector, phone } = await inTheRoom([]);
  await tap(phone, 'Scan attendance');
  await see(phone, 'Camera access is off', 'site settings');
  await setOnline(phone, false);
  await see(phone, "You're offline", 'Checking in needs a connection');
  await setOnline(phone, true);

  await tap(projector, 'Close');
  await tap(projector, 'Roster');
  await tap(projector, 'Mark someone by hand');
  await pick(projector, 'Person', learner.name);
  await tap(projector, 'Mark present');
  await see(projector, 'Give a reason');
  await fill(projector, 'Reason', 'Camera is broken');
  await tap(projector, 'Mark present');
  await see(projector, 'Marked by Amira Haddad');
  await screenshot(projector, 'roster');
  await expectAccessible(projector);
  const [download] = await Promise.all([
    projector.waitForEvent('download'),
    tap(projector, 'Export as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(learner.email);
});
