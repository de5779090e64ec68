import type { Decided, Waiting } from '@learning/core/contract/approvals';
import type { ReactElement } from 'react';
import type { Selection } from '../../hooks/useSelection';
import { useDates } from '../../hooks/useTime';
import { Choice } from '../Choice';
import { Fact } from '../Fact';
import { Inset } from '../Inset';
import { Text } from '../Text';
import { DecisionButtons } from './DecisionButtons';
import type { Deciding } from './DecisionSheet';
import { RequestCard } from './RequestCard';
import { logTitle, REQUEST_PILLS } from './wording';

interface WaitingProps {
  request: Waiting;
  /** Given while several are being chosen. */
  selection?: Selection<Waiting>;
  onDecide: (deciding: Deciding) => void;
}

export function WaitingCard({ request, selection, onDecide }: WaitingProps): ReactElement {
  const subject = `${request.learner.name} for ${request.course.title}`;
  return (
    <RequestCard request={request} mine>
      {request.onBehalfOf && (
        <Fact icon="account-switch">You decide this for {request.onBehalfOf.name}</Fact>
      )}
      {selection ? (
        <Choice
          kind="checkbox"
          label={`Select ${request.learner.name}`}
          checked={selection.has(request)}
          onPress={() => selection.toggle(request)}
          className="min-h-12 py-2"
        />
      ) : (
        <DecisionButtons
          subject={subject}
          onChoose={decision => onDecide({ decision, requests: [request] })}
        />
      )}
    </RequestCard>
  );
}

export function DecidedCard({ request }: { request: Decided }): ReactElement {
  const { decision } = request;
  const dates = useDates();
  const approved = decision.action === 'approved';
  return (
    <RequestCard
      request={request}
      pill={approved ? { ...REQUEST_PILLS.completed, label: 'Approved' } : REQUEST_PILLS.rejected}
    >
      <Inset tone={approved ? 'success' : 'danger'} className="gap-0.5">
        <Text variant="label" tone={approved ? 'success' : 'danger'}>
          {logTitle(decision)}
        </Text>
        <Text variant="caption">
          Step {decision.step} · {dates.dayAndTime(decision.at)}
        </Text>
        {!!decision.comment && <Text>{decision.comment}</Text>}
      </Inset>
    </RequestCard>
  );
}
