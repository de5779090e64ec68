import { expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';

const company = await startCompany();
const { admin } = company;

test('every module sent three times at once completes the course once', async () => {
  const course = await givenCourse(company, { moduleCount: 4 });
  const learner = await company.hire();
  await enroll(learner, course);
  await Promise.all(
    [1, 2, 3].flatMap(() =>
      course.modules.map(({ id }) => learner.post(`/modules/${id}/complete`)),
    ),
  );
  expect((await learner.get('/me')).points).toBe(70);
  expect((await learner.get('/certificates')).items).toHaveLength(1);
});

test('progress is right for everyone who completes a module while another is added', async () => {
  const course = await givenCourse(company, { moduleCount: 2 });
  const learners = await Promise.all(Array.from({ length: 16 }, () => company.hire()));
  const joined = await Promise.all(learners.map(learner => enroll(learner, course)));
  await Promise.all([
    admin.post(`/courses/${course.id}/modules`, { title: 'Third' }),
    admin.post(`/courses/${course.id}/modules`, { title: 'Fourth' }),
    ...learners.map(learner => learner.post(`/modules/${course.modules[0].id}/complete`)),
  ]);
  for (const { id } of joined) {
    expect((await admin.get(`/enrollments/${id}`)).progressPct).toBe(25);
  }
  expect((await admin.get(`/courses/${course.id}`)).modules.map(({ order }) => order)).toEqual([
    1, 2, 3, 4,
  ]);
});

test('of two admins saving the same version at once, one is refused', async () => {
  const { id, version } = await givenCourse(company);
  const replies = await Promise.all(
    ['Mine', 'Theirs'].map(title => admin.tries.patch(`/courses/${id}`, { title, version })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
