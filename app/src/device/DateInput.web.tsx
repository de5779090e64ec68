import type { ReactElement } from 'react';
import type { DateInputProps } from './DateInput';

export function DateInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  disabled,
}: DateInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      // Without a latest date, a browser takes six digits for the year.
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      disabled={disabled}
      onChange={event => onChange(event.target.value)}
      className={`h-11 min-w-0 flex-1 bg-transparent font-sans text-base ${value ? 'text-heading' : 'text-hint'}`}
    />
  );
}
