import * as z from 'zod';
import { calendarItemView } from './calendar';
import { underWayView } from './progress';
import { route } from './route';

export const menuCountsView = z.object({ unread: z.number(), toApprove: z.number() });

export const homeView = menuCountsView.extend({
  points: z.number(),
  /** Each course counts once, by its latest enrollment. */
  chart: z.object({ completed: z.number(), inProgress: z.number(), notCompleted: z.number() }),
  /** The active course that was studied last. */
  underWay: underWayView.nullable(),
  upNext: z.array(calendarItemView),
});
export type Home = z.output<typeof homeView>;

export const homeRoutes = {
  home: route({
    method: 'GET',
    path: '/home',
    summary: "Everything on the caller's Home screen",
    access: 'member',
    response: homeView,
  }),
  menuCounts: route({
    method: 'GET',
    path: '/menu-counts',
    summary: "The caller's unread notifications and requests to decide",
    access: 'member',
    response: menuCountsView,
  }),
};
