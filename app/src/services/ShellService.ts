import { homeRoutes } from '@learning/core/contract/home';
import { peopleRoutes } from '@learning/core/contract/people';
import { addEndpoints } from './endpoints';

export const shellApi = addEndpoints(({ query }) => ({
  me: query(peopleRoutes.me, { provides: ['Me'] }),
  menuCounts: query(homeRoutes.menuCounts, { provides: ['Notification', 'Approval'] }),
}));

export const { useMeQuery, useMenuCountsQuery } = shellApi;
