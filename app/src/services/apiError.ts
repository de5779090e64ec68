import type { RefusalBody } from '@learning/core/contract/refusal';

/** Every failed call ends as one of these. `status` is null when our server did not answer. */
export interface ApiError extends RefusalBody {
  status: number | null;
}

export const OFFLINE: ApiError = { status: null, code: 'offline', message: "You're offline" };
export const CANCELLED: ApiError = { status: null, code: 'cancelled', message: 'Cancelled' };
export const UNEXPECTED: ApiError = {
  status: null,
  code: 'unexpected',
  message: 'Something went wrong. Try again.',
};

/** Types whatever a query's `error` holds or `unwrap()` throws. */
export function toApiError(error: unknown): ApiError {
  if (typeof error !== 'object' || error === null) {
    return UNEXPECTED;
  }
  if ('status' in error && 'code' in error && 'message' in error) {
    return error as ApiError;
  }
  return 'name' in error && error.name === 'AbortError' ? CANCELLED : UNEXPECTED;
}

/** A failure on the device, worded for its user and shown wherever a failed call would be. */
export const deviceError = (message: string): ApiError => ({
  status: null,
  code: 'device',
  message,
});
