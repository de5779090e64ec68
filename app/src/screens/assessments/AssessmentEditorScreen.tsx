import {
  type AssessmentInput,
  assessmentInput,
  type assessmentRoutes,
  type QuestionInput,
} from '@learning/core/contract/assessments';
import type { ResponseOf } from '@learning/core/contract/route';
import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { AssessmentSettings } from '../../components/assessments/AssessmentSettings';
import { PreviewSheet } from '../../components/assessments/PreviewSheet';
import { QuestionListEditor } from '../../components/assessments/QuestionListEditor';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EditorGate } from '../../components/EditorGate';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/ScreenBody';
import { Tabs } from '../../components/Tabs';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { useAppNavigation } from '../../navigation/screens';
import { toApiError } from '../../services/apiError';
import {
  useAssessmentEditorQuery,
  useRemoveAssessmentMutation,
  useSaveAssessmentMutation,
} from '../../services/AssessmentService';
import { countOf } from '../../services/wording';

const TITLE = 'Assessment editor';
const NEW: AssessmentInput = {
  timeLimitMin: null,
  maxAttempts: 3,
  shuffle: false,
  shuffleOptions: false,
  showKeys: 'after_submit',
  dueAt: null,
  dueDays: null,
  questions: [],
  version: 0,
};

interface Props {
  courseId: string;
  editor: ResponseOf<typeof assessmentRoutes.editor>;
  onReload: () => void;
}

function Builder({ courseId, editor, onReload }: Props): ReactElement {
  const navigation = useAppNavigation();
  const params = { id: courseId };
  const [save] = useSaveAssessmentMutation();
  const [remove] = useRemoveAssessmentMutation();
  const [tab, setTab] = useState<'questions' | 'settings'>('questions');
  const [sheet, setSheet] = useState<'preview' | 'remove' | 'conflict'>();
  const close = (): void => setSheet(undefined);
  const leave = (news: string): void => {
    showToast(news);
    navigation.goBack();
  };

  const form = useApiForm(assessmentInput, {
    defaultValues: editor.assessment ?? NEW,
    onSubmit: async body => {
      try {
        await save({ params, body }).unwrap();
      } catch (error) {
        if (toApiError(error).code === 'edited_elsewhere') setSheet('conflict');
        throw error;
      }
      leave('Assessment saved');
    },
  });
  const questions = useBoundField(
    { control: form.control, name: 'questions' },
    [] as QuestionInput[],
  );

  // A fault on the other tab would stop the save unseen.
  const { errors, submitCount } = useFormState({ control: form.control });
  const faulty = Object.keys(errors).find(name => name !== 'root');
  useEffect(() => {
    if (faulty) setTab(faulty === 'questions' ? 'questions' : 'settings');
  }, [faulty, submitCount]);

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={editor.courseTitle}
      submitLabel="Save assessment"
      scroll={false}
      action={
        <IconButton
          icon="eye"
          label="Preview as a learner"
          disabled={questions.value.length === 0}
          onPress={() => setSheet('preview')}
        />
      }
      tabs={
        <Tabs
          value={tab}
          onChange={setTab}
          tabs={[
            { value: 'questions', label: `Questions (${questions.value.length})` },
            { value: 'settings', label: 'Settings' },
          ]}
        />
      }
    >
      {tab === 'questions' ? (
        <QuestionListEditor
          questions={questions.value}
          onChange={questions.onChange}
          error={questions.error}
          header={
            editor.attemptCount > 0 && (
              <Notice
                action={{
                  label: 'Open report',
                  onPress: () => navigation.navigate('AssessmentReport', { courseId }),
                }}
              >
                {`Edits leave the ${countOf(editor.attemptCount, 'attempt')} so far unchanged. To correct a key for them too, regrade from the report.`}
              </Notice>
            )
          }
        />
      ) : (
        <ScreenBody>
          <AssessmentSettings form={form} passMark={editor.passMark} />
          {editor.assessment && (
            <Button
              label="Remove assessment"
              icon="delete"
              variant="softDanger"
              onPress={() => setSheet('remove')}
            />
          )}
        </ScreenBody>
      )}
      {sheet === 'preview' && <PreviewSheet questions={questions.value} onClose={close} />}
      <ConfirmSheet
        visible={sheet === 'remove'}
        danger
        title="Remove the assessment?"
        message="Learners who have finished every module will complete the course and get its certificate. That cannot be undone."
        confirmLabel="Remove"
        onConfirm={async () => {
          await remove({ params }).unwrap();
          form.reset();
          leave('Assessment removed');
        }}
        onClose={close}
      />
      <ConfirmSheet
        visible={sheet === 'conflict'}
        danger
        title="Changed by someone else"
        message="Another admin saved this assessment while you were editing. Saving yours replaces their changes."
        confirmLabel="Save mine"
        cancelLabel="Keep editing"
        onConfirm={() => {
          form.setValue('version', undefined);
          form.submit();
        }}
        onClose={close}
      >
        <Button label="Discard mine and load theirs" variant="soft" onPress={onReload} />
      </ConfirmSheet>
    </FormScreen>
  );
}

export default function AssessmentEditorScreen({ courseId }: { courseId: string }): ReactElement {
  const query = useAssessmentEditorQuery({ params: { id: courseId } });
  const [loads, setLoads] = useState(0);
  return (
    <EditorGate key={loads} title={TITLE} query={query}>
      {editor => (
        <Builder courseId={courseId} editor={editor} onReload={() => setLoads(loads + 1)} />
      )}
    </EditorGate>
  );
}
