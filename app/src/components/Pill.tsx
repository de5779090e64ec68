import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Pill({ label, tone = 'brand', icon, className }: PillProps): ReactElement {
  // The outer row keeps the pill as narrow as its words in a column, and centred in a row.
  return (
    <View className={cn('max-w-full flex-row', className)}>
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${tone}-tint`}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="small" tone={tone} className="shrink font-bold">
          {label}
        </Text>
      </View>
    </View>
  );
}
