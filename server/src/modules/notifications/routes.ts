import { notificationRoutes } from '@learning/core/contract/notifications';
import { and, desc, eq, lt, not, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { handle } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { notifications } from './tables';

const selectPage = prepared(db =>
  db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        lt(notifications.seq, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(notifications.seq))
    .limit(sql.placeholder('limit')),
);

export const notificationsModule: ServerModule = {
  endpoints: [
    handle(notificationRoutes.list, ({ scope, user, query }) =>
      newestFirst(query, range => selectPage(scope, { ...range, userId: user.id })),
    ),
    handle(notificationRoutes.markRead, async ({ scope, user, params }) => {
      const [notification] = await scope.db
        .update(notifications)
        .set({ read: true })
        .where(and(eq(notifications.id, params.id), eq(notifications.userId, user.id)))
        .returning();
      return found(notification);
    }),
    handle(notificationRoutes.markAllRead, async ({ scope, user }) => {
      await scope.db
        .update(notifications)
        .set({ read: true })
        .where(and(eq(notifications.userId, user.id), not(notifications.read)));
      return { ok: true as const };
    }),
  ],
};
