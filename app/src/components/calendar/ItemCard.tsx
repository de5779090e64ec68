import type { CalendarItem } from '@learning/core/contract/calendar';
import { daysOf } from '@learning/core/rules/month';
import type { Instant } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { useVenueTime } from '../../hooks/useVenueTime';
import { openLink } from '../../navigation/links';
import type { DateFormats } from '../../services/dates';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { AttendButton } from '../sessions/AttendButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeCrowd, describeItem, iconOf, isOpenNow, itemPill, KIND_LOOKS } from './itemLooks';

interface Props {
  item: CalendarItem;
  /** The day that it is listed under. Without one, the card says its own date. */
  day?: string;
  now: Instant;
}

/** The two lines of the time column. A session over midnight shows each day its own part. */
function timeColumn({ item, day }: Props, days: string[], dates: DateFormats): [string, string] {
  const [start, end] = [dates.time(item.startAt), dates.time(item.endAt)];
  if (!day) {
    return [dates.date(item.startAt), start];
  }
  if (item.kind !== 'session') {
    return [start, KIND_LOOKS[item.kind].moment];
  }
  if (day === days[0]) {
    return [start, days.length > 1 ? 'Starts' : end];
  }
  return day === days.at(-1) ? [end, 'Ends'] : ['All', 'day'];
}

function AddButton({ item }: { item: CalendarItem }): ReactElement {
  const { added, add } = useDeviceCalendar(item);
  return (
    <IconButton
      variant="plain"
      icon={added ? 'calendar-check' : 'calendar-plus'}
      tone={added ? 'success' : 'brand'}
      label={`${added ? 'In your device calendar' : 'Add to device calendar'}: ${item.title}`}
      onPress={add}
      className="-mr-1"
    />
  );
}

export function ItemCard(props: Props): ReactElement {
  const { item, now } = props;
  const dates = useDates();
  const days = daysOf(item, useTimeZone());
  const venueTime = useVenueTime(item);
  const [top, bottom] = timeColumn(props, days, dates);
  const { tone } = KIND_LOOKS[item.kind];
  const pill = itemPill(item, now, dates.relative);
  const mine = !item.offer && !item.people;
  const attendable = mine && isOpenNow(item, now) && (item.type === 'virtual' || !item.attended);

  return (
    <Card className="gap-2 px-3.5 py-2.5">
      <View className="flex-row items-center gap-1">
        <Touchable
          onPress={() => openLink(item.link)}
          className="flex-1 flex-row items-center gap-2.5"
        >
          <View className="min-w-11 gap-0.5">
            <Text variant="strong">{top}</Text>
            <Text variant="caption">{bottom}</Text>
          </View>
          <View className={`my-0.5 w-[3px] self-stretch rounded-full bg-${tone}`} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={3}>
              {item.title}
            </Text>
            <Fact icon={iconOf(item)} tone={tone}>
              {describeItem(item)}
            </Fact>
            {days.length > 1 && (
              <Fact icon="clock-outline">{dates.range(item.startAt, item.endAt)}</Fact>
            )}
            {!!venueTime && <Fact icon="earth">{venueTime}</Fact>}
            {item.people && <Fact icon="account-group">{describeCrowd(item.people, 3)}</Fact>}
          </View>
          {pill && <Pill {...pill} className="max-w-[35%]" />}
        </Touchable>
        {mine && !pill && item.endAt > now && <AddButton item={item} />}
      </View>
      {attendable && item.type && (
        <AttendButton
          session={{ ...item, type: item.type }}
          now={now}
          named
          className="mb-1 min-h-11 lg:min-w-52 lg:self-end"
        />
      )}
    </Card>
  );
}
