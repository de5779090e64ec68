import type { Home } from '@learning/core/contract/home';
import { segmentAt } from '@learning/core/rules/donut';
import { type Bucket, BUCKETS } from '@learning/core/rules/enrollment';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { cn } from '../../config/classNames';
import { colors } from '../../config/theme';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BUCKET_LOOKS } from './buckets';

const RADIUS = 60;
const HOLE = 44;
/** The ring is thinner than a thumb, so a tap counts from this far out. */
const REACH = 28;

interface DonutProps {
  chart: Home['chart'];
  onOpen: (bucket?: Bucket) => void;
}

function Donut({ chart, onOpen }: DonutProps): ReactElement {
  const filled = BUCKETS.filter(bucket => chart[bucket] > 0);
  const total = filled.reduce((sum, bucket) => sum + chart[bucket], 0);
  const segments = filled.map(bucket => ({
    value: chart[bucket],
    color: colors[BUCKET_LOOKS[bucket].color],
  }));
  const spoken = BUCKETS.map(
    bucket => `${chart[bucket]} ${BUCKET_LOOKS[bucket].label.toLowerCase()}`,
  );

  // The chart's own hit test misses once a page has scrolled, and on a ring of one segment.
  function open(event: GestureResponderEvent): void {
    // A phone's browser would follow the touch with a click on the screen that opens.
    event.preventDefault();
    const { nativeEvent } = event;
    const [x, y] = [nativeEvent.locationX - RADIUS, nativeEvent.locationY - RADIUS];
    const distance = Math.hypot(x, y);
    if (distance < REACH) {
      onOpen();
    } else if (distance < RADIUS * Math.SQRT2) {
      onOpen(
        filled[
          segmentAt(
            segments.map(segment => segment.value),
            x,
            y,
          )
        ],
      );
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${countOf(total, 'course')}: ${spoken.join(', ')}`}
      onStartShouldSetResponderCapture={() => total > 0}
      onResponderRelease={open}
      className="web:cursor-pointer"
      style={{ width: RADIUS * 2, height: RADIUS * 2 }}
    >
      <View aria-hidden pointerEvents="none">
        <PieChart
          donut
          data={total > 0 ? segments : [{ value: 1, color: colors.hairline }]}
          radius={RADIUS}
          innerRadius={HOLE}
          strokeWidth={2}
          strokeColor={colors.card}
        />
        <View className="absolute inset-0 items-center justify-center">
          <Text variant="figure" maxFontSizeMultiplier={1.3}>
            {total}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {total === 1 ? 'course' : 'courses'}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function ProgressChart({
  chart,
  onOpen,
  onBrowse,
}: DonutProps & { onBrowse: () => void }): ReactElement {
  return (
    <Card className="flex-row items-center gap-4 py-2">
      <View className="py-1.5">
        <Donut chart={chart} onOpen={onOpen} />
      </View>
      {BUCKETS.some(bucket => chart[bucket] > 0) ? (
        <View className="flex-1">
          {BUCKETS.map((bucket, index) => {
            const { label, color } = BUCKET_LOOKS[bucket];
            return (
              <Touchable
                key={bucket}
                aria-label={`${label} ${chart[bucket]}`}
                onPress={() => onOpen(bucket)}
                className={cn(
                  'flex-row items-center gap-2',
                  index > 0 && 'border-t border-hairline',
                )}
              >
                <View
                  className="h-2.5 w-2.5 rounded-full"
                  style={{ backgroundColor: colors[color] }}
                />
                <Text className="flex-1">{label}</Text>
                <Text variant="heading">{chart[bucket]}</Text>
                <Icon name="chevron-right" tone="hint" />
              </Touchable>
            );
          })}
        </View>
      ) : (
        <View className="flex-1 items-start gap-1.5 py-2">
          <Text variant="heading">No courses yet</Text>
          <Text variant="caption">Find one that fits your role.</Text>
          <Button label="Browse courses" variant="soft" compact onPress={onBrowse} />
        </View>
      )}
    </Card>
  );
}
