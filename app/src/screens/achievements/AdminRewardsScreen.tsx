import { rewardInput, type Reward } from '@learning/core/contract/recognition';
import { useState, type ReactElement } from 'react';
import { rewardFacts } from '../../components/achievements/rewardFacts';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormNumberField, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import {
  useCreateRewardMutation,
  useRewardsInfiniteQuery,
  useUpdateRewardMutation,
} from '../../services/RecognitionService';

function RewardSheet({ reward, onClose }: { reward?: Reward; onClose: () => void }): ReactElement {
  const [create] = useCreateRewardMutation();
  const [update] = useUpdateRewardMutation();
  const form = useApiForm(rewardInput, {
    defaultValues: reward ?? { name: '' },
    onSubmit: async body => {
      // An untouched stock is left out, so that saving does not bring back items redeemed meanwhile.
      const changes = { ...body, stock: body.stock === reward?.stock ? undefined : body.stock };
      await (
        reward ? update({ params: { id: reward.id }, body: changes }) : create({ body })
      ).unwrap();
      showToast('Reward saved');
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={reward ? 'Edit reward' : 'New reward'}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormNumberField control={control} name="costPoints" label="Cost in points" />
      <FormNumberField control={control} name="stock" label="Stock" />
    </FormSheet>
  );
}

export default function AdminRewardsScreen(): ReactElement {
  const [editing, setEditing] = useState<{ reward?: Reward }>();
  const query = useRewardsInfiniteQuery();
  return (
    <Screen
      title="Rewards"
      scroll={false}
      action={<IconButton icon="plus" label="New reward" onPress={() => setEditing({})} />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="gift"
            title="No rewards yet"
            hint="Add something for people to spend their points on."
          />
        }
        renderItem={reward => (
          <Card className="py-3">
            <Row
              icon="gift"
              tone="accent"
              title={reward.name}
              subtitle={rewardFacts(reward)}
              onPress={() => setEditing({ reward })}
            />
          </Card>
        )}
      />
      {editing && <RewardSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
