import { SECOND } from '@learning/core/rules/time';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { AgendaView } from '../../components/calendar/AgendaView';
import { CalendarFilters } from '../../components/calendar/CalendarFilters';
import { MonthView } from '../../components/calendar/MonthView';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { type CalendarFilter, useUpcoming } from '../../hooks/useCalendar';
import { useDates, useNow } from '../../hooks/useTime';

const TABS = [
  { value: 'month', label: 'Month', icon: 'calendar-month' },
  { value: 'agenda', label: 'Agenda', icon: 'view-agenda-outline' },
] as const;

export default function CalendarScreen(): ReactElement {
  const [tab, setTab] = useState<'month' | 'agenda'>('month');
  const [filter, setFilter] = useState<CalendarFilter>({ view: 'mine', kind: null });
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  // The agenda starts at today, so mounting it afresh returns there.
  const [agendaKey, setAgendaKey] = useState(0);
  const now = useNow(10 * SECOND);
  const today = useDates().dayKey(now);
  const shared = {
    filter,
    filters: <CalendarFilters filter={filter} onChange={setFilter} />,
    upcoming: useUpcoming(filter),
    now,
  };

  function goToToday(): void {
    setChosenDay(null);
    setAgendaKey(key => key + 1);
  }

  return (
    <Screen
      title="Calendar"
      wide
      scroll={false}
      action={<Button label="Today" variant="soft" compact onPress={goToToday} />}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'month' ? (
        <MonthView
          {...shared}
          day={chosenDay ?? today}
          onSelect={setChosenDay}
          onShowOverdue={() => setTab('agenda')}
        />
      ) : (
        <AgendaView key={agendaKey} {...shared} />
      )}
    </Screen>
  );
}
