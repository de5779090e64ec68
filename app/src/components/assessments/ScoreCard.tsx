import type { Attempt } from '@learning/core/contract/attempts';
import type { PointReason } from '@learning/core/rules/points';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../config/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Wrap } from '../Wrap';
import { attemptLook } from './looks';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 46, strokeWidth: 11, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

const AWARD_NAMES: Partial<Record<PointReason, string>> = {
  perfect_score: 'perfect score',
  course_completed: 'course',
};

export function ScoreCard({ attempt }: { attempt: Attempt }): ReactElement {
  const { score, passed, correctCount, scoredCount, passMark, awards } = attempt;
  const { label, tone, icon } = attemptLook(attempt);
  const tally = scoredCount ? `${correctCount} of ${scoredCount} correct · ` : '';
  return (
    <Card className="flex-row items-center gap-4 rounded-2xl">
      <View className="items-center justify-center">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.hairline} />
          <Circle
            {...RING}
            stroke={
              colors[passed === null ? 'pending-chart' : passed ? 'success-chart' : 'danger-fill']
            }
            strokeDasharray={`${(AROUND * (score ?? 0)) / 100} ${AROUND}`}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        </Svg>
        <Text variant="figure" className="absolute" maxFontSizeMultiplier={1.2}>
          {score === null ? '–' : `${score}%`}
        </Text>
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={26} tone={tone} />
          <Text variant="figure" level={2} tone={tone} className="shrink">
            {label}
          </Text>
        </View>
        {passed === null && score !== null && <Text variant="label">Provisional score</Text>}
        <Text>{`${tally}Pass mark ${passMark}%`}</Text>
        {awards.length > 0 && (
          <Wrap>
            {[...awards]
              .sort((a, b) => a.reason.localeCompare(b.reason))
              .map(({ reason, amount }) => (
                <Pill
                  key={reason}
                  icon="star-circle"
                  label={`+${amount} ${AWARD_NAMES[reason] ?? 'points'}`}
                />
              ))}
          </Wrap>
        )}
      </View>
    </Card>
  );
}
