import type { CalendarItem, CalendarKind } from '@learning/core/contract/calendar';
import type { Crowd, SessionType } from '@learning/core/contract/sessions';
import { isOverdue } from '@learning/core/rules/calendarEvent';
import { attendanceWindow } from '@learning/core/rules/sessions';
import type { Instant } from '@learning/core/rules/time';
import type { Tone } from '../../config/theme';
import { formatDuration } from '../../services/dates';
import { countOf } from '../../services/wording';
import type { IconName } from '../Icon';
import type { PillProps } from '../Pill';

/** Each kind has a shape as well as a colour, for people who cannot tell the colours apart. */
export const KIND_LOOKS: Record<
  CalendarKind,
  { tone: Tone; icon: IconName; marker: string; moment: string }
> = {
  session: { tone: 'info', icon: 'map-marker', marker: 'h-1.5 w-1.5 rounded-full', moment: '' },
  assessment: {
    tone: 'pending',
    icon: 'clipboard-text',
    marker: 'h-1.5 w-1.5 rotate-45',
    moment: 'Due',
  },
  course: { tone: 'success', icon: 'school', marker: 'h-1.5 w-1.5', moment: 'Due' },
  survey: { tone: 'accent', icon: 'poll', marker: 'h-1 w-2 rounded-sm', moment: 'Closes' },
};

export const TYPE_LOOKS: Record<SessionType, { label: string; icon: IconName }> = {
  virtual: { label: 'Virtual', icon: 'video' },
  in_person: { label: 'In person', icon: 'map-marker' },
};

export const iconOf = ({ kind, type }: CalendarItem): IconName =>
  type ? TYPE_LOOKS[type].icon : KIND_LOOKS[kind].icon;

export const dotted = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "In person · Cedar room", "Assessment · 10 min" */
export function describeItem({
  kind,
  type,
  roomName,
  timeLimitMin,
  questionCount,
}: CalendarItem): string {
  const questions = questionCount !== null && countOf(questionCount, 'question');
  switch (kind) {
    case 'session':
      return type === 'virtual' ? 'Virtual session' : dotted('In person', roomName);
    case 'assessment':
      return dotted('Assessment', timeLimitMin ? formatDuration(timeLimitMin) : questions);
    case 'course':
      return 'Course';
    case 'survey':
      return dotted('Survey', questions);
  }
}

/** "Ada, Ben and 12 more" */
export function describeCrowd({ count, names }: Crowd, shown = names.length): string {
  const listed = names.slice(0, shown);
  return (
    listed.join(', ') +
    (count > listed.length ? ` and ${(count - listed.length).toLocaleString('en')} more` : '')
  );
}

export const seatsPill = (seatsLeft: number): PillProps =>
  seatsLeft > 0
    ? { label: `${countOf(seatsLeft, 'seat')} left`, tone: 'info' }
    : { label: 'Full', tone: 'neutral' };

export const isOpenNow = (item: CalendarItem, now: Instant): boolean =>
  item.type !== null && attendanceWindow({ ...item, type: item.type }, now) === 'open';

/** The one thing worth flagging about an item, if any. `relative` words the wait until it starts. */
export function itemPill(
  item: CalendarItem,
  now: Instant,
  relative: (at: Instant) => string,
): PillProps | null {
  if (isOverdue(item, now)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  if (item.offer) {
    return item.offer.waitlisted
      ? { label: 'Waitlisted', tone: 'pending' }
      : seatsPill(item.offer.seatsLeft);
  }
  if (item.attended && !item.people) {
    return { label: 'Attended', tone: 'success', icon: 'check' };
  }
  return isOpenNow(item, now)
    ? { label: now < item.startAt ? relative(item.startAt) : 'Live now', tone: 'success' }
    : null;
}
