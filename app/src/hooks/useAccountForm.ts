import type { UserChanges } from '@learning/core/contract/people';
import { useEffect, useRef } from 'react';
import type * as z from 'zod';
import { showToast } from '../components/Toast';
import { useUpdateUserMutation } from '../services/PeopleService';
import { useApiForm, type ApiForm } from './useApiForm';

/**
 * Edits a person. Untouched fields follow the server and are never sent, so two people editing at
 * once don't undo each other.
 */
export function useAccountForm(
  id: string,
  schema: z.ZodType<UserChanges, UserChanges>,
  stored: UserChanges,
): ApiForm<UserChanges> {
  const [update] = useUpdateUserMutation();
  const shown = useRef(stored);
  const form = useApiForm(schema, {
    defaultValues: stored,
    onSubmit: async values => {
      const edited = Object.entries(values).filter(
        ([field, value]) => value !== shown.current[field as keyof UserChanges],
      );
      await update({ params: { id }, body: Object.fromEntries(edited) }).unwrap();
      shown.current = values;
      form.reset(values);
      showToast('Saved');
    },
  });

  const { reset } = form;
  const latest = JSON.stringify(stored);
  useEffect(() => {
    shown.current = JSON.parse(latest);
    reset(shown.current, { keepDirtyValues: true });
  }, [latest, reset]);
  return form;
}
