import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateInput, type DateInputProps } from '../device/DateInput';
import { Button } from './Button';
import { Field, inputFrame, type FieldProps } from './Field';

export interface DateFieldProps
  extends FieldProps, Pick<DateInputProps, 'value' | 'onChange' | 'min' | 'max' | 'disabled'> {
  /** `date` holds `YYYY-MM-DD`, `time` holds `HH:mm`, and `datetime` both with a `T` between. */
  mode?: 'date' | 'time' | 'datetime';
  clearable?: boolean;
}

const USUAL_TIME = '09:00';

/** A date or time as read off a wall clock, in no time zone. Empty text means none. */
export function DateField({
  mode = 'date',
  value,
  onChange,
  min,
  max,
  disabled,
  clearable,
  ...field
}: DateFieldProps): ReactElement {
  const { label, error } = field;
  const frame = inputFrame({ error, disabled });
  const shared = { disabled, invalid: !!error };
  const [date = '', time = ''] = value.split('T');
  const join = (newDate: string, newTime: string): void =>
    onChange(newDate || newTime ? `${newDate}T${newTime}` : '');

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap items-center gap-2">
        {mode === 'datetime' ? (
          <>
            <View className={`${frame} grow-[3] basis-40`}>
              <DateInput
                {...shared}
                mode="date"
                label={`${label} date`}
                value={date}
                min={min}
                max={max}
                onChange={picked => join(picked, value ? time : USUAL_TIME)}
              />
            </View>
            <View className={`${frame} grow-[2] basis-[136px]`}>
              <DateInput
                {...shared}
                mode="time"
                label={`${label} time`}
                value={time}
                onChange={picked => join(date, picked)}
              />
            </View>
          </>
        ) : (
          <View className={`${frame} flex-1`}>
            <DateInput {...shared} {...{ mode, label, value, onChange, min, max }} />
          </View>
        )}
      </View>
      {clearable && value !== '' && !disabled && (
        <Button
          variant="link"
          label="Clear"
          accessibilityLabel={`Clear ${label}`}
          className={
            field.hideLabel ? 'self-end' : 'absolute -right-2 -top-[18px] items-end pb-1.5'
          }
          onPress={() => onChange('')}
        />
      )}
    </Field>
  );
}
