import { DAY, MINUTE, shift } from '@learning/core/rules/time';
import { describe, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { enroll, givenCourse, someQuestions } from '../support/given';
import { givenAssessment, SHORT, take } from './given';

const company = await startCompany();
const { admin } = company;
const wait = ms => company.clock.set(shift(company.clock.now(), ms));
const KEY = /"(correct|explanation|isCorrect)"/;

describe('an attempt', () => {
  test('3 of 5 passes at 60, pays once, and a repeated submit gets the same result', async () => {
    const given = await givenAssessment(company);
    const result = await take(given, given.right(3));
    expect(result).toMatchObject({
      status: 'graded',
      score: 60,
      passed: true,
      correctCount: 3,
      awards: [
        { reason: 'assessment_passed', amount: 20 },
        { reason: 'course_completed', amount: 50 },
      ],
      standing: { stage: 'completed', certificateId: expect.any(String) },
    });
    expect(result.questions.map(each => each.isCorrect)).toEqual([true, true, true, false, false]);
    const again = { answers: given.right(5) };
    expect(await given.learner.post(`/attempts/${result.id}/submit`, again)).toEqual(result);
    expect((await given.learner.get('/me')).points).toBe(75);
  });

  test('is locked until every module is done, and closed to outsiders', async () => {
    const assessment = { questions: someQuestions(1) };
    const course = await givenCourse(company, { moduleCount: 2, assessment });
    const learner = await company.hire();
    const start = () => learner.tries.post('/attempts', { assessmentId: course.assessment.id });
    expect((await start()).status).toBe(403);
    await enroll(learner, course);
    expect((await start()).body.message).toBe('Finish 2 more modules to unlock the assessment.');

    const draft = await givenCourse(company, { published: false, assessment });
    expect((await learner.tries.get(`/courses/${draft.id}/assessment/overview`)).status).toBe(404);
  });

  test("holds no key while open, and is nobody else's to read or answer", async () => {
    const { learner, course, start, right } = await givenAssessment(company);
    const attempt = await start();
    const seen = [
      attempt,
      await learner.put(`/attempts/${attempt.id}/answers`, { answers: right(2) }),
      await learner.get(`/attempts/${attempt.id}`),
      await learner.get(`/courses/${course.id}`),
      await learner.get(`/courses/${course.id}/assessment/overview`),
    ];
    expect(JSON.stringify(seen)).not.toMatch(KEY);
    expect((await start()).id).toBe(attempt.id);
    expect((await learner.tries.get(`/courses/${course.id}/assessment`)).status).toBe(403);

    const manager = await company.hire({ role: 'manager' });
    expect((await manager.tries.get(`/attempts/${attempt.id}`)).status).toBe(404);
    expect((await admin.tries.post(`/attempts/${attempt.id}/submit`)).status).toBe(404);
  });

  test('refuses an answer that does not fit, and keeps nothing of that request', async () => {
    const { learner, ids, start } = await givenAssessment(company);
    const { id } = await start();
    for (const bad of [{ [ids[1]]: [2] }, { [ids[1]]: [0, 1] }, { [ids[1]]: 'x' }, { nope: [0] }]) {
      const answers = { [ids[0]]: [0], ...bad };
      const { status, body } = await learner.tries.post(`/attempts/${id}/submit`, { answers });
      expect([status, Object.keys(body.fields)]).toEqual([400, [`answers.${Object.keys(bad)}`]]);
    }
    const { status, answers } = await learner.get(`/attempts/${id}`);
    expect([status, answers]).toEqual(['in_progress', {}]);
  });

  test("an old device's queue never overwrites a newer answer", async () => {
    const { learner, ids, start } = await givenAssessment(company);
    const path = `/attempts/${(await start()).id}/answers`;
    const [a, b] = ids;
    await learner.put(path, { answers: { [a]: [0] }, revisions: { [a]: 200 } });
    const stale = { answers: { [a]: [1], [b]: [1] }, revisions: { [a]: 100, [b]: 100 } };
    expect((await learner.put(path, stale)).answers).toEqual({ [a]: [0], [b]: [1] });
    expect((await learner.put(path, { answers: { [a]: [1] } })).answers[a]).toEqual([1]);
  });

  test('keeps its questions, key, pass mark and deadline through an edit', async () => {
    const { learner, course, start, right } = await givenAssessment(company, { timeLimitMin: 10 });
    const attempt = await start();
    const [first] = course.assessment.questions;
    await admin.put(`/courses/${course.id}/assessment`, {
      timeLimitMin: 1,
      questions: [{ ...first, correct: [1] }],
    });
    await admin.patch(`/courses/${course.id}`, { passMark: 100 });
    wait(9 * MINUTE);
    const result = await learner.post(`/attempts/${attempt.id}/submit`, { answers: right(3) });
    expect(result).toMatchObject({ score: 60, passed: true, deadlineAt: attempt.deadlineAt });
  });

  test('is shuffled once', async () => {
    const given = await givenAssessment(company, { shuffle: true, questions: someQuestions(30) });
    const order = attempt => attempt.questions.map(question => question.id);
    const first = order(await given.start());
    expect(first).not.toEqual(given.ids);
    expect([...first].sort()).toEqual([...given.ids].sort());
    expect(order(await given.start())).toEqual(first);
  });

  test('is due some days after activation', async () => {
    const { learner, course } = await givenAssessment(company, { dueDays: 14 });
    const { dueAt } = await learner.get(`/courses/${course.id}/assessment/overview`);
    expect(dueAt).toBe(shift(company.clock.now(), 14 * DAY));
  });
});

test.each([
  ['after_submit', [true, true]],
  ['after_last_attempt', [false, true]],
  ['after_pass', [false, false]],
])('with %s, two failed attempts show the key: %j', async (showKeys, shown) => {
  const given = await givenAssessment(company, { showKeys, maxAttempts: 2 });
  const first = await take(given, given.right(1));
  await given.start();
  expect(JSON.stringify(await given.learner.get(`/attempts/${first.id}`))).not.toMatch(KEY);
  const last = await take(given, given.right(2));
  expect([first, last].map(result => KEY.test(JSON.stringify(result)))).toEqual(shown);
  expect(last.standing).toMatchObject({
    stage: 'exhausted',
    renominateAt: shift(company.clock.now(), 7 * DAY),
  });
  await expect(given.start()).rejects.toThrow('no attempts left');
});

describe('when time runs out', () => {
  async function abandoned(heldRight, assessment = {}) {
    const given = await givenAssessment(company, {
      timeLimitMin: 10,
      maxAttempts: 1,
      ...assessment,
    });
    const path = `/attempts/${(await given.start()).id}`;
    await given.learner.put(`${path}/answers`, { answers: given.right(heldRight) });
    wait(12 * MINUTE);
    return { ...given, path };
  }

  test('a submission within two minutes still counts', async () => {
    const { learner, start, right } = await givenAssessment(company, { timeLimitMin: 10 });
    const { id } = await start();
    wait(12 * MINUTE - 1);
    await company.runTimedWork();
    const result = await learner.post(`/attempts/${id}/submit`, { answers: right(4) });
    expect(result).toMatchObject({ score: 80, timedOut: true, lateState: null });
  });

  test('the server then grades what it holds', async () => {
    const { status } = await abandoned(3);
    await company.runTimedWork();
    expect(await status()).toBe('completed');
  });

  test.each([
    ['accept', 80, 'completed', 'Your late answers were accepted'],
    ['decline', 20, 'failed', 'Your late answers were declined'],
  ])('better late answers lift the failure until an admin says %s', async (...expected) => {
    const [decision, score, outcome, notice] = expected;
    const { learner, path, right, status, notices } = await abandoned(1);
    await company.runTimedWork();
    expect(await status()).toBe('failed');

    const held = await learner.get(`${path}?holdResult=true`);
    expect(held).toMatchObject({ status: 'submitted', score: null, correctCount: null });
    expect(JSON.stringify(held)).not.toMatch(KEY);
    expect((await learner.put(`${path}/answers`, { answers: right(4) })).late).toBe(true);
    expect(await status()).toBe('active');
    expect(await learner.post(`${path}/submit`)).toMatchObject({
      status: 'pending_review',
      lateState: 'pending',
      score: 20,
    });

    await admin.post(`${path}/late-answers`, { decision });
    expect(await admin.post(`${path}/late-answers`, { decision })).toMatchObject({ score });
    const other = { decision: decision === 'accept' ? 'decline' : 'accept' };
    expect((await admin.tries.post(`${path}/late-answers`, other)).status).toBe(409);
    expect(await status()).toBe(outcome);
    expect(await notices()).toContain(notice);
  });

  test('late answers that gain nothing are kept and change nothing', async () => {
    const { learner, path, right, ids, notices } = await abandoned(4);
    const result = await learner.post(`${path}/submit`, { answers: right(3) });
    expect(result).toMatchObject({ status: 'graded', score: 80, lateState: 'no_gain' });
    expect(result.lateAnswers).toEqual({ [ids[3]]: [1] });
    expect(await notices()).toContain('Your late answers would not raise your score');
  });

  test('a late written answer waits for a decision, then for its mark', async () => {
    const { learner, path, ids } = await abandoned(1, { questions: [...someQuestions(1), SHORT] });
    await learner.post(`${path}/submit`, { answers: { [ids[1]]: 'Because' } });
    const accepted = await admin.post(`${path}/late-answers`, { decision: 'accept' });
    expect(accepted.status).toBe('pending_review');
    const marked = await admin.post(`${path}/marks`, { marks: { [ids[1]]: { correct: true } } });
    expect(marked).toMatchObject({ status: 'graded', score: 100 });
  });

  test('nothing is taken once the learner has been sent the result', async () => {
    const { learner, path, right } = await abandoned(1);
    await admin.get(path);
    expect((await learner.get(`${path}?holdResult=true`)).status).toBe('submitted');
    const result = await learner.get(path);
    expect((await learner.tries.put(`${path}/answers`, { answers: right(5) })).status).toBe(409);
    expect((await learner.tries.put(`${path}/answers`, { answers: right(1) })).status).toBe(200);
    expect(await learner.post(`${path}/submit`, { answers: right(5) })).toEqual(result);
  });
});
