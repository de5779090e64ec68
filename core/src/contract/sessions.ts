import * as z from 'zod';
import { MAX_SERIES_DATES } from '../rules/sessions';
import {
  flag,
  id,
  instant,
  requiredText,
  searchQuery,
  text,
  timeZone,
  wholeNumber,
} from './fields';
import { route } from './route';
import { idView, instantView, okView, pageView } from './views';

export const SESSION_TYPES = ['virtual', 'in_person'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const BOOKING_STATUSES = ['booked', 'waitlisted'] as const;
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export const MAX_SEATS = 50_000;
export const TOO_MANY_DATES = `A series can have at most ${MAX_SERIES_DATES} dates.`;

const WALL_CLOCK = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:00)?$/;

export const isWallClock = (value: string): boolean => WALL_CLOCK.test(value);

/** An ISO 8601 instant, or a wall-clock time such as 2027-03-01T09:00 in the session's zone. */
const sessionTime = z
  .string('Enter a date and time.')
  .refine(
    value => instant.safeParse(value.replace(WALL_CLOCK, '$1:00Z')).success,
    'Enter a date and a time, in a year from 1971 to 2199.',
  )
  .overwrite(value => instant.safeParse(value).data ?? value.replace(WALL_CLOCK, '$1'));

export const repeatInput = z
  .object({
    frequency: z.enum(['daily', 'weekly', 'monthly'], 'Choose daily, weekly or monthly.'),
    interval: wholeNumber(1, 52).default(1),
    /** Weekly: the days besides the first date's own. */
    weekdays: z.array(z.enum(WEEKDAYS)).max(7).default([]),
    /** Monthly: the same day of the month, or the same weekday, such as the second Tuesday. */
    monthlyOn: z.enum(['date', 'weekday']).default('date'),
    count: z
      .int('Enter a whole number.')
      .min(1, 'Enter 1 or more.')
      .max(MAX_SERIES_DATES, TOO_MANY_DATES)
      .nullish(),
    until: z.iso.date('Enter the last date.').nullish(),
  })
  .refine(({ count, until }) => count || until, {
    path: ['count'],
    error: 'Say how many dates there are, or when they end.',
  });
export type Repeat = z.output<typeof repeatInput>;

const sessionFields = z
  .object({
    title: requiredText(200, 'Enter a title.'),
    description: text(5000),
    type: z.enum(SESSION_TYPES, 'Choose virtual or in person.'),
    startAt: sessionTime,
    endAt: sessionTime,
    timeZone,
    roomName: text(200).nullable(),
    hostId: id.nullable(),
    capacity: wholeNumber(1, MAX_SEATS),
    bookingRequired: z.boolean(),
  })
  .partial({
    description: true,
    timeZone: true,
    roomName: true,
    hostId: true,
    bookingRequired: true,
  });

export const newSessionInput = sessionFields.extend({
  courseId: id.nullish(),
  repeat: repeatInput.nullish(),
});
export type NewSession = z.output<typeof newSessionInput>;

export const sessionChangeInput = sessionFields.partial().extend({
  /** Also change the later dates of its series. */
  following: z.boolean().default(false),
  /** The version that was edited. A newer one is refused. */
  version: z.int().optional(),
});
export type SessionChange = z.output<typeof sessionChangeInput>;

export const cancellationInput = z.object({
  reason: text(500).default(''),
  following: z.boolean().default(false),
});
export type Cancellation = z.output<typeof cancellationInput>;

const spanView = z.object({ startAt: instantView, endAt: instantView });
export const clashView = spanView.extend({ id: idView, title: z.string() });
export type Clash = z.output<typeof clashView>;

/** How many people, and the first few names. */
export const crowdView = z.object({ count: z.number(), names: z.array(z.string()) });
export type Crowd = z.output<typeof crowdView>;

const placeView = z.object({
  status: z.enum(BOOKING_STATUSES),
  /** From 1, on the waitlist. */
  position: z.number().nullable(),
});

