import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: RefCallBack;
}

interface Fault {
  message: string;
  /** The field that it belongs to, if one is on the screen. */
  ref?: unknown;
}

/** Every message in react-hook-form's tree of errors. */
export function faultsIn(errors: unknown): Fault[] {
  if (typeof errors !== 'object' || errors === null) return [];
  const { ref, ...rest } = errors as Record<string, unknown>;
  return typeof rest.message === 'string'
    ? [{ message: rest.message, ref }]
    : Object.values(rest).flatMap(faultsIn);
}

/** The props that tie a field to a form. `empty` is shown while the form holds no value. */
export function useBoundField<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
  empty: Value,
): BoundField<Value> {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value ?? empty,
    onChange: value => field.onChange(value),
    error: faultsIn(fieldState.error)[0]?.message,
    ref: field.ref,
  };
}
