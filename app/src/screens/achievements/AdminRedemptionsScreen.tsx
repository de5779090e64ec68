import type { NamedRedemption, RedemptionStatus } from '@learning/core/contract/recognition';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Byline } from '../../components/community/Byline';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDates } from '../../hooks/useTime';
import {
  useCloseRedemptionMutation,
  useRedemptionsInfiniteQuery,
} from '../../services/RecognitionService';
import { countOf } from '../../services/wording';

const TABS = [
  { value: 'requested', label: 'Requested' },
  { value: 'fulfilled', label: 'Fulfilled' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

function RedemptionCard({ redemption }: { redemption: NamedRedemption }): ReactElement {
  const { id, person, rewardName, status, requestedAt, closedAt } = redemption;
  const dates = useDates();
  const [close] = useCloseRedemptionMutation();
  const [cancelling, setCancelling] = useState(false);
  const cost = countOf(redemption.costPoints, 'point');
  const closeAs = async (outcome: 'fulfilled' | 'cancelled'): Promise<void> => {
    await close({ params: { id }, body: { status: outcome } }).unwrap();
    showToast(`Redemption ${outcome}`);
  };
  return (
    <Card>
      <Byline person={person} at={requestedAt} />
      <Inset>
        <Text variant="strong">{rewardName}</Text>
        <Text variant="caption">
          {closedAt ? `${cost} · ${status} ${dates.date(closedAt)}` : cost}
        </Text>
      </Inset>
      {status === 'requested' && (
        <ButtonRow>
          <Button
            label="Cancel"
            icon="close-circle"
            variant="softDanger"
            onPress={() => setCancelling(true)}
          />
          <Button
            label="Fulfil"
            icon="check-circle"
            variant="success"
            onPress={() => closeAs('fulfilled')}
          />
        </ButtonRow>
      )}
      <ConfirmSheet
        visible={cancelling}
        title="Cancel this redemption?"
        message={`${person.name} gets ${cost} back, and ${rewardName} returns to stock.`}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep it"
        danger
        onConfirm={() => closeAs('cancelled')}
        onClose={() => setCancelling(false)}
      />
    </Card>
  );
}

export default function AdminRedemptionsScreen(): ReactElement {
  const [status, setStatus] = useState<RedemptionStatus>('requested');
  const query = useRedemptionsInfiniteQuery({ query: { status } });
  return (
    <Screen
      title="Redemptions"
      scroll={false}
      tabs={<Tabs tabs={TABS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="package-variant-closed"
            title={`Nothing ${status}`}
            hint="You are notified when someone redeems a reward."
          />
        }
        renderItem={redemption => <RedemptionCard redemption={redemption} />}
      />
    </Screen>
  );
}
