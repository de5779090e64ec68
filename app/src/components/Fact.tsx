import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { ColorName } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  /** The icon's colour. */
  tone?: ColorName;
  className?: string;
  children: ReactNode;
}

export function Fact({ icon, tone, className, children }: Props): ReactElement {
  return (
    <View className={cn('max-w-full flex-row gap-1.5', className)}>
      <View className="pt-px">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text variant="caption" className="shrink">
        {children}
      </Text>
    </View>
  );
}
