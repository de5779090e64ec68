import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBoundField, type Binding } from '../../hooks/useBoundField';
import { PersonPicker } from '../people/PersonPicker';

type Props<Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<ComponentProps<typeof PersonPicker>, 'value' | 'onChange' | 'error' | 'ref'>;

export function FormPersonPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  return <PersonPicker {...props} {...useBoundField({ control, name }, null as string | null)} />;
}
