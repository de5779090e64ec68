import { id, instant, type PageQuery } from '@learning/core/contract/fields';
import type { CourseReport, CourseSummary } from '@learning/core/contract/reports';
import type { Page, Person } from '@learning/core/contract/views';
import { toInstant } from '@learning/core/rules/time';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { prepared, preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { attempts } from '../attempts/tables';
import { modules } from '../catalog/tables';

const userId = sql.placeholder('userId');
const courseId = sql.placeholder('courseId');

// A completed course keeps the modules that it was completed with, whatever was edited since.
const summariesWhere = (condition: SQL) =>
  preparedSql<CourseSummary & { nominatedAt: string; doneIds: string[] }>(sql`
    select course_id as "courseId", title, status,
      nominated_at as "nominatedAt", completed_module_ids as "doneIds",
      coalesce(finished, outline.done) as "modulesDone",
      coalesce(finished, outline.total) as "moduleCount",
      stays.seconds as "timeSpentSec", tries.total as attempts, tries.best as "bestScore"
    from (
      select course_id, status, nominated_at, completed_module_ids,
        case when status = 'completed' then cardinality(completed_module_ids) end as finished
      from enrollments where user_id = ${userId} and latest and ${condition}
      order by nominated_at desc, course_id desc limit ${sql.placeholder('limit')}
    ) as place
    join courses on courses.id = course_id,
    lateral (
      select count(*) as total, count(*) filter (where modules.id = any(completed_module_ids)) as done
      from modules where modules.course_id = place.course_id
    ) as outline,
    lateral (
      select coalesce(sum(seconds), 0) as seconds
      from visits where user_id = ${userId} and visits.course_id = place.course_id
    ) as stays,
    lateral (
      select count(*) as total, max(score) filter (where attempts.status = 'graded') as best
      from attempts
      where user_id = ${userId} and attempts.course_id = place.course_id
        and attempts.status <> 'in_progress'
    ) as tries
    order by nominated_at desc, course_id desc`);

const findSummaries = summariesWhere(
  sql`(nominated_at, course_id) < (${sql.placeholder('nominatedAt')}::timestamptz, ${courseId}::uuid)`,
);
const findSummary = summariesWhere(sql`course_id = ${courseId}`);

const findModules = prepared(db =>
  db
    .select({ id: modules.id, title: modules.title })
    .from(modules)
    .where(eq(modules.courseId, courseId))
    .orderBy(modules.order),
);

const findResults = prepared(db =>
  db
    .select({
      id: attempts.id,
      status: attempts.status,
      score: attempts.score,
      passMark: attempts.passMark,
      startedAt: attempts.startedAt,
    })
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, userId),
        eq(attempts.courseId, courseId),
        ne(attempts.status, 'in_progress'),
      ),
    )
    .orderBy(attempts.seq),
);

export async function listCourseSummaries(
  scope: Scope,
  person: Person,
  { cursor, limit }: PageQuery,
): Promise<Page<CourseSummary>> {
  const [nominatedAt, after] = readCursor(cursor, z.tuple([instant, id])) ?? ['infinity', null];
  const values = { userId: person.id, nominatedAt, courseId: after, limit: limit + 1 };
  return toPage(await findSummaries(scope, values), limit, row => [
    toInstant(row.nominatedAt),
    row.courseId,
  ]);
}

export async function readCourseReport(
  scope: Scope,
  person: Person,
  course: string,
): Promise<CourseReport> {
  const values = { userId: person.id, courseId: course, limit: 1 };
  const summary = found((await findSummary(scope, values))[0]);
  const outline = (await findModules(scope, values)).map(module => ({
    ...module,
    done: summary.doneIds.includes(module.id),
  }));
  return {
    ...summary,
    person,
    modules: outline.filter(module => module.done || summary.status !== 'completed'),
    results: await findResults(scope, values),
  };
}
