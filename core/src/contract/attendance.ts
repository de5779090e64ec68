import * as z from 'zod';
import { id, requiredText, searchQuery, text } from './fields';
import { route } from './route';
import { BOOKING_STATUSES } from './sessions';
import { idView, instantView, pageView, personView } from './views';

export const ATTENDANCE_METHODS = ['qr', 'video_join', 'manual'] as const;
export type AttendanceMethod = (typeof ATTENDANCE_METHODS)[number];

export const ALREADY_MARKED = 'Already marked';
/** A little over what the largest QR code holds. */
const MAX_PAYLOAD = 8000;

const attendanceView = z.object({
  id: idView,
  sessionId: idView,
  userId: idView,
  method: z.enum(ATTENDANCE_METHODS),
  at: instantView,
});
export type Attendance = z.output<typeof attendanceView>;

export const ROSTER_GROUPS = ['booked', 'waiting', 'attended'] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

const rosterEntryView = personView.extend({
  booking: z.enum(BOOKING_STATUSES).nullable(),
  position: z.number().nullable(),
  attendedAt: instantView.nullable(),
  method: z.enum(ATTENDANCE_METHODS).nullable(),
  reason: z.string().nullable(),
  markedBy: z.string().nullable(),
  /** They came without a booking, after the free seats had gone. */
  overCapacity: z.boolean(),
});
export type RosterEntry = z.output<typeof rosterEntryView>;

const headcountView = z.object({
  booked: z.number(),
  waiting: z.number(),
  attended: z.number(),
  overCapacity: z.number(),
});
export type Headcount = z.output<typeof headcountView>;

export const manualAttendanceInput = z.object({
  userId: id,
  reason: requiredText(500, 'Give a reason for marking this by hand.'),
});

export const attendanceRoutes = {
  code: route({
    method: 'GET',
    path: '/sessions/:id/qr',
    summary: 'The attendance code of this 30-second slot',
    access: 'admin',
    response: z.object({ payload: z.string(), rotatesAt: instantView }),
  }),
  checkIn: route({
    method: 'POST',
    path: '/attendance',
    summary: 'Check in with a scanned code',
    access: 'member',
    body: z.object({ sessionId: id, payload: text(MAX_PAYLOAD) }),
    response: attendanceView,
  }),
  mark: route({
    method: 'POST',
    path: '/sessions/:id/attendance',
    summary: "Mark someone's attendance by hand",
    access: 'admin',
    body: manualAttendanceInput,
    response: attendanceView,
  }),
  headcount: route({
    method: 'GET',
    path: '/sessions/:id/headcount',
    summary: 'How many are booked, waiting and checked in',
    access: 'admin',
    response: headcountView,
  }),
  roster: route({
    method: 'GET',
    path: '/sessions/:id/roster',
    summary: 'Who is booked, waiting or checked in. The waitlist is in its order.',
    access: 'admin',
    query: searchQuery.extend({ group: z.enum(ROSTER_GROUPS).optional() }),
    response: pageView(rosterEntryView),
  }),
  exportRoster: route({
    method: 'GET',
    path: '/sessions/:id/roster.csv',
    summary: 'The whole roster as a spreadsheet',
    access: 'admin',
    produces: 'text/csv',
  }),
};
