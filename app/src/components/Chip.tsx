import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  iconAfter,
  accessibilityLabel,
  disabled,
}: Props): ReactElement {
  const ink = selected ? 'white' : 'body';
  const leading = selected ? 'check' : icon;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      // Browsers read the first and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className={cn('max-w-full justify-center rounded-full', disabled && 'opacity-50')}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-brand bg-brand' : 'border-hint/40 bg-card',
        )}
      >
        {leading && <Icon name={leading} size={16} tone={ink} />}
        <Text variant="label" tone={ink} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={16} tone={ink} />}
      </View>
    </Touchable>
  );
}
