import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, found, notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { visibleCourse } from '../catalog/access';
import { NOT_ENROLLED } from '../catalog/lessons';
import { modulesLockKey } from './recomputeCourse';
import { settle, type Settlement } from './settleEnrollment';
import { readStanding } from './standing';

// Takes `lockLearner`'s lock in the same trip, and waits out any edit to the course's modules.
const lockAndFind = preparedSql<{ id: string; title: string; courseId: string }>(sql`
  select modules.id, modules.title, course_id as "courseId",
    pg_advisory_xact_lock_shared(${modulesLockKey(sql`course_id`)})
  from modules, users
  where modules.id = ${sql.placeholder('moduleId')} and users.id = ${sql.placeholder('userId')}
  for no key update of users`);

export async function completeModule(
  tx: Scope,
  user: Member,
  moduleId: string,
): Promise<Settlement> {
  const module = found((await lockAndFind(tx, { moduleId, userId: user.id }))[0]);
  const standing = await readStanding(tx, user.id, module.courseId);
  const status = standing?.enrollment.status;
  // A queue replays, and a completed course is never changed, so neither is a refusal.
  if (
    standing &&
    (status === 'completed' || standing.enrollment.completedModuleIds.includes(moduleId))
  ) {
    return { enrollment: standing.enrollment, awards: [], certificateId: standing.certificateId };
  }
  if (!standing || (status !== 'active' && status !== 'failed')) {
    await visibleCourse(tx, user, module.courseId);
    throw forbidden(
      status === 'pending_approval'
        ? 'Your nomination is still waiting for approval.'
        : NOT_ENROLLED,
      'not_enrolled',
    );
  }
  if (!standing.moduleIds.includes(moduleId)) {
    throw notFound();
  }
  return settle(tx, standing, module);
}
