import { calendarRoutes } from '@learning/core/contract/calendar';
import { addEndpoints } from './endpoints';

export const calendarApi = addEndpoints(({ query, paged, mutation }) => ({
  calendar: paged(calendarRoutes.list, {
    provides: ['Calendar', 'Enrollment', 'Survey'],
    offline: true,
  }),
  requestClashes: query(calendarRoutes.requestClashes, { provides: ['Calendar'] }),
  calendarFeed: query(calendarRoutes.feed, { provides: ['Feed'] }),
  createCalendarFeed: mutation(calendarRoutes.createFeed, { invalidates: ['Feed'] }),
  revokeCalendarFeed: mutation(calendarRoutes.revokeFeed, { invalidates: ['Feed'] }),
}));

export const {
  useCalendarInfiniteQuery,
  useRequestClashesQuery,
  useCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = calendarApi;
