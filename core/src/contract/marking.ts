import * as z from 'zod';
import { optionIndexes, questionView } from './assessments';
import { attemptSummaryView, attemptView, questionId } from './attempts';
import { pageQuery, searchQuery, text, wholeNumber } from './fields';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const MAX_COMMENT_LENGTH = 1000;

export const OUTCOMES = ['passed', 'failed', 'marking', 'not_taken'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const waitingView = z.object({
  id: idView,
  learner: personView,
  courseTitle: z.string(),
  number: z.number(),
  score: z.number().nullable(),
  submittedAt: instantView.nullable(),
  hasLateAnswers: z.boolean(),
});
export type WaitingAttempt = z.output<typeof waitingView>;

const questionReportView = questionView.extend({
  /** Ended attempts that had this question, less those where it waits for a mark. */
  answeredCount: z.number(),
  correctCount: z.number(),
  /** How often each option was chosen. */
  optionCounts: z.array(z.number()),
  /** Ended attempts that were graded with another key, and that a regrade would reach. */
  otherKeyCount: z.number(),
});
export type QuestionReport = z.output<typeof questionReportView>;

const reportView = z.object({
  courseTitle: z.string(),
  passMark: z.number(),
  maxAttempts: z.number(),
  timeLimitMin: z.number().nullable(),
  counts: z.record(z.enum(OUTCOMES), z.number()),
  /** The mean of each learner's best final score. */
  averageScore: z.number().nullable(),
  questions: z.array(questionReportView),
});
export type AssessmentReport = z.output<typeof reportView>;

const allowanceView = z.object({ extraAttempts: z.number(), extraMinutes: z.number() });

const learnerResultView = allowanceView.extend({
  /** The latest enrollment's. */
  id: idView,
  learner: personView,
  outcome: z.enum(OUTCOMES),
  completed: z.boolean(),
  bestScore: z.number().nullable(),
  attempts: z.array(attemptSummaryView),
});
export type LearnerResult = z.output<typeof learnerResultView>;

export const markingRoutes = {
  queue: route({
    method: 'GET',
    path: '/marking',
    summary: "Attempts that wait for marks or a decision, oldest first, without the caller's own",
    access: 'admin',
    query: pageQuery,
    response: pageView(waitingView),
  }),
  mark: route({
    method: 'POST',
    path: '/attempts/:id/marks',
    summary: 'Mark short answers right or wrong. The last mark makes the score final',
    access: 'admin',
    body: z.object({
      marks: z.record(
        questionId,
        z.object({
          correct: z.boolean('Mark this answer right or wrong.'),
          comment: text(MAX_COMMENT_LENGTH).default(''),
        }),
        'Map each question id to its mark.',
      ),
    }),
    response: attemptView,
  }),
  decideLate: route({
    method: 'POST',
    path: '/attempts/:id/late-answers',
    summary: 'Accept or decline answers that arrived after time ran out',
    access: 'admin',
    body: z.object({ decision: z.enum(['accept', 'decline'], 'Choose accept or decline.') }),
    response: attemptView,
  }),
  setAllowance: route({
    method: 'PATCH',
    path: '/enrollments/:id/allowance',
    summary: "Set a learner's extra attempts or minutes. An attempt to spare reopens a failure",
    access: 'admin',
    body: z.object({
      extraAttempts: wholeNumber(0, 200).optional(),
      extraMinutes: wholeNumber(0, 600).optional(),
    }),
    response: allowanceView,
  }),
  regrade: route({
    method: 'POST',
    path: '/courses/:id/assessment/regrade',
    summary: "Correct one question's key, in past attempts too. No completion is taken away",
    access: 'admin',
    body: z.object({ questionId, correct: optionIndexes }),
    response: z.object({
      raised: z.number(),
      lowered: z.number(),
      /** Attempts whose version of the question lacked the options now marked right. */
      skipped: z.number(),
    }),
  }),
  report: route({
    method: 'GET',
    path: '/courses/:id/assessment/report',
    summary: 'How many passed, failed or have not taken it, and how each question fared',
    access: 'admin',
    response: reportView,
  }),
  results: route({
    method: 'GET',
    path: '/courses/:id/assessment/results',
    summary: "Each learner's outcome and attempts, by name",
    access: 'admin',
    query: searchQuery.extend({ outcome: z.enum(OUTCOMES).optional() }),
    response: pageView(learnerResultView),
  }),
};
