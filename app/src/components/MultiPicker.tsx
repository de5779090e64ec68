import { useState, type ReactElement } from 'react';
import { useOptions, type OptionSource } from '../hooks/useOptions';
import { Chip } from './Chip';
import { Field } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerButton, type PickerButtonProps } from './PickerButton';
import { Wrap } from './Wrap';

export interface MultiPickerProps<Item> extends PickerButtonProps, OptionSource<Item> {
  value: readonly string[];
  onChange: (value: string[]) => void;
}

export function MultiPicker<Item>({
  value,
  onChange,
  options,
  remote,
  creatable,
  ...field
}: MultiPickerProps<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  const { find, remember } = useOptions({ options, remote });
  const toggle = (one: string): void =>
    onChange(value.includes(one) ? value.filter(other => other !== one) : [...value, one]);
  const count = value.length > 0 ? { value: '', label: `${value.length} chosen` } : undefined;
  return (
    <Field {...field}>
      <PickerButton {...field} shown={count} onPress={() => setOpen(true)} />
      {count && (
        <Wrap className="gap-y-0">
          {value.map(find).map(option => (
            <Chip
              key={option.value}
              label={option.label}
              accessibilityLabel={`Remove ${option.label}`}
              iconAfter="close"
              disabled={field.disabled}
              onPress={() => toggle(option.value)}
            />
          ))}
        </Wrap>
      )}
      {open && (
        <OptionSheet
          multiple
          title={field.label}
          {...{ options, remote, creatable }}
          chosen={value}
          onClose={() => setOpen(false)}
          onChoose={option => {
            if (!option) return;
            remember(option);
            toggle(option.value);
          }}
        />
      )}
    </Field>
  );
}
