import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  subtitle?: string;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  onPress,
  accessibilityLabel,
  className,
  children,
}: Props): ReactElement {
  const box = cn('gap-3 rounded-2xl bg-card p-4 shadow-sm', className);
  const heading = title !== undefined && (
    <View className="gap-0.5">
      <Text variant="section" level={onPress ? undefined : 2}>
        {title}
      </Text>
      {!!subtitle && <Text variant="caption">{subtitle}</Text>}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} className={box}>
      {heading}
      {children}
    </Touchable>
  ) : (
    <View className={box}>
      {heading}
      {children}
    </View>
  );
}
