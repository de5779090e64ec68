import { readFile } from 'node:fs/promises';
import { DAY } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import {
  ADMIN,
  approve,
  dayFrom,
  givenTeam,
  inboxOf,
  MANAGER,
  named,
} from '../server/test/approvals/given';
import { enroll, givenCourse } from '../server/test/support/given';
import {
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
const FORECASTING = {
  title: 'Forecasting Call Volume',
  durationMin: 195,
  kpiTags: ['Response time'],
};
const sheet = page => page.getByRole('dialog').last();
const tick = (within, name) => within.getByRole('checkbox', { name }).click();

test('check 2: nominating for a course that needs approval is pending, and the manager is notified', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER, ADMIN], FORECASTING);
  const page = await openApp(company, { as: learner, path: `/course/${course.id}` });
  await see(page, 'Who will approve', 'Maya Okafor', 'Any admin');
  await screenshot(page, 'nominate');
  await tap(page, 'Add a note');
  await fill(page, 'Note (optional)', 'I take over the rota in spring.');
  await tap(page, 'Nominate');
  await see(page, 'Pending approval', /With Maya Okafor since/);
  await expectAccessible(page);
  await screenshot(page, 'nomination-pending');
  expect((await learner.get('/enrollments')).items).toMatchObject([{ status: 'pending_approval' }]);

  const managers = await openApp(company, { as: manager });
  await tap(managers, /^Notifications, \d+ unread$/);
  await tap(managers, /Jonas Berg · Forecasting Call Volume/);
  await see(
    managers,
    'I take over the rota in spring.',
    'Current load',
    'Earlier tries',
    'Teammates on this course',
    'Calendar clashes',
  );
  await expectAccessible(managers);
  await screenshot(managers, 'approval-detail');
  await tap(managers, 'Approve Jonas Berg');
  await fill(sheet(managers), 'Comment (optional)', 'Good timing.');
  await tap(sheet(managers), 'Approve');
  await see(managers, 'Approved by Maya Okafor');

  await tap(page, 'Timeline');
  await see(page, 'Approved by Maya Okafor', 'Good timing.', /With the admins since/);
  await screenshot(page, 'nomination-timeline');
  await tap(page, 'Withdraw');
  await tap(sheet(page), 'Withdraw');
  await see(page, 'Withdrawn by Jonas Berg');
});

test('check 3: a rejection is blocked without a reason, and the learner sees the reason given', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER, ADMIN], FORECASTING);
  const request = await enroll(learner, course);
  const feedback = await givenCourse(company, {
    steps: [MANAGER],
    title: 'Giving Useful Feedback',
    durationMin: 120,
    kpiTags: ['Team retention'],
  });
  await enroll(
    await company.hire({ manager, name: 'Priya Nair', jobRole: 'Senior agent' }),
    feedback,
  );

  const page = await openApp(company, { as: manager, path: '/approvals' });
  await see(page, 'You (final step)', 'That’s everything waiting for you.');
  await expectAccessible(page);
  await screenshot(page, 'approvals');
  await tap(page, /^Reject Jonas Berg/);
  await tap(sheet(page), 'Reject');
  await see(page, 'Give a reason to reject this nomination.', /can nominate again from 13 January/);
  await screenshot(page, 'approvals-reject');
  expect((await learner.get(`/enrollments/${request.id}`)).status).toBe('pending_approval');
  await fill(sheet(page), 'Reason (required)', 'The queue is too busy this month.');
  await tap(sheet(page), 'Reject');
  await gone(page, 'Forecasting Call Volume');
  await page.getByRole('tab', { name: 'Decided' }).click();
  await see(page, 'Rejected by Maya Okafor', 'The queue is too busy this month.');
  await screenshot(page, 'approvals-decided');

  const learners = await openApp(company, { as: learner, path: `/course/${course.id}` });
  await see(
    learners,
    'Rejected',
    'The queue is too busy this month.',
    /nominate again from Wednesday 13 January/,
  );
  await expect(button(learners, 'Nominate')).toBeDisabled();
  await screenshot(learners, 'nomination-rejected');
});

