import { SURVEY_LIMITS, surveyInput, type Survey } from '@learning/core/contract/surveys';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  BLANK_OPTIONS,
  SurveyQuestionEditor,
} from '../../components/community/SurveyQuestionEditor';
import { EditorGate } from '../../components/EditorGate';
import { FormInstantField, FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../navigation/screens';
import {
  useCreateSurveyMutation,
  useSurveyQuery,
  useUpdateSurveyMutation,
} from '../../services/CommunityService';

const BLANK_QUESTION = { type: 'single' as const, text: '', options: BLANK_OPTIONS };

function SurveyForm({ survey }: { survey?: Survey }): ReactElement {
  const navigation = useAppNavigation();
  const [create] = useCreateSurveyMutation();
  const [update] = useUpdateSurveyMutation();
  const form = useApiForm(surveyInput, {
    defaultValues: {
      title: survey?.title ?? '',
      closesAt: survey?.closesAt,
      questions: survey?.questions.map(({ type, text, options }) => ({
        type,
        text,
        options: type === 'short' ? BLANK_OPTIONS : options,
      })) ?? [BLANK_QUESTION],
    },
    onSubmit: async body => {
      await (survey ? update({ params: { id: survey.id }, body }) : create({ body })).unwrap();
      showToast('Survey saved');
      navigation.popTo('AdminSurveys');
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'questions' });

  return (
    <FormScreen form={form} title={survey ? 'Edit survey' : 'New survey'} submitLabel="Save">
      <Card title="Basics" className="gap-4">
        <FormTextField control={form.control} name="title" label="Title" />
        <FormInstantField control={form.control} name="closesAt" label="Closes" />
      </Card>
      {survey?.responseCount ? (
        <Notice>People have answered, so the questions can no longer change.</Notice>
      ) : (
        <>
          {fields.map((field, index) => (
            <SurveyQuestionEditor
              key={field.id}
              form={form}
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          {fields.length < SURVEY_LIMITS.questions && (
            <Button
              label="Add question"
              icon="plus"
              variant="secondary"
              onPress={() => append(BLANK_QUESTION)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}

export default function SurveyEditorScreen({ id }: { id?: string }): ReactElement {
  const query = useSurveyQuery({ params: { id: id ?? '' } }, { skip: !id });
  return id ? (
    <EditorGate title="Edit survey" query={query}>
      {survey => <SurveyForm survey={survey} />}
    </EditorGate>
  ) : (
    <SurveyForm />
  );
}
