import { appLink } from '@learning/core/rules/links';
import { eq } from 'drizzle-orm';
import { conflict, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { courses } from '../catalog/tables';
import { enrollments } from '../enrollments/tables';
import { type Notice, notify } from '../notifications/notify';
import { lockLearner } from '../people/members';
import { settleEnrollment } from '../progress/settleEnrollment';

export interface Allowance {
  extraAttempts: number;
  extraMinutes: number;
}

async function readEnrollment(tx: Scope, id: string) {
  const { userId, courseId, status, latest, extraAttempts, extraMinutes } = enrollments;
  const [row] = await tx.db
    .select({ userId, courseId, status, latest, extraAttempts, extraMinutes, title: courses.title })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, courseId))
    .where(eq(enrollments.id, id));
  return found(row);
}

/** Takes totals, not increments, so that a repeated request grants nothing twice. */
export async function setAllowance(
  tx: Scope,
  enrollmentId: string,
  change: Partial<Allowance>,
): Promise<Allowance> {
  await lockLearner(tx, (await readEnrollment(tx, enrollmentId)).userId);
  const before = await readEnrollment(tx, enrollmentId);
  const { userId, courseId, title, status } = before;
  if (!before.latest) {
    throw conflict('not_latest', 'This learner has a newer enrollment in the course.');
  }
  if (status !== 'active' && status !== 'failed') {
    throw conflict('not_learning', 'Only a course in progress or failed can have an allowance.');
  }
  const { extraAttempts = before.extraAttempts, extraMinutes = before.extraMinutes } = change;
  await tx.db
    .update(enrollments)
    .set({ extraAttempts, extraMinutes })
    .where(eq(enrollments.id, enrollmentId));
  await settleEnrollment(tx, userId, courseId);

  const about = { userId, link: appLink('assessment', courseId) };
  const notices: Notice[] = [];
  if (extraAttempts > before.extraAttempts) {
    const body = `You can take the assessment of ${title} again.`;
    notices.push({ ...about, kind: 'attempt_granted', title: 'You have another attempt', body });
  }
  if (extraMinutes > before.extraMinutes) {
    const body = `Your next attempts at ${title} get ${extraMinutes} min more.`;
    notices.push({ ...about, kind: 'time_granted', title: 'You have extra time', body });
  }
  await notify(tx, notices);
  return { extraAttempts, extraMinutes };
}
