import { SURVEY_LIMITS, type surveyInput } from '@learning/core/contract/surveys';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';
import type { ApiForm } from '../../hooks/useApiForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormRadioField, FormTextField } from '../FormFields';
import { IconButton } from '../IconButton';
import { Section } from '../Section';

export const BLANK_OPTIONS = ['', ''];

const KINDS = [
  { value: 'single', label: 'One choice' },
  { value: 'multi', label: 'Several choices' },
  { value: 'short', label: 'Written' },
];

interface Props {
  form: ApiForm<z.input<typeof surveyInput>, z.output<typeof surveyInput>>;
  index: number;
  onRemove?: () => void;
}

export function SurveyQuestionEditor({ form, index, onRemove }: Props): ReactElement {
  const { control } = form;
  const path = `questions.${index}` as const;
  const title = `Question ${index + 1}`;
  const [type, options = []] = useWatch({ control, name: [`${path}.type`, `${path}.options`] });
  const setOptions = (next: string[]): void => {
    form.clearErrors(`${path}.options`);
    form.setValue(`${path}.options`, next, { shouldDirty: true });
  };

  return (
    <Card className="gap-4">
      <Section
        title={title}
        action={
          onRemove && { label: 'Remove', accessibilityLabel: `Remove ${title}`, onPress: onRemove }
        }
      />
      <FormTextField control={control} name={`${path}.text`} label={title} hideLabel lines={2} />
      <FormRadioField
        control={control}
        name={`${path}.type`}
        label="Answer"
        options={KINDS}
        inline
      />
      {type !== 'short' && (
        <>
          {options.map((_, position) => (
            <View key={position} className="flex-row items-end gap-1">
              <FormTextField
                control={control}
                name={`${path}.options.${position}`}
                label={`Option ${position + 1}`}
                className="flex-1"
              />
              {options.length > BLANK_OPTIONS.length && (
                <IconButton
                  icon="close"
                  label={`Remove option ${position + 1}`}
                  variant="plain"
                  onPress={() => setOptions(options.filter((_option, at) => at !== position))}
                />
              )}
            </View>
          ))}
          {options.length < SURVEY_LIMITS.options && (
            <Button
              label="Add option"
              icon="plus"
              variant="soft"
              compact
              onPress={() => setOptions([...options, ''])}
            />
          )}
        </>
      )}
    </Card>
  );
}
