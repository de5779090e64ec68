import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  done: { box: 'bg-success', icon: 'check' },
  rejected: { box: 'bg-danger-fill', icon: 'close' },
  aside: { box: 'bg-hint', icon: 'swap-horizontal' },
  stopped: { box: 'bg-hint', icon: 'minus' },
  current: { box: 'bg-brand', icon: null },
  later: { box: 'border border-hint bg-card', icon: null },
} satisfies Record<string, { box: string; icon: IconName | null }>;
export type StepState = keyof typeof LOOKS;

export function StepMark({ state, order }: { state: StepState; order?: number }): ReactElement {
  const { box, icon } = LOOKS[state];
  return (
    <View
      aria-hidden
      className={cn('h-[22px] w-[22px] items-center justify-center rounded-full', box)}
    >
      {icon ? (
        <Icon name={icon} size={15} tone="white" />
      ) : (
        <Text
          variant="small"
          tone={state === 'current' ? 'white' : 'secondary'}
          allowFontScaling={false}
          className="font-bold"
        >
          {order}
        </Text>
      )}
    </View>
  );
}
