import { type Instant, MINUTE } from '@learning/core/rules/time';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useTimeLeft } from '../../hooks/useDeadline';
import { formatCountdown } from '../../services/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Countdown({ deadlineAt }: { deadlineAt: Instant }): ReactElement {
  const left = useTimeLeft(deadlineAt);
  const urgent = left <= MINUTE;
  const tone = urgent ? 'danger' : 'brand';
  useEffect(() => {
    if (urgent) AccessibilityInfo.announceForAccessibility('Less than a minute left');
  }, [urgent]);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCountdown(left)} left`}
      className={`min-h-11 flex-row items-center gap-1 rounded-xl px-2.5 bg-${tone}-tint`}
    >
      <Icon name="timer-outline" size={18} tone={tone} />
      <Text variant="heading" tone={tone} style={TABULAR}>
        {formatCountdown(left)}
      </Text>
    </View>
  );
}

const TABULAR = { fontVariant: ['tabular-nums' as const] };
