import { useState, type ReactElement } from 'react';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { DecisionSheet, type Deciding } from '../../components/approvals/DecisionSheet';
import { LearnerBackground } from '../../components/approvals/LearnerBackground';
import { ReassignSheet } from '../../components/approvals/ReassignSheet';
import type { RequestAtStep } from '../../components/approvals/RequestRecap';
import { RequestSummary } from '../../components/approvals/RequestSummary';
import { WithdrawButton } from '../../components/approvals/WithdrawButton';
import { Button } from '../../components/Button';
import { RequestClashes } from '../../components/calendar/RequestClashes';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useSession';
import { useApprovalQuery } from '../../services/ApprovalService';
import { useRequestClashesQuery } from '../../services/CalendarService';
import { visibleData } from '../../types/query';

export default function ApprovalDetailScreen({ id }: { id: string }): ReactElement {
  const user = useUser();
  const query = useApprovalQuery({ params: { id } });
  // Started beside the request, so that the clashes do not wait for it.
  useRequestClashesQuery({ params: { id } });
  const [deciding, setDeciding] = useState<Deciding>();
  const [reassigning, setReassigning] = useState<RequestAtStep>();
  const loaded = visibleData(query);
  const open = loaded?.step ? { ...loaded, step: loaded.step } : undefined;

  return (
    <Screen
      title="Nomination"
      subtitle={open && `Step ${open.step} of ${open.steps.length}`}
      onRefresh={query.refetch}
      footer={
        open?.mayDecide && (
          <DecisionButtons
            subject={open.learner.name}
            onChoose={decision => setDeciding({ decision, requests: [open] })}
          />
        )
      }
    >
      <QueryView query={query}>
        {request => (
          <>
            <RequestSummary enrollment={request} />
            {request.userId !== user.id && <LearnerBackground request={request} />}
            {open && request.userId !== user.id && <RequestClashes enrollmentId={request.id} />}
            {open && user.role === 'admin' && (
              <Button
                label="Reassign"
                icon="account-arrow-right"
                variant="secondary"
                onPress={() => setReassigning(open)}
              />
            )}
            {request.mayWithdraw && <WithdrawButton enrollment={request} />}
          </>
        )}
      </QueryView>
      {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(undefined)} />}
      {reassigning && (
        <ReassignSheet request={reassigning} onClose={() => setReassigning(undefined)} />
      )}
    </Screen>
  );
}
