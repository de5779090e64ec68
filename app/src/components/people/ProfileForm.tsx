import { userChanges, type Account } from '@learning/core/contract/people';
import type { ReactElement } from 'react';
import { ZONE_OPTIONS, zoneName } from '../../config/timeZones';
import { useAccountForm } from '../../hooks/useAccountForm';
import { deviceTimeZone } from '../../services/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormError } from '../FormError';
import { FormPicker, FormSwitchField, FormTextField } from '../FormFields';
import { LeaveGuard } from '../LeaveGuard';

const schema = userChanges.pick({ name: true, timeZone: true, wantsMail: true });

export function ProfileForm({ account }: { account: Account }): ReactElement {
  const { name, timeZone, wantsMail } = account;
  const form = useAccountForm(account.id, schema, { name, timeZone, wantsMail });
  const { control } = form;
  const locked = account.imported && account.role !== 'admin';
  return (
    <Card title="Preferences" className="gap-4">
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        disabled={locked}
        hint={locked ? "From your company's records." : 'New certificates show it like this.'}
      />
      <FormPicker
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Sessions and due dates are shown in this zone."
        options={ZONE_OPTIONS}
        noneLabel={`This device's (${zoneName(deviceTimeZone())})`}
      />
      <FormSwitchField
        control={control}
        name="wantsMail"
        label="Email me too"
        hint="Where your company has set up email. Notifications in the app always arrive."
      />
      <FormError control={control} />
      <Button label="Save changes" busy={form.busy} onPress={form.submit} />
      <LeaveGuard form={form} />
    </Card>
  );
}
