import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import { colors } from '../config/theme';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest and latest dates on offer. */
  min?: string;
  max?: string;
  invalid?: boolean;
  disabled?: boolean;
}

const STORED = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const SHOWN = { date: 'ddd D MMM YYYY', time: 'HH:mm' };

// A time is picked on a fixed day, since today may skip an hour when the clocks change.
const toDate = (mode: DateInputProps['mode'], value: string): Date =>
  mode === 'date'
    ? moment(value || undefined).toDate()
    : moment(`2001-01-17T${value || '09:00'}`).toDate();

/** The platform's own date or time picker, with wall-clock text in and out. */
export function DateInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  disabled,
}: DateInputProps): ReactElement {
  const picker = {
    mode,
    value: toDate(mode, value || min || ''),
    minimumDate: min ? moment(min).toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(moment(date).format(STORED[mode])),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start">
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="light"
          accentColor={colors.brand}
          accessibilityLabel={label}
          disabled={disabled}
        />
      </View>
    );
  }

  // The iOS control cannot be empty, so the first tap gives it a value to change.
  const open = (): void =>
    Platform.OS === 'ios'
      ? picker.onValueChange(null, picker.value)
      : DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  const shown = value ? moment(picker.value).format(SHOWN[mode]) : `Choose a ${mode}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      disabled={disabled}
      onPress={open}
      className="min-h-11 flex-1 justify-center active:opacity-70"
    >
      <Text className={`font-sans text-base ${value ? 'text-heading' : 'text-hint'}`}>{shown}</Text>
    </Pressable>
  );
}
