import { DAY } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import {
  approve,
  dayFrom,
  givenTeam,
  inboxOf,
  MANAGER,
  noticesOf,
  reject,
} from '../approvals/given';
import { startCompany } from '../support/company';
import { enroll } from '../support/given';

const company = await startCompany();
const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const statuses = replies => replies.map(reply => reply.status).sort();

test('twenty simultaneous nominations make one enrollment', async () => {
  const { learner, manager, course } = await givenTeam(company);
  const replies = await times(20, () =>
    learner.tries.post('/enrollments', { courseId: course.id }),
  );
  expect(statuses(replies)).toEqual([200, ...Array(19).fill(409)]);
  const { rows } = await company.services.database.executeSql(
    'select id from enrollments where user_id = $1',
    [learner.id],
  );
  expect(rows).toHaveLength(1);
  expect(await noticesOf(company, manager, 'approval_requested')).toHaveLength(1);
});

test('simultaneous approve, reject and withdraw leave one outcome', async () => {
  const { manager, course } = await givenTeam(company);
  for (let round = 0; round < 12; round++) {
    const learner = await company.hire({ manager });
    const request = await enroll(learner, course);
    const acts = [
      () => approve(manager, request),
      () => reject(manager, request, 'No'),
      () => learner.tries.post(`/enrollments/${request.id}/withdraw`),
    ];
    const replies = await times(3, (_, index) => acts[(index + round) % 3]());
    const { status, log } = await learner.get(`/enrollments/${request.id}`);
    const history = log.map(entry => entry.action);
    // A withdrawal that comes second to an approval is a learner leaving an active course.
    expect([['rejected'], ['withdrawn'], ['approved', 'withdrawn']]).toContainEqual(history);
    expect(log.filter(entry => entry.step === 1)).toHaveLength(1);
    expect(status).toBe(history.at(-1));
    expect(statuses(replies)).toEqual([
      ...history.map(() => 200),
      ...Array(3 - history.length).fill(409),
    ]);
  }
});

test('one approval sent ten times passes one step', async () => {
  const { learner, manager, course } = await givenTeam(company, [MANAGER, MANAGER]);
  const request = await enroll(learner, course);
  expect(statuses(await times(10, () => approve(manager, request)))).toEqual([
    200,
    ...Array(9).fill(409),
  ]);
  expect((await learner.get(`/enrollments/${request.id}`)).step).toBe(2);
});

test('nominations made as their manager is deactivated all reach the admins', async () => {
  const { manager, course } = await givenTeam(company);
  const team = await times(16, () => company.hire({ manager }));
  const [, ...requests] = await Promise.all([
    company.admin.patch(`/users/${manager.id}`, { active: false }),
    ...team.map(learner => enroll(learner, course)),
  ]);
  expect(await inboxOf(company.admin)).toEqual(
    expect.arrayContaining(requests.map(({ id }) => id)),
  );
});

test('two people cannot delegate to each other at once', async () => {
  const pair = await times(2, () => company.hire());
  const days = { startsOn: dayFrom(company, 0), endsOn: dayFrom(company, 1) };
  const replies = await times(2, (_, i) =>
    pair[i].tries.post('/delegations', { ...days, delegateId: pair[1 - i].id }),
  );
  expect(statuses(replies)).toEqual([200, 400]);
});

test('sweeps on several servers at once send one reminder', async () => {
  const { learner, manager, course } = await givenTeam(company);
  await enroll(learner, course);
  company.clock.advance(3 * DAY);
  await times(4, () => company.runTimedWork());
  expect(await noticesOf(company, manager, 'approval_reminder')).toHaveLength(1);
});

test('two assignments and the nominations racing them leave each person one active place', async () => {
  const { manager, course } = await givenTeam(company);
  const team = await times(8, () => company.hire({ manager }));
  const assign = () =>
    company.admin.post(`/courses/${course.id}/assignments`, { userIds: team.map(({ id }) => id) });
  await Promise.all([
    ...team.map(person => person.tries.post('/enrollments', { courseId: course.id })),
    assign(),
    assign(),
  ]);
  for (const person of team) {
    expect((await person.get('/enrollments')).items).toMatchObject([
      { status: 'active', source: 'admin' },
    ]);
    expect(await noticesOf(company, person, 'course_assigned')).toHaveLength(1);
  }
  expect(await inboxOf(manager)).toEqual([]);
});
