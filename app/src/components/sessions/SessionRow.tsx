import type { Session } from '@learning/core/contract/sessions';
import { placeOf } from '@learning/core/rules/calendarEvent';
import type { Instant } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { useVenueTime } from '../../hooks/useVenueTime';
import { useAppNavigation } from '../../navigation/screens';
import { dotted, seatsPill, TYPE_LOOKS } from '../calendar/itemLooks';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { sessionStatus } from './sessionStatus';

interface Props {
  session: Session;
  now: Instant;
  /** A last line, for admins. */
  note?: string;
}

export function SessionRow({ session, now, note }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const venueTime = useVenueTime(session);
  const pill =
    sessionStatus(session, now) ?? (session.bookingRequired && seatsPill(session.seatsLeft));
  return (
    <Row
      icon={TYPE_LOOKS[session.type].icon}
      tone={session.cancelledAt ? 'neutral' : 'info'}
      title={session.title}
      subtitle={
        <>
          <Text variant="caption">
            {dotted(dates.range(session.startAt, session.endAt), placeOf(session))}
          </Text>
          {!!venueTime && <Text variant="caption">{venueTime}</Text>}
          {!!note && <Text variant="caption">{note}</Text>}
        </>
      }
      trailing={pill && <Pill {...pill} />}
      onPress={() => navigation.push('SessionDetail', { id: session.id })}
    />
  );
}
