import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../hooks/useApiForm';
import { Button } from './Button';
import { FormError } from './FormError';
import { LeaveGuard } from './LeaveGuard';
import { Screen, type ScreenProps } from './Screen';
import { Sheet } from './Sheet';

interface Props<Values extends FieldValues, Output> {
  form: ApiForm<Values, Output>;
  submitLabel: string;
  /** Holds the submit button back, as while a picture uploads. */
  waiting?: boolean;
  children?: ReactNode;
}

function Submit<Values extends FieldValues, Output>({
  form,
  submitLabel,
  waiting,
}: Props<Values, Output>): ReactElement {
  return (
    <>
      <FormError control={form.control} />
      <Button label={submitLabel} busy={form.busy} disabled={waiting} onPress={form.submit} />
    </>
  );
}

/** A screen that is one form: a sticky submit button, and a question before edits are lost. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  waiting,
  children,
  ...screen
}: Props<Values, Output> & Omit<ScreenProps, 'footer'>): ReactElement {
  return (
    <Screen {...screen} footer={<Submit {...{ form, submitLabel, waiting }} />}>
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
}

/** A form of a few short fields. Mount it to open it. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  waiting,
  ...sheet
}: Props<Values, Output> & { title: string; onClose: () => void }): ReactElement {
  return <Sheet visible {...sheet} footer={<Submit {...{ form, submitLabel, waiting }} />} />;
}
