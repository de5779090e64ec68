import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../config/theme';
import { Text } from './Text';

export interface Count {
  label: string;
  value: number | string;
  tone?: Tone;
}

// The palest tints vanish on the grey page.
const GROUNDS: Partial<Record<Tone, string>> = {
  success: 'bg-success-wash',
  neutral: 'bg-hairline/70',
  brand: 'bg-brand-wash',
  info: 'bg-brand-wash',
  accent: 'bg-accent/5',
};

export function CountStrip({ counts }: { counts: readonly Count[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(({ label, value, tone = 'brand' }) => (
        <View
          key={label}
          accessible
          className={`grow basis-[72px] items-center rounded-xl px-1 py-2 ${GROUNDS[tone] ?? `bg-${tone}-tint`}`}
        >
          <Text variant="headline" tone={tone}>
            {value}
          </Text>
          <Text variant="small" tone={tone} className="text-center font-bold">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
