import type { ImportProblem } from '@learning/core/contract/imports';
import type { ImportedPerson, PeoplePreview } from '@learning/core/contract/peopleImport';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { countOf } from '../../services/wording';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { useColumn } from '../ScreenBody';
import { Text } from '../Text';
import { Wrap } from '../Wrap';
import { COLUMN_LABELS } from './ImportColumns';
import { jobLine, peopleCount } from './wording';

const GROUPS = { problems: 'Problems', add: 'To add', change: 'To change', keep: 'Unchanged' };
type Group = keyof typeof GROUPS;
const ORDER = Object.keys(GROUPS) as Group[];

function PersonCard({ person }: { person: ImportedPerson }): ReactElement {
  const details =
    person.action === 'add'
      ? [jobLine(person), person.managerEmail && `Reports to ${person.managerEmail}`]
      : person.changes.map(
          ({ field, from, to }) => `${COLUMN_LABELS[field]}: from ${from || 'none'} to ${to}`,
        );
  return (
    <Card className="gap-1 py-3">
      <Row
        leading={<Avatar name={person.name || person.email} />}
        title={person.name || person.email}
        subtitle={`Row ${person.row} · ${person.email}`}
      />
      <View className="items-start gap-1 pl-[52px]">
        {details.filter(Boolean).map(line => (
          <Text key={line}>{line}</Text>
        ))}
        {person.becomesManager && <Pill label="Becomes a manager" tone="info" />}
      </View>
    </Card>
  );
}

const ProblemCard = ({ problem }: { problem: ImportProblem }): ReactElement => (
  <Card className="py-3">
    <Row
      icon="alert-circle"
      tone="danger"
      title={`Row ${problem.row}`}
      subtitle={problem.message}
    />
  </Card>
);

export function ImportPreview({ preview }: { preview: PeoplePreview }): ReactElement {
  const { items, problems, newManagers } = preview;
  const groups = useMemo(() => {
    const doing = (action: Group): ImportedPerson[] => items.filter(item => item.action === action);
    return { problems, add: doing('add'), change: doing('change'), keep: doing('keep') };
  }, [items, problems]);
  const filled = ORDER.filter(group => groups[group].length > 0);
  const [shown, setShown] = useState(filled[0] ?? 'add');

  const header = (
    <View className="gap-2">
      {problems.length > 0 && (
        <Notice tone="warning" title={`${countOf(problems.length, 'row')} will be left out`}>
          Import the rest now, or correct the file first. Importing a file twice changes nothing.
        </Notice>
      )}
      {newManagers.length > 0 && (
        <Notice>{`${peopleCount(newManagers.length)} will get the manager role, since others report to them.`}</Notice>
      )}
      <Wrap className="gap-y-0">
        {filled.map(group => (
          <Chip
            key={group}
            label={`${GROUPS[group]}: ${groups[group].length.toLocaleString('en')}`}
            selected={group === shown}
            onPress={() => setShown(group)}
          />
        ))}
      </Wrap>
    </View>
  );
  return (
    <FlatList<ImportedPerson | ImportProblem>
      tabIndex={0}
      data={groups[shown]}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) =>
        'message' in item ? <ProblemCard problem={item} /> : <PersonCard person={item} />
      }
      ListHeaderComponent={header}
      contentContainerClassName={`${useColumn()} gap-2 py-3`}
    />
  );
}
