import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { toApiError } from '../services/apiError';
import { useAction } from './useAction';

interface Options<Input, Output> {
  defaultValues: DefaultValues<Input>;
  /** Gets the parsed values. Throw the server's refusal, as RTK Query's `unwrap()` does. */
  onSubmit: (values: Output) => unknown;
}

export type ApiForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  submit: () => void;
  busy: boolean;
  /** Whether the fields differ from what was last submitted. */
  differsFromSubmitted: () => boolean;
};

/** A form checked by the schema that the server uses, which also shows the server's refusals. */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, onSubmit }: Options<NoInfer<Input>, NoInfer<Output>>,
): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submitted = useRef<string>(null);
  const snapshot = (): string => JSON.stringify(form.getValues());

  const showRefusal = (error: unknown): void => {
    submitted.current = null;
    const { message, fields = {} } = toApiError(error);
    const faults = Object.entries(fields).filter(([name]) => name !== '');
    faults.forEach(([name, fault], index) =>
      form.setError(
        name as FieldPath<Input>,
        { type: 'server', message: fault },
        { shouldFocus: index === 0 },
      ),
    );
    if (faults.length === 0) form.setError('root', { type: 'server', message });
  };

  const send = (values: Output): unknown => {
    submitted.current = snapshot();
    return onSubmit(values);
  };
  const { run, busy } = useAction(() => form.handleSubmit(send)(), showRefusal);

  return {
    ...form,
    submit: run,
    busy,
    differsFromSubmitted: () => submitted.current !== snapshot(),
  };
}
