import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import type { VersionedEdit } from '../../hooks/useVersionedEdit';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FormError } from '../FormError';
import { Notice } from '../Notice';

interface Props<Values extends FieldValues, Output> {
  form: ApiForm<Values, Output>;
  edit: VersionedEdit<Values>;
  label: string;
  disabled?: boolean;
  /** Puts the other admin's values into the form. */
  onReload: () => void;
}

/** Save, or else the choice to make when another admin has saved first. */
export function SaveFooter<Values extends FieldValues, Output>({ form, edit, label, disabled, onReload }: Props<Values, Output>): ReactElement {
  if (!edit.outdated) {
    return (
      <>
        <FormError control={form.control} />
        <Button label={label} busy={form.busy} disabled={disabled} onPress={form.submit} />
      </>
    );
  }
  const takeTheirs = (): void => {
    edit.takeTheirs();
    onReload();
  };
  const keepMine = (): void => {
    edit.keepMine();
    form.clearErrors();
  };
  return (
    <>
      <Notice tone="warning" title="Someone else saved while you were editing">
        Load their version and lose your changes, or keep yours and save them over the same fields.
      </Notice>
      <ButtonRow>
        <Button variant="secondary" label="Load theirs" onPress={takeTheirs} />
        <Button label="Keep mine" onPress={keepMine} />
      </ButtonRow>
    </>
  );
}
