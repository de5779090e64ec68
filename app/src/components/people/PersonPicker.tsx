import type { Person } from '@learning/core/contract/views';
import type { ReactElement } from 'react';
import type { OptionSource } from '../../hooks/useOptions';
import { usePeopleOptions, type PeopleSource } from '../../hooks/usePeopleOptions';
import { MultiPicker, type MultiPickerProps } from '../MultiPicker';
import { Picker, type PickerProps } from '../Picker';

type Props<Base> = Omit<Base, keyof OptionSource<Person>> & PeopleSource;

export function PersonPicker({ among, known, ...picker }: Props<PickerProps<Person>>): ReactElement {
  return <Picker {...picker} {...usePeopleOptions({ among, known })} />;
}

export function PeoplePicker({
  among,
  known,
  ...picker
}: Props<MultiPickerProps<Person>>): ReactElement {
  return <MultiPicker {...picker} {...usePeopleOptions({ among, known })} />;
}
