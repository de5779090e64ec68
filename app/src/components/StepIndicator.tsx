import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  steps: readonly string[];
  /** Counted from 0. Past the last step, all are done. */
  current: number;
}

export function StepIndicator({ steps, current }: Props): ReactElement {
  const summary =
    current < steps.length
      ? `Step ${current + 1} of ${steps.length}: ${steps[current]}`
      : 'All steps done';
  const line = (shown: boolean, reached: boolean): ReactElement => (
    <View className={cn('h-0.5 flex-1', shown && (reached ? 'bg-success' : 'bg-hairline'))} />
  );
  return (
    <View accessible role="img" aria-label={summary} className="flex-row">
      {steps.map((step, index) => {
        const done = index < current;
        const active = index === current;
        return (
          <View key={step} className="flex-1 gap-1">
            <View className="flex-row items-center gap-1.5">
              {line(index > 0, index <= current)}
              <View
                className={cn(
                  'h-7 w-7 items-center justify-center rounded-full',
                  done ? 'bg-success' : active ? 'bg-brand' : 'border border-hint bg-card',
                )}
              >
                {done ? (
                  <Icon name="check" size={16} tone="white" />
                ) : (
                  <Text
                    variant="caption"
                    tone={active ? 'white' : 'secondary'}
                    allowFontScaling={false}
                    className="font-bold"
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              {line(index < steps.length - 1, done)}
            </View>
            <Text
              variant="caption"
              className={cn('px-1 text-center', active && 'font-bold text-brand')}
            >
              {step}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
