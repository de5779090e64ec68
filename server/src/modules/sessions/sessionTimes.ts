import {
  isWallClock,
  type Repeat,
  type SessionChange,
  TOO_MANY_DATES,
  WEEKDAYS,
} from '@learning/core/contract/sessions';
import { MAX_SERIES_DATES, MAX_SESSION_DAYS, type Span } from '@learning/core/rules/sessions';
import { DAY, type Instant, msBetween, shift } from '@learning/core/rules/time';
import {
  fromWallClock,
  shiftWallClock,
  toWallClock,
  type WallClock,
  wallMsBetween,
  zoneLabel,
} from '@learning/core/rules/wallClock';
import moment from 'moment-timezone';
import { RRuleTemporal } from 'rrule-temporal';
import { invalid } from '../../platform/refusals';

export interface ZonedSpan extends Span {
  timeZone: string;
}

const LAST_YEAR = '2199';

function resolve(time: string, zone: string, field: keyof Span): Instant {
  const at = isWallClock(time) ? fromWallClock(time, zone) : time;
  if (at === null) {
    throw invalid(
      field,
      `${moment.utc(time).format('HH:mm [on] D MMMM YYYY')} does not exist in ${zoneLabel(zone)}: the clocks go forward then. Choose another time.`,
    );
  }
  return at;
}

/** Each time is an instant, or a wall-clock time in `timeZone`. */
export function resolveSpan(start: string, end: string, timeZone: string): ZonedSpan {
  const startAt = resolve(start, timeZone, 'startAt');
  const endAt = resolve(end, timeZone, 'endAt');
  if (endAt <= startAt) {
    throw invalid('endAt', 'The end must be after the start.');
  }
  if (msBetween(startAt, endAt) > MAX_SESSION_DAYS * DAY) {
    throw invalid(
      'endAt',
      `A session can last up to ${MAX_SESSION_DAYS} days. For more, make a series.`,
    );
  }
  return { startAt, endAt, timeZone };
}

const wallStart = ({ startAt, timeZone }: ZonedSpan): WallClock => toWallClock(startAt, timeZone);

const daysBetween = (from: WallClock, to: WallClock): number =>
  msBetween(from.slice(0, 10), to.slice(0, 10)) / DAY;

/** The same wall-clock start and end, some days later. */
function daysLater(span: ZonedSpan, days: number): ZonedSpan {
  const start = shiftWallClock(wallStart(span), days * DAY);
  const wallLength = wallMsBetween(wallStart(span), toWallClock(span.endAt, span.timeZone));
  // Across the hour that repeats, the wall clock can read earlier at the end than at the start.
  const length = wallLength > 0 ? wallLength : msBetween(span.startAt, span.endAt);
  return resolveSpan(start, shiftWallClock(start, length), span.timeZone);
}

/** The part of an iCalendar rule that says which days of the week or month. */
function daysRule({ frequency, weekdays, monthlyOn }: Repeat, first: moment.Moment): string {
  const weekday = WEEKDAYS[first.isoWeekday() - 1];
  const date = first.date();
  if (frequency === 'daily') {
    return '';
  }
  if (frequency === 'weekly') {
    return `;BYDAY=${[...new Set([weekday, ...weekdays])].join()}`;
  }
  // A month that lacks the fifth Friday, or the 31st, has the session on its last instead.
  if (monthlyOn === 'weekday') {
    return `;BYDAY=${date > 28 ? -1 : Math.ceil(date / 7)}${weekday}`;
  }
  const lastResorts = [28, 29, 30].filter(day => day < date);
  return `;BYMONTHDAY=${[...lastResorts, date].join()};BYSETPOS=-1`;
}

/** Every date of a series, starting with `first`. */
export function seriesDates(first: ZonedSpan, repeat: Repeat): ZonedSpan[] {
  const firstDay = wallStart(first).slice(0, 10);
  if (repeat.until && repeat.until < firstDay) {
    throw invalid('repeat.until', 'The last date must not be before the first.');
  }
  // The rule picks days in UTC, where none is skipped or doubled; the zone is applied afterwards.
  const day = moment.utc(firstDay);
  const days = new RRuleTemporal({
    rruleString: `DTSTART:${day.format('YYYYMMDD')}T000000Z
RRULE:FREQ=${repeat.frequency.toUpperCase()};INTERVAL=${repeat.interval};COUNT=${repeat.count ?? MAX_SERIES_DATES + 1}${daysRule(repeat, day)}`,
  })
    .all()
    .map(date => date.toPlainDate().toString())
    .filter(date => !repeat.until || date <= repeat.until);
  if (days.length > MAX_SERIES_DATES) {
    throw invalid('repeat.until', TOO_MANY_DATES);
  }
  if (days.some(date => date.slice(0, 4) > LAST_YEAR)) {
    throw invalid('repeat.count', `A series must end by ${LAST_YEAR}.`);
  }
  return days.map(date =>
    date === firstDay ? first : daysLater(first, daysBetween(firstDay, date)),
  );
}

/** Where a change puts a session. */
export function changedSpan(old: ZonedSpan, change: SessionChange): ZonedSpan {
  const zone = change.timeZone ?? old.timeZone;
  // An untouched field must not move a session that lies in the second of two equal hours.
  const unlessSame = (time: string | undefined, at: Instant) =>
    time === toWallClock(at, zone) ? at : time;
  const start = unlessSame(change.startAt, old.startAt) ?? old.startAt;
  const end =
    unlessSame(change.endAt, old.endAt) ??
    shift(resolve(start, zone, 'startAt'), msBetween(old.startAt, old.endAt));
  return resolveSpan(start, end, zone);
}

/** A later date of a series takes the edited one's new times, and moves by as many days. */
export const followingSpan = (later: ZonedSpan, before: ZonedSpan, after: ZonedSpan): ZonedSpan =>
  daysLater(after, daysBetween(wallStart(before), wallStart(later)));
