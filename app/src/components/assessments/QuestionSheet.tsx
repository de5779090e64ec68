import {
  MAX_OPTIONS,
  type QuestionInput,
  questionInput,
  TRUE_FALSE,
} from '@learning/core/contract/assessments';
import { toggleOption } from '@learning/core/rules/answers';
import { QUESTION_TYPES, type QuestionType } from '@learning/core/rules/scoring';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Choice } from '../Choice';
import { ConfirmSheet } from '../ConfirmSheet';
import { Field } from '../Field';
import { FormTextField } from '../FormFields';
import { FormSheet } from '../FormScreen';
import { IconButton } from '../IconButton';
import { Wrap } from '../Wrap';
import { QUESTION_LOOKS } from './looks';

const BLANK: QuestionInput = {
  type: 'single',
  text: '',
  options: ['', ''],
  correct: [],
  explanation: '',
};

interface Props {
  /** Left out for a new question. */
  question?: QuestionInput;
  onDone: (question: QuestionInput) => void;
  onClose: () => void;
}

export function QuestionSheet({ question, onDone, onClose }: Props): ReactElement {
  const form = useApiForm(questionInput, { defaultValues: question ?? BLANK, onSubmit: onDone });
  const { control } = form;
  const [type, options = []] = useWatch({ control, name: ['type', 'options'] });
  const key = useBoundField({ control, name: 'correct' }, [] as number[]);
  const { isDirty } = useFormState({ control });
  const [discarding, setDiscarding] = useState(false);

  const changeType = (next: QuestionType): void => {
    form.setValue('type', next);
    if ((next === 'truefalse') !== (type === 'truefalse') || options.length < 2) {
      form.setValue('options', next === 'truefalse' ? [...TRUE_FALSE] : ['', '']);
      key.onChange([]);
    } else if (next === 'single') {
      key.onChange(key.value.slice(0, 1));
    }
    form.clearErrors();
  };
  const removeOption = (gone: number): void => {
    form.setValue(
      'options',
      options.filter((_, index) => index !== gone),
    );
    key.onChange(
      key.value.filter(index => index !== gone).map(index => (index > gone ? index - 1 : index)),
    );
    form.clearErrors();
  };
  const keyProps = (index: number) => ({
    kind: type === 'multi' ? ('checkbox' as const) : ('radio' as const),
    checked: key.value.includes(index),
    onPress: () => key.onChange(toggleOption(type, key.value, index)),
  });

  return (
    <FormSheet
      form={form}
      title={question ? 'Edit question' : 'New question'}
      submitLabel="Done"
      onClose={isDirty ? () => setDiscarding(true) : onClose}
    >
      <Wrap>
        {QUESTION_TYPES.map(each => (
          <Chip
            key={each}
            label={QUESTION_LOOKS[each].name}
            selected={each === type}
            onPress={() => changeType(each)}
          />
        ))}
      </Wrap>
      <FormTextField control={control} name="text" label="Question" lines={2} />
      {type !== 'short' && (
        <Field
          label={type === 'multi' ? 'Options: tick every right one' : 'Options: mark the right one'}
          error={key.error}
        >
          <View className="gap-2">
            {options.map((option, index) =>
              type === 'truefalse' ? (
                <Choice key={index} label={option} {...keyProps(index)} />
              ) : (
                <View key={index} className="flex-row items-start gap-1">
                  <Choice
                    variant="mark"
                    label={`Option ${index + 1} is right`}
                    {...keyProps(index)}
                  />
                  <View className="flex-1">
                    <FormTextField
                      control={control}
                      name={`options.${index}`}
                      label={`Option ${index + 1}`}
                      placeholder={`Option ${index + 1}`}
                      hideLabel
                    />
                  </View>
                  <IconButton
                    icon="close"
                    variant="plain"
                    label={`Remove option ${index + 1}`}
                    disabled={options.length <= 2}
                    onPress={() => removeOption(index)}
                  />
                </View>
              ),
            )}
            {type !== 'truefalse' && options.length < MAX_OPTIONS && (
              <Button
                label="Add option"
                icon="plus"
                variant="soft"
                compact
                onPress={() => form.setValue('options', [...options, ''])}
              />
            )}
          </View>
        </Field>
      )}
      <FormTextField
        control={control}
        name="explanation"
        label="Explanation (optional)"
        lines={2}
        hint={
          type === 'short'
            ? 'What a right answer says. Markers see it, and learners with the correct answers.'
            : 'Learners see it with the correct answer.'
        }
      />
      <ConfirmSheet
        visible={discarding}
        danger
        title={question ? 'Discard these changes?' : 'Discard this question?'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setDiscarding(false)}
      />
    </FormSheet>
  );
}
