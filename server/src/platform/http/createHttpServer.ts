import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { version } from '../../../../package.json';
import type { Settings } from '../settings';
import { answerError } from './answerError';
import { securityHeaders } from './securityHeaders';

const MAX_JSON_BYTES = 2 * 1024 * 1024;

/** A Fastify server with the conventions that every route shares, and no routes. */
export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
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
    (request, body, done) => parseJson(request, body || '{}', done),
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
