import type { Session } from '@learning/core/contract/sessions';
import type { Instant } from '@learning/core/rules/time';
import type { PillProps } from '../Pill';

/** Where a session stands for the viewer, if that is worth a pill. */
export function sessionStatus(session: Session, now: Instant): PillProps | null {
  if (session.cancelledAt) {
    return { label: 'Cancelled', tone: 'danger', icon: 'close-circle' };
  }
  if (session.attendedAt) {
    return { label: 'Attended', tone: 'success', icon: 'check' };
  }
  if (now > session.endAt) {
    return { label: 'Ended', tone: 'neutral' };
  }
  if (now >= session.startAt) {
    return { label: 'Live now', tone: 'success' };
  }
  if (!session.booking) {
    return null;
  }
  return session.booking.status === 'booked'
    ? { label: 'Booked', tone: 'success', icon: 'check' }
    : { label: 'Waitlisted', tone: 'pending', icon: 'timer-sand' };
}
