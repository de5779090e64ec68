import type { SessionDetail } from '@learning/core/contract/sessions';
import { appLink } from '@learning/core/rules/links';
import { attendanceWindow, CHECK_IN_OPENS, JOIN_OPENS } from '@learning/core/rules/sessions';
import { type Instant, SECOND, shift } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TYPE_LOOKS } from '../../components/calendar/itemLooks';
import { StaleNotice } from '../../components/calendar/SyncNotes';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { AttendButton } from '../../components/sessions/AttendButton';
import { BookButton, GiveUpButton } from '../../components/sessions/BookingButtons';
import { ManageSessionCard } from '../../components/sessions/ManageSessionCard';
import { SessionFacts } from '../../components/sessions/SessionFacts';
import { SessionNotices } from '../../components/sessions/SessionNotices';
import { sessionStatus } from '../../components/sessions/sessionStatus';
import { Text } from '../../components/Text';
import { Wrap } from '../../components/Wrap';
import { syncedAt } from '../../hooks/useCalendar';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import { useUser } from '../../hooks/useSession';
import { useDates, useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useSessionQuery } from '../../services/SessionService';
import { visibleData } from '../../types/query';

interface Props {
  session: SessionDetail;
  now: Instant;
}

/** What the viewer can do about the session at this moment. */
function useStanding({ session, now }: Props) {
  const hosting = useUser().id === session.hostId;
  const window = attendanceWindow(session, now);
  const ahead = session.enrolled && !session.cancelledAt && window !== 'over';
  const mine =
    ahead && (hosting || !session.bookingRequired || session.booking?.status === 'booked');
  const bookable =
    ahead &&
    !hosting &&
    !session.attendedAt &&
    (!session.booking || (session.booking.status === 'waitlisted' && session.seatsLeft > 0));
  // Until the doors open, the seat is what matters to someone who has none.
  const seatFirst = ahead && !mine && window === 'early';
  return { window, ahead, mine, bookable, seatFirst };
}

function MainAction({ session, now }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { window, bookable, seatFirst } = useStanding({ session, now });
  const { courseId } = session;
  const virtual = session.type === 'virtual';
  const opensAt = shift(session.startAt, virtual ? -JOIN_OPENS : -CHECK_IN_OPENS);
  const hint = (words: string) => (
    <Text variant="caption" className="text-center">
      {words}
    </Text>
  );

  if (!session.enrolled && courseId) {
    return (
      <>
        {hint('This session is for people enrolled in its course.')}
        <Button
          label="View course"
          onPress={() => navigation.push('CourseDetail', { id: courseId })}
        />
      </>
    );
  }
  if (seatFirst) {
    return bookable ? <BookButton session={session} /> : <GiveUpButton session={session} />;
  }
  return (
    <>
      {window === 'early' &&
        hint(`${virtual ? 'The room' : 'Check-in'} opens: ${dates.dayAndTime(opensAt)}`)}
      {window === 'over' && hint('This session has ended.')}
      <AttendButton
        session={session}
        now={now}
        variant={session.attendedAt && !virtual ? 'secondary' : 'primary'}
      />
    </>
  );
}

function Details({ session, now }: Props): ReactElement {
  const { role } = useUser();
  const { ahead, mine, bookable, seatFirst } = useStanding({ session, now });
  const { added, add } = useDeviceCalendar({
    ...session,
    kind: 'session',
    link: appLink('session', session.id),
  });
  const status = sessionStatus(session, now);
  return (
    <>
      <Card className="gap-2">
        <Wrap>
          <Pill {...TYPE_LOOKS[session.type]} tone="info" />
          {status && <Pill {...status} />}
        </Wrap>
        <Text variant="headline" level={2}>
          {session.title}
        </Text>
        {!!session.description && <Text selectable>{session.description}</Text>}
      </Card>
      <SessionNotices session={session} now={now} />
      <SessionFacts session={session} />
      {mine && (
        <Button
          variant="secondary"
          icon={added ? 'calendar-check' : 'calendar-plus'}
          label={added ? 'In your device calendar' : 'Add to device calendar'}
          onPress={add}
        />
      )}
      {bookable && !seatFirst && <BookButton session={session} variant="secondary" />}
      {ahead && session.booking && !session.attendedAt && (bookable || !seatFirst) && (
        <GiveUpButton session={session} />
      )}
      {role === 'admin' && <ManageSessionCard session={session} now={now} />}
    </>
  );
}

export default function SessionDetailScreen({ id }: { id: string }): ReactElement {
  const query = useSessionQuery({ params: { id } });
  const now = useNow(SECOND);
  const shown = visibleData(query);
  return (
    <Screen
      title="Session"
      onRefresh={query.refetch}
      footer={shown && !shown.cancelledAt && <MainAction session={shown} now={now} />}
    >
      <QueryView query={query}>
        {session => (
          <>
            <StaleNotice at={syncedAt(query)} query={query} />
            <Details session={session} now={now} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
