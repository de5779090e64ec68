import * as z from 'zod';
import { SURVEY_QUESTION_TYPES } from '../rules/surveys';
import { id, instant, pageQuery, requiredText, text, wholeNumber } from './fields';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const SURVEY_LIMITS = { questions: 30, options: 12, answer: 2000 };

const questionText = requiredText(500, 'Enter the question.');
const TOO_FEW_OPTIONS = 'Give at least two options.';

const questionInput = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.enum(['single', 'multi']),
      text: questionText,
      options: z
        .array(requiredText(200, 'Enter this option.'), TOO_FEW_OPTIONS)
        .min(2, TOO_FEW_OPTIONS)
        .max(SURVEY_LIMITS.options, `Give at most ${SURVEY_LIMITS.options} options.`),
    }),
    z.object({ type: z.literal('short'), text: questionText }),
  ],
  'Choose single, multi or short.',
);

export const surveyInput = z.object({
  title: requiredText(200, 'Enter a title.'),
  closesAt: z.string('Choose when it closes.').pipe(instant),
  questions: z
    .array(questionInput, 'Add a question.')
    .min(1, 'Add a question.')
    .max(SURVEY_LIMITS.questions, `Ask at most ${SURVEY_LIMITS.questions} questions.`),
});

export const surveyAnswersInput = z.object({
  answers: z.record(
    id,
    z.union(
      [
        text(SURVEY_LIMITS.answer),
        z.array(wholeNumber(0, SURVEY_LIMITS.options - 1)).max(SURVEY_LIMITS.options),
      ],
      'Answer with option numbers, or with text.',
    ),
    'Answer the questions.',
  ),
});

const questionView = z.object({
  id: idView,
  type: z.enum(SURVEY_QUESTION_TYPES),
  text: z.string(),
  options: z.array(z.string()),
});
export type SurveyQuestion = z.output<typeof questionView>;

export const surveyView = z.object({
  id: idView,
  title: z.string(),
  questions: z.array(questionView),
  closesAt: instantView,
  responseCount: z.number(),
  /** Whether the caller has answered. */
  answered: z.boolean(),
});
export type Survey = z.output<typeof surveyView>;

const responseView = z.object({
  surveyId: idView,
  userId: idView,
  answers: z.record(z.string(), z.union([z.string(), z.array(z.number())])),
  at: instantView,
});

export const namedResponseView = responseView.extend({ person: personView });
export type NamedResponse = z.output<typeof namedResponseView>;

export const surveyResultsView = surveyView.extend({
  /** For each question's id, how many people chose each option. Empty until someone answers. */
  tallies: z.record(z.string(), z.array(z.number())),
});
export type SurveyResults = z.output<typeof surveyResultsView>;

export const surveyRoutes = {
  list: route({
    method: 'GET',
    path: '/surveys',
    summary: 'Surveys, the latest to close first',
    access: 'member',
    query: pageQuery,
    response: pageView(surveyView),
  }),
  get: route({
    method: 'GET',
    path: '/surveys/:id',
    summary: 'A survey',
    access: 'member',
    response: surveyView,
  }),
  create: route({
    method: 'POST',
    path: '/surveys',
    summary: 'Open a survey',
    access: 'admin',
    body: surveyInput,
    response: surveyView,
  }),
  update: route({
    method: 'PATCH',
    path: '/surveys/:id',
    summary: 'Edit a survey. Its questions are fixed once someone has answered.',
    access: 'admin',
    body: surveyInput.partial(),
    response: surveyView,
  }),
  respond: route({
    method: 'POST',
    path: '/surveys/:id/responses',
    summary: 'Answer an open survey, once',
    access: 'member',
    body: surveyAnswersInput,
    response: responseView,
  }),
  results: route({
    method: 'GET',
    path: '/surveys/:id/results',
    summary: 'How many people chose each option',
    access: 'admin',
    response: surveyResultsView,
  }),
  responses: route({
    method: 'GET',
    path: '/surveys/:id/responses',
    summary: "Each person's answers, newest first",
    access: 'admin',
    query: pageQuery,
    response: pageView(namedResponseView),
  }),
};
