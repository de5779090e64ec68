import { NOT_FOUND } from '@learning/core/contract/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageBehind } from '../outages';
import { notFound, Refusal } from '../refusals';

function fromValidation({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params' || validation.some(issue => issue.message === NOT_FOUND)) {
    return notFound();
  }
  const fields = new Map<string, string>();
  for (const { instancePath, message = 'Check this field.' } of validation.slice(0, 100)) {
    const field = instancePath.slice(1).replaceAll('/', '.');
    fields.set(field, fields.get(field) ?? message);
  }
  const [first = 'Check what you entered.'] = fields.values();
  return new Refusal(400, 'invalid', first, Object.fromEntries(fields));
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return fromValidation(error);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal(413, 'too_large', 'This is too large to send.');
  }
  return statusCode < 500 ? new Refusal(statusCode, 'bad_request', error.message) : undefined;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // A handler may have begun to describe a file before it failed.
  reply.type('application/json').removeHeader('content-disposition');
  const refusal = asRefusal(error);
  if (refusal) {
    const { status, code, message, fields } = refusal;
    void reply.code(status).send({ code, message, fields });
    return;
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  const outage = outageBehind(error);
  if (outage) {
    void reply.code(503).header('retry-after', 30).send(outage);
    return;
  }
  void reply
    .code(500)
    .send({ code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}
