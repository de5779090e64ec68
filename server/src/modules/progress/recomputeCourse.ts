import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/scope';
import { lockLearner } from '../people/members';
import { settleEnrollment } from './settleEnrollment';
import { unsettled } from './tables';

/** How many people an admin's request settles before it leaves the rest to timed work. */
const SETTLED_AT_ONCE = 100;
const BATCH = 500;

/** Completions share this advisory lock, and a recomputation holds it alone. */
export const modulesLockKey = (courseId: SQL): SQL => sql`hashtextextended(${courseId}::text, 0)`;

/**
 * Recomputes every active enrollment after a course gains or loses a module or its assessment, and
 * lists the people who may now be finished. Call `settleListed` once the transaction has committed.
 */
export async function recomputeCourse(tx: Scope, courseId: string): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(${modulesLockKey(sql`${courseId}`)})`);
  await tx.db.execute(sql`
    with course as (
      select array(select id from modules where course_id = ${courseId}) as ids
    ), recomputed as (
      update enrollments set (completed_module_ids, progress_pct) = (
        select done, coalesce(round(100.0 * cardinality(done) / nullif(cardinality(ids), 0)), 0)
        from (select case when completed_module_ids <@ ids then completed_module_ids
          else array(select kept from unnest(completed_module_ids) kept where kept = any(ids)) end as done) finished)
      from course
      where course_id = ${courseId} and status = 'active' and completed_module_ids <> '{}'
      returning user_id, cardinality(completed_module_ids) = cardinality(ids) as all_done
    )
    insert into unsettled (course_id, user_id)
    select ${courseId}::uuid, user_id from recomputed
    where all_done and (
      not exists (select from assessments where course_id = ${courseId})
      or exists (select from attempts where user_id = recomputed.user_id and course_id = ${courseId} and status = 'graded'))
    on conflict do nothing`);
}

/** Each person gets a transaction of their own, so that nobody waits on the rest. Answers how many. */
export async function settleListed(
  scope: Scope,
  courseId?: string,
  limit = SETTLED_AT_ONCE,
): Promise<number> {
  const listed = await scope.db
    .select()
    .from(unsettled)
    .where(courseId ? eq(unsettled.courseId, courseId) : undefined)
    .limit(limit);
  for (const person of listed) {
    await scope.transact(async tx => {
      await lockLearner(tx, person.userId);
      await tx.db.execute(
        sql`select pg_advisory_xact_lock_shared(${modulesLockKey(sql`${person.courseId}`)})`,
      );
      await tx.db
        .delete(unsettled)
        .where(and(eq(unsettled.courseId, person.courseId), eq(unsettled.userId, person.userId)));
      await settleEnrollment(tx, person.userId, person.courseId);
    });
  }
  return listed.length;
}

export async function settleAllListed(scope: Scope): Promise<void> {
  let settled;
  do {
    settled = await settleListed(scope, undefined, BATCH);
  } while (settled === BATCH);
}
