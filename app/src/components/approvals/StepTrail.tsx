import type { Request, Step } from '@learning/core/contract/requestViews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { useIsDesk } from '../../hooks/useIsDesk';
import { Text } from '../Text';
import { StepMark, type StepState } from './StepMark';
import { stepLabel } from './wording';

interface Props {
  request: Pick<Request, 'steps' | 'step' | 'status'>;
  /** The open step is the viewer's to decide. */
  mine?: boolean;
}

const AT_STEP: Partial<Record<Request['status'], StepState>> = {
  pending_approval: 'current',
  rejected: 'rejected',
  withdrawn: 'stopped',
};

/** How many steps there is room to name. A longer trail names the open one. */
const MAX_NAMED = { phone: 2, desk: 5 };

export function StepTrail({ request: { steps, step, status }, mine }: Props): ReactElement {
  const roomy = steps.length <= MAX_NAMED[useIsDesk() ? 'desk' : 'phone'];
  const stateOf = (order: number): StepState => {
    if (order === step) return AT_STEP[status] ?? 'done';
    return order < step ? 'done' : 'later';
  };
  const labelOf = (shown: Step): string => {
    if (!mine || shown.order !== step) return stepLabel(shown);
    return steps.length === 1 ? 'You (final step)' : 'You';
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${step} of ${steps.length}: ${steps.map(labelOf).join(', then ')}`}
      className={cn('flex-row items-center gap-y-2 pt-1', steps.length > 5 && 'flex-wrap')}
    >
      <View className="flex-row items-center gap-1.5">
        <StepMark state="done" />
        {roomy && <Text variant="caption">Nominated</Text>}
      </View>
      {steps.map(shown => {
        const state = stateOf(shown.order);
        return (
          <View key={shown.order} className="shrink grow flex-row items-center gap-1.5 pl-1.5">
            <View className="h-0.5 min-w-1.5 grow rounded-full bg-hint/30" />
            <StepMark state={state} order={shown.order} />
            {(roomy || shown.order === step) && (
              <Text
                variant="caption"
                numberOfLines={1}
                className={cn('shrink', state === 'current' && 'font-bold text-brand')}
              >
                {labelOf(shown)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
