import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Choice } from './Choice';
import { Field, type FieldProps } from './Field';

export interface RadioFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Sets short choices side by side. */
  inline?: boolean;
  disabled?: boolean;
}

export function RadioField<Value>({
  options,
  value,
  onChange,
  inline,
  disabled,
  ...field
}: RadioFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={cn('gap-2', inline && 'flex-row flex-wrap')}
      >
        {options.map(option => (
          <Choice
            key={option.label}
            kind="radio"
            label={option.label}
            description={option.description}
            checked={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={cn('min-h-12', inline && 'grow basis-36')}
          />
        ))}
      </View>
    </Field>
  );
}