test('a manager nominates a report, decides several at once and delegates the rest', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER], FORECASTING);
  const cover = await company.hire({ name: 'Zoë Cover' });
  const requests = [];
  for (const name of ['Priya Nair', 'Tomás Ferreira', 'Léa Moreau']) {
    const person = await company.hire({ manager, name });
    requests.push({ person, ...(await enroll(person, course)) });
  }
  const page = await openApp(company, { as: manager, path: `/nominate/${course.id}` });
  await tick(page, 'Jonas Berg');
  await screenshot(page, 'nominate-team');
  await tap(page, 'Nominate 1 person');
  await tap(sheet(page), 'Nominate');
  await see(page, '1 of 1 nominated');
  expect((await learner.get('/enrollments')).items).toMatchObject([
    { status: 'active', source: 'manager' },
  ]);

  await page.goto(new URL('/approvals', page.url()).href);
  await tap(page, 'Select');
  await tick(page, 'Select Priya Nair');
  await tick(page, 'Select Tomás Ferreira');
  await screenshot(page, 'approvals-select');
  await requests[0].person.post(`/enrollments/${requests[0].id}/withdraw`);
  await tap(page, 'Approve selected');
  await tap(sheet(page), 'Approve');
  await see(page, '1 of 2 approved', 'This nomination was withdrawn.');
  await tap(page, 'Done');
  await tap(page, 'Search');
  await page.getByRole('searchbox').fill('nobody');
  await see(page, 'No matching requests');

  await tap(page, 'Delegate');
  await tap(page, 'Delegate approvals');
  await pick(page, 'Who decides meanwhile', 'Zoë Cover');
  await fill(page, 'Last day', dayFrom(company, 4));
  await screenshot(page, 'delegate');
  await tap(sheet(page), 'Delegate');
  await see(page, 'Zoë Cover decides for you');
  await expectAccessible(page);
  expect(await inboxOf(cover)).toEqual([requests[2].id]);
  await tap(page, /^End now/);
  await tap(page, 'End delegation');
  await see(page, 'Going away?');
  expect(await inboxOf(cover)).toEqual([]);
});

test('an admin edits a workflow, oversees open requests and assigns a course', async () => {
  const own = await startCompany();
  const { learner, manager, director, course } = await givenTeam(
    own,
    [MANAGER, ADMIN],
    FORECASTING,
  );
  await givenCourse(own, { title: 'Leading Teams', steps: [named(director), MANAGER] });
  const request = await enroll(learner, course);
  await approve(manager, request);

  const page = await openApp(own, {
    as: own.admin,
    path: `/admin/workflow/${course.id}`,
    desk: true,
  });
  await tap(page, 'Copy from…');
  await sheet(page).getByRole('radio', { name: 'Leading Teams' }).click();
  await see(page, 'Ruth Lindqvist');
  await tap(page, 'Move step 2 up');
  await tap(page, 'Add step');
  await pick(page, 'Employee', 'Jonas Berg');
  await see(page, 'Step 1 · Manager', 'Step 2 · Named person', 'Step 3 · Admin', '1 open request');
  await page.getByRole('radio', { name: 'Restart them' }).click();
  await expectAccessible(page);
  await screenshot(page, 'workflow-editor');
  await tap(page, 'Save steps');
  await see(page, 'Approval steps saved');
  expect(await inboxOf(manager)).toEqual([request.id]);

  await page.goto(new URL('/admin/requests', page.url()).href);
  await tap(page, 'Reminders');
  await fill(page, 'Tell the admins after', '4');
  await tap(sheet(page), 'Save');
  await see(page, 'Periods saved');
  own.clock.advance(4 * DAY);
  await foreground(page);
  await expect(button(page, /^Open Jonas Berg/)).toContainText('Overdue');
  await expectAccessible(page);
  await screenshot(page, 'open-requests');
  await tap(page, /^Reassign Jonas/);
  await pick(page, 'New approver', 'Ruth Lindqvist');
  await field(sheet(page), 'Reason').fill('Maya is ill');
  await tap(sheet(page), 'Reassign');
  await see(page, 'Reassigned');
  await tap(page, 'Export the decision log');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Maya Okafor,Ruth Lindqvist,Maya is ill',
  );

  await page.goto(new URL(`/course/${course.id}`, page.url()).href);
  await tap(page, 'Assign course');
  await tap(page, 'Preview');
  await see(page, 'Choose people, a department or a job role.');
  await tap(page, 'Departments');
  await tick(sheet(page), 'Customer Care');
  await tap(page, 'Done');
  await tap(page, 'Preview');
  await see(page, '3 people will be notified.', 'Skips approval');
  await screenshot(page, 'assign-preview');
  await tap(page, 'Assign to 4');
  await onScreen(page, 'Course');
  expect((await learner.get('/enrollments')).items).toMatchObject([
    { status: 'active', source: 'admin' },
  ]);

  await page.goto(new URL(`/admin/person/${learner.id}`, page.url()).href);
  await tap(page, /^Forecasting Call Volume/);
  await see(page, 'Assigned by Amira Haddad');
  await tap(page, 'Withdraw Jonas');
  await tap(sheet(page), 'Withdraw');
  await see(page, 'Withdrawn by Amira Haddad');
});
