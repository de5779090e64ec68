import { expect, test } from 'vitest';
import { givenTeam, MANAGER, reject } from '../server/test/approvals/given';
import { enroll, finishModules, givenCourse } from '../server/test/support/given';
import {
  blockApi,
  button,
  expectAccessible,
  foreground,
  gone,
  openApp,
  openFromMenu,
  screenshot,
  see,
  startCompany,
  tap,
} from './support';

const company = await startCompany();

test('chart segments open My Courses, notifications open their targets, and Home opens offline', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER], { title: 'Asked for' });
  const request = await enroll(learner, course);
  const done = await givenCourse(company, { title: 'Behind me' });
  await enroll(learner, done);
  await finishModules(learner, done);
  await enroll(learner, await givenCourse(company, { title: 'Under way' }));

  const page = await openApp(company, { as: learner });
  const ring = page.getByRole('img', {
    name: '3 courses: 1 completed, 1 in progress, 1 not completed',
  });
  await expect(ring).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home');
  const segments = [
    { position: { x: 105, y: 35 }, tab: 'Completed', title: 'Behind me' },
    { position: { x: 60, y: 112 }, tab: 'In progress', title: 'Under way' },
    { position: { x: 15, y: 35 }, tab: 'Not completed', title: 'Asked for' },
  ];
  for (const { position, tab, title } of segments) {
    await ring.click({ position });
    await page.getByRole('tab', { name: tab, exact: true, selected: true }).waitFor();
    await see(page, title);
    await expect(button(page, /Behind me|Under way|Asked for/)).toHaveCount(1);
    await page.goBack();
  }
  await tap(page, 'Completed 1');
  await page.getByRole('tab', { name: 'All' }).click();
  await see(page, 'Behind me', 'Under way', 'With Maya Okafor');
  await expectAccessible(page);
  await openFromMenu(page, 'Home');

  const { unread } = await learner.get('/home');
  await reject(manager, request, 'After the busy season.');
  await foreground(page);
  await tap(page, `Notifications, ${unread + 1} unread`);
  await see(page, `${unread + 1} unread`);
  await expectAccessible(page);
  await tap(page, /^Unread: .*Asked for/);
  await see(page, 'Rejected by Maya Okafor');
  await page.goBack();
  await see(page, `${unread} unread`);
  await tap(page, 'Mark all as read');
  await gone(page, `${unread} unread`);
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await page.goBack();
  await expect(button(page, 'Notifications, 0 unread')).toBeVisible();

  await blockApi(page);
  await page.reload();
  await expect(ring).toBeVisible();
  await expect(button(page, 'Continue Under way')).toBeVisible();
});
