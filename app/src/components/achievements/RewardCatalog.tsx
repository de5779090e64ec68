import type { Reward } from '@learning/core/contract/recognition';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useRedeemMutation, useRewardsInfiniteQuery } from '../../services/RecognitionService';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Row } from '../Row';
import { showToast } from '../Toast';
import { Balance } from './Balance';
import { rewardFacts } from './rewardFacts';

export function RewardCatalog(): ReactElement {
  const query = useRewardsInfiniteQuery();
  const [redeem] = useRedeemMutation();
  const [chosen, setChosen] = useState<Reward>();
  // A key lasts until its purchase is confirmed, so trying again after a lost reply buys nothing more.
  const keys = useRef<Record<string, string>>({});

  const buy = async ({ id, name }: Reward): Promise<void> => {
    const key = (keys.current[id] ??= randomUUID());
    await redeem({ params: { id }, headers: { 'Idempotency-Key': key } }).unwrap();
    delete keys.current[id];
    showToast(`Requested: ${name}`);
  };

  return (
    <>
      <PagedList
        query={query}
        header={<Balance points={query.currentData?.pages[0]?.balance} />}
        empty={
          <EmptyState
            icon="gift"
            title="No rewards yet"
            hint="Your points keep until the training team adds some."
          />
        }
        renderItem={reward => (
          <Card className="py-3">
            <Row
              icon="gift"
              tone={reward.stock > 0 ? 'accent' : 'neutral'}
              title={reward.name}
              subtitle={rewardFacts(reward)}
              actions={
                <Button
                  label="Redeem"
                  accessibilityLabel={`Redeem ${reward.name}`}
                  variant="soft"
                  compact
                  disabled={reward.stock === 0}
                  onPress={() => setChosen(reward)}
                />
              }
            />
          </Card>
        )}
      />
      {chosen && (
        <ConfirmSheet
          visible
          title={`Redeem ${chosen.name}?`}
          message={`It costs ${countOf(chosen.costPoints, 'point')}. Your place on the leaderboard stays the same.`}
          confirmLabel="Redeem"
          onConfirm={() => buy(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
