import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function SwitchField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  disabled,
  ref,
}: SwitchFieldProps): ReactElement {
  return (
    <Field hideLabel {...{ label, error, className }}>
      <Touchable
        ref={ref}
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={cn('flex-row items-center gap-4 rounded-lg', disabled && 'opacity-50')}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong" className="font-medium">
            {label}
          </Text>
          {!!hint && <Text variant="caption">{hint}</Text>}
        </View>
        <View
          className={cn(
            'h-7 w-12 justify-center rounded-full border-2',
            value ? 'items-end border-brand bg-brand px-0.5' : 'border-hint bg-neutral-tint px-1',
          )}
        >
          <View className={cn('rounded-full', value ? 'h-5 w-5 bg-white' : 'h-4 w-4 bg-hint')} />
        </View>
      </Touchable>
    </Field>
  );
}
