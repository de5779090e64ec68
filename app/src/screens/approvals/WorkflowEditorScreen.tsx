import type { Step } from '@learning/core/contract/requestViews';
import { workflowInput, type Workflow } from '@learning/core/contract/workflows';
import { MAX_STEPS, stepsInForce } from '@learning/core/rules/approval';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { CopyStepsSheet } from '../../components/approvals/CopyStepsSheet';
import { StepEditor } from '../../components/approvals/StepEditor';
import { counted } from '../../components/approvals/wording';
import { WorkflowPreview } from '../../components/approvals/WorkflowPreview';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { FormRadioField } from '../../components/FormFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useFreshOnce } from '../../hooks/useFreshOnce';
import { useSaveWorkflowMutation, useWorkflowQuery } from '../../services/ApprovalService';
import { useUpdateCourseMutation } from '../../services/AuthoringService';

const TITLE = 'Approval steps';

/** Without their order, which their place in the list gives. */
const editable = (steps: Step[]) =>
  stepsInForce(true, steps).map(({ approverType, approverId }) => ({ approverType, approverId }));

const valuesOf = ({ steps, version }: Workflow) => ({
  steps: editable(steps),
  version,
  restartOpen: false,
});

function Editor({ workflow }: { workflow: Workflow }): ReactElement {
  const { courseTitle, requiresApproval, openRequests } = workflow;
  const params = { id: workflow.courseId };
  const [saveWorkflow] = useSaveWorkflowMutation();
  const [updateCourse] = useUpdateCourseMutation();
  const [copying, setCopying] = useState(false);
  const [known, setKnown] = useState(workflow.steps);
  const form = useApiForm(workflowInput, {
    defaultValues: valuesOf(workflow),
    onSubmit: async body => {
      const saved = await saveWorkflow({ params, body }).unwrap();
      setKnown(saved.steps);
      form.reset(valuesOf(saved));
      showToast('Approval steps saved');
    },
  });
  const { control } = form;
  const { fields, append, move, remove, replace } = useFieldArray({ control, name: 'steps' });
  const steps = useWatch({ control, name: 'steps' });

  return (
    <Screen
      title={TITLE}
      subtitle={courseTitle}
      footer={
        <>
          <FormError control={control} />
          <Button label="Save steps" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {!requiresApproval && (
        <Notice
          tone="warning"
          action={{
            label: 'Turn on',
            onPress: () => updateCourse({ params, body: { requiresApproval: true } }).unwrap(),
          }}
        >
          Approval is off for this course, so these steps are not used.
        </Notice>
      )}
      <Card title="Steps" subtitle={`A nomination passes them in order. Up to ${MAX_STEPS}.`}>
        {fields.map((field, index) => (
          <StepEditor
            key={field.id}
            {...{ control, index, known }}
            count={fields.length}
            onMove={to => move(index, to)}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length === 0 && <Notice>With no steps, the learner’s manager approves.</Notice>}
        <ButtonRow>
          <Button
            label="Add step"
            icon="plus"
            variant="soft"
            disabled={fields.length >= MAX_STEPS}
            onPress={() => append({ approverType: 'admin' })}
          />
          <Button
            label="Copy from…"
            icon="content-copy"
            variant="secondary"
            onPress={() => setCopying(true)}
          />
        </ButtonRow>
      </Card>
      {openRequests > 0 && (
        <Card title={counted(openRequests, 'open request')}>
          <FormRadioField
            control={control}
            name="restartOpen"
            label="When you save"
            options={[
              {
                value: false,
                label: 'Keep their old steps',
                description: 'Only new nominations use these.',
              },
              requiresApproval
                ? {
                    value: true,
                    label: 'Restart them',
                    description: 'They go back to step 1, and earlier approvals no longer count.',
                  }
                : {
                    value: true,
                    label: 'Enrol them now',
                    description: 'Your own request keeps its steps.',
                  },
            ]}
          />
        </Card>
      )}
      <WorkflowPreview steps={steps} />
      {copying && (
        <CopyStepsSheet
          onClose={() => setCopying(false)}
          onCopy={source => {
            setKnown(source.steps);
            replace(editable(source.steps));
            showToast(`Copied from ${source.courseTitle}`, 'info');
          }}
        />
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

export default function WorkflowEditorScreen({ courseId }: { courseId: string }): ReactElement {
  const query = useFreshOnce(useWorkflowQuery({ params: { id: courseId } }));
  return query.currentData ? (
    <Editor workflow={query.currentData} />
  ) : (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
