import type { Step } from '@learning/core/contract/requestViews';
import type { workflowInput, WorkflowInput } from '@learning/core/contract/workflows';
import { APPROVER_LABELS, APPROVER_TYPES } from '@learning/core/rules/approval';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';
import { FormPicker } from '../FormFields';
import { IconButton } from '../IconButton';
import { Inset } from '../Inset';
import { Text } from '../Text';
import { FormPersonPicker } from './FormPersonPicker';
import { StepMark } from './StepMark';

export type WorkflowValues = z.input<typeof workflowInput>;

interface Props {
  control: Control<WorkflowValues, unknown, WorkflowInput>;
  index: number;
  count: number;
  /** Saved or copied steps, which name the people in them. */
  known: Step[];
  onMove: (to: number) => void;
  onRemove: () => void;
}

const DESCRIPTIONS = {
  manager: 'The learner’s own manager',
  managers_manager: 'One level further up',
  admin: 'Any admin but the learner',
  person: 'The same person for everyone',
};

const OPTIONS = APPROVER_TYPES.map(value => ({
  value,
  label: APPROVER_LABELS[value],
  description: DESCRIPTIONS[value],
}));

export function StepEditor({
  control,
  index,
  count,
  known,
  onMove,
  onRemove,
}: Props): ReactElement {
  const approverType = useWatch({ control, name: `steps.${index}.approverType` });
  const step = `step ${index + 1}`;
  return (
    <Inset className="gap-2 pt-1">
      <View className="-mr-2 flex-row items-center">
        <StepMark state="current" order={index + 1} />
        <Text variant="strong" className="flex-1 pl-2">
          Step {index + 1}
        </Text>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={`Move ${step} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={`Move ${step} down`}
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="delete"
          tone="danger"
          label={`Remove ${step}`}
          onPress={onRemove}
        />
      </View>
      <FormPicker
        control={control}
        name={`steps.${index}.approverType`}
        label={`Approver of ${step}`}
        hideLabel
        options={OPTIONS}
      />
      {approverType === 'person' && (
        <FormPersonPicker
          control={control}
          name={`steps.${index}.approverId`}
          label={`Person for ${step}`}
          known={known.map(({ approverId: id, approverName: name }) =>
            id && name ? { id, name } : null,
          )}
        />
      )}
    </Inset>
  );
}
