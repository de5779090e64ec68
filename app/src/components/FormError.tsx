import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { faultsIn } from '../hooks/useBoundField';
import { Notice } from './Notice';

/** Shows what stopped a form and belongs to none of its fields, such as being offline. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const { errors } = useFormState({ control });
  const fault = faultsIn(errors).find(({ ref }) => !ref);
  return fault ? <Notice tone="danger">{fault.message}</Notice> : null;
}
