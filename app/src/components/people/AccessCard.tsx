import type { Account } from '@learning/core/contract/people';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useUnlinkSignInMutation } from '../../services/PeopleAdminService';
import { useUpdateUserMutation } from '../../services/PeopleService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { showToast } from '../Toast';
import { peopleCount } from './wording';

export function AccessCard({ account }: { account: Account }): ReactElement {
  const { id, name, active, reportCount } = account;
  const isMe = useUser().id === id;
  const [asking, setAsking] = useState<'deactivate' | 'unlink'>();
  const [update] = useUpdateUserMutation();
  const [unlink] = useUnlinkSignInMutation();
  const close = (): void => setAsking(undefined);

  const setActive = async (value: boolean): Promise<void> => {
    await update({ params: { id }, body: { active: value } }).unwrap();
    showToast(`${name} is ${value ? 'active again' : 'deactivated'}`);
  };

  return (
    <Card
      title="Access"
      subtitle={
        active
          ? 'Deactivate someone who leaves. Their history is kept.'
          : "They can't sign in. Their history is kept."
      }
    >
      <ButtonRow>
        {account.linked && !isMe && (
          <Button variant="secondary" label="Reset sign-in" onPress={() => setAsking('unlink')} />
        )}
        {active ? (
          <Button variant="softDanger" label="Deactivate" onPress={() => setAsking('deactivate')} />
        ) : (
          <Button variant="success" label="Reactivate" onPress={() => setActive(true)} />
        )}
      </ButtonRow>
      <ConfirmSheet
        danger
        visible={asking === 'deactivate'}
        title={`Deactivate ${name}?`}
        message="Their sign-ins and calendar feed end now. Their seats are freed, their pending nominations are withdrawn, and requests waiting for them go to the admins."
        confirmLabel="Deactivate"
        onConfirm={() => setActive(false)}
        onClose={close}
      >
        {reportCount > 0 && (
          <Notice tone="warning">{peopleCount(reportCount)} will need a new manager.</Notice>
        )}
      </ConfirmSheet>
      <ConfirmSheet
        visible={asking === 'unlink'}
        title="Reset sign-in?"
        message={`Use this when their company account was made anew. ${name} is signed out everywhere, and the next account that proves it owns ${account.email} takes over this profile and its history.`}
        confirmLabel="Reset"
        onConfirm={async () => {
          await unlink({ params: { id } }).unwrap();
          showToast('Sign-in reset');
        }}
        onClose={close}
      />
    </Card>
  );
}
