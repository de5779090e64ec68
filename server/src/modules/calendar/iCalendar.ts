import ical, { ICalEventStatus } from 'ical-generator';
import type { FeedEntry } from './tables';

const REFRESH_SECONDS = 3600;

/** Times are written in UTC, which every reader shows in its own zone. */
export function toICalendar(events: FeedEntry[], feedName?: string): string {
  return ical({
    prodId: { company: 'Employee Learning', product: 'Calendar' },
    ...(feedName && { name: feedName, ttl: REFRESH_SECONDS }),
    events: events.map(event => ({
      id: event.uid,
      sequence: event.sequence,
      stamp: new Date(event.changedAt),
      start: new Date(event.startAt),
      // The standard wants an end after the start, and reads a missing one as a single moment.
      end: event.endAt > event.startAt ? new Date(event.endAt) : null,
      // Some readers go on showing a cancelled event like any other.
      summary: event.cancelled ? `Cancelled: ${event.title}` : event.title,
      status: event.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location: event.location || null,
      description: event.url,
      url: event.url,
    })),
  }).toString();
}
