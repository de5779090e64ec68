import { NOT_FOUND } from '@learning/core/contract/refusal';

/** Thrown to answer 4xx. It also rolls back the transaction that it leaves. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also for what exists but the caller may not know of. */
export const notFound = (): Refusal => new Refusal(404, 'not_found', NOT_FOUND);

export const forbidden = (
  message = "You don't have access to this.",
  code = 'forbidden',
): Refusal => new Refusal(403, code, message);

/** The request is well formed, but the state of things does not allow it. */
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { [field]: message });

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) {
    throw notFound();
  }
  return row;
}
