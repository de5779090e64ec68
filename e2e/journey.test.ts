import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { enroll, finishModules, givenCourse } from '../server/test/support/given';
import { pdfText } from '../server/test/support/pdfText';
import {
  button,
  expectAccessible,
  fill,
  foreground,
  gone,
  onScreen,
  openApp,
  openFromMenu,
  pick,
  screenshot,
  see,
  startCompany,
  tap,
} from './support';

const TITLE = 'Forecasting Call Volume';

const company = await startCompany();
const { admin, hire } = company;
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function downloadedText(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download PDF')]);
  return pdfText(await readFile(await download.path()));
}

async function writeCourse(page) {
  await see(page, 'First steps');
  await expectAccessible(page);
  await screenshot(page, 'admin-console');
  await tap(page, /^Write and publish a course/);
  await fill(page, 'Title', TITLE);
  await tap(page, 'Create course');

  await tap(page, 'Add module');
  await fill(page, 'Title', 'Busy days');
  await fill(page, 'Lesson text', 'Most calls come on Monday.');
  await tap(page, 'Save module');

  await tap(page, /^Assessment/);
  await tap(page, 'Add question');
  await fill(page, 'Question', 'Which day is busiest?');
  await fill(page, 'Option 1', 'Monday');
  await fill(page, 'Option 2', 'Friday');
  await radio(page, 'Option 1 is right').click();
  await tap(page, 'Done');
  await tap(page, 'Save assessment');
  await onScreen(page, 'Course editor');

  await tap(page, /^Details/);
  await page.getByRole('switch', { name: /approval/i }).click();
  await tap(page, 'Save');
  await see(page, 'Nominations need approval');
  await tap(page, 'Publish');
  await see(page, 'Course published');
}

async function register(page) {
  await tap(page, 'Sign in with company account');
  await fill(page, 'Or a new work email', 'jonas.berg@example.com');
  await tap(page, 'Continue');
  await fill(page, 'Full name', 'Jonas Berg');
  await pick(page, 'Department', 'Customer Care');
  await pick(page, 'Job role', 'Support agent');
  await pick(page, 'Manager', 'Maya Okafor');
  await tap(page, 'Finish registration');
}

test('check 6: from an empty catalog to a downloaded PDF with name, course and serial', async () => {
  const maya = await hire({ role: 'manager', name: 'Maya Okafor' });
  const desk = await openApp(company, { as: admin, path: '/admin', desk: true });
  await writeCourse(desk);

  const phone = await openApp(company);
  await register(phone);
  await openFromMenu(phone, 'Catalog');
  await tap(phone, new RegExp(`^${TITLE}`));
  await tap(phone, 'Nominate');
  await see(phone, 'Pending approval');

  const managers = await openApp(company, { as: maya, path: '/approvals' });
  await tap(managers, /^Approve Jonas Berg/);
  await tap(managers.getByRole('dialog'), 'Approve');
  await expect(button(managers, /^Approve Jonas Berg/)).toBeHidden();

  await foreground(phone);
  await tap(phone, 'Start course');
  await see(phone, 'Most calls come on Monday.');
  await tap(phone, 'Mark complete');
  await tap(phone, 'Take the assessment');
  await tap(phone, 'Start assessment');
  await radio(phone, 'Monday').click();
  await tap(phone, 'Submit');
  await see(phone, /^Passed$/);
  await tap(phone, 'View certificate');

  const jonas = await company.signIn('jonas.berg@example.com');
  const [{ serial }] = (await jonas.get('/certificates')).items;
  await see(phone, `Serial ${serial}`);
  await expectAccessible(phone);
  await screenshot(phone, 'certificate');
  const words = await downloadedText(phone);
  for (const each of ['Jonas Berg', TITLE, serial]) expect(words).toContain(each);

  await openFromMenu(desk, 'Admin console');
  await see(desk, 'Community and recognition');
  await gone(desk, 'First steps');
  await tap(desk, /^Check a certificate/);
  await fill(desk, 'Serial', '0000');
  await tap(desk, 'Look up');
  await see(desk, 'No certificate has this serial');
  await fill(desk, 'Serial', serial.toLowerCase());
  await tap(desk, 'Look up');
  await see(desk, 'This certificate was issued here.', 'Jonas Berg');
  await screenshot(desk, 'certificate-look-up');
});

test('an Arabic name and a Chinese title can be read from the PDF', async () => {
  const [name, title] = ['نور حداد', '客户服务基础'];
  const course = await givenCourse(company, { title });
  const learner = await hire({ name });
  const page = await openApp(company, { as: learner, path: '/certificates' });
  await see(page, 'No certificates yet');

  await enroll(learner, course);
  await finishModules(learner, course);
  await foreground(page);
  await tap(page, new RegExp(`^${title}`));
  const words = await downloadedText(page);
  expect(words).toContain(name);
  expect(words).toContain(title);
});
