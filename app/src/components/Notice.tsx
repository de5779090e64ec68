import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { ink: 'info', icon: 'information' },
  warning: { ink: 'pending', icon: 'alert' },
  danger: { ink: 'danger', icon: 'alert-circle' },
  success: { ink: 'success', icon: 'check-circle' },
} satisfies Record<string, { ink: Tone; icon: IconName }>;

interface Props {
  tone?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  className?: string;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  className,
  children,
}: Props): ReactElement {
  const { ink } = KINDS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn(
        `flex-row items-center gap-2.5 rounded-input px-3 py-2.5 bg-${ink}-tint`,
        className,
      )}
    >
      <Icon name={icon ?? KINDS[tone].icon} size={18} tone={ink} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="label" tone={ink} className="font-bold">
            {title}
          </Text>
        )}
        {!!children && <Text tone={ink}>{children}</Text>}
        {action && <Button {...action} variant="link" className="-mb-2 self-end" />}
      </View>
    </View>
  );
}
