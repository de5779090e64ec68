import { approvalRoutes } from '@learning/core/contract/approvals';
import { workflowRoutes } from '@learning/core/contract/workflows';
import { numberSteps, stepsInForce } from '@learning/core/rules/approval';
import { eq } from 'drizzle-orm';
import { wholePage } from '../../platform/database/paging';
import { handle } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { users } from '../people/tables';
import { approvalDetail } from './approvalDetail';
import { decide } from './decide';
import { enrollmentDetail } from './enrollmentDetail';
import { listDecided, listWaiting, summarize } from './inbox';
import { planSteps } from './plannedSteps';
import { readWorkflow, saveWorkflow } from './workflows';

export const approvalsModule: ServerModule = {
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
