import * as z from 'zod';
import { ATTEMPT_STATUSES, KEY_POLICIES, LATE_STATES, STAGES } from '../rules/attempts';
import { POINT_REASONS } from '../rules/points';
import { optionIndexes, questionView } from './assessments';
import { flag, id, text } from './fields';
import { route } from './route';
import { idView, instantView, personView } from './views';

export const MAX_ANSWER_LENGTH = 4000;

export const questionId = z.string().max(100);

export const answersInput = z.object({
  answers: z
    .record(
      questionId,
      z.union(
        [optionIndexes, text(MAX_ANSWER_LENGTH)],
        'Answer with a list of option indexes, such as [0], or with text.',
      ),
      'Map each question id to its answer.',
    )
    .default({}),
  /** When each answer was chosen, in Unix milliseconds. One without a revision is the newest. */
  revisions: z.record(questionId, z.int().min(0).max(1e15)).default({}),
});
export type AnswersInput = z.output<typeof answersInput>;

const answersView = z.record(z.string(), z.union([z.array(z.number()), z.string()]));

const standingView = z.object({
  stage: z.enum(STAGES),
  attemptsAllowed: z.number(),
  attemptsLeft: z.number(),
  modulesLeft: z.number(),
  openAttemptId: idView.nullable(),
  certificateId: idView.nullable(),
  /** After a failure, when the learner may nominate again. */
  renominateAt: instantView.nullable(),
});
export type Standing = z.output<typeof standingView>;

export const attemptSummaryView = z.object({
  id: idView,
  number: z.number(),
  status: z.enum(ATTEMPT_STATUSES),
  /** Provisional while the status is `pending_review`. */
  score: z.number().nullable(),
  passed: z.boolean().nullable(),
  passMark: z.number(),
  startedAt: instantView,
  deadlineAt: instantView.nullable(),
  submittedAt: instantView.nullable(),
});
export type AttemptSummary = z.output<typeof attemptSummaryView>;

/** `correct`, `explanation` and `isCorrect` are absent until the learner may see the key. */
const attemptQuestionView = questionView.partial({ correct: true, explanation: true }).extend({
  isCorrect: z.boolean().nullable().optional(),
  /** The marker's, on a short answer. */
  comment: z.string().optional(),
});
export type AttemptQuestion = z.output<typeof attemptQuestionView>;

export const attemptView = attemptSummaryView.extend({
  assessmentId: idView,
  courseId: idView,
  courseTitle: z.string(),
  userId: idView,
  questions: z.array(attemptQuestionView),
  /** Options keep their indexes. This asks a client to show them in another order. */
  shuffleOptions: z.boolean(),
  answers: answersView,
  revisions: z.record(z.string(), z.number()),
  correctCount: z.number().nullable(),
  scoredCount: z.number().nullable(),
  timedOut: z.boolean(),
  showKeys: z.enum(KEY_POLICIES),
  keysShown: z.boolean(),
  lateState: z.enum(LATE_STATES).nullable(),
  lateAnswers: answersView,
  regradedAt: instantView.nullable(),
  awards: z.array(z.object({ reason: z.enum(POINT_REASONS), amount: z.number() })),
  standing: standingView,
  /** Present when an admin looks at somebody else's attempt. */
  learner: personView.optional(),
});
export type Attempt = z.output<typeof attemptView>;

const overviewView = z.object({
  assessmentId: idView,
  courseId: idView,
  courseTitle: z.string(),
  questionCount: z.number(),
  /** With the caller's extra time. */
  timeLimitMin: z.number().nullable(),
  extraMinutes: z.number(),
  passMark: z.number(),
  showKeys: z.enum(KEY_POLICIES),
  dueAt: instantView.nullable(),
  standing: standingView,
  attempts: z.array(attemptSummaryView),
});
export type AssessmentOverview = z.output<typeof overviewView>;

export const attemptRoutes = {
  overview: route({
    method: 'GET',
    path: '/courses/:id/assessment/overview',
    summary: "An assessment's terms, and the caller's attempts at it",
    access: 'member',
    response: overviewView,
  }),
  start: route({
    method: 'POST',
    path: '/attempts',
    summary: 'Start an attempt, or get the one that is open',
    access: 'member',
    body: z.object({ assessmentId: id }),
    response: attemptView,
  }),
  get: route({
    method: 'GET',
    path: '/attempts/:id',
    summary: 'An attempt and, once it has ended, its result. For its learner and for admins',
    access: 'member',
    query: z.object({
      /**
       * For a client that may hold unsent answers. A result that the learner has not been sent is
       * kept back, with the status `submitted`, until a submit brings those answers and fetches it.
       */
      holdResult: flag.default(false),
    }),
    response: attemptView,
  }),
  saveAnswers: route({
    method: 'PUT',
    path: '/attempts/:id/answers',
    summary: 'Save some answers. Questions that are left out keep theirs',
    access: 'member',
    body: answersInput,
    response: z.object({
      id: idView,
      answers: answersView,
      revisions: z.record(z.string(), z.number()),
      /** They arrived after the server had graded the attempt. The result says what follows. */
      late: z.boolean(),
    }),
  }),
  submit: route({
    method: 'POST',
    path: '/attempts/:id/submit',
    summary: 'Save any last answers and get the result. A repeat gets the same result',
    access: 'member',
    body: answersInput,
    response: attemptView,
  }),
};
