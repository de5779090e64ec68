import * as z from 'zod';
import { KEY_POLICIES } from '../rules/attempts';
import { QUESTION_TYPES, type QuestionType } from '../rules/scoring';
import { id, instant, requiredText, text, wholeNumber } from './fields';
import { importProblemView } from './imports';
import { route } from './route';
import { idView, instantView, okView } from './views';

export const MAX_QUESTIONS = 500;
export const MAX_OPTIONS = 10;
export const MAX_QUESTION_FILE_BYTES = 2 * 1024 * 1024;
export const TRUE_FALSE = ['True', 'False'];

export const optionIndexes = z
  .array(wholeNumber(0, 999), 'List option indexes, such as [0].')
  .max(MAX_OPTIONS, `List at most ${MAX_OPTIONS} options.`)
  .overwrite(indexes => [...new Set(indexes)].sort((a, b) => a - b));

/** Why `correct` cannot be the key of such a question, if it cannot. */
export function keyProblem(
  type: QuestionType,
  optionCount: number,
  correct: number[],
): string | null {
  if (correct.length === 0) {
    return 'Mark the right answer.';
  }
  if (correct.some(index => index >= optionCount)) {
    return 'The right answer must be one of the options.';
  }
  return type !== 'multi' && correct.length > 1
    ? 'Mark only one right answer, or make this a multiple-choice question.'
    : null;
}

export const questionInput = z
  .object({
    /** That of an existing question. Any other question gets a new one. */
    id: text(100).optional(),
    type: z.enum(QUESTION_TYPES, 'Choose single, multi, truefalse or short.'),
    text: requiredText(2000, 'Write the question.'),
    options: z
      .array(requiredText(500, 'Write this option, or remove it.'), 'List the options.')
      .max(MAX_OPTIONS, `Use at most ${MAX_OPTIONS} options.`)
      .default([]),
    correct: optionIndexes.default([]),
    explanation: text(2000).default(''),
  })
  .overwrite(question => {
    if (question.type === 'short') {
      return { ...question, options: [], correct: [] };
    }
    return question.type === 'truefalse' && question.options.length === 0
      ? { ...question, options: TRUE_FALSE }
      : question;
  })
  .superRefine(({ type, options, correct }, context) => {
    if (type === 'short') {
      return;
    }
    const report = (message: string, ...path: PropertyKey[]) =>
      context.addIssue({ code: 'custom', message, path });
    if (type === 'truefalse' ? options.length !== 2 : options.length < 2) {
      report(type === 'truefalse' ? 'Give two options.' : 'Give at least two options.', 'options');
    }
    options.forEach((option, index) => {
      if (option && options.indexOf(option) < index) {
        report('Two options are the same.', 'options', index);
      }
    });
    const problem = keyProblem(type, options.length, correct);
    if (problem) {
      report(problem, 'correct');
    }
  });
export type QuestionInput = z.output<typeof questionInput>;

export const assessmentInput = z
  .object({
    timeLimitMin: wholeNumber(1, 600).nullable().default(null),
    maxAttempts: wholeNumber(1, 100).default(3),
    shuffle: z.boolean().default(false),
    shuffleOptions: z.boolean().default(false),
    showKeys: z.enum(KEY_POLICIES).default('after_submit'),
    dueAt: instant.nullable().default(null),
    dueDays: wholeNumber(1, 730).nullable().default(null),
    questions: z
      .array(questionInput, 'Add at least one question.')
      .min(1, 'Add at least one question.')
      .max(MAX_QUESTIONS, `Use at most ${MAX_QUESTIONS} questions.`),
    /** The version that the editor started from, or 0 for none. A newer one is not overwritten. */
    version: wholeNumber(0, 1_000_000_000).optional(),
  })
  .refine(({ dueAt, dueDays }) => dueAt === null || dueDays === null, {
    path: ['dueDays'],
    error: 'Give a due date or a number of days, not both.',
  });
export type AssessmentInput = z.output<typeof assessmentInput>;

export const questionView = z.object({
  id: idView,
  type: z.enum(QUESTION_TYPES),
  text: z.string(),
  options: z.array(z.string()),
  correct: z.array(z.number()),
  explanation: z.string(),
});
export type Question = z.output<typeof questionView>;

export const assessmentView = z.object({
  id: idView,
  courseId: idView,
  timeLimitMin: z.number().nullable(),
  maxAttempts: z.number(),
  shuffle: z.boolean(),
  shuffleOptions: z.boolean(),
  showKeys: z.enum(KEY_POLICIES),
  dueAt: instantView.nullable(),
  dueDays: z.number().nullable(),
  questions: z.array(questionView),
  version: z.number(),
});
export type Assessment = z.output<typeof assessmentView>;

const questionImportView = z.object({
  id: idView,
  items: z.array(questionView.omit({ id: true }).extend({ row: z.number() })),
  problems: z.array(importProblemView),
});
export type QuestionImport = z.output<typeof questionImportView>;

export const assessmentRoutes = {
  get: route({
    method: 'GET',
    path: '/courses/:id/assessment',
    summary: "A course's assessment, with its keys",
    access: 'admin',
    response: assessmentView,
  }),
  editor: route({
    method: 'GET',
    path: '/courses/:id/assessment/editor',
    summary: 'What the builder shows: the course, its assessment if any, and who an edit affects',
    access: 'admin',
    response: z.object({
      courseTitle: z.string(),
      passMark: z.number(),
      attemptCount: z.number(),
      assessment: assessmentView.nullable(),
    }),
  }),
  save: route({
    method: 'PUT',
    path: '/courses/:id/assessment',
    summary: "Create or replace a course's assessment. Attempts already begun keep their questions",
    access: 'admin',
    body: assessmentInput,
    response: assessmentView,
  }),
  remove: route({
    method: 'DELETE',
    path: '/courses/:id/assessment',
    summary: 'Remove the assessment. Learners who have finished every module complete the course',
    access: 'admin',
    response: okView,
  }),
  previewImport: route({
    method: 'POST',
    path: '/imports/questions',
    summary: 'Read questions from a CSV, xlsx or GIFT file. Nothing changes until it is committed',
    access: 'admin',
    query: z.object({ courseId: id.optional() }),
    upload: { maxBytes: MAX_QUESTION_FILE_BYTES },
    response: questionImportView,
  }),
  importTemplate: route({
    method: 'GET',
    path: '/imports/questions/template',
    summary: 'A CSV file with one question of each type',
    access: 'admin',
    produces: 'text/csv',
  }),
};
