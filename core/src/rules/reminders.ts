import type { CalendarItem } from '../contract/calendar';
import { KIND_LABELS, placeOf } from './calendarEvent';
import { DAY, type Instant, MINUTE, msBetween, shift } from './time';

/** How long before the moment each reminder goes out, earliest first. */
const SESSION_LEADS = [DAY, 15 * MINUTE];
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

type Subject = Pick<CalendarItem, 'kind' | 'title' | 'startAt' | 'type' | 'roomName'>;

export function reminderMoments({ kind, startAt }: Subject): Instant[] {
  if (kind === 'session') {
    return sessionReminders(startAt);
  }
  return kind === 'survey' ? [] : [shift(startAt, -DUE_LEAD)];
}

export const isLastCall = (startAt: Instant, moment: Instant): boolean =>
  msBetween(moment, startAt) < DAY;

/** The same words in the notification list and on the phone. `when` is the subject's time, spelled. */
export function reminderWords(
  subject: Subject,
  moment: Instant,
  when: string,
): { title: string; body: string } {
  if (subject.kind !== 'session') {
    return { title: `${KIND_LABELS[subject.kind]}: ${subject.title}`, body: `Finish by ${when}.` };
  }
  const lead = isLastCall(subject.startAt, moment) ? 'Starting soon' : 'Coming up';
  return { title: `${lead}: ${subject.title}`, body: `${when} · ${placeOf(subject)}` };
}
