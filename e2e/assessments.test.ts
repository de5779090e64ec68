import { readFile } from 'node:fs/promises';
import { MINUTE, shift } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { givenAssessment, readyFor, SHORT, take } from '../server/test/assessments/given';
import { givenCourse, someQuestions } from '../server/test/support/given';
import {
  blockApi,
  button,
  expectAccessible,
  field,
  fill,
  foreground,
  gone,
  openApp,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const { admin } = company;
const option = (page, name, kind = 'radio') => page.getByRole(kind, { name, exact: true });

async function begin({ learner, course }) {
  const page = await openApp(company, { as: learner, path: `/assessment/${course.id}` });
  await see(page, 'Before you start');
  await screenshot(page, 'assessment-opening');
  await tap(page, 'Start assessment');
  await see(page, /Question 1 of/);
  return page;
}

async function answerInTurn(page, choices) {
  for (const [index, choice] of choices.entries()) {
    if (index > 0) await tap(page, 'Next question');
    await option(page, choice).click();
  }
  await see(page, 'Answers saved on this device');
}

test('check 5: three right of five shows 60% and Passed at once, with +20 points', async () => {
  const questions = someQuestions(5).map(each => ({ ...each, explanation: 'Lesson 1 says so.' }));
  const page = await begin(await givenAssessment(company, { questions, timeLimitMin: 10 }));
  await answerInTurn(page, ['Right', 'Right', 'Right', 'Wrong']);
  await see(page, 'Question 4 of 5', /^(10:00|09:\d\d)$/);
  await expectAccessible(page);
  await screenshot(page, 'assessment-question');
  await tap(page, 'Next question');
  await tap(page, 'Submit');
  await see(page, '1 question has no answer');
  await screenshot(page, 'assessment-unanswered');
  await tap(page, 'Submit anyway');

  await see(page, /^60%$/, /^Passed$/, '3 of 5 correct', '+20 points', '+50 course');
  await see(page, 'Correct answer', 'Lesson 1 says so.');
  await expectAccessible(page);
  await screenshot(page, 'assessment-result');
  await expect(button(page, 'View certificate')).toBeVisible();
});

test('answers outlive a kill with no signal, a refused submit and a lost reply', async () => {
  const given = await givenAssessment(company, { questions: someQuestions(2) });
  const page = await begin(given);
  await blockApi(page);
  await answerInTurn(page, ['Right', 'Wrong']);
  await page.reload();
  await see(page, 'Question 2 of 2');
  await expect(option(page, 'Wrong')).toBeChecked();
  await tap(page, 'Submit');
  await see(page, "You're offline", 'Your answers are kept on this device');

  await blockApi(page, false);
  await page.route('**/submit', route => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Submit');
  await see(page, /^50%$/, 'Not passed', 'You have 2 attempts left');
  await tap(page, 'Try again');
  await see(page, 'Question 1 of 2', 'Attempt 2 of 3');
  await expect(option(page, 'Right')).not.toBeChecked();

  await option(page, 'Right').click();
  await expect.poll(async () => (await given.start()).answers).toEqual({ [given.ids[0]]: [0] });
  const path = `/attempt/${(await given.start()).id}`;
  const other = await openApp(company, { as: given.learner, path });
  await see(other, 'Question 2 of 2');
  await tap(other, 'Back a question');
  await expect(option(other, 'Right')).toBeChecked();
});

test('with no signal until after the deadline, answers lock, arrive late and are accepted', async () => {
  const given = await givenAssessment(company, {
    questions: someQuestions(2),
    timeLimitMin: 5,
    maxAttempts: 1,
  });
  const page = await begin(given);
  await setOnline(page, false);
  await answerInTurn(page, ['Right', 'Right']);
  await page.evaluate(ms => {
    const real = Date.now;
    Date.now = () => real() + ms;
  }, 8 * MINUTE);
  await see(page, 'Time is up', 'we will keep trying');
  await expect(option(page, 'Wrong')).toBeDisabled();
  await screenshot(page, 'assessment-time-up');

  company.clock.set(shift(company.clock.now(), 8 * MINUTE));
  await company.runTimedWork();
  expect(await given.status()).toBe('failed');
  await setOnline(page, true);
  await see(page, 'In review', 'They count if an admin accepts them');

  const desk = await openApp(company, { as: admin, path: '/admin/marking', desk: true });
  await desk.getByRole('button', { name: /Late answers/ }).click();
  await see(desk, 'These answers arrived after time ran out');
  await screenshot(desk, 'assessment-late-answers');
  await tap(desk, 'Accept');
  await see(desk, 'Late answers accepted');
  await foreground(page);
  await see(page, /^100%$/, 'Your late answers were accepted');
});

test('an admin builds and imports questions, and is told of a rival edit', async () => {
  const course = await givenCourse(company);
  const path = `/courses/${course.id}/assessment`;
  const page = await openApp(company, {
    as: admin,
    path: `/admin/assessment/${course.id}`,
    desk: true,
  });
  await tap(page, 'Save assessment');
  await see(page, 'Add at least one question.');
  await tap(page, 'Add question');
  await tap(page, 'Multiple choice');
  await fill(page, 'Question', 'Which calm a caller?');
  await page.keyboard.press('Escape');
  await see(page, 'Discard this question?');
  await tap(page, 'Keep editing');
  await tap(page, 'Add option');
  for (const [index, words] of ['Listening', 'Policy', 'A next step'].entries()) {
    await fill(page, `Option ${index + 1}`, words);
  }
  await tap(page, 'Done');
  await see(page, 'Mark the right answer.');
  await option(page, 'Option 1 is right', 'checkbox').click();
  await option(page, 'Option 3 is right', 'checkbox').click();
  await screenshot(page, 'assessment-question-editor');
  await tap(page, 'Remove option 2');
  await expect(field(page, 'Option 2')).toHaveValue('A next step');
  await tap(page, 'Done');

  await tap(page, 'Import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Download the template'),
  ]);
  const buffer = Buffer.from(`${await readFile(await download.path())}\r\nsingle,No key,a,b,,,,`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose file')]);
  await chooser.setFiles({ name: 'questions.csv', mimeType: 'text/csv', buffer });
  await see(page, 'Row 6', 'Mark the right answer.');
  await screenshot(page, 'assessment-import');
  await tap(page, 'Add 4 questions');
  await tap(page, 'Move question 1 down');
  await tap(page, 'Delete question 3');
  await tap(page, 'Delete');
  await gone(page, 'Which are personal data?');
  await expectAccessible(page);
  await screenshot(page, 'assessment-editor');

  await tap(page, 'Preview as a learner');
  await option(page, 'Finance').click();
  await tap(page, 'Check answer');
  await see(page, 'Correct answer');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, '20 min');
  await option(page, 'Some days after each learner starts the course').click();
  await screenshot(page, 'assessment-settings');

  await admin.put(path, { questions: [SHORT] });
  await tap(page, 'Save assessment');
  await see(page, 'Changed by someone else');
  await tap(page, 'Save mine');
  await see(page, 'Assessment saved');
  expect(await admin.get(path)).toMatchObject({
    timeLimitMin: 20,
    dueDays: 14,
    questions: [
      { type: 'single' },
      { type: 'multi', options: ['Listening', 'A next step'], correct: [0, 1] },
      { type: 'truefalse' },
      { type: 'short' },
    ],
  });
});

