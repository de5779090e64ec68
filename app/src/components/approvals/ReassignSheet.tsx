import { oversightRoutes } from '@learning/core/contract/approvals';
import type { ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useReassignMutation } from '../../services/ApprovalService';
import { FormTextField } from '../FormFields';
import { showToast } from '../Toast';
import { FormPersonPicker } from './FormPersonPicker';
import { FormSheet } from './FormSheet';
import { RequestRecap, type RequestAtStep } from './RequestRecap';

interface Props {
  request: RequestAtStep;
  onClose: () => void;
}

export function ReassignSheet({ request, onClose }: Props): ReactElement {
  const [reassign] = useReassignMutation();
  const form = useApiForm(oversightRoutes.reassign.body, {
    defaultValues: { step: request.step, reason: '' },
    onSubmit: async body => {
      await reassign({ params: { id: request.id }, body }).unwrap();
      showToast('Reassigned');
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Reassign step ${request.step}`}
      form={form}
      submitLabel="Reassign"
      onClose={onClose}
    >
      <RequestRecap requests={[request]} />
      <FormPersonPicker control={form.control} name="approverId" label="New approver" />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="It is logged, and the learner sees it."
        lines={2}
      />
    </FormSheet>
  );
}
