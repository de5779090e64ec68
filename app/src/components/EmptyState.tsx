import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'busy'>;
  className?: string;
}

export function EmptyState({ icon, title, hint, action, className }: Props): ReactElement {
  return (
    <View className={cn('items-center gap-1.5 px-6 py-10', className)}>
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-hairline/70">
        <Icon name={icon} size={40} tone="hint" />
      </View>
      <Text variant="title" tone="heading" className="text-center">
        {title}
      </Text>
      {!!hint && (
        <Text tone="secondary" className="max-w-xs text-center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 px-6" />}
    </View>
  );
}
