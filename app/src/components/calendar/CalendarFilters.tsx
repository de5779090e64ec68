import { CALENDAR_KINDS, type CalendarView } from '@learning/core/contract/calendar';
import { KIND_LABELS } from '@learning/core/rules/calendarEvent';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { CalendarFilter } from '../../hooks/useCalendar';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useUser } from '../../hooks/useSession';
import { Chip } from '../Chip';
import { FilterChip } from '../FilterChip';

interface Props {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

const VIEWS: { view: CalendarView; label: string }[] = [
  { view: 'mine', label: 'Mine' },
  { view: 'bookable', label: 'Open to book' },
  { view: 'team', label: 'My team' },
];

function PersonFilter({ filter, onChange }: Props): ReactElement {
  return (
    <FilterChip
      label="Person"
      value={filter.userId ?? null}
      onChange={userId => onChange({ ...filter, userId: userId ?? undefined })}
      {...usePeopleOptions({ among: 'below' })}
    />
  );
}

export function CalendarFilters({ filter, onChange }: Props): ReactElement {
  const { role } = useUser();
  const kinds = CALENDAR_KINDS.filter(kind => kind !== 'survey' || filter.view === 'mine');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {VIEWS.filter(({ view }) => view !== 'team' || role !== 'learner').map(({ view, label }) => (
        <Chip
          key={view}
          label={label}
          selected={view === filter.view}
          onPress={() => onChange({ view, kind: null })}
        />
      ))}
      {filter.view === 'team' && <PersonFilter filter={filter} onChange={onChange} />}
      {filter.view !== 'bookable' && (
        <FilterChip
          label="Kind"
          value={filter.kind}
          options={kinds.map(kind => ({ value: kind, label: KIND_LABELS[kind] }))}
          onChange={value =>
            onChange({ ...filter, kind: kinds.find(kind => kind === value) ?? null })
          }
        />
      )}
    </ScrollView>
  );
}
