import { badgeInput, type Badge } from '@learning/core/contract/recognition';
import { BADGE_RULES } from '@learning/core/rules/recognition';
import { useState, type ReactElement } from 'react';
import { BADGE_LOOKS, BadgeList } from '../../components/achievements/BadgeList';
import { FormPhotoField } from '../../components/community/FormPhotoField';
import { FormRadioField, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useCreateBadgeMutation, useUpdateBadgeMutation } from '../../services/RecognitionService';

const RULES = BADGE_RULES.map(value => ({ value, label: BADGE_LOOKS[value].goal }));

function BadgeSheet({ badge, onClose }: { badge?: Badge; onClose: () => void }): ReactElement {
  const [create] = useCreateBadgeMutation();
  const [update] = useUpdateBadgeMutation();
  const form = useApiForm(badgeInput, {
    defaultValues: { name: badge?.name ?? '', rule: badge?.rule },
    onSubmit: async body => {
      await (badge ? update({ params: { id: badge.id }, body }) : create({ body })).unwrap();
      showToast('Badge saved');
      onClose();
    },
  });
  const { control } = form;
  const [uploading, setUploading] = useState(false);
  return (
    <FormSheet
      form={form}
      title={badge ? 'Edit badge' : 'New badge'}
      submitLabel="Save"
      waiting={uploading}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormRadioField control={control} name="rule" label="Earned by" options={RULES} />
      <FormPhotoField
        control={control}
        name="iconId"
        label="Icon (optional)"
        onUploading={setUploading}
        savedUrl={badge?.iconUrl}
      />
    </FormSheet>
  );
}

export default function AdminBadgesScreen(): ReactElement {
  const [editing, setEditing] = useState<{ badge?: Badge }>();
  return (
    <Screen
      title="Badges"
      scroll={false}
      action={<IconButton icon="plus" label="New badge" onPress={() => setEditing({})} />}
    >
      <BadgeList rowOf={badge => ({ tone: 'pending', onPress: () => setEditing({ badge }) })} />
      {editing && <BadgeSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
