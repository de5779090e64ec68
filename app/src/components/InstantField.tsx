import moment from 'moment';
import type { ReactElement } from 'react';
import { DateField, type DateFieldProps } from './DateField';

export interface InstantFieldProps extends Omit<DateFieldProps, 'mode' | 'value' | 'onChange'> {
  /** An ISO 8601 instant. A half-filled one is passed on as it is, for the schema to refuse. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const WALL_CLOCK = 'YYYY-MM-DD[T]HH:mm';

/** A deadline or other instant, entered in the device's time zone. */
export function InstantField({ value, onChange, ...field }: InstantFieldProps): ReactElement {
  return (
    <DateField
      {...field}
      mode="datetime"
      value={value?.endsWith('Z') ? moment(value).format(WALL_CLOCK) : (value ?? '')}
      onChange={text => {
        const entered = moment(text, WALL_CLOCK, true);
        onChange(entered.isValid() ? entered.toISOString() : text || null);
      }}
    />
  );
}
