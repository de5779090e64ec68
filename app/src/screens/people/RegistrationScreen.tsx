import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RegistrationForm } from '../../components/people/RegistrationForm';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import { useListsQuery, useRegistrationFormQuery } from '../../services/PeopleService';
import { saveUser, signOut } from '../../store/session';

const TITLE = 'Set up your profile';

export default function RegistrationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const prefill = useRegistrationFormQuery();
  const lists = useListsQuery();
  const known = prefill.currentData;

  // They may have finished on another device.
  const user = known?.user;
  useEffect(() => {
    if (user) void dispatch(saveUser(user));
  }, [user, dispatch]);

  const signOutLink = (
    <Button variant="link" label="Use another account" onPress={() => dispatch(signOut())} />
  );

  return known && lists.currentData ? (
    <RegistrationForm key={known.locked.join()} title={TITLE} known={known}>
      {signOutLink}
    </RegistrationForm>
  ) : (
    <Screen title={TITLE}>
      <QueryView query={prefill}>
        {() => <QueryView query={lists}>{() => null}</QueryView>}
      </QueryView>
      {signOutLink}
    </Screen>
  );
}
