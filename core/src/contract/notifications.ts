import * as z from 'zod';
import { id, pageQuery } from './fields';
import { route } from './route';
import { idView, instantView, okView, pageView } from './views';

export const notificationView = z.object({
  id: idView,
  userId: idView,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** An `app://` link to what the notification is about. */
  link: z.string(),
  read: z.boolean(),
  at: instantView,
});
export type Notification = z.output<typeof notificationView>;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(notificationView),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: "Marks one of the caller's notifications as read",
    access: 'member',
    params: z.object({ id }),
    response: notificationView,
  }),
  markAllRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: "Marks all of the caller's notifications as read",
    access: 'member',
    response: okView,
  }),
};
