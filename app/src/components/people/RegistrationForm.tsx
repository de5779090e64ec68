import { registrationInput, type RegistrationForm as Known } from '@learning/core/contract/people';
import { personView } from '@learning/core/contract/views';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useApiForm } from '../../hooks/useApiForm';
import { useDraft } from '../../hooks/useDraft';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useAppDispatch } from '../../hooks/useStore';
import { itemsOf } from '../../services/endpoints';
import { useRegisterMutation } from '../../services/PeopleService';
import { saveUser } from '../../store/session';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { FormError } from '../FormError';
import { FormTextField } from '../FormFields';
import { Notice } from '../Notice';
import { Picker } from '../Picker';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { ListPicker } from './ListPicker';

const NOT_LISTED = "My manager isn't listed";

// Unlike the API, the form wants an answer. It holds the whole person so that a draft can name them.
const schema = registrationInput.extend({
  managerId: z.string(`Choose your manager, or “${NOT_LISTED}”.`).nullable(),
  manager: personView.nullish(),
});

interface Props {
  title: string;
  known: Known;
  children: ReactNode;
}

export function RegistrationForm({ title, known, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  const { email, name, department, jobRole, locked } = known;
  const form = useApiForm(schema, {
    defaultValues: {
      name,
      department,
      jobRole,
      managerId: known.manager?.id,
      manager: known.manager,
    },
    onSubmit: async body => {
      const user = await register({ body: registrationInput.parse(body) }).unwrap();
      draft.clear();
      await dispatch(saveUser(user));
    },
  });
  const { control } = form;
  // An import that arrives in the meantime locks fields, which an older draft must not overwrite.
  const draft = useDraft(`registration/${locked.join()}`, form);
  const manager = useController({ control, name: 'manager' }).field;
  const { field: managerId, fieldState } = useController({ control, name: 'managerId' });
  const managers = usePeopleOptions({ among: 'managers', known: [manager.value] });
  const notListed = managerId.value === null;

  const chooseManager = (id: string | null): void => {
    const offered = itemsOf(managers.remote?.query.currentData);
    manager.onChange(offered.find(person => person.id === id) ?? null);
    managerId.onChange(id);
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError control={control} />
          <Button label="Finish registration" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card className="py-3">
        <Row
          icon="shield-check"
          tone="success"
          title="Signed in with your work account"
          subtitle={email}
        />
      </Card>
      <Card
        title="About you"
        subtitle="We use this to show courses that fit your job."
        className="gap-4"
      >
        <FormTextField
          control={control}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          disabled={locked.includes('name')}
        />
        <ListPicker
          control={control}
          name="department"
          kind="departments"
          label="Department"
          disabled={locked.includes('department')}
        />
        <ListPicker
          control={control}
          name="jobRole"
          kind="jobRoles"
          label="Job role"
          disabled={locked.includes('jobRole')}
        />
        <Picker
          {...managers}
          ref={managerId.ref}
          label="Manager"
          placeholder={notListed ? undefined : 'Choose'}
          noneLabel={NOT_LISTED}
          value={managerId.value ?? null}
          onChange={chooseManager}
          error={fieldState.error?.message}
          disabled={locked.includes('managerId')}
        />
        <Notice tone="info">
          {notListed
            ? 'The training team will set your manager. Until then they review your nominations.'
            : 'Your manager reviews course nominations that need approval.'}
        </Notice>
        {locked.length > 0 && (
          <Fact icon="lock">
            Greyed details come from your company's records. The training team can correct them.
          </Fact>
        )}
      </Card>
      {children}
    </Screen>
  );
}
