import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { ColorName } from '../config/theme';
import { useAction } from '../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { showError } from './Toast';
import { Touchable } from './Touchable';

const VARIANTS = {
  soft: 'bg-brand-tint',
  raised: 'bg-card shadow-md',
  round: 'rounded-full bg-neutral-tint',
  plain: '',
};

interface Props {
  icon: IconName;
  label: string;
  /** A returned promise is treated as `Button` treats it. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  /** A count on the corner. Say it in the label too. */
  badge?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  tone = 'brand',
  badge = 0,
  disabled,
  className,
}: Props): ReactElement {
  const { run, busy } = useAction(onPress, showError);
  return (
    <Touchable
      aria-label={label}
      onPress={run}
      disabled={disabled || busy}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl',
        VARIANTS[variant],
        (disabled || busy) && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={24} tone={tone} />
      {badge > 0 && (
        <View className="absolute -right-1.5 -top-1.5 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-white bg-danger-fill px-1">
          <Text variant="small" tone="white" allowFontScaling={false} className="font-bold">
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
