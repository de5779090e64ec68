import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { isOpen } from '@learning/core/rules/nomination';
import { eq } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import { conflict, forbidden } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { closeRequests } from '../approvals/closeRequests';
import { enrollmentDetail, mayWithdraw } from '../approvals/enrollmentDetail';
import { writeLog } from '../approvals/log';
import { learnerNotice } from '../approvals/notices';
import { notify } from '../notifications/notify';
import { lockLearner } from '../people/members';
import { enrollments } from './tables';

function assertWithdrawable(caller: Member, enrollment: EnrollmentDetail): void {
  if (!mayWithdraw(caller, enrollment)) {
    throw caller.id === enrollment.userId
      ? forbidden('An admin assigned this course, so you can’t withdraw from it.', 'assigned')
      : forbidden('Only the learner or an admin can withdraw this.');
  }
  if (!isOpen(enrollment.status)) {
    throw conflict('already_ended', `This enrollment is already ${enrollment.status}.`);
  }
}

/** Ends a pending or active enrollment, and answers it as it was. */
export async function withdraw(
  tx: Scope,
  caller: Member,
  id: string,
  reason: string | null,
): Promise<EnrollmentDetail> {
  await lockLearner(tx, (await enrollmentDetail(tx, caller, id)).userId);
  const enrollment = await enrollmentDetail(tx, caller, id);
  assertWithdrawable(caller, enrollment);

  const { userId, course, step } = enrollment;
  if (enrollment.status === 'pending_approval') {
    await closeRequests(tx, [id], { status: 'withdrawn' });
  } else {
    await tx.db
      .update(enrollments)
      .set({ status: 'withdrawn', endedAt: tx.now })
      .where(eq(enrollments.id, id));
  }
  await writeLog(tx, [
    { enrollmentId: id, action: 'withdrawn', step, byId: caller.id, comment: reason },
  ]);
  await recordActivity(tx, [{ userId, type: 'withdrew', refId: course.id, title: course.title }]);
  if (caller.id !== userId) {
    const body = `${caller.name} withdrew you from “${course.title}”${reason ? `: ${reason}` : '.'}`;
    await notify(tx, [learnerNotice(enrollment, 'withdrawn', 'You were withdrawn', body)]);
  }
  return enrollment;
}
