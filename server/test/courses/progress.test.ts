import { randomUUID } from 'node:crypto';
import { MINUTE } from '@learning/core/rules/time';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { enrollments } from '../../src/modules/enrollments/tables';
import { users } from '../../src/modules/people/tables';
import { visits } from '../../src/modules/progress/tables';
import { startCompany } from '../support/company';
import { enroll, finishModules, givenCourse, someQuestions } from '../support/given';

const company = await startCompany();
const { admin } = company;
const { db } = company.services.database;

async function joined(course) {
  const person = await company.hire();
  const { id } = await enroll(person, course);
  return {
    ...person,
    enrollmentId: id,
    complete: module => person.post(`/modules/${module.id}/complete`),
    enrollment: () => person.get(`/enrollments/${id}`),
    points: async () => (await person.get('/me')).points,
  };
}

test('each module pays once, and the last completes a course with no assessment', async () => {
  const course = await givenCourse(company, { moduleCount: 3 });
  const learner = await joined(course);
  const [first, second, third] = course.modules;
  expect(await learner.complete(second)).toMatchObject({
    progressPct: 33,
    awards: [{ amount: 5 }],
  });
  expect(await learner.complete(second)).toMatchObject({ progressPct: 33, awards: [] });
  expect(await learner.complete(first)).toMatchObject({ progressPct: 67, status: 'active' });

  const last = await learner.complete(third);
  expect(last).toMatchObject({
    progressPct: 100,
    status: 'completed',
    completedAt: company.clock.now(),
  });
  expect(await learner.complete(third)).toMatchObject({
    awards: [],
    certificateId: last.certificateId,
  });
  expect(await learner.points()).toBe(65);
  expect((await learner.get('/certificates')).items).toMatchObject([{ id: last.certificateId }]);
});

test('only someone in the course completes its modules, and rejoining pays nothing twice', async () => {
  const course = await givenCourse(company, { moduleCount: 2 });
  const [first, second] = course.modules;
  expect((await admin.tries.post(`/modules/${first.id}/complete`)).status).toBe(403);
  expect((await admin.tries.post(`/modules/${randomUUID()}/complete`)).status).toBe(404);

  const learner = await joined(course);
  await learner.complete(first);
  await learner.post(`/enrollments/${learner.enrollmentId}/withdraw`);
  expect((await learner.tries.post(`/modules/${second.id}/complete`)).body.code).toBe(
    'not_enrolled',
  );
  await enroll(learner, course);
  expect(await learner.complete(first)).toMatchObject({ progressPct: 50, awards: [] });
});

test('an assessment holds completion back', async () => {
  const course = await givenCourse(company, { assessment: { questions: someQuestions(1) } });
  const learner = await joined(course);
  expect(await learner.complete(course.modules[0])).toMatchObject({
    progressPct: 100,
    status: 'active',
    certificateId: null,
  });
});

test('editing modules recomputes active enrollments and leaves completed ones', async () => {
  const course = await givenCourse(company, { moduleCount: 2 });
  const [first, second] = course.modules;
  const [done, halfWay, other] = [await joined(course), await joined(course), await joined(course)];
  await finishModules(done, course);
  await halfWay.complete(first);
  await other.complete(second);
  const finished = await done.enrollment();

  const third = await admin.post(`/courses/${course.id}/modules`, { title: 'Added' });
  expect(await halfWay.enrollment()).toMatchObject({ progressPct: 33 });
  expect(await done.complete(third)).toMatchObject({ awards: [] });
  await admin.delete(`/modules/${second.id}`);
  expect(await other.enrollment()).toMatchObject({ progressPct: 0, completedModuleIds: [] });
  await admin.delete(`/modules/${third.id}`);

  expect(await halfWay.enrollment()).toMatchObject({ progressPct: 100, status: 'completed' });
  expect(await halfWay.points()).toBe(55);
  expect(await done.enrollment()).toEqual(finished);
});

test('timed work completes the people whom a large edit left over', async () => {
  const course = await givenCourse(company, { moduleCount: 2 });
  const now = company.clock.now();
  const people = Array.from({ length: 105 }, (_, index) => ({
    id: randomUUID(),
    email: `crowd${index}@example.com`,
    name: 'Crowd',
    department: '',
    jobRole: '',
    searchText: '',
    createdAt: now,
  }));
  await db.insert(users).values(people);
  await db.insert(enrollments).values(
    people.map(({ id }) => ({
      userId: id,
      courseId: course.id,
      status: 'active',
      nominatedAt: now,
      completedModuleIds: [course.modules[0].id],
    })),
  );
  const count = condition => db.$count(enrollments, sql`course_id = ${course.id} and ${condition}`);

  await admin.delete(`/modules/${course.modules[1].id}`);
  expect([await count(sql`progress_pct = 100`), await count(sql`status = 'active'`)]).toEqual([
    105, 5,
  ]);
  await company.runTimedWork();
  expect(await count(sql`status = 'completed'`)).toBe(105);
});

test('a visit counts once however often it is sent, and says where to continue', async () => {
  const [course, another] = [
    await givenCourse(company, { moduleCount: 3 }),
    await givenCourse(company),
  ];
  const learner = await joined(course);
  company.clock.advance(MINUTE);
  await enroll(learner, another);
  const [first, second, third] = course.modules;
  const visit = { courseId: course.id, moduleId: second.id };
  const path = `/visits/${randomUUID()}`;
  for (const seconds of [30, 60, 60, 30]) {
    await learner.put(path, { ...visit, seconds, positionSec: seconds });
  }
  expect(await db.select().from(visits).where(eq(visits.userId, learner.id))).toMatchObject([
    { seconds: 60 },
  ]);
  expect((await learner.get(`/courses/${course.id}`)).lastModuleId).toBe(second.id);
  expect((await admin.tries.put(path, { ...visit, seconds: 1 })).status).toBe(404);

  const next = async () => (await learner.get('/me/under-way')).items[0].moduleId;
  expect(await next()).toBe(second.id);
  await learner.complete(second);
  expect(await next()).toBe(third.id);
  await learner.complete(third);
  expect(await next()).toBe(first.id);
});
