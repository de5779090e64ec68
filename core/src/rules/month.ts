import moment from 'moment-timezone';
import type { Span } from './sessions';
import { type Instant, shift } from './time';

/** Days are `YYYY-MM-DD` and months `YYYY-MM`. Neither is in a zone until it meets an instant. */

const DAY_KEY = 'YYYY-MM-DD';

export const addDays = (day: string, count: number): string =>
  moment.utc(day).add(count, 'days').format(DAY_KEY);

export const addMonths = (month: string, count: number): string =>
  moment.utc(month).add(count, 'months').format('YYYY-MM');

export const monthOf = (day: string): string => day.slice(0, 7);

/** Where daylight saving skips midnight, this is the first moment after the gap. */
export const startOfDay = (day: string, zone: string): Instant =>
  moment.tz(day, zone).toISOString();

/** The whole weeks, Monday first, that cover a month. */
export function weeksOf(month: string): string[][] {
  const first = moment.utc(month).startOf('isoWeek');
  const weeks = moment.utc(month).endOf('month').diff(first, 'weeks') + 1;
  const firstDay = first.format(DAY_KEY);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: 7 }, (__, day) => addDays(firstDay, week * 7 + day)),
  );
}

/** From the first moment of the month's grid to just after its last. */
export function gridRange(month: string, zone: string): { from: Instant; to: Instant } {
  const days = weeksOf(month).flat();
  const [first = month] = days;
  return { from: startOfDay(first, zone), to: startOfDay(addDays(first, days.length), zone) };
}

/** Each day that a span touches for a viewer. One that ends at midnight is not on the next day. */
export function daysOf({ startAt, endAt }: Span, zone: string): string[] {
  const last = moment.tz(shift(endAt, -1), zone).format(DAY_KEY);
  let day = moment.tz(startAt, zone).format(DAY_KEY);
  const days = [day];
  while (day < last) {
    day = addDays(day, 1);
    days.push(day);
  }
  return days;
}

export function groupByDay<Item extends Span>(items: Item[], zone: string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const day of daysOf(item, zone)) {
      const group = groups.get(day) ?? [];
      group.push(item);
      groups.set(day, group);
    }
  }
  return groups;
}
