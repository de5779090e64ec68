import { ROLES, userChanges, type Account, type Role } from '@learning/core/contract/people';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PersonCourses } from '../../components/approvals/PersonCourses';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPicker, FormRadioField, FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { AccessCard } from '../../components/people/AccessCard';
import { ListPicker } from '../../components/people/ListPicker';
import { PersonHeading } from '../../components/people/PersonHeading';
import { peopleCount, ROLE_LABELS } from '../../components/people/wording';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAccountForm } from '../../hooks/useAccountForm';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useAppNavigation } from '../../navigation/screens';
import { useAccountQuery } from '../../services/PeopleService';

const TITLE = 'Edit person';

const ROLE_HINTS: Record<Role, string> = {
  learner: 'Takes courses.',
  manager: "Also decides their team's nominations and sees its reports.",
  admin: 'Also runs courses, sessions and people, and sees every report.',
};
const ROLE_OPTIONS = ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_HINTS[role],
}));

function Editor({ account }: { account: Account }): ReactElement {
  const { id, name, email, managerId, role, manager, reportCount } = account;
  const navigation = useAppNavigation();
  const form = useAccountForm(id, userChanges, {
    name,
    email,
    managerId,
    role,
    // An import may have left these blank, which must not stop other changes.
    department: account.department || undefined,
    jobRole: account.jobRole || undefined,
  });
  const { control } = form;
  const managers = usePeopleOptions({ among: 'managers', known: [manager] });
  const chosen = useWatch({ control });

  return (
    <FormScreen
      form={form}
      submitLabel="Save changes"
      title={TITLE}
      subtitle={name}
      action={
        <Button
          variant="soft"
          compact
          label="Progress"
          onPress={() => navigation.push('Reports', { userId: id })}
        />
      }
    >
      <Card>
        <PersonHeading account={account} />
      </Card>
      <Card title="Details" className="gap-4">
        <FormTextField control={control} name="name" label="Full name" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="email"
          label="Work email"
          inputMode="email"
          autoCapitalize="none"
          hint={account.linked ? 'It follows their company account at each sign-in.' : undefined}
        />
        <ListPicker control={control} name="department" kind="departments" label="Department" />
        <ListPicker control={control} name="jobRole" kind="jobRoles" label="Job role" />
        <FormPicker
          {...managers}
          control={control}
          name="managerId"
          label="Manager"
          noneLabel="No manager"
        />
        {manager && !manager.active && chosen.managerId === manager.id && (
          <Notice tone="warning">
            {manager.name} has left or is no longer a manager. Choose another.
          </Notice>
        )}
      </Card>
      <Card>
        <FormRadioField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
        {chosen.role === 'learner' && reportCount > 0 && (
          <Notice tone="warning">{peopleCount(reportCount)} will need a new manager.</Notice>
        )}
      </Card>
      <PersonCourses userId={id} />
      <AccessCard account={account} />
    </FormScreen>
  );
}

export default function AdminPersonScreen({ id }: { id: string }): ReactElement {
  const query = useAccountQuery({ params: { id } });
  return query.currentData ? (
    <Editor key={id} account={query.currentData} />
  ) : (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