test('an admin marks a short answer, grants an attempt and corrects a key', async () => {
  const given = await givenAssessment(company, {
    questions: [...someQuestions(1), SHORT],
    maxAttempts: 1,
  });
  const failed = await readyFor(company, given.course, { name: 'Priya Nair' });
  await take(failed, given.right(0));
  const phone = await begin(given);
  await option(phone, 'Wrong').click();
  await tap(phone, 'Next question');
  await fill(phone, 'Your answer', 'It keeps trust');
  await tap(phone, 'Submit');
  await see(phone, 'In review', 'Provisional score');

  const page = await openApp(company, { as: admin, path: '/admin/marking' });
  await page.getByRole('button', { name: /To mark/ }).click();
  await see(page, 'It keeps trust');
  await tap(page, 'Save marks');
  await see(page, 'Mark this answer right or wrong.');
  await option(page, 'Right').click();
  await screenshot(page, 'assessment-marking');
  await tap(page, 'Save marks');
  await see(page, 'Marked: 50%, not passed', 'Nothing to mark');

  await page.goto(new URL(`/admin/results/${given.course.id}`, page.url()).href);
  await see(page, 'Priya Nair');
  await screenshot(page, 'assessment-report');
  await page.getByRole('button', { name: /Priya Nair/ }).click();
  await tap(page, 'Grant another attempt');
  await see(page, 'Priya Nair has another attempt');
  expect(await failed.status()).toBe('active');

  await page.getByRole('tab', { name: 'Questions' }).click();
  await see(page, '0% right · 0 of 2 attempts');
  await expectAccessible(page);
  await screenshot(page, 'assessment-report-questions');
  await tap(page, 'Correct the key of question 1');
  await option(page, 'Wrong').click();
  await tap(page, 'Regrade');
  await see(page, 'Regraded: 2 up, 0 down');
  await foreground(phone);
  await see(phone, /^100%$/);
  await expect(button(phone, 'View certificate')).toBeVisible();
});
