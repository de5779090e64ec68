import type { Session } from '@learning/core/contract/sessions';
import { daysOf } from '@learning/core/rules/month';
import { MINUTE, msBetween } from '@learning/core/rules/time';
import { zoneLabel } from '@learning/core/rules/wallClock';
import type { ReactElement } from 'react';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { useVenueTime } from '../../hooks/useVenueTime';
import { useAppNavigation } from '../../navigation/screens';
import { formatDuration } from '../../services/dates';
import { dotted, TYPE_LOOKS } from '../calendar/itemLooks';
import { countOf } from '../../services/wording';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { startAt, endAt, type, courseId, seatsLeft, capacity, waiting } = session;
  const navigation = useAppNavigation();
  const dates = useDates();
  const zone = useTimeZone();
  const venueTime = useVenueTime(session);
  const virtual = type === 'virtual';
  const when =
    daysOf(session, zone).length > 1
      ? dates.range(startAt, endAt)
      : `${dates.longDay(startAt)}, ${dates.time(startAt)}–${dates.time(endAt)}`;
  const seating = session.bookingRequired ? 'Booking needed' : 'Booking is optional';

  return (
    <RowGroup>
      <Row
        icon="clock-outline"
        title={when}
        subtitle={dotted(
          formatDuration(msBetween(startAt, endAt) / MINUTE),
          zoneLabel(zone),
          !!session.seriesId && 'Part of a series',
        )}
      />
      {!!venueTime && (
        <Row
          icon="earth"
          title={venueTime}
          subtitle={virtual ? 'Where it is run from' : 'At the venue'}
        />
      )}
      <Row
        icon={TYPE_LOOKS[type].icon}
        title={virtual ? 'Video room' : (session.roomName ?? 'Place to be announced')}
        subtitle={virtual ? 'Opens in this app' : 'Scan the code in the room to check in'}
      />
      {!!session.hostName && <Row icon="account-tie" title={session.hostName} subtitle="Host" />}
      {!session.cancelledAt && (
        <Row
          icon="seat"
          title={
            seatsLeft > 0 ? `${seatsLeft} of ${countOf(capacity, 'seat')} left` : 'No seats left'
          }
          subtitle={dotted(seating, waiting > 0 && `${waiting} on the waitlist`)}
        />
      )}
      {!!courseId && (
        <Row
          icon="school"
          title={session.courseTitle ?? ''}
          subtitle="Course"
          onPress={() => navigation.push('CourseDetail', { id: courseId })}
        />
      )}
    </RowGroup>
  );
}
