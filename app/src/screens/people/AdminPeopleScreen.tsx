import { peopleRoutes, ROLES, type PeopleFilter } from '@learning/core/contract/people';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { CountStrip } from '../../components/CountStrip';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { PagedList } from '../../components/PagedList';
import { DirectoryRow, type ListedPerson } from '../../components/people/DirectoryRow';
import { SetManagerSheet } from '../../components/people/SetManagerSheet';
import { ROLE_LABELS } from '../../components/people/wording';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tabs } from '../../components/Tabs';
import { saveFile } from '../../device/files';
import { useAppNavigation } from '../../navigation/screens';
import { routeUrl } from '../../services/client';
import { useEveryoneInfiniteQuery, usePeopleCountsQuery } from '../../services/PeopleAdminService';
import { useListsQuery } from '../../services/PeopleService';

type Filters = Pick<PeopleFilter, 'role' | 'department' | 'jobRole' | 'status'>;

const TABS = [
  { value: 'all', label: 'Everyone' },
  { value: 'unmanaged', label: 'Without a manager' },
] as const;

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'unregistered', label: 'Not registered' },
  { value: 'deactivated', label: 'Deactivated' },
];
const ROLE_OPTIONS = ROLES.map(role => ({ value: role, label: ROLE_LABELS[role] }));

export default function AdminPeopleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<'all' | 'unmanaged'>('all');
  const [q, setQ] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [placing, setPlacing] = useState<ListedPerson>();
  const withoutManager = tab === 'unmanaged';
  const query = { q, ...filters, withoutManager };
  const people = useEveryoneInfiniteQuery({ query });
  const counts = usePeopleCountsQuery().currentData;
  const lists = useListsQuery().currentData;

  const chips = [
    ['department', 'Department', lists?.departments.values],
    ['jobRole', 'Job role', lists?.jobRoles.values],
    ['role', 'Role', ROLE_OPTIONS],
    ['status', 'Status', STATUS_OPTIONS],
  ] as const;
  const narrowed = q !== '' || Object.values(filters).some(Boolean);
  const figure = (count?: number): string => count?.toLocaleString('en') ?? '–';
  const exportList = (): Promise<boolean> =>
    saveFile({
      url: routeUrl(peopleRoutes.export, { query }),
      name: 'people.csv',
      type: 'text/csv',
    });

  const header = (
    <>
      <CountStrip
        counts={[
          { label: 'Active', value: figure(counts?.active), tone: 'success' },
          { label: 'Not registered', value: figure(counts?.unregistered), tone: 'info' },
          { label: 'No manager', value: figure(counts?.withoutManager), tone: 'pending' },
        ]}
      />
      <View className="flex-row items-center gap-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          {chips.map(([field, label, options]) => (
            <FilterChip
              key={field}
              label={label}
              options={options}
              value={filters[field] ?? null}
              onChange={value => setFilters({ ...filters, [field]: value ?? undefined })}
            />
          ))}
        </ScrollView>
        <Button variant="link" icon="download" label="Export" onPress={exportList} />
      </View>
    </>
  );
  const clear = (): void => {
    setQ('');
    setFilters({});
  };

  return (
    <Screen
      wide
      title="People"
      scroll={false}
      action={
        <Button
          variant="soft"
          compact
          label="Import"
          onPress={() => navigation.navigate('PeopleImport')}
        />
      }
      below={<SearchField label="Search name, email or department" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={people}
        header={header}
        className="gap-2"
        renderItem={person => (
          <DirectoryRow
            person={person}
            onSetManager={withoutManager ? () => setPlacing(person) : undefined}
          />
        )}
        empty={
          narrowed ? (
            <EmptyState
              icon="account-search"
              title="Nobody matches"
              hint="Search by the start of a name, an email or a department."
              action={{ label: 'Clear search and filters', onPress: clear }}
            />
          ) : (
            <EmptyState
              icon="account-check"
              title="Everyone has a manager"
              hint="People appear here when their manager isn't listed, declines them or leaves."
            />
          )
        }
      />
      {placing && <SetManagerSheet person={placing} onClose={() => setPlacing(undefined)} />}
    </Screen>
  );
}
