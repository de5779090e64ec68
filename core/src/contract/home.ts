import * as z from 'zod';
import { route } from './route';

export const menuCountsView = z.object({ unread: z.number(), toApprove: z.number() });

export const homeRoutes = {
  menuCounts: route({
    method: 'GET',
    path: '/menu-counts',
    summary: "The caller's unread notifications and requests to decide",
    access: 'member',
    response: menuCountsView,
  }),
};
