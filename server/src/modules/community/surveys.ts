import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { instant } from '@learning/core/contract/fields';
import {
  type surveyInput,
  type SurveyQuestion,
  type SurveyResults,
  surveyRoutes as routes,
} from '@learning/core/contract/surveys';
import {
  addToTallies,
  answerProblems,
  isSurveyOpen,
  type SurveyAnswers,
} from '@learning/core/rules/surveys';
import { and, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { newestFirst, readCursor, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { handle } from '../../platform/http/endpoint';
import { conflict, found, invalid, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { recordActivity } from '../activity/recordActivity';
import { lockLearner, personColumns } from '../people/members';
import { users } from '../people/tables';
import { awardPoints } from '../recognition/awardPoints';
import { surveyResponses as responses, surveys } from './tables';

type SurveyInput = z.output<typeof surveyInput>;

const surveysWhere = (condition: SQL) =>
  prepared(db =>
    db
      .select({
        ...getTableColumns(surveys),
        answered: sql<boolean>`${responses.userId} is not null`,
      })
      .from(surveys)
      .leftJoin(
        responses,
        and(eq(responses.surveyId, surveys.id), eq(responses.userId, sql.placeholder('userId'))),
      )
      .where(condition)
      .orderBy(desc(surveys.closesAt), desc(surveys.seq))
      .limit(sql.placeholder('limit')),
  );

const findSurveys = surveysWhere(
  sql`(${surveys.closesAt}, ${surveys.seq}) < (${sql.placeholder('closesAt')}, ${sql.placeholder('seq')})`,
);
const findSurvey = surveysWhere(eq(surveys.id, sql.placeholder('id')));

const readSurvey = async (scope: Scope, userId: string, id: string): Promise<SurveyResults> =>
  found((await findSurvey(scope, { userId, id, limit: 1 }))[0]);

const lockSurvey = prepared(db =>
  db
    .select()
    .from(surveys)
    .where(eq(surveys.id, sql.placeholder('id')))
    .for('no key update'),
);

/** An unchanged question keeps its id. A changed one gets a new id, which refuses stale answers. */
const identify = (
  given: SurveyInput['questions'],
  before: SurveyQuestion[] = [],
): SurveyQuestion[] =>
  given.map((input, index) => {
    const question = { ...input, options: input.type === 'short' ? [] : input.options };
    const old = before[index];
    return old && isDeepStrictEqual(old, { ...question, id: old.id })
      ? old
      : { ...question, id: randomUUID() };
  });

async function editSurvey(tx: Scope, id: string, changes: Partial<SurveyInput>): Promise<void> {
  const survey = found((await lockSurvey(tx, { id }))[0]);
  const questions = identify(changes.questions ?? survey.questions, survey.questions);
  if (survey.responseCount > 0 && !isDeepStrictEqual(questions, survey.questions)) {
    throw invalid('questions', 'People have answered, so the questions can no longer change.');
  }
  await tx.db
    .update(surveys)
    .set({ ...changes, questions })
    .where(eq(surveys.id, id));
}

function checkAnswers(questions: SurveyQuestion[], answers: SurveyAnswers): void {
  if (Object.keys(answers).some(key => !questions.some(question => question.id === key))) {
    throw conflict('survey_changed', 'The questions have changed. Open the survey again.');
  }
  const problems = Object.entries(answerProblems(questions, answers));
  if (problems[0]) {
    const fields = problems.map(([id, message]) => [`answers.${id}`, message]);
    throw new Refusal(400, 'invalid', problems[0][1], Object.fromEntries(fields));
  }
}

async function respond(tx: Scope, userId: string, id: string, answers: SurveyAnswers) {
  await lockLearner(tx, userId);
  const survey = found((await lockSurvey(tx, { id }))[0]);
  if (!isSurveyOpen(survey, tx.now)) {
    throw conflict('survey_closed', 'This survey has closed.');
  }
  checkAnswers(survey.questions, answers);
  const [response] = await tx.db
    .insert(responses)
    .values({ surveyId: id, userId, answers, at: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!response) {
    throw conflict('already_answered', 'You have already answered this survey.');
  }
  const { title, questions, tallies, responseCount } = survey;
  await tx.db
    .update(surveys)
    .set({ responseCount: responseCount + 1, tallies: addToTallies(questions, tallies, answers) })
    .where(eq(surveys.id, id));
  await awardPoints(tx, userId, [{ reason: 'survey_response', sourceId: id, title }]);
  await recordActivity(tx, [{ userId, type: 'survey_answered', refId: id, title }]);
  return response;
}

export const surveysModule: ServerModule = {
  endpoints: [
    handle(routes.list, async ({ scope, user, query: { cursor, limit } }) => {
      const [closesAt, seq] = readCursor(cursor, z.tuple([instant, z.int()])) ?? ['infinity', 0];
      const rows = await findSurveys(scope, { userId: user.id, closesAt, seq, limit: limit + 1 });
      return toPage(rows, limit, row => [row.closesAt, row.seq]);
    }),
    handle(routes.get, ({ scope, user, params }) => readSurvey(scope, user.id, params.id)),
    handle(routes.respond, ({ scope, user, params, body }) =>
      scope.transact(tx => respond(tx, user.id, params.id, body.answers)),
    ),

    handle(routes.create, async ({ scope, body }) => {
      const [survey] = await scope.db
        .insert(surveys)
        .values({ ...body, questions: identify(body.questions) })
        .returning();
      return { ...found(survey), answered: false };
    }),
    handle(routes.update, async ({ scope, user, params, body }) => {
      await scope.transact(tx => editSurvey(tx, params.id, body));
      return readSurvey(scope, user.id, params.id);
    }),

    handle(routes.results, ({ scope, user, params }) => readSurvey(scope, user.id, params.id)),
    handle(routes.responses, async ({ scope, user, params: { id }, query }) => {
      await readSurvey(scope, user.id, id);
      return newestFirst(query, ({ before, limit }) =>
        scope.db
          .select({ ...getTableColumns(responses), person: personColumns })
          .from(responses)
          .innerJoin(users, eq(users.id, responses.userId))
          .where(and(eq(responses.surveyId, id), lt(responses.seq, before)))
          .orderBy(desc(responses.seq))
          .limit(limit),
      );
    }),
  ],
};
