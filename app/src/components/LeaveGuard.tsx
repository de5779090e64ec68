import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { ApiForm } from '../hooks/useApiForm';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before leaving a screen whose form holds changes that were not submitted. */
export function LeaveGuard<Values extends FieldValues, Output>({
  form,
}: {
  form: ApiForm<Values, Output>;
}): ReactElement {
  const navigation = useNavigation();
  const { dirtyFields } = useFormState({ control: form.control });
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(Object.keys(dirtyFields).length > 0, ({ data }) =>
    form.differsFromSubmitted() ? setHeld(data.action) : navigation.dispatch(data.action),
  );

  return (
    <ConfirmSheet
      visible={held !== null}
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
