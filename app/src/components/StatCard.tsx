import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const EDGES: Record<Tone, string> = {
  brand: 'border-brand',
  neutral: 'border-hint',
  success: 'border-success-chart',
  pending: 'border-pending-chart',
  danger: 'border-danger-fill',
  info: 'border-info',
  accent: 'border-accent',
};

interface Props {
  icon: IconName;
  value: number | string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
}

/** A figure on a dashboard. Two fit a phone's width inside a `Wrap`. */
export function StatCard({
  icon,
  value,
  label,
  tone = 'brand',
  onPress,
  className,
}: Props): ReactElement {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${value} ${label}`}
      className={cn(
        'grow basis-36 flex-row items-center self-stretch border-t-[3px] px-3 py-2.5',
        EDGES[tone],
        className,
      )}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="headline">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}
