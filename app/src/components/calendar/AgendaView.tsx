import type { CalendarItem, CalendarView } from '@learning/core/contract/calendar';
import { isOverdue } from '@learning/core/rules/calendarEvent';
import { groupByDay } from '@learning/core/rules/month';
import type { Instant } from '@learning/core/rules/time';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import {
  type CalendarFilter,
  type CalendarResult,
  ofKind,
  syncedAt,
} from '../../hooks/useCalendar';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { itemsOf } from '../../services/endpoints';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Section } from '../Section';
import { ItemCard } from './ItemCard';
import { CalendarFootnote, StaleNotice } from './SyncNotes';

interface Props {
  filter: CalendarFilter;
  filters: ReactNode;
  upcoming: CalendarResult;
  now: Instant;
}

interface Line {
  id: string;
  /** Left out for what is overdue. */
  day?: string;
  item: CalendarItem;
}

const EMPTY: Record<CalendarView, { title: string; hint: string }> = {
  mine: {
    title: 'Nothing coming up',
    hint: 'Sessions, due dates and surveys appear here. Look under "Open to book" for sessions to join.',
  },
  bookable: {
    title: 'Nothing to book',
    hint: 'Sessions that need a booking appear here, for your courses and for the whole company.',
  },
  team: {
    title: 'Nothing planned for your team',
    hint: 'Their sessions and due dates appear here.',
  },
};

function linesOf(items: CalendarItem[], now: Instant, today: string, zone: string): Line[] {
  const overdue = items.filter(item => isOverdue(item, now));
  const days = [
    ...groupByDay(
      items.filter(item => !isOverdue(item, now)),
      zone,
    ),
  ]
    .filter(([day]) => day >= today)
    .sort(([a], [b]) => a.localeCompare(b));
  return [
    ...overdue.map(item => ({ id: item.id + item.startAt, item })),
    ...days.flatMap(([day, group]) =>
      group.map(item => ({ id: day + item.id + item.startAt, day, item })),
    ),
  ];
}

function DayHeading({ day, today }: { day?: string; today: string }): ReactElement {
  const dates = useDates();
  if (!day) {
    return <Section title="Overdue" />;
  }
  return day === today ? (
    <Section title="Today" note={dates.longDay(day)} />
  ) : (
    <Section title={dates.longDay(day)} note={dates.relativeDay(day)} />
  );
}

export function AgendaView({ filter, filters, upcoming, now }: Props): ReactElement {
  const zone = useTimeZone();
  const today = useDates().dayKey(now);
  const { currentData } = upcoming;
  const lines = useMemo(
    () =>
      currentData && {
        pages: [
          {
            items: linesOf(ofKind(itemsOf(currentData), filter.kind), now, today, zone),
            nextCursor: null,
          },
        ],
      },
    [currentData, filter.kind, now, today, zone],
  );

  return (
    <PagedList
      query={{ ...upcoming, currentData: lines }}
      className="gap-2 pt-1"
      header={
        <>
          {filters}
          <StaleNotice at={syncedAt(upcoming)} query={upcoming} />
        </>
      }
      renderItem={({ day, item }, index, all) => (
        <View className="gap-1.5">
          {(index === 0 || all[index - 1]?.day !== day) && <DayHeading day={day} today={today} />}
          <ItemCard item={item} day={day} now={now} />
          {index === all.length - 1 && !upcoming.hasNextPage && (
            <CalendarFootnote at={syncedAt(upcoming)} />
          )}
        </View>
      )}
      empty={
        filter.kind ? (
          <EmptyState
            icon="filter-off-outline"
            title="Nothing of this kind"
            hint="Choose another kind, or all of them."
          />
        ) : (
          <EmptyState icon="calendar-blank" {...EMPTY[filter.view]} />
        )
      }
    />
  );
}
