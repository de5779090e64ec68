import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { version } from '../../../../package.json';
import { describeError } from '../describeError';
import { Refusal } from '../refusals';
import type { Settings } from '../settings';
import { answerError } from './answerError';
import { securityHeaders } from './securityHeaders';
import { readCertificate } from './transport';

const MAX_JSON_BYTES = 2 * 1024 * 1024;
const MAX_JSON_DEPTH = 32;

const nestsBeyond = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => nestsBeyond(depth - 1, inner)));

/** A Fastify server with the conventions that every route shares, and no routes. */
export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    https: readCertificate(settings),
    trustProxy: settings.TRUST_PROXY ?? false,
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: describeError,
        // The address itself can hold a token or a searched name.
        req: request => ({ method: request.method, route: request.routeOptions?.url }),
      },
    },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerError,
  });
  app.decorateRequest('caller', undefined);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the response's schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(answerError);

  // Scripts often send the JSON content type with no body, which Fastify's parser refuses.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      parseJson(request, body || '{}', (error, value) =>
        nestsBeyond(MAX_JSON_DEPTH, value)
          ? done(
              new Refusal(
                400,
                'invalid',
                `JSON can be nested at most ${MAX_JSON_DEPTH} levels deep.`,
              ),
            )
          : done(error, value),
      ),
  );

  await app.register(helmet, securityHeaders);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Learning API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
