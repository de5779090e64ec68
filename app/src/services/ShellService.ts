import { homeRoutes } from '@learning/core/contract/home';
import { peopleRoutes } from '@learning/core/contract/people';
import { MINUTE } from '@learning/core/rules/time';
import { addEndpoints } from './endpoints';

/** For what other people's actions change. With no push service, the app has to ask. */
export const KEEP_CURRENT = { pollingInterval: MINUTE };

export const shellApi = addEndpoints(({ query }) => ({
  me: query(peopleRoutes.me, { provides: ['Me'] }),
  menuCounts: query(homeRoutes.menuCounts, { provides: ['Notification', 'Approval'] }),
}));

export const { useMeQuery, useMenuCountsQuery } = shellApi;
