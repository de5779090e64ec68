import moment from 'moment-timezone';
import { type Instant, toInstant } from './time';

/** What a clock on the wall reads, as `YYYY-MM-DDTHH:mm`. It is an instant only with a zone. */
export type WallClock = string;

const PATTERN = 'YYYY-MM-DDTHH:mm';

export const toWallClock = (at: Instant, zone: string): WallClock =>
  moment.tz(at, zone).format(PATTERN);

/**
 * Null where daylight saving skips that reading. Where the clocks go back and it happens twice,
 * this is the first time, as in iCalendar.
 */
export function fromWallClock(clock: WallClock, zone: string): Instant | null {
  const local = moment.tz(clock, zone);
  return local.format(PATTERN) === clock ? local.toISOString() : null;
}

/** Wall-clock arithmetic knows no daylight saving: a day later is the same time of day. */
export const shiftWallClock = (clock: WallClock, ms: number): WallClock =>
  toInstant(Date.parse(`${clock}Z`) + ms).slice(0, PATTERN.length);

export const wallMsBetween = (from: WallClock, to: WallClock): number =>
  Date.parse(`${to}Z`) - Date.parse(`${from}Z`);

/** "Los Angeles time" */
export const zoneLabel = (zone: string): string =>
  zone.startsWith('Etc/') || !zone.includes('/')
    ? zone
    : `${zone.replace(/.*\//, '').replaceAll('_', ' ')} time`;

/** "Fri 8 Jan, 10:00 London time", for text that outlives the day it was written on. */
export const spellMoment = (at: Instant, zone: string): string =>
  `${moment.tz(at, zone).format('ddd D MMM, HH:mm')} ${zoneLabel(zone)}`;

/** Whether clocks in two zones read differently at that moment. */
export const clocksDiffer = (at: Instant, zone: string, other: string): boolean =>
  toWallClock(at, zone) !== toWallClock(at, other);
