import { CALENDAR_KINDS, type CalendarItem } from '@learning/core/contract/calendar';
import { KIND_LABELS } from '@learning/core/rules/calendarEvent';
import { addMonths, monthOf, weeksOf } from '@learning/core/rules/month';
import moment from 'moment-timezone';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../hooks/useIsDesk';
import { useSwipe } from '../../hooks/useSwipe';
import { useDates } from '../../hooks/useTime';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DayCell } from './DayCell';
import { KindMarker } from './KindMarker';

interface Props {
  /** The chosen day, whose month is shown. */
  day: string;
  today: string;
  byDay: Map<string, CalendarItem[]>;
  onSelect: (day: string) => void;
}

function Legend({ withCourses }: { withCourses: boolean }): ReactElement {
  return (
    <View className="mx-1 flex-row flex-wrap justify-center gap-x-4 gap-y-1 border-t border-hairline pt-2.5">
      {CALENDAR_KINDS.filter(kind => kind !== 'course' || withCourses).map(kind => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <KindMarker kind={kind} />
          <Text variant="small">{KIND_LABELS[kind]}</Text>
        </View>
      ))}
    </View>
  );
}

export function MonthGrid({ day, today, byDay, onSelect }: Props): ReactElement {
  const month = monthOf(day);
  const weeks = useMemo(() => weeksOf(month), [month]);
  const roomy = useIsDesk();
  const dates = useDates();
  const turn = (step: number): void => {
    const next = addMonths(month, step);
    onSelect(next === monthOf(today) ? today : `${next}-01`);
  };

  return (
    <Card className="gap-1.5 p-2.5">
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
        <Text variant="title" level={2} aria-live="polite" className="flex-1 text-center">
          {dates.month(day)}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
      </View>
      <View {...useSwipe(turn)} className="web:touch-pan-y web:select-none">
        <View aria-hidden className="flex-row pb-2">
          {weeks[0]?.map(each => (
            <Text
              key={each}
              variant="small"
              maxFontSizeMultiplier={1.4}
              className="flex-1 text-center font-medium"
            >
              {moment.utc(each).format('ddd')}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((each, column) => (
              <DayCell
                key={column}
                day={each}
                items={byDay.get(each)}
                today={each === today}
                selected={each === day}
                outside={monthOf(each) !== month}
                roomy={roomy}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
      <Legend
        withCourses={weeks
          .flat()
          .some(each => byDay.get(each)?.some(item => item.kind === 'course'))}
      />
    </Card>
  );
}
