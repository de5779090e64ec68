import { DrizzleQueryError } from 'drizzle-orm';

export type ErrorDescription = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: ErrorDescription;
};

const EMAIL = /[^\s<>"'@]{1,64}@[^\s<>"'@]{1,255}/g;
/** PostgreSQL's class of errors that quote the value they refuse. */
const DATA_EXCEPTION = /^22\w{3}$/;

function safeMessage(error: NodeJS.ErrnoException): string {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query}`;
  }
  return DATA_EXCEPTION.test(error.code ?? '')
    ? 'The database refused a value'
    : error.message.replace(EMAIL, '[email]');
}

/** What may be logged of an error: no query parameters, row values, addresses or attached objects. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'Something that is not an error', stack: '' };
  }
  const { name, message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  // A stack opens with the message, whose own lines could pass for frames.
  const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
  return {
    type: name,
    message: safeMessage(error),
    stack: frames.join('\n'),
    code,
    ...(cause instanceof Error && { cause: describeError(cause) }),
  };
}
