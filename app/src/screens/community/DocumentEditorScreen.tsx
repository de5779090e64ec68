import { documentInput, type SharedDocDetail } from '@learning/core/contract/documents';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EditorGate } from '../../components/EditorGate';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { PeoplePicker } from '../../components/people/PersonPicker';
import { RadioField } from '../../components/RadioField';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { useAppNavigation } from '../../navigation/screens';
import {
  useHideDocumentMutation,
  useSharedDocumentQuery,
  useUpdateDocumentMutation,
} from '../../services/CommunityService';

const AUDIENCES = [
  { value: 'all', label: 'Everyone' },
  { value: 'peers', label: 'Chosen people' },
];

function DocumentForm({ doc }: { doc: SharedDocDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [update] = useUpdateDocumentMutation();
  const [hide] = useHideDocumentMutation();
  const [deleting, setDeleting] = useState(false);
  const params = { id: doc.id };
  // The ending is not for editing: without it, a saved copy would not open.
  const ending = /(?!^)\.\w{1,8}$/.exec(doc.name)?.[0] ?? '';
  const finish = (message: string): void => {
    showToast(message);
    navigation.popTo('Community', { tab: 'documents' });
  };
  const form = useApiForm(documentInput, {
    defaultValues: {
      name: doc.name.slice(0, doc.name.length - ending.length),
      sharedWith: doc.sharedWith,
    },
    onSubmit: async body => {
      await update({ params, body: { ...body, name: body.name + ending } }).unwrap();
      finish('Document saved');
    },
  });
  const { value, onChange, error } = useBoundField(
    { control: form.control, name: 'sharedWith' },
    doc.sharedWith,
  );
  const remove = async (): Promise<void> => {
    await hide({ params }).unwrap();
    finish('Document deleted');
  };

  return (
    <FormScreen form={form} title="Share document" submitLabel="Save">
      <Card className="gap-4">
        <FormTextField control={form.control} name="name" label="Name" suffix={ending} />
        <RadioField
          label="Share with"
          options={AUDIENCES}
          value={value === 'all' ? 'all' : 'peers'}
          onChange={audience =>
            onChange(audience === 'all' ? 'all' : doc.peers.map(peer => peer.id))
          }
        />
        {value !== 'all' && (
          <PeoplePicker
            label="People"
            placeholder="Choose people"
            hint={value.length === 0 ? 'With nobody chosen, only you can open it.' : undefined}
            known={doc.peers}
            {...{ value, onChange, error }}
          />
        )}
      </Card>
      <Button
        label="Delete document"
        icon="delete"
        variant="softDanger"
        onPress={() => setDeleting(true)}
      />
      <ConfirmSheet
        visible={deleting}
        title="Delete this document?"
        message="Nobody will be able to open it any more."
        confirmLabel="Delete"
        danger
        onConfirm={remove}
        onClose={() => setDeleting(false)}
      />
    </FormScreen>
  );
}

export default function DocumentEditorScreen({ id }: { id: string }): ReactElement {
  return (
    <EditorGate title="Share document" query={useSharedDocumentQuery({ params: { id } })}>
      {doc => <DocumentForm doc={doc} />}
    </EditorGate>
  );
}
