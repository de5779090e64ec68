import { CALENDAR_KINDS, type CalendarItem } from '@learning/core/contract/calendar';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { useDates } from '../../hooks/useTime';
import { countOf } from '../../services/wording';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { KIND_LOOKS } from './itemLooks';
import { KindMarker } from './KindMarker';

const MAX_TITLES = 2;

interface Props {
  day: string;
  items?: CalendarItem[];
  today: boolean;
  selected: boolean;
  outside: boolean;
  /** Has room for titles. */
  roomy: boolean;
  onSelect: (day: string) => void;
}

function Titles({ day, items }: { day: string; items: CalendarItem[] }): ReactElement {
  const dates = useDates();
  const shown = items.slice(0, items.length > MAX_TITLES + 1 ? MAX_TITLES : undefined);
  return (
    <View className="w-full gap-0.5">
      {shown.map(item => {
        const { tone } = KIND_LOOKS[item.kind];
        return (
          <View
            key={item.id + item.startAt}
            className={`flex-row items-center gap-1 rounded px-1 py-0.5 bg-${tone}-tint`}
          >
            <KindMarker kind={item.kind} />
            <Text variant="small" tone={tone} numberOfLines={1} className="flex-1 font-medium">
              {dates.dayKey(item.startAt) === day ? item.title : `… ${item.title}`}
            </Text>
          </View>
        );
      })}
      {items.length > shown.length && (
        <Text variant="small" className="px-1">
          {items.length - shown.length} more
        </Text>
      )}
    </View>
  );
}

function Cell({ day, items = [], today, selected, outside, roomy, onSelect }: Props): ReactElement {
  const dates = useDates();
  const label = [
    dates.longDay(day),
    today && 'today',
    items.length > 0 && countOf(items.length, 'activity', 'activities'),
  ];
  const quietInk = outside ? 'hint' : 'heading';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect(day)}
      className={cn(
        'min-w-0 flex-1 items-center gap-1',
        roomy ? 'min-h-[68px] border-t border-hairline p-0.5 pt-1' : 'min-h-[52px]',
      )}
    >
      <View
        className={cn(
          'min-h-8 min-w-8 items-center justify-center rounded-input',
          today && 'border-[1.5px] border-brand bg-brand-tint',
          selected && 'bg-brand',
        )}
      >
        <Text
          variant="label"
          tone={selected ? 'white' : quietInk}
          maxFontSizeMultiplier={1.4}
          className={cn('text-label', (today || selected) && 'font-bold', outside && 'font-normal')}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      {roomy ? (
        <Titles day={day} items={items} />
      ) : (
        <View className="h-2 flex-row items-center gap-1">
          {CALENDAR_KINDS.filter(kind => items.some(item => item.kind === kind)).map(kind => (
            <KindMarker key={kind} kind={kind} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

export const DayCell = memo(Cell);
