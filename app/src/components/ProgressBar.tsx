import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, type ColorName } from '../config/theme';

interface Props {
  /** From 0 to 100. */
  percent: number;
  label: string;
  tone?: ColorName;
  height?: number;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  tone = 'brand',
  height = 8,
  className,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={className}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[tone]}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
