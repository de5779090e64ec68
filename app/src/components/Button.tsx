import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { cn } from '../config/classNames';
import { colors, type ColorName } from '../config/theme';
import { useAction } from '../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { showError } from './Toast';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-brand', ink: 'white' },
  secondary: { box: 'border border-brand/20 bg-card', ink: 'brand' },
  success: { box: 'bg-success', ink: 'white' },
  danger: { box: 'bg-danger-fill', ink: 'white' },
  soft: { box: 'bg-brand-tint', ink: 'brand' },
  softDanger: { box: 'border border-danger-fill/20 bg-danger-tint/50', ink: 'danger' },
  link: { box: 'min-h-11 px-2', ink: 'info' },
} satisfies Record<string, { box: string; ink: ColorName }>;
export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  /** A returned promise keeps the button busy until it settles, and a rejection is toasted. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  iconAfter?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Tells apart buttons with the same words. It should contain those words. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconAfter,
  compact,
  busy,
  disabled,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const action = useAction(onPress, showError);
  const working = busy || action.busy;
  const { box, ink } = VARIANTS[variant];
  return (
    <Touchable
      onPress={action.run}
      disabled={disabled || working}
      aria-busy={working}
      aria-label={accessibilityLabel ?? label}
      className={cn(
        'min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2',
        compact ? 'min-h-11 px-3' : 'min-h-12 px-4',
        box,
        disabled && 'opacity-50',
        className,
      )}
    >
      {working && <ActivityIndicator aria-hidden size={20} color={colors[ink]} />}
      {icon && !working && <Icon name={icon} tone={ink} />}
      <Text
        variant="strong"
        tone={ink}
        className={cn('shrink text-center', (compact || variant === 'link') && 'text-sm')}
      >
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} tone={ink} />}
    </Touchable>
  );
}
