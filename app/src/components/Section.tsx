import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  /** Quiet text on the right, such as a count. */
  note?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, note, action, className, children }: Props): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      <View className="min-h-7 flex-row items-center gap-3 px-0.5">
        <Text variant="section" level={2} className="flex-1">
          {title}
        </Text>
        {!!note && (
          <Text variant="caption" className="shrink">
            {note}
          </Text>
        )}
        {action && <Button {...action} variant="link" className="-my-2 -mr-2" />}
      </View>
      {children}
    </View>
  );
}
