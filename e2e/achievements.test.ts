import { expect, test } from 'vitest';
import { enroll, finishModules, givenCourse, someQuestions } from '../server/test/support/given';
import { balanceOf, hireWith100Points } from '../server/test/support/points';
import {
  expectAccessible,
  fill,
  gone,
  openApp,
  pick,
  screenshot,
  see,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const { admin, hire } = company;

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('check 11: with 100 points, a reward that costs 150 is refused with "Not enough points"', async () => {
  const learner = await hireWith100Points(company, { name: 'Léa Moreau', department: 'Sales' });
  await admin.post('/rewards', { name: 'Team lunch', costPoints: 150, stock: 3 });
  const page = await openApp(company, { as: learner, path: '/achievements' });
  await openTab(page, 'Rewards');
  await see(page, /^100$/, '150 points');
  await tap(page, 'Redeem Team lunch');
  await tap(page, 'Redeem');
  await see(page, 'Not enough points');
  await screenshot(page, 'reward-refused');
  expect(await balanceOf(learner)).toBe(100);
});

test('an admin adds a badge and a reward; a learner earns, ranks, redeems and is refunded', async () => {
  const desk = await openApp(company, { as: admin, path: '/admin/badges', desk: true });
  await tap(desk, 'New badge');
  await fill(desk, 'Name', 'Pioneer');
  await desk.getByRole('radio', { name: 'Complete a course' }).click();
  await screenshot(desk, 'badge-editor-desk');
  await tap(desk, 'Save');
  await see(desk, 'Pioneer');
  await desk.goto(`${await company.listen()}/admin/rewards`);
  await tap(desk, 'New reward');
  await fill(desk, 'Name', 'Coffee voucher');
  await fill(desk, 'Cost in points', '40');
  await fill(desk, 'Stock', '5');
  await tap(desk, 'Save');
  await see(desk, '40 points · 5 left');

  await hireWith100Points(company, { name: 'Daniel Kim', department: 'Sales' });
  company.clock.advance(1000);
  const learner = await hireWith100Points(company, { name: 'Jonas Berg' });
  const page = await openApp(company, {
    as: learner,
    path: '/achievements',
    allowErrors: /ERR_FAILED/,
  });
  await see(page, 'Pioneer', 'Earned 6 Jan');
  await screenshot(page, 'badges');
  await openTab(page, 'Leaderboard');
  await see(page, 'Daniel Kim', 'Jonas Berg (you)');
  await expectAccessible(page);
  await screenshot(page, 'leaderboard');
  await tap(page, 'My department');
  await see(page, /^1$/, 'Jonas Berg (you)');
  await gone(page, 'Daniel Kim');

  await openTab(page, 'Rewards');
  const loseReply = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/redeem', loseReply, { times: 1 });
  await tap(page, 'Redeem Coffee voucher');
  await tap(page, 'Redeem');
  await see(page.getByRole('dialog'), "You're offline");
  await tap(page, 'Redeem');
  await see(page, 'Requested: Coffee voucher', '4 left');
  expect(await balanceOf(learner)).toBe(60);

  await desk.goto(`${await company.listen()}/admin/redemptions`);
  await see(desk, 'Jonas Berg');
  await screenshot(desk, 'redemptions-desk');
  await tap(desk, 'Cancel');
  await tap(desk, 'Cancel and refund');
  await see(desk, 'Nothing requested');
  await openTab(page, 'Points');
  await see(page, '+40', '−40', 'Reward cancelled', /^100$/);
  await screenshot(page, 'points');
});

/** Exports the report on the screen, and opens what the browser was given to print. */
async function exported(page, name) {
  await tap(page, 'Export PDF');
  const html = await page.locator('iframe[title="Print"]').getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html);
  await paper.pdf({ path: `e2e/screenshots/${name}.pdf`, format: 'A4' });
  return paper;
}

test("a manager filters a report's activity, opens a course report and exports both", async () => {
  const manager = await hire({ role: 'manager' });
  const learner = await hire({ name: 'Priya <i>Nair</i>', manager });
  const course = await givenCourse(company, {
    moduleCount: 32,
    assessment: { questions: someQuestions(4) },
  });
  await enroll(learner, course);
  company.clock.set('2027-01-07T10:00:00Z');
  await finishModules(learner, course);
  await learner.put(`/visits/${course.id}`, { courseId: course.id, seconds: 1500 });
  for (const right of [1, 3]) {
    const { id, questions } = await learner.post('/attempts', {
      assessmentId: course.assessment.id,
    });
    const answers = Object.fromEntries(
      questions.map((question, at) => [question.id, [at < right ? 0 : 1]]),
    );
    await learner.post(`/attempts/${id}/submit`, { answers });
  }

  const page = await openApp(company, { as: manager, path: '/reports' });
  await pick(page, 'Report for', 'Priya');
  await see(page, 'Completed a course');
  await fill(page, 'From', '2027-01-07');
  await expect(page.getByRole('img', { name: /Modules: 32, Attempts: 2/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'report-activity');
  const timeline = await exported(page, 'report-activity');
  await see(timeline, 'Priya <i>Nair</i>', 'From 7 January 2027');
  await expect(timeline.getByRole('row', { name: 'Completed a module' })).toHaveCount(32);
  await expect(timeline.getByRole('row', { name: 'Registered' })).toHaveCount(0);

  await page.bringToFront();
  await openTab(page, 'By course');
  await see(page, '32 of 32');
  await screenshot(page, 'report-courses');
  await tap(page, /Handling Difficult Calls/);
  await see(page, 'Passed, 75%', '25 min');
  await screenshot(page, 'report-course');
  await page.locator('iframe[title="Print"]').evaluate(frame => frame.remove());
  await see(await exported(page, 'report-course'), 'Course report', '25 min', 'Not passed, 25%');
});
