import { useState, type ReactElement } from 'react';
import { toOption, useOptions, type OptionSource } from '../hooks/useOptions';
import { Field } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerButton, type PickerButtonProps } from './PickerButton';

export interface PickerProps<Item> extends PickerButtonProps, OptionSource<Item> {
  value: string | null;
  onChange: (value: string | null) => void;
  /** Adds a first row that chooses null, such as "No manager". */
  noneLabel?: string;
}

export function Picker<Item>({
  value,
  onChange,
  noneLabel,
  options,
  remote,
  creatable,
  ...field
}: PickerProps<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  const [choseNone, setChoseNone] = useState(false);
  const { find, remember } = useOptions({ options, remote });
  const none = noneLabel && (choseNone || !field.placeholder) ? toOption(noneLabel) : undefined;
  return (
    <Field {...field}>
      <PickerButton {...field} shown={value ? find(value) : none} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          {...{ options, remote, creatable, noneLabel }}
          chosen={value ? [value] : []}
          onClose={() => setOpen(false)}
          onChoose={option => {
            if (option) remember(option);
            setChoseNone(!option);
            onChange(option?.value ?? null);
          }}
        />
      )}
    </Field>
  );
}
