import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

interface Props {
  kind: keyof typeof MARKS;
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => void;
  /** `box` is an answer's bordered card, `line` has no border, and `mark` hides the label too. */
  variant?: 'box' | 'line' | 'mark';
  disabled?: boolean;
  className?: string;
}

/** One checkbox or radio button. */
export function Choice({
  kind,
  label,
  description,
  checked,
  onPress,
  variant = 'box',
  disabled,
  className,
}: Props): ReactElement {
  const highlighted = checked && variant === 'box';
  return (
    <Touchable
      role={kind}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'flex-row items-center gap-3 rounded-xl',
        variant === 'box' && 'min-h-14 border border-hint/30 bg-card px-3.5 py-3',
        highlighted && 'border-2 border-brand bg-brand-tint px-[13px] py-[11px]',
        variant === 'mark' && 'w-11 justify-center',
        disabled && 'opacity-60',
        className,
      )}
    >
      <Icon name={MARKS[kind][checked ? 1 : 0]} size={24} tone={checked ? 'brand' : 'hint'} />
      {variant !== 'mark' && (
        <View className="flex-1">
          <Text variant="lead" className={cn(highlighted && 'font-medium text-brand')}>
            {label}
          </Text>
          {!!description && <Text variant="caption">{description}</Text>}
        </View>
      )}
    </Touchable>
  );
}
