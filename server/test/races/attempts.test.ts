import { MINUTE, shift } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { givenAssessment } from '../assessments/given';
import { startCompany } from '../support/company';
import { someQuestions } from '../support/given';

const company = await startCompany();
const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

test('starts at once open one attempt, and submits at once get one result, paid once', async () => {
  const { learner, start, right } = await givenAssessment(company);
  const started = await atOnce(8, start);
  expect(new Set(started.map(attempt => attempt.id)).size).toBe(1);
  const results = await atOnce(8, n =>
    learner.post(`/attempts/${started[0].id}/submit`, { answers: right(3 + (n % 2)) }),
  );
  expect(results).toEqual(Array(8).fill(results[0]));
  expect((await learner.get('/me')).points).toBe(75);
});

test('answers saved at once to different questions are all kept', async () => {
  const { learner, start, ids, right } = await givenAssessment(company);
  const { id } = await start();
  await atOnce(5, n => learner.put(`/attempts/${id}/answers`, { answers: { [ids[n]]: [0] } }));
  expect((await start()).answers).toEqual(right(5));
});

test('late answers racing the sweep always end in review', async () => {
  const given = await givenAssessment(company, { timeLimitMin: 1, maxAttempts: 1 });
  const path = `/attempts/${(await given.start()).id}`;
  company.clock.set(shift(company.clock.now(), 3 * MINUTE));
  await Promise.all([
    company.runTimedWork(),
    given.learner.put(`${path}/answers`, { answers: given.right(5) }),
    company.runTimedWork(),
  ]);
  expect(await given.learner.get(path)).toMatchObject({ lateState: 'pending', score: 0 });
  expect(await given.status()).toBe('active');
});

test('of editors saving the same version, one wins', async () => {
  const { course } = await givenAssessment(company);
  const body = { version: 1, questions: someQuestions(2) };
  const saves = await atOnce(4, () =>
    company.admin.tries.put(`/courses/${course.id}/assessment`, body),
  );
  expect(saves.map(save => save.status).sort()).toEqual([200, 409, 409, 409]);
});
