import type { RefusalBody } from '@learning/core/contract/refusal';

/** What a screen needs from a failed request, or from any other thrown value. */
export interface Failure extends Partial<RefusalBody> {
  message: string;
  status?: number | null;
}

export function toFailure(error: unknown): Failure {
  const { status, code, message, fields } = (error ?? {}) as Partial<Failure>;
  return { status, code, fields, message: message || 'Something went wrong. Try again.' };
}
