import type { UnderWay, VisitInput } from '@learning/core/contract/progress';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import { notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';

const value = sql.placeholder;

// Any enrollment will do: a visit may leave the queue after its learner has withdrawn.
const upsertVisit = preparedSql(sql`
  insert into visits (id, user_id, course_id, module_id, seconds, position_sec, at)
  select ${value('id')}::uuid, user_id, course_id, ${value('moduleId')}::uuid, ${value('seconds')}::int,
    ${value('positionSec')}::int, least(${value('at')}::timestamptz, ${value('now')}::timestamptz)
  from enrollments where user_id = ${value('userId')} and course_id = ${value('courseId')} and latest
  on conflict (user_id, id) do update set
    seconds = greatest(visits.seconds, excluded.seconds),
    position_sec = case when excluded.seconds >= visits.seconds then excluded.position_sec else visits.position_sec end,
    at = greatest(visits.at, excluded.at)
  returning 1`);

export async function saveVisit(
  scope: Scope,
  userId: string,
  id: string,
  visit: VisitInput,
): Promise<void> {
  const saved = await upsertVisit(scope, {
    ...visit,
    id,
    userId,
    at: visit.at ?? scope.now,
    now: scope.now,
  });
  if (saved.length === 0) {
    throw notFound();
  }
}

const findUnderWay = preparedSql<UnderWay>(sql`
  select recent.course_id as "courseId", (select title from courses where id = recent.course_id) as "courseTitle",
    progress_pct as "progressPct", next.id as "moduleId", next.title as "moduleTitle"
  from (
    select course_id, progress_pct, completed_module_ids, visit.module_id, visit.at, activated_at
    from enrollments left join lateral (
      select module_id, at from visits
      where user_id = enrollments.user_id and course_id = enrollments.course_id order by at desc limit 1
    ) visit on true
    where user_id = ${value('userId')} and latest and status = 'active'
    order by visit.at desc nulls last, activated_at desc limit ${value('limit')}
  ) recent left join lateral (
    select id, title from modules
    where course_id = recent.course_id and id <> all(completed_module_ids)
    order by "order" < coalesce((select "order" from modules where id = recent.module_id), 0), "order" limit 1
  ) next on true
  order by at desc nulls last, activated_at desc`);

/** A person's active courses, the most recently studied first, each with the module to continue from. */
export const coursesUnderWay = (scope: Scope, userId: string, limit: number): Promise<UnderWay[]> =>
  findUnderWay(scope, { userId, limit });
