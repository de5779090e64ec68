import { DAY, shift } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { givenTeam, MANAGER } from '../approvals/given';
import { startCompany } from '../support/company';
import { enroll, finishModules, givenCourse } from '../support/given';

const company = await startCompany();

test("a newcomer's Home is empty", async () => {
  const learner = await company.hire();
  expect(await learner.get('/home')).toEqual({
    points: 0,
    unread: 0,
    toApprove: 0,
    chart: { completed: 0, inProgress: 0, notCompleted: 0 },
    underWay: null,
    upNext: [],
  });
});

test('the chart counts each course once, by its latest enrollment, as My Courses does', async () => {
  const { learner, manager, course: pending } = await givenTeam(company, [MANAGER]);
  await enroll(learner, pending);
  const [done, left, rejoined] = [
    await givenCourse(company),
    await givenCourse(company),
    await givenCourse(company, { moduleCount: 4 }),
  ];
  await enroll(learner, done);
  await finishModules(learner, done);
  for (const course of [left, rejoined]) {
    await learner.post(`/enrollments/${(await enroll(learner, course)).id}/withdraw`, {});
  }
  await enroll(learner, rejoined);
  await finishModules(learner, { modules: rejoined.modules.slice(0, 2) });

  const home = await learner.get('/home');
  expect(home.chart).toEqual({ completed: 1, inProgress: 1, notCompleted: 1 });
  for (const bucket of Object.keys(home.chart)) {
    expect((await learner.get(`/enrollments?bucket=${bucket}`)).items).toHaveLength(1);
  }
  expect(home.underWay).toMatchObject({
    courseId: rejoined.id,
    progressPct: 50,
    moduleTitle: 'Module 3',
  });
  expect(home.points).toBeGreaterThan(0);
  expect(await manager.get('/home')).toMatchObject({ toApprove: 1, chart: { notCompleted: 0 } });
});

test('Home shows the three soonest calendar items', async () => {
  const learner = await company.hire();
  for (const days of [4, 2, 1, 3]) {
    const course = await givenCourse(company, { title: `Day ${days}` });
    await company.admin.post(`/courses/${course.id}/assignments`, {
      userIds: [learner.id],
      dueAt: shift(company.clock.now(), days * DAY),
    });
  }
  expect((await learner.get('/home')).upNext.map(item => item.title)).toEqual([
    'Day 1',
    'Day 2',
    'Day 3',
  ]);
});

test('notifications page newest first, and only their owner marks them read', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER]);
  const request = await enroll(learner, course);
  const first = await manager.get('/notifications?limit=1');
  const [newest] = first.items;
  expect(newest).toEqual({
    id: expect.any(String),
    userId: manager.id,
    kind: 'approval_requested',
    title: expect.any(String),
    body: expect.stringContaining(course.title),
    link: `app://approval/${request.id}`,
    read: false,
    at: request.nominatedAt,
  });
  expect(await manager.get(`/notifications?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ kind: 'new_report' }],
    nextCursor: null,
  });

  expect((await learner.tries.post(`/notifications/${newest.id}/read`)).status).toBe(404);
  await learner.post('/notifications/read');
  expect((await manager.get('/home')).unread).toBe(2);
  expect(await manager.post(`/notifications/${newest.id}/read`)).toEqual({ ...newest, read: true });
  expect((await manager.get('/menu-counts')).unread).toBe(1);
  await manager.post('/notifications/read');
  expect((await manager.get('/home')).unread).toBe(0);
});
