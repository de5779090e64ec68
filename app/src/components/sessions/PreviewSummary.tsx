import type { DoubleBooking, SessionPreview } from '@learning/core/contract/sessions';
import { zoneLabel } from '@learning/core/rules/wallClock';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { describeCrowd } from '../calendar/itemLooks';
import { countOf } from '../../services/wording';
import { Inset } from '../Inset';
import { Notice } from '../Notice';
import { Text } from '../Text';

const DATES_SHOWN = 4;

const taken = ({ host, room }: DoubleBooking): string =>
  [host && 'host', room && 'room'].filter(Boolean).join(' and ');

/** What saving or cancelling would do, in the session's own zone. */
export function PreviewSummary({
  preview,
  timeZone,
}: {
  preview: SessionPreview;
  timeZone: string;
}): ReactElement {
  const { range } = useDates(timeZone);
  const { dates, told, doubleBookings } = preview;
  const lines = dates.map(date => range(date.startAt, date.endAt));
  if (lines.length > DATES_SHOWN + 1) {
    const hidden = lines.length - DATES_SHOWN;
    lines.splice(DATES_SHOWN - 1, hidden, `… ${hidden} more …`);
  }
  return (
    <>
      <Inset>
        <Text variant="strong">
          {countOf(dates.length, 'date')}, in {zoneLabel(timeZone)}
        </Text>
        <Text>{lines.join('\n')}</Text>
      </Inset>
      {doubleBookings.length > 0 && (
        <Notice tone="warning" title="Double-booked">
          {doubleBookings
            .map(
              other =>
                `${other.title} has the same ${taken(other)}: ${range(other.startAt, other.endAt)}`,
            )
            .join('\n')}
        </Notice>
      )}
      {told.count > 0 && (
        <Notice icon="bell" title={`${countOf(told.count, 'person', 'people')} will be told`}>
          {describeCrowd(told)}
        </Notice>
      )}
    </>
  );
}
