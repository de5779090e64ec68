import { useRef, useState } from 'react';

export interface Action {
  run: () => void;
  busy: boolean;
}

const isPromise = (value: unknown): value is PromiseLike<unknown> =>
  typeof (value as Partial<PromiseLike<unknown>> | null | undefined)?.then === 'function';

/** Runs work once at a time: while the promise that it returned is pending, calls are ignored. */
export function useAction(
  work: (() => unknown) | undefined,
  onError: (error: unknown) => void,
): Action {
  const [busy, setBusy] = useState(false);
  // State would be a render too late for the second tap of a double tap.
  const running = useRef(false);

  const run = (): void => {
    if (running.current) return;
    const result = work?.();
    if (!isPromise(result)) return;
    running.current = true;
    setBusy(true);
    Promise.resolve(result)
      .catch(onError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { run, busy };
}
