import { progressRoutes } from '@learning/core/contract/progress';
import { wholePage } from '../../platform/database/paging';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { completeModule } from './completeModule';
import { settleAllListed } from './recomputeCourse';
import { coursesUnderWay, saveVisit } from './visits';

const MAX_UNDER_WAY = 50;

export const progressModule: ServerModule = {
  endpoints: [
    handle(progressRoutes.complete, async ({ scope, user, params }) => {
      const { enrollment, ...effects } = await scope.transact(tx =>
        completeModule(tx, user, params.id),
      );
      return { ...enrollment, ...effects };
    }),
    handle(progressRoutes.saveVisit, async ({ scope, user, params, body }) => {
      await saveVisit(scope, user.id, params.id, body);
      return { ok: true as const };
    }),
    handle(progressRoutes.underWay, async ({ scope, user }) =>
      wholePage(await coursesUnderWay(scope, user.id, MAX_UNDER_WAY)),
    ),
  ],
  timedWork: [{ name: 'settle-after-course-edits', run: settleAllListed }],
};
