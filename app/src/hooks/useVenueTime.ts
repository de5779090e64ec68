import type { Span } from '@learning/core/rules/sessions';
import { clocksDiffer, zoneLabel } from '@learning/core/rules/wallClock';
import { useDates, useTimeZone } from './useTime';

/** "14:30–15:30 Kolkata time", or null where the venue's clocks agree with the viewer's. */
export function useVenueTime({
  startAt,
  endAt,
  timeZone,
}: Span & { timeZone: string | null }): string | null {
  const viewerZone = useTimeZone();
  const viewer = useDates();
  const venue = useDates(timeZone ?? undefined);
  if (!timeZone || ![startAt, endAt].some(at => clocksDiffer(at, timeZone, viewerZone))) {
    return null;
  }
  const dated = (at: string, knownDay: string) =>
    venue.dayKey(at) === knownDay ? venue.time(at) : `${venue.day(at)}, ${venue.time(at)}`;
  return `${dated(startAt, viewer.dayKey(startAt))}–${dated(endAt, venue.dayKey(startAt))} ${zoneLabel(timeZone)}`;
}
