import type { Delegation } from '@learning/core/contract/delegations';
import { useState, type ReactElement } from 'react';
import { DelegateSheet } from '../../components/approvals/DelegateSheet';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import {
  useDelegationsInfiniteQuery,
  useEndDelegationMutation,
} from '../../services/ApprovalService';

function DelegationCard({
  delegation,
  onEnd,
}: {
  delegation: Delegation;
  onEnd: () => void;
}): ReactElement {
  const { approver, delegate, startsOn, endsOn, reason, begun } = delegation;
  const user = useUser();
  const dates = useDates();
  const label = begun ? 'End now' : 'Cancel delegation';
  return (
    <Card>
      <Row
        leading={<Avatar name={delegate.name} />}
        title={`${delegate.id === user.id ? 'You decide' : `${delegate.name} decides`} for ${approver.id === user.id ? 'you' : approver.name}`}
        subtitle={`${dates.day(startsOn)} to ${dates.day(endsOn)}`}
        trailing={begun ? <Pill label="Now" tone="success" /> : <Pill label="Coming" tone="info" />}
      />
      {!!reason && <Fact icon="message-text">{reason}</Fact>}
      {!delegate.active && (
        <Notice tone="warning">
          {delegate.name}’s account is deactivated. End this and choose someone else.
        </Notice>
      )}
      {(approver.id === user.id || user.role === 'admin') && (
        <Button
          compact
          variant="softDanger"
          label={label}
          accessibilityLabel={`${label}: ${approver.name}`}
          onPress={onEnd}
        />
      )}
    </Card>
  );
}

export default function DelegationsScreen(): ReactElement {
  const query = useDelegationsInfiniteQuery();
  const [endDelegation] = useEndDelegationMutation();
  const [adding, setAdding] = useState(false);
  const [ending, setEnding] = useState<Delegation>();
  return (
    <Screen
      title="Delegation"
      subtitle="Who decides while someone is away"
      scroll={false}
      footer={
        <Button label="Delegate approvals" icon="account-switch" onPress={() => setAdding(true)} />
      }
    >
      <PagedList
        query={query}
        renderItem={delegation => (
          <DelegationCard delegation={delegation} onEnd={() => setEnding(delegation)} />
        )}
        empty={
          <EmptyState
            icon="beach"
            title="Going away?"
            hint="Choose a colleague to decide your approvals on the days you’re gone. You can still decide them yourself."
          />
        }
      />
      {adding && <DelegateSheet onClose={() => setAdding(false)} />}
      {ending && (
        <ConfirmSheet
          visible
          danger
          title="End this delegation?"
          message={`${ending.delegate.name} will no longer decide for ${ending.approver.name}. Decisions already made stand.`}
          confirmLabel="End delegation"
          cancelLabel="Keep it"
          onConfirm={() => endDelegation({ params: { id: ending.id } }).unwrap()}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Screen>
  );
}
