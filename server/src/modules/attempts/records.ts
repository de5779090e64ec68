import type { Question } from '@learning/core/contract/assessments';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assessments, pastEditions } from '../assessments/tables';
import { courses } from '../catalog/tables';
import { lockLearner } from '../people/members';
import { attempts } from './tables';

export type AttemptRecord = typeof attempts.$inferSelect & {
  /** In the author's order, with their keys. */
  questions: Question[];
  courseTitle: string;
};

const selectAttempt = prepared(db =>
  db
    .select({
      ...getTableColumns(attempts),
      questions: sql<Question[]>`coalesce(${pastEditions.questions}, ${assessments.questions})`,
      courseTitle: courses.title,
    })
    .from(attempts)
    .innerJoin(courses, eq(courses.id, attempts.courseId))
    .leftJoin(assessments, eq(assessments.id, attempts.assessmentId))
    .leftJoin(
      pastEditions,
      and(
        eq(pastEditions.assessmentId, attempts.assessmentId),
        eq(pastEditions.edition, attempts.edition),
      ),
    )
    .where(eq(attempts.id, sql.placeholder('id'))),
);

export const readAttempt = async (scope: Scope, id: string): Promise<AttemptRecord> =>
  found((await selectAttempt(scope, { id }))[0]);

/** Every change to an attempt is made under its learner's lock. Another's is "not found". */
export async function lockAttempt(tx: Scope, userId: string, id: string): Promise<AttemptRecord> {
  await lockLearner(tx, userId);
  const attempt = await readAttempt(tx, id);
  return found(attempt.userId === userId ? attempt : undefined);
}

const updateAttempt = preparedSql(sql`
  update attempts set
    status = next.status, answers = next.answers, revisions = next.revisions, marks = next.marks,
    score = next.score, awards = next.awards, submitted_at = next."submittedAt",
    result_sent_at = next."resultSentAt", late_answers = next."lateAnswers",
    late_state = next."lateState", reviewed_by = next."reviewedBy"
  from json_to_record(${sql.placeholder('next')}::json) as next(
    status text, answers jsonb, revisions jsonb, marks jsonb, score integer, awards jsonb,
    "submittedAt" timestamptz, "resultSentAt" timestamptz, "lateAnswers" jsonb, "lateState" text,
    "reviewedBy" uuid)
  where attempts.id = ${sql.placeholder('id')}`);

/** Stores what can change in an attempt's life. */
export async function writeAttempt(tx: Scope, attempt: AttemptRecord): Promise<AttemptRecord> {
  const next = JSON.stringify({ ...attempt, questions: undefined });
  await updateAttempt(tx, { id: attempt.id, next });
  return attempt;
}
