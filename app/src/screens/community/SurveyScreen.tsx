import { SURVEY_LIMITS, type Survey, type SurveyQuestion } from '@learning/core/contract/surveys';
import { POINTS } from '@learning/core/rules/points';
import { answerProblems, isSurveyOpen, type SurveyAnswers } from '@learning/core/rules/surveys';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { useDates, useNow } from '../../hooks/useTime';
import { useAnswerSurveyMutation, useSurveyQuery } from '../../services/CommunityService';
import { visibleData } from '../../types/query';

type Values = { answers: SurveyAnswers };

const schemaOf = ({ questions }: Survey) =>
  z.custom<Values>().superRefine(({ answers }, context) => {
    for (const [id, message] of Object.entries(answerProblems(questions, answers))) {
      context.addIssue({ code: 'custom', path: ['answers', id], message });
    }
  });

function Choices({
  question,
  control,
}: {
  question: SurveyQuestion;
  control: Control<Values>;
}): ReactElement {
  const { value, onChange, error } = useBoundField(
    { control, name: `answers.${question.id}` },
    [] as number[],
  );
  const several = question.type === 'multi';
  const toggled = (index: number): number[] =>
    value.includes(index) ? value.filter(other => other !== index) : [...value, index];
  return (
    <Field label={several ? 'Choose all that apply' : 'Choose one'} error={error}>
      {question.options.map((option, index) => (
        <Choice
          key={index}
          kind={several ? 'checkbox' : 'radio'}
          label={option}
          checked={value.includes(index)}
          onPress={() => onChange(several ? toggled(index) : [index])}
        />
      ))}
    </Field>
  );
}

function SurveyForm({ survey }: { survey: Survey }): ReactElement {
  const [answer] = useAnswerSurveyMutation();
  const closes = useDates().dayAndTime(survey.closesAt);
  const form = useApiForm(schemaOf(survey), {
    defaultValues: { answers: {} },
    onSubmit: async body => {
      await answer({ params: { id: survey.id }, body }).unwrap();
      showToast(`+${POINTS.survey_response} points`);
    },
  });
  return (
    <FormScreen form={form} title="Survey" submitLabel="Send answers">
      <Card title={survey.title} subtitle={`Closes · ${closes}`}>
        <Notice>
          Your answers are named: training admins see who said what. You can answer once.
        </Notice>
      </Card>
      {survey.questions.map((question, index) => (
        <Card key={question.id} title={`${index + 1}. ${question.text}`}>
          {question.type === 'short' ? (
            <FormTextField
              control={form.control}
              name={`answers.${question.id}`}
              label="Your answer (optional)"
              lines={3}
              limit={SURVEY_LIMITS.answer}
            />
          ) : (
            <Choices question={question} control={form.control} />
          )}
        </Card>
      ))}
    </FormScreen>
  );
}

export default function SurveyScreen({ id }: { id: string }): ReactElement {
  const query = useSurveyQuery({ params: { id } });
  const now = useNow();
  const survey = visibleData(query);
  if (survey && !survey.answered && isSurveyOpen(survey, now)) {
    return (
      <SurveyForm key={survey.questions.map(question => question.id).join()} survey={survey} />
    );
  }
  return (
    <Screen title="Survey">
      <QueryView query={query}>
        {({ answered, title }) => (
          <EmptyState
            icon={answered ? 'check-circle' : 'lock-clock'}
            title={answered ? 'Thank you for answering' : 'This survey has closed'}
            hint={title}
          />
        )}
      </QueryView>
    </Screen>
  );
}
