import {
  NO_COLUMN,
  PEOPLE_COLUMNS,
  type PeopleColumn,
  type PeoplePreview,
} from '@learning/core/contract/peopleImport';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Picker } from '../Picker';

export const COLUMN_LABELS: Record<PeopleColumn, string> = {
  email: 'Email',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  department: 'Department',
  jobRole: 'Job role',
  managerEmail: "Manager's email",
  status: 'Account status',
};

type Columns = PeoplePreview['columns'];

interface Props {
  fileName: string;
  headers: PeoplePreview['headers'];
  columns: Columns;
  onChange: (columns: Columns) => void;
}

export function ImportColumns({ fileName, headers, columns, onChange }: Props): ReactElement {
  const options = headers.map(({ index, title, example }) => ({
    value: String(index),
    label: title,
    description: example && `Such as ${example}`,
  }));
  const fields = PEOPLE_COLUMNS.filter(
    field => columns.name === NO_COLUMN || (field !== 'firstName' && field !== 'lastName'),
  );
  return (
    <Card title="Check the columns" subtitle={`From ${fileName}. Other columns are never stored.`}>
      <View className="gap-4 md:flex-row md:flex-wrap">
        {fields.map(field => (
          <Picker
            key={field}
            className="md:w-[48%]"
            label={COLUMN_LABELS[field]}
            options={options}
            noneLabel="Not in this file"
            value={columns[field] === NO_COLUMN ? null : String(columns[field])}
            onChange={index => onChange({ ...columns, [field]: Number(index ?? NO_COLUMN) })}
            error={
              field === 'email' && columns.email === NO_COLUMN
                ? 'Choose the column of email addresses.'
                : undefined
            }
            hint={field === 'status' ? 'Disabled accounts are not added.' : undefined}
          />
        ))}
      </View>
    </Card>
  );
}
