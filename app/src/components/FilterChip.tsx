import { useState, type ReactElement } from 'react';
import { useOptions, type OptionSource } from '../hooks/useOptions';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

interface Props<Item> extends OptionSource<Item> {
  label: string;
  /** Null means no filter. */
  value: string | null;
  onChange: (value: string | null) => void;
  allLabel?: string;
}

export function FilterChip<Item>({
  label,
  value,
  onChange,
  allLabel = 'All',
  ...source
}: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  const { find, remember } = useOptions(source);
  return (
    <>
      <Chip
        label={`${label}: ${value ? find(value).label : allLabel}`}
        selected={!!value}
        iconAfter="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...source}
          title={label}
          noneLabel={allLabel}
          chosen={value ? [value] : []}
          onClose={() => setOpen(false)}
          onChoose={option => {
            if (option) remember(option);
            onChange(option?.value ?? null);
          }}
        />
      )}
    </>
  );
}
