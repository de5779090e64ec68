import type { ListKind } from '@learning/core/contract/lists';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Binding } from '../../hooks/useBoundField';
import { useListsQuery } from '../../services/PeopleService';
import { FormPicker } from '../FormFields';

interface Props<Values extends FieldValues, Output> extends Binding<Values, Output> {
  kind: ListKind;
  label: string;
  disabled?: boolean;
}

/** Chooses from one of the company's lists, or adds to it while it is open. */
export function ListPicker<Values extends FieldValues, Output>({
  kind,
  ...field
}: Props<Values, Output>): ReactElement {
  const list = useListsQuery().currentData?.[kind];
  return <FormPicker {...field} options={list?.values} creatable={!list?.closed} />;
}
