import type { AssessmentInput, assessmentInput } from '@learning/core/contract/assessments';
import { KEY_POLICIES } from '@learning/core/rules/attempts';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { ApiForm } from '../../hooks/useApiForm';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FormInstantField, FormNumberField, FormRadioField, FormSwitchField } from '../FormFields';
import { RadioField } from '../RadioField';
import { Wrap } from '../Wrap';
import { KEY_MOMENTS } from './looks';

const TIME_PRESETS = [null, 10, 20, 30, 60];
const DUE_KINDS = [
  { value: 'none', label: 'No due date' },
  { value: 'date', label: 'On a fixed date' },
  { value: 'days', label: 'Some days after each learner starts the course' },
];
const KEY_OPTIONS = KEY_POLICIES.map(value => ({
  value,
  label: KEY_MOMENTS[value].replace(/^./, first => first.toUpperCase()),
}));

interface Props {
  form: ApiForm<z.input<typeof assessmentInput>, AssessmentInput>;
  passMark: number;
}

export function AssessmentSettings({ form, passMark }: Props): ReactElement {
  const { control } = form;
  const timeLimitMin = useWatch({ control, name: 'timeLimitMin' });
  const [dueKind, setDueKind] = useState<string>(
    form.getValues('dueAt') ? 'date' : form.getValues('dueDays') ? 'days' : 'none',
  );
  const set = (name: 'timeLimitMin' | 'dueAt' | 'dueDays', value: number | null): void =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const changeDueKind = (kind: string): void => {
    if (kind === dueKind) return;
    setDueKind(kind);
    set('dueAt', null);
    set('dueDays', kind === 'days' ? 14 : null);
  };
  return (
    <>
      <Card
        title="Time and attempts"
        subtitle={`The pass mark of ${passMark}% is set with the course.`}
        className="gap-4"
      >
        <FormNumberField control={control} name="timeLimitMin" label="Time limit" suffix="min" />
        <Wrap className="-mt-2">
          {TIME_PRESETS.map(minutes => (
            <Chip
              key={minutes}
              label={minutes ? `${minutes} min` : 'No limit'}
              selected={minutes === timeLimitMin}
              onPress={() => set('timeLimitMin', minutes)}
            />
          ))}
        </Wrap>
        <FormNumberField control={control} name="maxAttempts" label="Attempts allowed" />
      </Card>
      <Card title="Due date" subtitle="Being overdue never fails a learner." className="gap-4">
        <RadioField
          label="Due"
          hideLabel
          options={DUE_KINDS}
          value={dueKind}
          onChange={changeDueKind}
        />
        {dueKind === 'date' && <FormInstantField control={control} name="dueAt" label="Due" />}
        {dueKind === 'days' && (
          <FormNumberField control={control} name="dueDays" label="Due after" suffix="days" />
        )}
      </Card>
      <Card title="Order and feedback" className="gap-4">
        <FormSwitchField control={control} name="shuffle" label="Shuffle questions" />
        <FormSwitchField
          control={control}
          name="shuffleOptions"
          label="Shuffle options"
          hint="Leave this off if an option says “All of the above”."
        />
        <FormRadioField
          control={control}
          name="showKeys"
          label="Correct answers show"
          options={KEY_OPTIONS}
        />
      </Card>
    </>
  );
}
