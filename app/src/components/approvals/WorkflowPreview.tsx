import { useState, type ReactElement } from 'react';
import { useWorkflowPreviewQuery } from '../../services/ApprovalService';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { PersonPicker } from '../people/PersonPicker';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import type { WorkflowValues } from './StepEditor';
import { PlannedSteps } from './Timeline';

function Approvers({
  userId,
  steps,
}: { userId: string } & Pick<WorkflowValues, 'steps'>): ReactElement {
  const query = useWorkflowPreviewQuery({ body: { userId, steps } });
  return (
    <QueryView query={query} skeleton={<Skeleton count={1} height={56} />}>
      {plan => <PlannedSteps steps={plan.steps} />}
    </QueryView>
  );
}

/** Tries the steps as they stand in the editor, saved or not. */
export function WorkflowPreview({ steps }: Pick<WorkflowValues, 'steps'>): ReactElement {
  const [userId, setUserId] = useState<string | null>(null);
  const unfinished = steps.some(step => step.approverType === 'person' && !step.approverId);
  return (
    <Card title="Try it" subtitle="See exactly who would approve for someone today.">
      <PersonPicker label="Employee" value={userId} onChange={setUserId} />
      {!!userId &&
        (unfinished ? (
          <Notice>Choose a person for each named step first.</Notice>
        ) : (
          <Approvers userId={userId} steps={steps} />
        ))}
    </Card>
  );
}
