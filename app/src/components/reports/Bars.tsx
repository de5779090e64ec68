import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { colors, type Tone } from '../../config/theme';
import { Text } from '../Text';

interface Props {
  bars: { label: string; value: number; tone: Tone }[];
  /** The value of a full bar. By default, the largest. */
  max?: number;
  unit?: string;
}

const HEIGHT = 120;
const CHART_TOP_MARGIN = 10;
const FILLS: Partial<Record<Tone, string>> = {
  success: colors['success-chart'],
  pending: colors['pending-chart'],
  danger: colors['danger-fill'],
};

/** A bar chart that fills its card's width. Labels are our own text, so they follow the type scale. */
export function Bars({ bars, max, unit = '' }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const barWidth = Math.min(44, slot * 0.75);
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ label, value }) => `${label}: ${value}${unit}`).join(', ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        className="pointer-events-none overflow-hidden"
        // The chart's own `initialSpacing` is applied twice in a browser.
        style={{ height: HEIGHT + CHART_TOP_MARGIN, paddingLeft: (slot - barWidth) / 2 }}
      >
        {width > 0 && (
          <BarChart
            data={bars.map(({ value, tone }) => ({
              value,
              frontColor: FILLS[tone] ?? colors[tone],
            }))}
            maxValue={max ?? Math.max(1, ...bars.map(bar => bar.value))}
            height={HEIGHT}
            width={width}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View className="flex-row border-t border-hairline pt-1">
        {bars.map(({ label, value }) => (
          <View key={label} className="flex-1 items-center">
            <Text variant="strong">{`${value}${unit}`}</Text>
            <Text variant="small" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
