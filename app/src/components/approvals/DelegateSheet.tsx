import { delegationInput } from '@learning/core/contract/delegations';
import type { ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useCompany, useUser } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import { useDelegateMutation } from '../../services/ApprovalService';
import { now } from '../../services/clock';
import { FormDateField, FormTextField } from '../FormFields';
import { showToast } from '../Toast';
import { FormPersonPicker } from './FormPersonPicker';
import { FormSheet } from './FormSheet';

export function DelegateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const user = useUser();
  const today = useDates(useCompany()?.timeZone).dayKey(now());
  const [delegate] = useDelegateMutation();
  const form = useApiForm(delegationInput, {
    defaultValues: { approverId: user.id, startsOn: today, endsOn: '', reason: '' },
    onSubmit: async body => {
      const saved = await delegate({ body }).unwrap();
      showToast(`Delegated to ${saved.delegate.name}`);
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet title="Delegate approvals" form={form} submitLabel="Delegate" onClose={onClose}>
      {user.role === 'admin' && (
        <FormPersonPicker control={control} name="approverId" label="Who is away" known={[user]} />
      )}
      <FormPersonPicker control={control} name="delegateId" label="Who decides meanwhile" />
      <FormDateField control={control} name="startsOn" mode="date" label="First day" min={today} />
      <FormDateField control={control} name="endsOn" mode="date" label="Last day" min={today} />
      <FormTextField control={control} name="reason" label="Reason (optional)" />
    </FormSheet>
  );
}
