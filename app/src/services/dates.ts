import { HOUR, MINUTE, SECOND, msBetween, type Instant } from '@learning/core/rules/time';
import moment from 'moment-timezone';

export const deviceTimeZone = (): string => moment.tz.guess();

/** "1 h 30 min", "2 h", "45 min". */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  const rest = whole % 60;
  if (hours === 0) {
    return `${rest} min`;
  }
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** "06:42", or "1:06:42" from an hour up. It reads "00:00" only once the time is over. */
export function formatCountdown(ms: number): string {
  const left = Math.max(0, Math.ceil(ms / SECOND)) * SECOND;
  const clock = moment.utc(left).format('mm:ss');
  return left < HOUR ? clock : `${Math.floor(left / HOUR)}:${clock}`;
}

/** Each takes an instant, or a `YYYY-MM-DD` day, and shows it in one time zone. */
export interface DateFormats {
  /** "09:50" */
  time(at: Instant): string;
  /** "4 Jan". This and the next three add the year when it is not the present one. */
  date(at: Instant): string;
  /** "Fri 8 Jan" */
  day(at: Instant): string;
  /** "Friday 8 January" */
  longDay(at: Instant): string;
  /** "Today, 09:50", "Tomorrow, 09:50", "Fri 8 Jan, 10:00" */
  dayAndTime(at: Instant): string;
  /** "8 January 2027" */
  fullDate(at: Instant): string;
  /** "January 2027" */
  month(at: Instant): string;
  /** "Fri 8 Jan, 10:00–12:00", naming both days when they differ. */
  range(start: Instant, end: Instant): string;
  /** "Today", "Tomorrow", "In 2 days", "3 days ago", counted in calendar days. */
  relativeDay(at: Instant): string;
  /** "Just now", "In 9 min", "3 h ago"; from a day away, as `relativeDay`. */
  relative(at: Instant): string;
  /** "2027-01-08" */
  dayKey(at: Instant): string;
}

const NEAR_DAYS: Record<number, string> = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const away = (sign: number, amount: string): string =>
  sign > 0 ? `In ${amount}` : `${amount} ago`;

export function dateFormats(zone: string, now: () => Instant): DateFormats {
  const local = (at: Instant) => moment.tz(at, zone);
  const dated = (pattern: string) => (at: Instant) =>
    local(at).format(local(at).year() === local(now()).year() ? pattern : `${pattern} YYYY`);

  const time = (at: Instant) => local(at).format('HH:mm');
  const day = dated('ddd D MMM');
  const dayKey = (at: Instant) => local(at).format('YYYY-MM-DD');
  const daysAway = (at: Instant) => moment.utc(dayKey(at)).diff(moment.utc(dayKey(now())), 'days');
  const dayAndTime = (at: Instant) => `${NEAR_DAYS[daysAway(at)] ?? day(at)}, ${time(at)}`;

  function relativeDay(at: Instant): string {
    const days = daysAway(at);
    return NEAR_DAYS[days] ?? away(days, `${Math.abs(days)} days`);
  }

  function relative(at: Instant): string {
    const ms = msBetween(now(), at);
    const minutes = Math.abs(Math.ceil(ms / MINUTE));
    if (minutes === 0) {
      return 'Just now';
    }
    if (minutes < 60) {
      return away(ms, `${minutes} min`);
    }
    return minutes < 24 * 60 ? away(ms, `${Math.floor(minutes / 60)} h`) : relativeDay(at);
  }

  return {
    time,
    date: dated('D MMM'),
    day,
    longDay: dated('dddd D MMMM'),
    dayAndTime,
    fullDate: at => local(at).format('D MMMM YYYY'),
    month: at => local(at).format('MMMM YYYY'),
    range: (start, end) =>
      dayKey(start) === dayKey(end)
        ? `${dayAndTime(start)}–${time(end)}`
        : `${dayAndTime(start)} – ${dayAndTime(end)}`,
    relativeDay,
    relative,
    dayKey,
  };
}
