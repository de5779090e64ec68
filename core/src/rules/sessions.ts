import { type Instant, MINUTE, shift } from './time';

export const MAX_SERIES_DATES = 500;
export const MAX_SESSION_DAYS = 14;
/** Everyone sends their picture to everyone else, which a phone can do only for a few. */
export const DIRECT_VIDEO_SEATS = 6;

export const JOIN_OPENS = 10 * MINUTE;
export const CHECK_IN_OPENS = 15 * MINUTE;

export interface Span {
  startAt: Instant;
  endAt: Instant;
}

export type WindowState = 'early' | 'open' | 'over';

function windowState({ startAt, endAt }: Span, opensBefore: number, now: Instant): WindowState {
  if (now < shift(startAt, -opensBefore)) {
    return 'early';
  }
  return now <= endAt ? 'open' : 'over';
}

export const joinWindow = (session: Span, now: Instant): WindowState =>
  windowState(session, JOIN_OPENS, now);

export const checkInWindow = (session: Span, now: Instant): WindowState =>
  windowState(session, CHECK_IN_OPENS, now);

/** The window of whichever way this kind of session is attended. */
export const attendanceWindow = (
  session: Span & { type: 'virtual' | 'in_person' },
  now: Instant,
): WindowState => (session.type === 'virtual' ? joinWindow : checkInWindow)(session, now);

/** First come, first served. People with a clash are passed over while a seat is still free. */
export function fillSeats<Waiter extends { clash: string | null }>(
  freeSeats: number,
  queue: Waiter[],
): { seated: Waiter[]; skipped: Waiter[] } {
  const seated: Waiter[] = [];
  const skipped: Waiter[] = [];
  for (const waiter of queue) {
    if (seated.length >= freeSeats) {
      break;
    }
    (waiter.clash === null ? seated : skipped).push(waiter);
  }
  return { seated, skipped };
}

/** Why a virtual session cannot have that many seats, and what to do about it. */
export const VIDEO_LIMIT_MESSAGE = `A virtual session holds up to ${DIRECT_VIDEO_SEATS} people. For more, schedule several sessions or meet in person.`;
