import type { CalendarItem, CalendarKind, CalendarView } from '@learning/core/contract/calendar';
import { isDueDate } from '@learning/core/rules/calendarEvent';
import { gridRange, groupByDay } from '@learning/core/rules/month';
import { DAY, type Instant, shift } from '@learning/core/rules/time';
import { useEffect, useMemo } from 'react';
import { useCalendarInfiniteQuery } from '../services/CalendarService';
import { fromDeviceTime } from '../services/clock';
import { itemsOf } from '../services/endpoints';
import type { PagedResult } from '../types/query';
import { useTimeZone } from './useTime';

export interface CalendarFilter {
  view: CalendarView;
  kind: CalendarKind | null;
  /** One person, in the team view. */
  userId?: string;
}

export interface CalendarResult extends PagedResult<CalendarItem> {
  /** By the device's clock. */
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

const PAGE = 200;

/** What is overdue, and the year ahead. It has no dates in its key, so it opens offline on any day. */
export const useUpcoming = (
  { view, userId }: Omit<CalendarFilter, 'kind'>,
  skip = false,
): CalendarResult => useCalendarInfiniteQuery({ query: { view, userId, limit: PAGE } }, { skip });

export function useAllPages(query: PagedResult<unknown>, wanted = true): void {
  const { hasNextPage, isFetching, error, fetchNextPage, currentData } = query;
  useEffect(() => {
    if (wanted && hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [wanted, hasNextPage, isFetching, error, fetchNextPage, currentData]);
}

export const syncedAt = ({
  currentData,
  fulfilledTimeStamp,
}: {
  currentData?: unknown;
  fulfilledTimeStamp?: number;
}): Instant | null =>
  currentData && fulfilledTimeStamp ? fromDeviceTime(fulfilledTimeStamp) : null;

export const ofKind = (items: CalendarItem[], kind: CalendarKind | null): CalendarItem[] =>
  kind ? items.filter(item => item.kind === kind) : items;

export interface MonthResult {
  query: CalendarResult;
  byDay: Map<string, CalendarItem[]>;
  /** When what is shown of a day was fetched. Null means that nothing is known of it yet. */
  knownAt: (dayStart: Instant) => Instant | null;
}

/**
 * A month's items by day. Until its own request answers, which offline is never, `upcoming` stands
 * in where it is newer, so that the month cannot contradict the agenda.
 */
export function useMonth(
  month: string,
  filter: CalendarFilter,
  upcoming: CalendarResult,
): MonthResult {
  const { view, userId, kind } = filter;
  const zone = useTimeZone();
  const range = useMemo(() => gridRange(month, zone), [month, zone]);
  const query = useCalendarInfiniteQuery({ query: { ...range, view, userId, limit: PAGE } });
  useAllPages(query);

  const [monthAt, upcomingAt] = [syncedAt(query), syncedAt(upcoming)];
  const unanswered = query.isFetching || !!query.error;
  const standInAt =
    unanswered &&
    upcomingAt &&
    !upcoming.hasNextPage &&
    upcomingAt > (monthAt ?? '') &&
    range.to < shift(upcomingAt, 365 * DAY)
      ? upcomingAt
      : null;

  const byDay = useMemo(() => {
    let items = itemsOf(query.currentData);
    if (standInAt) {
      const newer = itemsOf(upcoming.currentData);
      const ids = new Set(newer.map(item => item.id));
      const history = items.filter(
        item => item.endAt <= shift(standInAt, -DAY) && !isDueDate(item) && !ids.has(item.id),
      );
      items = [...history, ...newer].sort((a, b) => a.startAt.localeCompare(b.startAt));
    }
    return groupByDay(ofKind(items, kind), zone);
  }, [query.currentData, upcoming.currentData, standInAt, kind, zone]);

  return {
    query,
    byDay,
    knownAt: dayStart => (standInAt && dayStart >= shift(standInAt, -DAY) ? standInAt : monthAt),
  };
}
