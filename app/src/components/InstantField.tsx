import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { useTimeZone } from '../hooks/useTime';
import { DateField, type DateFieldProps } from './DateField';

export interface InstantFieldProps extends Omit<DateFieldProps, 'mode' | 'value' | 'onChange'> {
  /** An ISO 8601 instant. A half-filled one is passed on as it is, for the schema to refuse. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const WALL_CLOCK = 'YYYY-MM-DD[T]HH:mm';

/** A deadline or other instant, entered in the viewer's time zone. */
export function InstantField({ value, onChange, ...field }: InstantFieldProps): ReactElement {
  const zone = useTimeZone();
  return (
    <DateField
      {...field}
      mode="datetime"
      value={value?.endsWith('Z') ? moment.tz(value, zone).format(WALL_CLOCK) : (value ?? '')}
      onChange={text => {
        const entered = moment.tz(text, WALL_CLOCK, true, zone);
        onChange(entered.isValid() ? entered.toISOString() : text || null);
      }}
    />
  );
}
