import type { CalendarItem, CalendarKind } from '../contract/calendar';
import type { SessionType } from '../contract/sessions';
import { webLink } from './links';
import type { Instant } from './time';

/** An item as other calendars hold it: in the feed, in a downloaded file or on the phone. */
export interface CalendarEvent {
  uid: string;
  title: string;
  startAt: Instant;
  endAt: Instant;
  location: string;
  url: string;
}

export type EventSource = Pick<
  CalendarItem,
  'id' | 'kind' | 'title' | 'startAt' | 'endAt' | 'link' | 'type' | 'roomName'
>;

export const KIND_LABELS: Record<CalendarKind, string> = {
  session: 'Session',
  assessment: 'Assessment due',
  course: 'Course due',
  survey: 'Survey closes',
};

export const placeOf = (session: { type: SessionType | null; roomName: string | null }): string =>
  session.type === 'virtual' ? 'Virtual' : (session.roomName ?? 'In person');

export const eventUid = ({ kind, id }: Pick<CalendarItem, 'kind' | 'id'>): string =>
  `${kind}-${id}@employee-learning`;

export const toEvent = (item: EventSource, publicUrl: string): CalendarEvent => ({
  uid: eventUid(item),
  title: item.kind === 'session' ? item.title : `${KIND_LABELS[item.kind]}: ${item.title}`,
  startAt: item.startAt,
  endAt: item.endAt,
  location: item.kind === 'session' ? placeOf(item) : '',
  url: webLink(item.link, publicUrl),
});

const CONTENT = ['title', 'startAt', 'endAt', 'location', 'url'] as const;

export const sameEvent = (a: CalendarEvent, b: CalendarEvent): boolean =>
  CONTENT.every(key => a[key] === b[key]);

export const isDueDate = ({ kind }: Pick<CalendarItem, 'kind'>): boolean =>
  kind === 'assessment' || kind === 'course';

export const isOverdue = (item: Pick<CalendarItem, 'kind' | 'startAt'>, now: Instant): boolean =>
  isDueDate(item) && item.startAt < now;
