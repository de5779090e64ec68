import { attendanceRoutes } from '@learning/core/contract/attendance';
import { bookingRoutes, sessionRoutes } from '@learning/core/contract/sessions';
import { addEndpoints } from './endpoints';
import type { Tag } from './tags';

const SCHEDULE: Tag[] = ['Session', 'Roster', 'Calendar', 'Home'];
/** Whether a session is open to someone follows their enrollment. */
const SEEN_BY_ME: Tag[] = ['Session', 'Enrollment'];

export const sessionApi = addEndpoints(({ query, paged, mutation }) => ({
  sessions: paged(sessionRoutes.list, { provides: SEEN_BY_ME, offline: true }),
  session: query(sessionRoutes.get, { provides: SEEN_BY_ME, offline: true }),
  previewNewSession: mutation(sessionRoutes.previewNew),
  createSession: mutation(sessionRoutes.create, { invalidates: SCHEDULE }),
  previewSessionChange: mutation(sessionRoutes.previewChange),
  changeSession: mutation(sessionRoutes.change, { invalidates: SCHEDULE }),
  cancellationPreview: query(sessionRoutes.previewCancel),
  cancelSession: mutation(sessionRoutes.cancel, { invalidates: SCHEDULE }),

  bookSeat: mutation(bookingRoutes.book, { invalidates: SCHEDULE }),
  cancelBooking: mutation(bookingRoutes.cancel, { invalidates: SCHEDULE }),

  attendanceCode: query(attendanceRoutes.code),
  checkIn: mutation(attendanceRoutes.checkIn, { invalidates: SCHEDULE }),
  markAttendance: mutation(attendanceRoutes.mark, { invalidates: SCHEDULE }),
  headcount: query(attendanceRoutes.headcount, { provides: ['Roster'] }),
  roster: paged(attendanceRoutes.roster, { provides: ['Roster'] }),
}));

export const {
  useSessionsInfiniteQuery,
  useSessionQuery,
  usePreviewNewSessionMutation,
  useCreateSessionMutation,
  usePreviewSessionChangeMutation,
  useChangeSessionMutation,
  useCancellationPreviewQuery,
  useCancelSessionMutation,
  useBookSeatMutation,
  useCancelBookingMutation,
  useAttendanceCodeQuery,
  useCheckInMutation,
  useMarkAttendanceMutation,
  useHeadcountQuery,
  useRosterInfiniteQuery,
} = sessionApi;
