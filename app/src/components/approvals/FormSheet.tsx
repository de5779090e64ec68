import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import { Button, type ButtonVariant } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FormError } from '../FormError';
import { Sheet } from '../Sheet';

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: ApiForm<Input, Output>;
  submitLabel: string;
  variant?: ButtonVariant;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mount it to open it. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  variant,
  onClose,
  children,
}: Props<Input, Output>): ReactElement {
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
            <Button label={submitLabel} variant={variant} busy={form.busy} onPress={form.submit} />
          </ButtonRow>
        </>
      }
    >
      {children}
    </Sheet>
  );
}
