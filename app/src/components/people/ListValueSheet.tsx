import { listRoutes, type ListKind, type ListUsage } from '@learning/core/contract/lists';
import { listKey } from '@learning/core/rules/people';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../hooks/useApiForm';
import {
  useAddListValueMutation,
  useRemoveListValueMutation,
  useRenameListValueMutation,
} from '../../services/PeopleAdminService';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { FormError } from '../FormError';
import { FormTextField } from '../FormFields';
import { Notice } from '../Notice';
import { Picker } from '../Picker';
import { Sheet } from '../Sheet';
import { showToast } from '../Toast';
import { peopleCount } from './wording';

export type ListItem = ListUsage['items'][number];

export const usageLine = ({ people, courses }: ListItem): string =>
  [people > 0 && peopleCount(people), courses > 0 && countOf(courses, 'course')]
    .filter(Boolean)
    .join(' and ');

interface Props {
  kind: ListKind;
  /** What one value is called, such as "department". */
  noun: string;
  /** Left out to add a value. */
  item?: ListItem;
  names: string[];
  onClose: () => void;
}

export function ListValueSheet({ kind, noun, item, names, onClose }: Props): ReactElement {
  const [add] = useAddListValueMutation();
  const [rename] = useRenameListValueMutation();
  const [remove] = useRemoveListValueMutation();
  const params = { kind };
  const others = names.filter(name => name !== item?.name);
  const finish = (message: string): void => {
    showToast(message);
    onClose();
  };

  const form = useApiForm(listRoutes.add.body, {
    defaultValues: { name: item?.name ?? '' },
    onSubmit: async ({ name }) => {
      await (
        item
          ? rename({ params, body: { from: item.name, to: name, merge: !!target } })
          : add({ params, body: { name } })
      ).unwrap();
      finish(target ? `Merged into ${target}` : `Saved ${name}`);
    },
  });
  const { control } = form;
  const typed = listKey(useWatch({ control, name: 'name' }));
  const target: string | undefined = item && others.find(name => listKey(name) === typed);
  const usage = item && usageLine(item);

  return (
    <Sheet
      visible
      title={item ? `Edit ${item.name}` : `New ${noun}`}
      onClose={onClose}
      footer={
        <Button
          label={target ? 'Merge' : item ? 'Rename' : 'Add'}
          variant={target ? 'danger' : 'primary'}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={usage && !target ? `A new name reaches its ${usage}.` : undefined}
        onSubmitEditing={form.submit}
      />
      {item && others.length > 0 && (
        <Picker
          label="Or merge into"
          options={others}
          value={target ?? null}
          onChange={name => form.setValue('name', name ?? item.name)}
        />
      )}
      {item && target && (
        <Notice tone="warning">
          {`${item.name} leaves the list${usage ? `, and ${target} takes its ${usage}` : ''}. This can't be undone.`}
        </Notice>
      )}
      {item && !usage && (
        <Button
          variant="softDanger"
          label="Remove from the list"
          onPress={async () => {
            await remove({ params, query: { name: item.name } }).unwrap();
            finish(`Removed ${item.name}`);
          }}
        />
      )}
      <FormError control={control} />
    </Sheet>
  );
}
