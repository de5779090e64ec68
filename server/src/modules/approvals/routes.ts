import { approvalRoutes, oversightRoutes } from '@learning/core/contract/approvals';
import { delegationRoutes } from '@learning/core/contract/delegations';
import { workflowRoutes } from '@learning/core/contract/workflows';
import { numberSteps, stepsInForce } from '@learning/core/rules/approval';
import { eq } from 'drizzle-orm';
import { sendCsv } from '../../platform/csv';
import { wholePage } from '../../platform/database/paging';
import { handle } from '../../platform/http/endpoint';
import { forbidden, found } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { users } from '../people/tables';
import { approvalDetail } from './approvalDetail';
import { decide } from './decide';
import { createDelegation, endDelegation, listDelegations } from './delegations';
import { enrollmentDetail } from './enrollmentDetail';
import { listCourses, listDecided, listWaiting, summarize } from './inbox';
import { keepRequestsMoving } from './keepMoving';
import { listOpen, LOG_HEADER, logRows, readOverview, reassign } from './oversight';
import { planSteps } from './plannedSteps';
import { approvalPeriods } from './tables';
import { readWorkflow, saveWorkflow } from './workflows';

export const approvalsModule: ServerModule = {
  timedWork: [keepRequestsMoving],
  endpoints: [
    handle(approvalRoutes.decide, async ({ scope, user, params: { id }, body }) => {
      const refusal = (await decide(scope, user, [{ id, step: body.step }], body)).get(id);
      if (refusal) {
        throw refusal;
      }
      return enrollmentDetail(scope, user, id);
    }),
    handle(approvalRoutes.decideMany, async ({ scope, user, body }) => {
      const refusals = await decide(scope, user, body.items, body);
      const done = body.decision === 'approve' ? 'Approved' : 'Rejected';
      return wholePage(
        [...new Set(body.items.map(({ id }) => id))].map(id => ({
          id,
          ok: !refusals.has(id),
          message: refusals.get(id)?.message ?? done,
        })),
      );
    }),
    handle(approvalRoutes.waiting, ({ scope, user, query }) => listWaiting(scope, user, query)),
    handle(approvalRoutes.decided, ({ scope, user, query }) => listDecided(scope, user, query)),
    handle(approvalRoutes.summary, ({ scope, user }) => summarize(scope, user)),
    handle(approvalRoutes.get, ({ scope, user, params }) => approvalDetail(scope, user, params.id)),
    handle(approvalRoutes.courses, async ({ scope, user, query: { among } }) => {
      if (among === 'open' && user.role !== 'admin') {
        throw forbidden('Only an admin sees every open request.');
      }
      return wholePage(await listCourses(scope, user, among));
    }),

    handle(delegationRoutes.list, ({ scope, user, query }) => listDelegations(scope, user, query)),
    handle(delegationRoutes.create, ({ scope, user, body }) => createDelegation(scope, user, body)),
    handle(delegationRoutes.end, async ({ scope, user, params }) => {
      await endDelegation(scope, user, params.id);
      return { ok: true as const };
    }),

    handle(oversightRoutes.open, ({ scope, query }) => listOpen(scope, query)),
    handle(oversightRoutes.overview, ({ scope }) => readOverview(scope)),
    handle(oversightRoutes.reassign, async ({ scope, user, params: { id }, body }) => {
      await reassign(scope, user, id, body);
      return enrollmentDetail(scope, user, id);
    }),
    handle(oversightRoutes.setPeriods, async ({ scope, body }) => {
      await scope.db
        .insert(approvalPeriods)
        .values(body)
        .onConflictDoUpdate({ target: approvalPeriods.only, set: body });
      return body;
    }),
    handle(oversightRoutes.exportLog, async ({ scope, query, reply }) =>
      sendCsv(reply, 'decision-log.csv', LOG_HEADER, await logRows(scope, query)),
    ),

    handle(workflowRoutes.get, ({ scope, params }) => readWorkflow(scope, params.id)),
    handle(workflowRoutes.save, ({ scope, user, params, body }) =>
      saveWorkflow(scope, user, params.id, body),
    ),
    handle(workflowRoutes.preview, async ({ scope, body: { userId, steps } }) => {
      found((await scope.db.select({ id: users.id }).from(users).where(eq(users.id, userId)))[0]);
      return { steps: await planSteps(scope, userId, stepsInForce(true, numberSteps(steps))) };
    }),
  ],
};
