import { oversightRoutes, periodsInput, type Periods } from '@learning/core/contract/approvals';
import { instant } from '@learning/core/contract/fields';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveFile } from '../../device/files';
import { useApiForm } from '../../hooks/useApiForm';
import { useSetApprovalPeriodsMutation } from '../../services/ApprovalService';
import { routeUrl } from '../../services/client';
import { FormInstantField, FormNumberField } from '../FormFields';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { FormSheet } from './FormSheet';

interface Props {
  onClose: () => void;
}

export function PeriodsSheet({ periods, onClose }: Props & { periods: Periods }): ReactElement {
  const [setPeriods] = useSetApprovalPeriodsMutation();
  const form = useApiForm(periodsInput, {
    defaultValues: periods,
    onSubmit: async body => {
      await setPeriods({ body }).unwrap();
      showToast('Periods saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Reminders and escalation" form={form} submitLabel="Save" onClose={onClose}>
      <FormNumberField
        control={form.control}
        name="remindAfterDays"
        label="Remind the approver after"
        suffix="days"
      />
      <FormNumberField
        control={form.control}
        name="escalateAfterDays"
        label="Tell the admins after"
        suffix="days"
        hint="From then on any admin can decide the step. Both periods apply to open requests too."
      />
    </FormSheet>
  );
}

const exportPeriod = z.object({ from: instant.nullable(), to: instant.nullable() });

export function ExportLogSheet({ onClose }: Props): ReactElement {
  const form = useApiForm(exportPeriod, {
    defaultValues: { from: null, to: null },
    onSubmit: async ({ from, to }) => {
      const query = { from: from ?? undefined, to: to ?? undefined };
      const url = routeUrl(oversightRoutes.exportLog, { query });
      if (await saveFile({ url, name: 'decision-log.csv', type: 'text/csv' })) onClose();
    },
  });
  return (
    <FormSheet
      title="Export the decision log"
      form={form}
      submitLabel="Download CSV"
      onClose={onClose}
    >
      <Text>Every decision, delegation and reassignment. Leave the dates empty for all of it.</Text>
      <FormInstantField control={form.control} name="from" label="From" clearable />
      <FormInstantField control={form.control} name="to" label="Until" clearable />
    </FormSheet>
  );
}
