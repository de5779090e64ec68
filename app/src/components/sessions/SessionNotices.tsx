import type { SessionDetail } from '@learning/core/contract/sessions';
import type { Instant } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { Notice } from '../Notice';

export function ClashNotice({ session }: { session: SessionDetail }): ReactElement | null {
  const dates = useDates();
  return session.clashes.length === 0 ? null : (
    <Notice tone="warning" title="Clashes with your calendar">
      {session.clashes
        .map(other => `${other.title}: ${dates.range(other.startAt, other.endAt)}`)
        .join('\n')}
    </Notice>
  );
}

/** What the viewer should know before anything else. */
export function SessionNotices({
  session,
  now,
}: {
  session: SessionDetail;
  now: Instant;
}): ReactElement | null {
  const dates = useDates();
  if (session.cancelledAt) {
    return (
      <Notice tone="danger" title="This session was cancelled">
        {session.cancelReason}
      </Notice>
    );
  }
  if (session.attendedAt) {
    return (
      <Notice tone="success" title="Attendance recorded">
        {dates.dayAndTime(session.attendedAt)}
      </Notice>
    );
  }
  if (now > session.endAt || !session.enrolled) {
    return null;
  }
  return (
    <>
      {session.booking?.status === 'waitlisted' && (
        <Notice
          icon="timer-sand"
          title={`You are number ${session.booking.position} on the waitlist`}
        >
          {session.seatsLeft > 0
            ? 'A seat is free, but it clashes with another booking of yours. Cancel that one, or book this anyway.'
            : 'When a seat comes free it becomes yours, and we tell you.'}
        </Notice>
      )}
      <ClashNotice session={session} />
    </>
  );
}
