import type { CalendarItem } from '@learning/core/contract/calendar';
import { KIND_LABELS } from '@learning/core/rules/calendarEvent';
import { SECOND } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { useDates, useNow } from '../../hooks/useTime';
import { useVenueTime } from '../../hooks/useVenueTime';
import { openLink } from '../../navigation/links';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { dotted, iconOf, isOpenNow, itemPill, KIND_LOOKS, TYPE_LOOKS } from './itemLooks';

/** A calendar item on Home. */
export function UpNextRow({ item }: { item: CalendarItem }): ReactElement {
  const dates = useDates();
  const venueTime = useVenueTime(item);
  const now = useNow(10 * SECOND);
  const pill =
    item.type === 'virtual' && isOpenNow(item, now)
      ? ({ label: 'Join now', tone: 'success' } as const)
      : itemPill(item, now, dates.relative);
  return (
    <Row
      icon={iconOf(item)}
      tone={KIND_LOOKS[item.kind].tone}
      title={item.title}
      subtitle={dotted(
        dates.dayAndTime(item.startAt),
        item.type ? TYPE_LOOKS[item.type].label : KIND_LABELS[item.kind],
        venueTime,
      )}
      trailing={pill && <Pill {...pill} />}
      onPress={() => openLink(item.link)}
    />
  );
}
