import type { Session } from '@learning/core/contract/sessions';
import { type ReactElement, useState } from 'react';
import { dotted } from '../../components/calendar/itemLooks';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SessionRow } from '../../components/sessions/SessionRow';
import { Tabs } from '../../components/Tabs';
import { useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useSessionsInfiniteQuery } from '../../services/SessionService';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const noteOf = ({ courseTitle, hostName, capacity, seatsLeft, waiting }: Session): string =>
  dotted(
    courseTitle ?? 'For everyone',
    hostName,
    seatsLeft < capacity && `${capacity - seatsLeft} booked`,
    waiting > 0 && `${waiting} waiting`,
  );

export default function AdminSessionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<'upcoming' | 'past'>('upcoming');
  const [q, setQ] = useState('');
  const now = useNow();
  const query = useSessionsInfiniteQuery({ query: { q, past: tab === 'past' } });
  const create = { label: 'New session', onPress: () => navigation.navigate('SessionEditor') };
  return (
    <Screen
      title="Sessions"
      wide
      scroll={false}
      action={<IconButton icon="plus" {...create} />}
      below={<SearchField label="Search by title or room" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={query}
        renderItem={session => (
          <Card className="py-3">
            <SessionRow session={session} now={now} note={noteOf(session)} />
          </Card>
        )}
        empty={
          q ? (
            <EmptyState
              icon="magnify"
              title="No sessions match"
              hint="Try fewer words, or the other tab."
            />
          ) : (
            <EmptyState
              icon="calendar-blank"
              title={`No ${tab} sessions`}
              hint="Schedule one, or a daily, weekly or monthly series."
              action={create}
            />
          )
        }
      />
    </Screen>
  );
}
