import type { Verdict } from '@learning/core/contract/approvals';
import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { MINUTE, msBetween, toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, forbidden, notFound, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { type Notice, notify } from '../notifications/notify';
import { closeRequests } from './closeRequests';
import { enrollmentDetail } from './enrollmentDetail';
import { actingFor, principals } from './holding';
import { lockForRouting } from './locks';
import { writeLog } from './log';
import { type Held, holderNotices, learnerNotice, nowWith } from './notices';
import { advanceRequests, IDS } from './routing';

export interface NamedStep {
  id: string;
  step: number;
}

interface Decidable extends NamedStep {
  userId: string;
  courseId: string;
  courseTitle: string;
  isLast: boolean;
  waitingSince: string;
  actingFor: string;
}

const selectLearners = preparedSql<{ userId: string }>(sql`
  select user_id as "userId" from enrollments where id = any(${IDS})`);

export async function lockLearnersOf(tx: Scope, ids: string[]): Promise<void> {
  const learners = await selectLearners(tx, { ids });
  await lockForRouting(
    tx,
    learners.map(learner => learner.userId),
  );
}

const selectDecidable = preparedSql<Decidable>(sql`
  with recursive ${principals}
  select r.id, r.step, r.user_id as "userId", r.course_id as "courseId",
    (select title from courses where id = r.course_id) as "courseTitle",
    r.step = jsonb_array_length(r.steps) as "isLast", r.waiting_since as "waitingSince",
    ${actingFor} as "actingFor"
  from approval_requests r
  where r.id = any(${IDS}) and r.open and ${actingFor} is not null order by r.seq`);

/**
 * Applies `verdict` to each named step that is open and `decider`'s, and answers those requests'
 * ids, those that went on to a next step, and the learners' notices. The caller holds
 * `lockForRouting` for the learners.
 */
export async function applyVerdict(
  tx: Scope,
  decider: Member,
  named: NamedStep[],
  verdict: Verdict,
): Promise<{ decidedIds: string[]; advanced: Held[]; notices: Notice[] }> {
  const idsOf = (list: NamedStep[]) => list.map(request => request.id);
  const held = await selectDecidable(tx, { ids: idsOf(named), viewerId: decider.id, now: tx.now });
  const requests = held.filter(({ id, step }) => named.some(n => n.id === id && n.step === step));
  const approving = verdict.decision === 'approve';
  const action = approving ? 'approved' : 'rejected';
  const reason = verdict.reason || null;
  const ending = requests.filter(request => request.isLast || !approving);

  await writeLog(
    tx,
    requests.map(request => ({
      enrollmentId: request.id,
      action,
      step: request.step,
      byId: decider.id,
      onBehalfOfId: request.actingFor === decider.id ? null : request.actingFor,
      comment: reason,
      waitedMinutes: Math.round(msBetween(toInstant(request.waitingSince), tx.now) / MINUTE),
    })),
  );
  await recordActivity(
    tx,
    ending.map(({ userId, courseId, courseTitle }) => ({
      userId,
      type: action,
      refId: courseId,
      title: courseTitle,
    })),
  );
  await closeRequests(
    tx,
    idsOf(ending),
    approving
      ? { status: 'active', decidedBy: decider.id }
      : { status: 'rejected', decidedBy: decider.id, reason },
  );
  const advanced = await advanceRequests(tx, idsOf(requests.filter(r => !ending.includes(r))));

  return {
    decidedIds: idsOf(requests),
    advanced,
    notices: [
      ...ending.map(request =>
        learnerNotice(
          request,
          `nomination_${action}`,
          `Nomination ${action}`,
          `${decider.name} ${action} “${request.courseTitle}”${reason ? `: ${reason}` : '.'}`,
        ),
      ),
      ...advanced.map(request =>
        learnerNotice(
          request,
          'nomination_advanced',
          `${decider.name} approved step ${request.step - 1}`,
          nowWith(request),
        ),
      ),
    ],
  };
}

/** Why `step` of a request cannot be acted on any more, or yet. Null while it is the open one. */
export function staleStep(request: EnrollmentDetail, step: number): Refusal | null {
  if (request.step === step) {
    return null;
  }
  const sinceRestart = request.log.slice(
    request.log.findLastIndex(e => e.action === 'restarted') + 1,
  );
  const decisions = sinceRestart.filter(e =>
    ['approved', 'rejected', 'waived', 'assigned'].includes(e.action),
  );
  const closing = request.step === null ? decisions.at(-1) : undefined;
  const decision = decisions.find(entry => entry.step === step) ?? closing;
  if (request.status === 'withdrawn') {
    return conflict('withdrawn', 'This nomination was withdrawn.');
  }
  if (decision) {
    const done = decision.action === 'rejected' ? 'rejected' : 'approved';
    return conflict('already_decided', `${decision.by?.name} already ${done} this.`);
  }
  return request.step === null
    ? conflict('no_approval_needed', 'This enrollment needs no approval.')
    : conflict('wrong_step', `This request is at step ${request.step}, not step ${step}.`);
}

async function whyRefused(tx: Scope, decider: Member, { id, step }: NamedStep): Promise<Refusal> {
  const notYours = forbidden('This request is not yours to decide.', 'not_approver');
  try {
    const request = await enrollmentDetail(tx, decider, id);
    return request.userId === decider.id
      ? forbidden('You can’t decide your own nomination.', 'own_nomination')
      : (staleStep(request, step) ?? notYours);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const exists = (await selectLearners(tx, { ids: [id] })).length > 0;
    return exists ? notYours : notFound();
  }
}

/** Decides what it can in one transaction, and answers the refusal for each request it could not. */
export const decide = (
  scope: Scope,
  decider: Member,
  named: NamedStep[],
  verdict: Verdict,
): Promise<Map<string, Refusal>> =>
  scope.transact(async tx => {
    await lockLearnersOf(
      tx,
      named.map(({ id }) => id),
    );
    const { decidedIds, advanced, notices } = await applyVerdict(tx, decider, named, verdict);
    await notify(tx, [...notices, ...holderNotices('approval_requested', advanced)]);
    const refusals = new Map<string, Refusal>();
    for (const refused of named.filter(({ id }) => !decidedIds.includes(id))) {
      refusals.set(refused.id, await whyRefused(tx, decider, refused));
    }
    return refusals;
  });
