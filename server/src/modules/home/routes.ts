import { homeRoutes } from '@learning/core/contract/home';
import { and, eq, not } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { countToApprove } from '../approvals/inbox';
import { notifications } from '../notifications/tables';

export const homeModule: ServerModule = {
  endpoints: [
    handle(homeRoutes.menuCounts, async ({ scope, user }) => ({
      unread: await scope.db.$count(
        notifications,
        and(eq(notifications.userId, user.id), not(notifications.read)),
      ),
      toApprove: await countToApprove(scope, user),
    })),
  ],
};
