import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '../config/classNames';

const TONES = {
  neutral: 'border-hairline bg-inset',
  success: 'border-success-chart/30 bg-success-tint',
  danger: 'border-danger-fill/25 bg-danger-tint/50',
};

interface Props extends ViewProps {
  tone?: keyof typeof TONES;
}

/** A panel of details inside a card. */
export function Inset({ tone = 'neutral', className, ...props }: Props): ReactElement {
  return (
    <View className={cn('gap-1.5 rounded-lg border p-3', TONES[tone], className)} {...props} />
  );
}
