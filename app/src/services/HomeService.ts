import { homeRoutes } from '@learning/core/contract/home';
import { notificationRoutes } from '@learning/core/contract/notifications';
import { addEndpoints } from './endpoints';

export const homeApi = addEndpoints(({ query, paged, mutation }) => ({
  home: query(homeRoutes.home, { provides: ['Home', 'Notification'], offline: true }),
  notifications: paged(notificationRoutes.list, { provides: ['Notification'], offline: true }),
  markRead: mutation(notificationRoutes.markRead, { invalidates: ['Notification'] }),
  markAllRead: mutation(notificationRoutes.markAllRead, { invalidates: ['Notification'] }),
}));

export const {
  useHomeQuery,
  useNotificationsInfiniteQuery,
  useMarkReadMutation,
  useMarkAllReadMutation,
} = homeApi;
