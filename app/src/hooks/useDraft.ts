import { useEffect, useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useUserStorage } from './useSession';

export interface Draft {
  /** Whether the form was filled from a stored draft. */
  restored: boolean;
  /** Call it once the form is saved or discarded. */
  clear(): void;
}

/**
 * Keeps what is typed into a form on the device, and puts it back when the form opens again.
 * Mount the form once its default values are known, and put the record's id in `key`.
 */
export function useDraft<Values extends FieldValues, Output>(
  key: string,
  { subscribe, reset, getValues }: UseFormReturn<Values, unknown, Output>,
): Draft {
  const storage = useUserStorage();
  const [restored, setRestored] = useState(false);
  const row = `draft/${key}`;

  useEffect(() => {
    let untouched = true;
    void storage.get<Values>(row).then(values => {
      if (values && untouched) {
        reset({ ...getValues(), ...values }, { keepDefaultValues: true });
        setRestored(true);
      }
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A reset names no field, and must not bring back a draft that was just cleared.
        if (name) {
          untouched = false;
          // On a full device the form still works, without a draft.
          storage.set(row, values).catch(() => {});
        }
      },
    });
    return () => {
      untouched = false;
      unsubscribe();
    };
  }, [storage, row, subscribe, reset, getValues]);

  return useMemo(
    () => ({
      restored,
      clear: () => {
        setRestored(false);
        void storage.remove(row);
      },
    }),
    [restored, storage, row],
  );
}