export const sessionView = spanView.extend({
  id: idView,
  courseId: idView.nullable(),
  courseTitle: z.string().nullable(),
  seriesId: idView.nullable(),
  title: z.string(),
  description: z.string(),
  type: z.enum(SESSION_TYPES),
  timeZone: z.string(),
  roomName: z.string().nullable(),
  hostId: idView.nullable(),
  hostName: z.string().nullable(),
  capacity: z.number(),
  bookingRequired: z.boolean(),
  seatsLeft: z.number(),
  waiting: z.number(),
  cancelledAt: instantView.nullable(),
  cancelReason: z.string().nullable(),
  version: z.number(),
  /** These three are about the caller. */
  enrolled: z.boolean(),
  booking: placeView.nullable(),
  attendedAt: instantView.nullable(),
});
export type Session = z.output<typeof sessionView>;

/** With the other sessions on the caller's calendar at the same time. */
const sessionDetailView = sessionView.extend({ clashes: z.array(clashView) });
export type SessionDetail = z.output<typeof sessionDetailView>;

const bookingView = placeView.extend({
  sessionId: idView,
  userId: idView,
  clashes: z.array(clashView),
});
export type Booking = z.output<typeof bookingView>;

const doubleBookingView = clashView.extend({ host: z.boolean(), room: z.boolean() });
export type DoubleBooking = z.output<typeof doubleBookingView>;

const savedSessionView = sessionView.extend({ doubleBookings: z.array(doubleBookingView) });
export type SavedSession = z.output<typeof savedSessionView>;

const previewView = z.object({
  dates: z.array(spanView),
  told: crowdView,
  doubleBookings: z.array(doubleBookingView),
});
export type SessionPreview = z.output<typeof previewView>;

export const sessionRoutes = {
  list: route({
    method: 'GET',
    path: '/sessions',
    summary: 'Sessions to come, soonest first, or past ones, latest first',
    access: 'member',
    query: searchQuery.extend({ courseId: id.optional(), past: flag.default(false) }),
    response: pageView(sessionView),
  }),
  get: route({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One session, with the caller’s seat, attendance and clashes',
    access: 'member',
    response: sessionDetailView,
  }),
  previewNew: route({
    method: 'POST',
    path: '/sessions/preview',
    summary: 'The dates and double bookings that creating this would give',
    access: 'admin',
    body: newSessionInput,
    response: previewView,
  }),
  create: route({
    method: 'POST',
    path: '/sessions',
    summary: 'Create a session, or a series. A series answers with its first session.',
    access: 'admin',
    body: newSessionInput,
    response: savedSessionView,
  }),
  previewChange: route({
    method: 'POST',
    path: '/sessions/:id/preview',
    summary: 'The dates and double bookings that this change would give, and who would be told',
    access: 'admin',
    body: sessionChangeInput,
    response: previewView,
  }),
  change: route({
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Edit or move a session, or it and the following. A new start alone keeps the length.',
    access: 'admin',
    body: sessionChangeInput,
    response: savedSessionView,
  }),
  previewCancel: route({
    method: 'GET',
    path: '/sessions/:id/cancel',
    summary: 'The dates that cancelling would remove, and who would be told',
    access: 'admin',
    query: z.object({ following: flag.default(false) }),
    response: previewView,
  }),
  cancel: route({
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session, or it and the following',
    access: 'admin',
    body: cancellationInput,
    response: sessionView,
  }),
};

export const bookingRoutes = {
  book: route({
    method: 'POST',
    path: '/sessions/:id/booking',
    summary: 'Take a seat, or join the waitlist when there is none',
    access: 'member',
    response: bookingView,
  }),
  get: route({
    method: 'GET',
    path: '/sessions/:id/booking',
    summary: "The caller's seat or place on the waitlist",
    access: 'member',
    response: bookingView,
  }),
  cancel: route({
    method: 'DELETE',
    path: '/sessions/:id/booking',
    summary: 'Give up the seat or leave the waitlist',
    access: 'member',
    response: okView,
  }),
};
