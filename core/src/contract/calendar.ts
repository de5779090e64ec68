import * as z from 'zod';
import { id, instant, pageQuery } from './fields';
import { route } from './route';
import { clashView, crowdView, SESSION_TYPES } from './sessions';
import { idView, instantView, okView, pageView } from './views';

export const CALENDAR_KINDS = ['session', 'assessment', 'course', 'survey'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

export const CALENDAR_VIEWS = ['mine', 'bookable', 'team'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const calendarItemView = z.object({
  /** Of the session, assessment, course or survey. */
  id: idView,
  kind: z.enum(CALENDAR_KINDS),
  title: z.string(),
  /** A deadline starts and ends at its one moment. */
  startAt: instantView,
  endAt: instantView,
  courseId: idView.nullable(),
  link: z.string(),

  /** These are null for the kinds that they do not apply to. */
  type: z.enum(SESSION_TYPES).nullable(),
  timeZone: z.string().nullable(),
  roomName: z.string().nullable(),
  attended: z.boolean().nullable(),
  timeLimitMin: z.number().nullable(),
  questionCount: z.number().nullable(),

  /** In the bookable view. */
  offer: z.object({ seatsLeft: z.number(), waitlisted: z.boolean() }).nullable(),
  /** In the team view. */
  people: crowdView.nullable(),
});
export type CalendarItem = z.output<typeof calendarItemView>;

const bound = z.union([instant, z.iso.date().refine(day => day >= '1971' && day < '2200')], {
  error: 'Enter a date or an instant, such as 2027-03-01 or 2027-03-01T09:00:00Z.',
});

const calendarQuery = pageQuery.extend({
  /** Without it: from a day ago, and with everything overdue. A date is in the caller's zone. */
  from: bound.optional(),
  /** Without it: a year after `from`. An instant is excluded; a date is included whole. */
  to: bound.optional(),
  view: z.enum(CALENDAR_VIEWS).default('mine'),
  /** In the team view, one person below the caller. */
  userId: id.optional(),
  limit: pageQuery.shape.limit.unwrap().default(100),
});
export type CalendarQuery = z.output<typeof calendarQuery>;

const requestClashView = clashView.extend({
  /** The nominee's own sessions at that time. */
  own: z.array(clashView),
  /** People with the same manager who are in training at that time. */
  teammates: crowdView,
});
export type RequestClash = z.output<typeof requestClashView>;

const feedView = z.object({
  createdAt: instantView.nullable(),
  lastReadAt: instantView.nullable(),
});

export const calendarRoutes = {
  list: route({
    method: 'GET',
    path: '/calendar',
    summary: 'Sessions, due dates and survey deadlines in a range of up to a year, soonest first',
    access: 'member',
    query: calendarQuery,
    response: pageView(calendarItemView),
  }),
  download: route({
    method: 'GET',
    path: '/calendar/items/:id/event.ics',
    summary: "One of the caller's items as an iCalendar file",
    access: 'member',
    produces: 'text/calendar',
  }),
  requestClashes: route({
    method: 'GET',
    path: '/enrollments/:id/clashes',
    summary: "The requested course's next sessions, each with what it clashes with",
    access: 'member',
    response: pageView(requestClashView),
  }),
  feed: route({
    method: 'GET',
    path: '/calendar/feed',
    summary: 'Whether the caller has a calendar feed',
    access: 'member',
    response: feedView,
  }),
  createFeed: route({
    method: 'POST',
    path: '/calendar/feed',
    summary:
      'Make a private feed address, which is shown only now. The previous one stops working.',
    access: 'member',
    response: feedView.extend({ url: z.string() }),
  }),
  revokeFeed: route({
    method: 'DELETE',
    path: '/calendar/feed',
    summary: "Turn off the caller's feed",
    access: 'member',
    response: okView,
  }),
  readFeed: route({
    method: 'GET',
    path: '/calendar/feed/:token/calendar.ics',
    summary: 'The iCalendar feed. The token in its address is the credential.',
    access: 'public',
    produces: 'text/calendar',
  }),
};
