import type { Workflow, WorkflowInput } from '@learning/core/contract/workflows';
import { numberSteps, stepsInForce, type WorkflowStep } from '@learning/core/rules/approval';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { users } from '../people/tables';
import { closeRequests } from './closeRequests';
import { lockForRouting } from './locks';
import { writeLog } from './log';
import { holderNotices, learnerNotice, nowWith } from './notices';
import { namedSteps } from './requestRows';
import { restartRequests } from './routing';
import { approvalRequests, workflows } from './tables';

const selectWorkflow = preparedSql<Workflow>(sql`
  select c.id, c.id as "courseId", c.title as "courseTitle", c.requires_approval as "requiresApproval",
    ${namedSteps(sql`w.steps`)} as steps, coalesce(w.version, 0) as version,
    (select count(*) from approval_requests where open and course_id = c.id) as "openRequests"
  from courses c left join workflows w on w.course_id = c.id where c.id = ${sql.placeholder('courseId')}`);

export const readWorkflow = async (scope: Scope, courseId: string): Promise<Workflow> =>
  found((await selectWorkflow(scope, { courseId }))[0]);

async function assertApproversActive(tx: Scope, steps: WorkflowInput['steps']): Promise<void> {
  const namedIds = steps.flatMap(step => step.approverId ?? []);
  const active = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, namedIds), users.active));
  const index = steps.findIndex(
    step => step.approverType === 'person' && !active.some(({ id }) => id === step.approverId),
  );
  if (index >= 0) {
    throw invalid(`steps.${index}.approverId`, 'Choose someone whose account is active.');
  }
}

/** The course's open requests, with their learners locked. */
async function lockOpenRequests(tx: Scope, courseId: string) {
  const { id, userId, step, open } = approvalRequests;
  const select = () =>
    tx.db
      .select({ id, userId, step })
      .from(approvalRequests)
      .where(and(open, eq(approvalRequests.courseId, courseId)));
  const learnerIds = new Set((await select()).map(request => request.userId));
  await lockForRouting(tx, [...learnerIds]);
  return (await select()).filter(request => learnerIds.has(request.userId));
}

async function restart(tx: Scope, admin: Member, courseId: string, steps: WorkflowStep[]) {
  const ids = (await lockOpenRequests(tx, courseId)).map(({ id }) => id);
  const restarted = await restartRequests(tx, ids, steps);
  await writeLog(
    tx,
    restarted.map(({ id, approverId }) => ({
      enrollmentId: id,
      action: 'restarted',
      step: 1,
      byId: admin.id,
      toId: approverId,
      comment: 'The approval steps changed.',
    })),
  );
  await notify(tx, [
    ...holderNotices('approval_requested', restarted),
    ...restarted.map(request =>
      learnerNotice(
        request,
        'nomination_restarted',
        'The approval steps changed',
        nowWith(request),
      ),
    ),
  ]);
}

/** Restarting on a course that now needs no approval lets its learners in, except the admin. */
async function waive(tx: Scope, admin: Member, { courseId, courseTitle }: Workflow) {
  const requests = (await lockOpenRequests(tx, courseId)).filter(r => r.userId !== admin.id);
  await writeLog(
    tx,
    requests.map(({ id, step }) => ({
      enrollmentId: id,
      action: 'waived',
      step,
      byId: admin.id,
      comment: 'The course no longer needs approval.',
    })),
  );
  const body = `“${courseTitle}” no longer needs approval. You can start it now.`;
  await notify(
    tx,
    requests.map(request =>
      learnerNotice(request, 'nomination_approved', 'You are enrolled', body),
    ),
  );
  await closeRequests(
    tx,
    requests.map(({ id }) => id),
    { status: 'active', decidedBy: admin.id },
  );
}

export const saveWorkflow = (
  scope: Scope,
  admin: Member,
  courseId: string,
  input: WorkflowInput,
): Promise<Workflow> =>
  scope.transact(async tx => {
    const before = await readWorkflow(tx, courseId);
    await assertApproversActive(tx, input.steps);
    const steps = numberSteps(input.steps);
    const saved = await tx.db
      .insert(workflows)
      .values({ courseId, steps })
      .onConflictDoUpdate({
        target: workflows.courseId,
        set: { steps, version: sql`${workflows.version} + 1` },
        setWhere: input.version === undefined ? undefined : eq(workflows.version, input.version),
      })
      .returning({ version: workflows.version });
    if (saved.length === 0) {
      throw conflict(
        'edited_meanwhile',
        'Someone else changed these steps. Reopen them to see how.',
      );
    }
    if (input.restartOpen) {
      await (before.requiresApproval
        ? restart(tx, admin, courseId, stepsInForce(true, steps))
        : waive(tx, admin, before));
    }
    return readWorkflow(tx, courseId);
  });
