import { MINUTE, msBetween } from '@learning/core/rules/time';
import { describe, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { givenCourse, someQuestions } from '../support/given';
import { givenAssessment, readyFor, SHORT, take } from './given';

const company = await startCompany();
const { admin } = company;

describe('authoring', () => {
  test('existing questions keep their ids, and a stale editor is told', async () => {
    const path = `/courses/${(await givenCourse(company)).id}/assessment`;
    const first = await admin.put(path, {
      questions: [{ id: 'q1', type: 'truefalse', text: 'Really?', correct: [1] }],
    });
    const [kept] = first.questions;
    expect(kept).toMatchObject({
      id: expect.stringMatching(/^.{36}$/),
      options: ['True', 'False'],
    });

    const second = await admin.put(path, { version: 1, questions: [SHORT, kept, kept] });
    expect(second.id).toBe(first.id);
    expect(second.questions.map(each => each.id === kept.id)).toEqual([false, true, false]);
    for (const version of [0, 1]) {
      expect((await admin.tries.put(path, { version, questions: [SHORT] })).status).toBe(409);
    }
    expect(await admin.get(path)).toEqual(second);
  });

  test('says what is wrong at each field, and saves nothing', async () => {
    const path = `/courses/${(await givenCourse(company)).id}/assessment`;
    const [good] = someQuestions(1);
    const { body } = await admin.tries.put(path, {
      dueAt: '2027-03-01T09:00:00Z',
      dueDays: 3,
      questions: [
        { ...good, correct: [] },
        { ...good, correct: [2] },
        { ...good, correct: [0, 1] },
        { ...good, options: ['Same', 'Same'] },
        { ...good, text: ' ' },
      ],
    });
    expect(Object.keys(body.fields)).toEqual([
      'questions.0.correct',
      'questions.1.correct',
      'questions.2.correct',
      'questions.3.options.1',
      'questions.4.text',
      'dueDays',
    ]);
    expect((await admin.tries.get(path)).status).toBe(404);
  });

  test('a new attempt limit, or removal, settles the people it affects', async () => {
    const given = await givenAssessment(company, { maxAttempts: 2 });
    const waiting = await readyFor(company, given.course);
    const path = `/courses/${given.course.id}/assessment`;
    const { questions } = given.course.assessment;
    const result = await take(given, given.right(0));
    for (const [maxAttempts, status] of [
      [1, 'failed'],
      [2, 'active'],
      [1, 'failed'],
    ]) {
      await admin.put(path, { questions, maxAttempts });
      expect([await given.status(), await waiting.status()]).toEqual([status, 'active']);
    }
    await admin.delete(path);
    expect([await given.status(), await waiting.status()]).toEqual(['completed', 'completed']);
    expect((await given.learner.get(`/attempts/${result.id}`)).questions).toHaveLength(5);
  });
});

describe('short answers', () => {
  const questions = [...someQuestions(2), SHORT];

  test('hold off failure and retry until another admin marks them', async () => {
    const given = await givenAssessment(company, { questions, maxAttempts: 1, passMark: 67 });
    const shortId = given.ids[2];
    const result = await take(given, { ...given.right(1), [shortId]: 'It is so' });
    expect(result).toMatchObject({ status: 'pending_review', score: 50, passed: null, awards: [] });
    expect(await given.status()).toBe('active');
    await expect(given.start()).rejects.toThrow('still being marked');
    const queued = async () => (await admin.get('/marking')).items.map(item => item.id);
    expect(await queued()).toContain(result.id);

    const mark = (id, correct) =>
      admin.tries.post(`/attempts/${result.id}/marks`, {
        marks: { [id]: { correct, comment: 'Good' } },
      });
    expect((await mark(given.ids[1], true)).status).toBe(400);
    expect((await mark(shortId, true)).body).toMatchObject({ score: 67, passed: true });
    expect((await mark(shortId, true)).status).toBe(200);
    expect((await mark(shortId, false)).status).toBe(409);
    expect(await given.status()).toBe('completed');
    expect(await queued()).not.toContain(result.id);
    const marked = await given.learner.get(`/attempts/${result.id}`);
    expect(marked.questions[2]).toMatchObject({ isCorrect: true, comment: 'Good' });
    expect((await given.notices()).filter(title => title.includes('marked'))).toHaveLength(1);
  });

  test('are never marked by the admin who wrote them', async () => {
    const course = await givenCourse(company, { assessment: { questions: [SHORT] } });
    const own = await readyFor(company, course, { role: 'admin' });
    const [{ id }] = course.assessment.questions;
    const result = await take(own, { [id]: 'Mine' });
    expect(result.score).toBeNull();
    const marks = { [id]: { correct: true } };
    const refused = await own.learner.tries.post(`/attempts/${result.id}/marks`, { marks });
    expect(refused.status).toBe(403);
    expect((await own.learner.get('/marking')).items.map(item => item.id)).not.toContain(result.id);
  });

  test('left blank are wrong, with no wait', async () => {
    const given = await givenAssessment(company, { questions });
    expect(await take(given, given.right(2))).toMatchObject({ status: 'graded', score: 67 });
  });
});

test('a granted attempt reopens a failure once, and extra time lengthens it', async () => {
  const given = await givenAssessment(company, { maxAttempts: 1, timeLimitMin: 10 });
  await take(given, given.right(0));
  const path = `/enrollments/${given.enrollment.id}/allowance`;
  expect((await given.learner.tries.patch(path, { extraAttempts: 1 })).status).toBe(403);
  await admin.patch(path, { extraAttempts: 1 });
  await admin.patch(path, { extraAttempts: 1, extraMinutes: 5 });
  expect(await given.status()).toBe('active');
  const second = await take(given, given.right(0));
  expect(msBetween(second.startedAt, second.deadlineAt)).toBe(15 * MINUTE);
  expect(await given.status()).toBe('failed');
});

test('a regrade follows moved options, lifts failures and takes no completion away', async () => {
  const given = await givenAssessment(company, { questions: someQuestions(1), maxAttempts: 1 });
  const {
    course,
    ids: [questionId],
  } = given;
  const [wronged, midway] = [await readyFor(company, course), await readyFor(company, course)];
  await readyFor(company, course);
  await take(given, { [questionId]: [0] });
  await take(wronged, { [questionId]: [1] });
  await midway.start();

  const path = `/courses/${course.id}/assessment`;
  const moved = { ...course.assessment.questions[0], options: ['Wrong', 'Right'], correct: [0] };
  await admin.put(path, { maxAttempts: 1, questions: [moved] });
  expect(await admin.get(`${path}/report`)).toMatchObject({
    counts: { passed: 1, failed: 1, marking: 0, not_taken: 2 },
    averageScore: 50,
    questions: [{ answeredCount: 2, correctCount: 1, optionCounts: [1, 1], otherKeyCount: 2 }],
  });
  const failed = await admin.get(`${path}/results?outcome=failed`);
  expect(failed.items).toMatchObject([{ id: wronged.enrollment.id, attempts: [{ score: 0 }] }]);

  const regrade = correct => admin.tries.post(`${path}/regrade`, { questionId, correct });
  expect((await regrade([5])).status).toBe(400);
  expect((await regrade([0])).body).toEqual({ raised: 1, lowered: 1, skipped: 0 });
  expect((await regrade([0])).body).toEqual({ raised: 0, lowered: 0, skipped: 0 });
  expect([await given.status(), await wronged.status()]).toEqual(['completed', 'completed']);
  expect((await given.learner.get('/certificates')).items).toHaveLength(1);
  expect((await take(midway, { [questionId]: [1] })).score).toBe(100);

  const page = await admin.get(`${path}/results?limit=3`);
  const rest = await admin.get(`${path}/results?cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(item => item.outcome).sort()).toEqual([
    'not_taken',
    'passed',
    'passed',
    'passed',
  ]);
});
