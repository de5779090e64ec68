import { isOverdue } from '@learning/core/rules/calendarEvent';
import { monthOf, startOfDay } from '@learning/core/rules/month';
import type { Instant } from '@learning/core/rules/time';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import {
  type CalendarFilter,
  type CalendarResult,
  ofKind,
  useMonth,
} from '../../hooks/useCalendar';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { itemsOf } from '../../services/endpoints';
import { countOf } from '../../services/wording';
import { Card } from '../Card';
import { ErrorState } from '../ErrorState';
import { Notice } from '../Notice';
import { useColumn, useRefreshControl } from '../ScreenBody';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { ItemCard } from './ItemCard';
import { MonthGrid } from './MonthGrid';
import { CalendarFootnote, StaleNotice } from './SyncNotes';

interface Props {
  filter: CalendarFilter;
  filters: ReactNode;
  upcoming: CalendarResult;
  now: Instant;
  day: string;
  onSelect: (day: string) => void;
  onShowOverdue: () => void;
}

export function MonthView({
  filter,
  filters,
  upcoming,
  now,
  day,
  onSelect,
  onShowOverdue,
}: Props): ReactElement {
  const dates = useDates();
  const { query, byDay, knownAt } = useMonth(monthOf(day), filter, upcoming);
  const syncedAt = knownAt(startOfDay(day, useTimeZone()));
  const items = byDay.get(day) ?? [];
  const overdue = ofKind(itemsOf(upcoming.currentData), filter.kind).filter(item =>
    isOverdue(item, now),
  );

  function placeholder(): ReactElement {
    if (syncedAt && !query.hasNextPage) {
      return (
        <Card>
          <Text variant="caption" className="text-center">
            {filter.view === 'bookable'
              ? 'Nothing to book on this day.'
              : 'Nothing planned for this day.'}
          </Text>
        </Card>
      );
    }
    return query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton count={1} height={36} />
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={item => item.id + item.startAt}
      renderItem={({ item }) => <ItemCard item={item} day={day} now={now} />}
      refreshControl={useRefreshControl(() => Promise.all([query.refetch(), upcoming.refetch()]))}
      className="flex-1 web:-outline-offset-2"
      contentContainerClassName={`${useColumn()} gap-2 pb-6 pt-1`}
      ListHeaderComponent={
        <View className="gap-2">
          {filters}
          <StaleNotice at={syncedAt} query={query} />
          {overdue.length > 0 && (
            <Notice
              tone="warning"
              icon="clock-alert-outline"
              action={{ label: 'Show', onPress: onShowOverdue }}
            >
              {overdue.length === 1
                ? `Overdue: ${overdue[0]?.title}`
                : `${overdue.length} due dates have passed`}
            </Notice>
          )}
          <MonthGrid day={day} today={dates.dayKey(now)} byDay={byDay} onSelect={onSelect} />
          <Section
            title={dates.longDay(day)}
            note={items.length > 0 ? countOf(items.length, 'activity', 'activities') : undefined}
            className="pt-1"
          />
        </View>
      }
      ListEmptyComponent={<View>{placeholder()}</View>}
      ListFooterComponent={<CalendarFootnote at={syncedAt} />}
    />
  );
}
