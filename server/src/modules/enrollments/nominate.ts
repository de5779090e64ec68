import type { Enrollment } from '@learning/core/contract/enrollmentView';
import type { Instant } from '@learning/core/rules/time';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { resumeKeptWork } from '../approvals/closeRequests';
import { applyVerdict } from '../approvals/decide';
import { lockForRouting } from '../approvals/locks';
import { holderNotices, learnerNotice } from '../approvals/notices';
import { openRequest } from '../approvals/routing';
import { type Notice, notify } from '../notifications/notify';
import { createEnrollments, reloadEnrollment } from './createEnrollments';
import { obstacleFor, showMoment, type Standing, visibleStanding } from './standings';

export interface Wishes {
  note?: string | null;
  dueAt?: Instant | null;
}

export function assertDueLater(scope: Scope, dueAt: Instant | null | undefined): void {
  if (dueAt && dueAt <= scope.now) {
    throw invalid('dueAt', 'Choose a due date in the future.');
  }
}

export const dueSentence = (scope: Scope, dueAt: Instant | null | undefined): string =>
  dueAt ? ` It is due on ${showMoment(scope, dueAt)}.` : '';

/**
 * Nominates someone whose standing allows it. The caller holds `lockForRouting` and sends the
 * notices.
 */
export async function placeNomination(
  tx: Scope,
  nominator: Member,
  standing: Standing,
  { note, dueAt = null }: Wishes,
): Promise<{ enrollment: Enrollment; notices: Notice[] }> {
  const { userId, courseId, title, steps } = standing;
  const byManager = nominator.id !== userId;
  const [created] = await createEnrollments(tx, [standing], {
    courseId,
    status: steps.length > 0 ? 'pending_approval' : 'active',
    source: byManager ? 'manager' : 'self',
    nominatedBy: byManager ? nominator.id : null,
    note: note || null,
    dueAt,
  });
  const enrollment = found(created);
  await recordActivity(tx, [{ userId, type: 'nominated', refId: courseId, title }]);
  const held = steps.length > 0 ? await openRequest(tx, enrollment.id, steps) : [];
  let notices = holderNotices('approval_requested', held);
  const resumed = steps.length === 0 && standing.latest !== null;
  if (resumed) {
    await resumeKeptWork(tx, [enrollment]);
  }
  if (!byManager) {
    return { enrollment: resumed ? await reloadEnrollment(tx, standing) : enrollment, notices };
  }

  if (held.some(request => request.holderIds.includes(nominator.id))) {
    const first = { id: enrollment.id, step: 1 };
    const approval = await applyVerdict(tx, nominator, [first], { decision: 'approve' });
    notices = approval.notices.filter(notice => notice.userId !== userId);
  }
  const current = await reloadEnrollment(tx, standing);
  const state = current.status === 'pending_approval' ? 'waits for approval' : 'is ready to start';
  const body = `“${title}” ${state}.${dueSentence(tx, dueAt)}`;
  return {
    enrollment: current,
    notices: [
      ...notices,
      learnerNotice(current, 'nominated', `${nominator.name} nominated you`, body),
    ],
  };
}

/** `userId` is the nominator, or someone already known to be below them. */
export const nominate = (
  scope: Scope,
  nominator: Member,
  { courseId, userId, ...wishes }: Wishes & { courseId: string; userId: string },
): Promise<Enrollment> =>
  scope.transact(async tx => {
    assertDueLater(tx, wishes.dueAt);
    await lockForRouting(tx, [userId]);
    const standing = await visibleStanding(tx, courseId, nominator, userId);
    const obstacle = obstacleFor(tx, standing, nominator);
    if (obstacle) {
      throw conflict(obstacle.code, obstacle.message);
    }
    const { enrollment, notices } = await placeNomination(tx, nominator, standing, wishes);
    await notify(tx, notices);
    return enrollment;
  });
