import type { AssessmentReport, LearnerResult, Outcome } from '@learning/core/contract/marking';
import type { Page } from '@learning/core/contract/views';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { toPage } from '../../platform/database/paging';
import { queryRows } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { findAssessment } from '../assessments/authoring';
import { courses } from '../catalog/tables';
import { enrollments } from '../enrollments/tables';
import { personColumns } from '../people/members';
import { cursorOf, matching, pastCursor, type Search } from '../people/search';
import { users } from '../people/tables';
import { reportQuestions } from './questionReport';
import { attemptsOfRound, toSummary } from './standing';

/** The joined enrollment's outcome and best final score. A completion outlasts a regrade. */
const result = sql`lateral (
  select max(score) filter (where made.status = 'graded') as best_score, case
    when bool_or(made.status = 'graded' and score >= pass_mark) then 'passed'
    when count(*) = 0 then 'not_taken'
    when enrollments.status = 'completed' then 'passed'
    when bool_or(made.status = 'pending_review') then 'marking'
    else 'failed' end as outcome
  from attempts made
  where made.user_id = enrollments.user_id and made.course_id = enrollments.course_id
    and made.status <> 'in_progress') result`;

const learningIn = (courseId: string): SQL | undefined =>
  and(
    eq(enrollments.courseId, courseId),
    enrollments.latest,
    inArray(enrollments.status, ['active', 'completed', 'failed']),
    users.active,
  );

export async function readReport(scope: Scope, courseId: string): Promise<AssessmentReport> {
  const assessment = found(await findAssessment(scope, courseId));
  const [course] = await scope.db
    .select({ courseTitle: courses.title, passMark: courses.passMark })
    .from(courses)
    .where(eq(courses.id, courseId));
  const [totals] = await queryRows<Record<Outcome, number> & { average: number | null }>(
    scope,
    sql`select round(avg(best_score))::int as average,
        count(*) filter (where outcome = 'passed')::int as passed,
        count(*) filter (where outcome = 'failed')::int as failed,
        count(*) filter (where outcome = 'marking')::int as marking,
        count(*) filter (where outcome = 'not_taken')::int as not_taken
      from enrollments join users on users.id = enrollments.user_id, ${result}
      where ${learningIn(courseId)}`,
  );
  const { average, ...counts } = found(totals);
  return {
    ...assessment,
    ...found(course),
    counts,
    averageScore: average,
    questions: await reportQuestions(scope, assessment),
  };
}

export async function listResults(
  scope: Scope,
  courseId: string,
  { q, cursor, limit, outcome }: Search & { outcome?: Outcome },
): Promise<Page<LearnerResult>> {
  const rows = await scope.db
    .select({
      id: enrollments.id,
      learner: { ...personColumns, searchText: users.searchText },
      extraAttempts: enrollments.extraAttempts,
      extraMinutes: enrollments.extraMinutes,
      completed: sql<boolean>`${enrollments.status} = 'completed'`,
      outcome: sql<Outcome>`result.outcome`,
      bestScore: sql<number | null>`result.best_score`,
      attempts: attemptsOfRound,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.userId))
    .innerJoin(result, outcome ? sql`result.outcome = ${outcome}` : sql`true`)
    .where(and(learningIn(courseId), matching(q), pastCursor(cursor)))
    .orderBy(users.searchText, users.id)
    .limit(limit + 1);
  const results = rows.map(row => ({ ...row, attempts: row.attempts.map(toSummary) }));
  return toPage(results, limit, row => cursorOf(row.learner));
}
