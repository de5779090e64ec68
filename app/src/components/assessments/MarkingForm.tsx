import type { Attempt, AttemptQuestion } from '@learning/core/contract/attempts';
import { markingRoutes, MAX_COMMENT_LENGTH } from '@learning/core/contract/marking';
import type { ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../navigation/screens';
import { useMarkAttemptMutation } from '../../services/AssessmentService';
import { Card } from '../Card';
import { FormRadioField, FormTextField } from '../FormFields';
import { FormScreen } from '../FormScreen';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { AnswerInset } from './AnswerInset';
import { AnswerList } from './AnswerList';
import { ScoreCard } from './ScoreCard';

const MARKS = [
  { value: true, label: 'Right' },
  { value: false, label: 'Wrong' },
];

interface Props {
  attempt: Attempt;
  unmarked: AttemptQuestion[];
  title: string;
}

export function MarkingForm({ attempt, unmarked, title }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [mark] = useMarkAttemptMutation();
  const form = useApiForm(markingRoutes.mark.body, {
    defaultValues: { marks: Object.fromEntries(unmarked.map(({ id }) => [id, { comment: '' }])) },
    onSubmit: async body => {
      const { score, passed } = await mark({ params: { id: attempt.id }, body }).unwrap();
      showToast(`Marked: ${score}%, ${passed ? 'passed' : 'not passed'}`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={attempt.courseTitle}
      submitLabel="Save marks"
      scroll={false}
    >
      <AnswerList
        attempt={attempt}
        header={
          <>
            <ScoreCard attempt={attempt} />
            {unmarked.map(({ id, text, explanation }) => (
              <Card key={id}>
                <Text variant="heading">{text}</Text>
                <AnswerInset label="Their answer" answer={attempt.answers[id]} />
                {!!explanation && (
                  <AnswerInset label="The author's guide" answer={explanation} tone="success" />
                )}
                <FormRadioField
                  control={form.control}
                  name={`marks.${id}.correct`}
                  label="Mark"
                  options={MARKS}
                  inline
                />
                <FormTextField
                  control={form.control}
                  name={`marks.${id}.comment`}
                  label="Comment (optional)"
                  lines={2}
                  limit={MAX_COMMENT_LENGTH}
                />
              </Card>
            ))}
          </>
        }
      />
    </FormScreen>
  );
}
