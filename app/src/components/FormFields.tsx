import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBoundField, type Binding } from '../hooks/useBoundField';
import { DateField, type DateFieldProps } from './DateField';
import { InstantField, type InstantFieldProps } from './InstantField';
import { MultiPicker, type MultiPickerProps } from './MultiPicker';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Picker, type PickerProps } from './Picker';
import { RadioField, type RadioFieldProps } from './RadioField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

/** Each field, tied to a react-hook-form value by `control` and `name`. */

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  return <TextField {...props} {...useBoundField({ control, name }, '')} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, Values, Output>): ReactElement {
  return <NumberField {...props} {...useBoundField({ control, name }, null as number | null)} />;
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Values, Output>): ReactElement {
  return <SwitchField {...props} {...useBoundField({ control, name }, false)} />;
}

export function FormRadioField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<RadioFieldProps<Value>, Values, Output>): ReactElement {
  return <RadioField {...props} {...useBoundField({ control, name }, null as Value | null)} />;
}

export function FormPicker<Values extends FieldValues, Output, Item>({
  control,
  name,
  ...props
}: Bound<PickerProps<Item>, Values, Output>): ReactElement {
  return <Picker {...props} {...useBoundField({ control, name }, null as string | null)} />;
}

export function FormMultiPicker<Values extends FieldValues, Output, Item>({
  control,
  name,
  ...props
}: Bound<MultiPickerProps<Item>, Values, Output>): ReactElement {
  return <MultiPicker {...props} {...useBoundField({ control, name }, [] as string[])} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>): ReactElement {
  return <DateField {...props} {...useBoundField({ control, name }, '')} />;
}

export function FormInstantField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<InstantFieldProps, Values, Output>): ReactElement {
  return <InstantField {...props} {...useBoundField({ control, name }, null as string | null)} />;
}
