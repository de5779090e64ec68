import type { ListKind } from '@learning/core/contract/lists';
import { matchesSearch } from '@learning/core/rules/search';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListValueSheet, usageLine, type ListItem } from '../../components/people/ListValueSheet';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useColumn } from '../../components/ScreenBody';
import { SearchField } from '../../components/SearchField';
import { SwitchField } from '../../components/SwitchField';
import { Tabs } from '../../components/Tabs';
import { showError } from '../../components/Toast';
import { useListUsageQuery, useUpdateListMutation } from '../../services/PeopleAdminService';

const LISTS = {
  departments: { label: 'Departments', noun: 'department', icon: 'office-building' },
  jobRoles: { label: 'Job roles', noun: 'job role', icon: 'briefcase' },
  kpiTags: { label: 'KPI tags', noun: 'KPI tag', icon: 'target' },
} as const;

const TABS = Object.entries(LISTS).map(([kind, { label }]) => ({ value: kind as ListKind, label }));

export default function AdminListsScreen(): ReactElement {
  const [kind, setKind] = useState<ListKind>('departments');
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<{ item?: ListItem }>();
  const query = useListUsageQuery({ params: { kind } });
  const [update, updating] = useUpdateListMutation();
  const column = useColumn();
  const { noun, icon } = LISTS[kind];

  return (
    <Screen
      title="Lists"
      scroll={false}
      action={
        <Button
          variant="soft"
          compact
          label="Add"
          accessibilityLabel={`Add a ${noun}`}
          onPress={() => setEditing({})}
        />
      }
      below={<SearchField label="Search this list" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={TABS} value={kind} onChange={setKind} />}
    >
      <QueryView query={query}>
        {({ items, closed }) => (
          <FlatList
            data={items.filter(item => matchesSearch(item.name, q))}
            keyExtractor={item => item.name}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${column} gap-2 py-3`}
            ListHeaderComponent={
              <Card className="mb-1">
                <SwitchField
                  label="Close this list"
                  hint={`While it is open, forms and imports can add a new ${noun}.`}
                  value={closed}
                  disabled={updating.isLoading}
                  onChange={value =>
                    update({ params: { kind }, body: { closed: value } })
                      .unwrap()
                      .catch(showError)
                  }
                />
              </Card>
            }
            renderItem={({ item }) => (
              <Card className="py-2.5">
                <Row
                  icon={icon}
                  title={item.name}
                  subtitle={usageLine(item) || 'Not in use'}
                  accessibilityLabel={`Edit ${item.name}`}
                  onPress={() => setEditing({ item })}
                />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={icon}
                title={q ? 'Nothing matches' : `No ${noun}s yet`}
                action={{ label: `Add ${noun}`, onPress: () => setEditing({}) }}
              />
            }
          />
        )}
      </QueryView>
      {editing && (
        <ListValueSheet
          kind={kind}
          noun={noun}
          item={editing.item}
          names={query.currentData?.items.map(item => item.name) ?? []}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
