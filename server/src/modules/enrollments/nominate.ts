import type { Enrollment } from '@learning/core/contract/enrollmentView';
import type { Instant } from '@learning/core/rules/time';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { resumeKeptWork } from '../approvals/closeRequests';
import { applyVerdict } from '../approvals/decide';
import { lockForRouting } from '../approvals/locks';
import { type Held, holderNotices, learnerNotice } from '../approvals/notices';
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

export interface Placed {
  enrollment: Enrollment;
  /** Its request, while that waits for someone. */
  held: Held[];
  toLearner: Notice[];
}

/** Announced together, many nominations reach an approver as one notice. */
export const announce = (tx: Scope, placed: Placed[]): Promise<void> =>
  notify(tx, [
    ...holderNotices(
      'approval_requested',
      placed.flatMap(({ held }) => held),
    ),
    ...placed.flatMap(({ toLearner }) => toLearner),
  ]);

/**
 * Nominates someone whose standing allows it. The caller holds `lockForRouting` and calls
 * `announce`.
 */
export async function placeNomination(
  tx: Scope,
  nominator: Member,
  standing: Standing,
  { note, dueAt = null }: Wishes,
): Promise<Placed> {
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
  let held = steps.length > 0 ? await openRequest(tx, enrollment.id, steps) : [];
  const resumed = steps.length === 0 && standing.latest !== null;
  if (resumed) {
    await resumeKeptWork(tx, [enrollment]);
  }
  if (!byManager) {
    return {
      enrollment: resumed ? await reloadEnrollment(tx, standing) : enrollment,
      held,
      toLearner: [],
    };
  }

  if (held.some(request => request.holderIds.includes(nominator.id))) {
    const first = { id: enrollment.id, step: 1 };
    const approval = await applyVerdict(tx, nominator, [first], { decision: 'approve' });
    held = approval.advanced;
  }
  const current = await reloadEnrollment(tx, standing);
  const state = current.status === 'pending_approval' ? 'waits for approval' : 'is ready to start';
  const body = `“${title}” ${state}.${dueSentence(tx, dueAt)}`;
  return {
    enrollment: current,
    held,
    toLearner: [learnerNotice(current, 'nominated', `${nominator.name} nominated you`, body)],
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
    const placed = await placeNomination(tx, nominator, standing, wishes);
    await announce(tx, [placed]);
    return placed.enrollment;
  });
