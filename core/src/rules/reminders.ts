import { DAY, type Instant, MINUTE, shift } from './time';

/** How long before the moment each reminder goes out, earliest first. */
export const SESSION_LEADS = [DAY, 15 * MINUTE];
export const DUE_LEAD = DAY;

const sessionReminders = (startAt: Instant): Instant[] =>
  SESSION_LEADS.map(lead => shift(startAt, -lead));

/** The first of a session's reminders whose moment has not passed. */
export const nextSessionReminder = (startAt: Instant, now: Instant): Instant | null =>
  sessionReminders(startAt).find(at => at >= now) ?? null;

/** The reminder that is still worth sending: after a long outage, only the latest. */
export const currentSessionReminder = (startAt: Instant, now: Instant): Instant | null =>
  now < startAt
    ? (sessionReminders(startAt)
        .filter(at => at <= now)
        .at(-1) ?? null)
    : null;
