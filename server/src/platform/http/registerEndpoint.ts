import { id, text } from '@learning/core/contract/fields';
import { refusalView } from '@learning/core/contract/refusal';
import { paramNames, type Route } from '@learning/core/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import { openScope, type Services } from '../scope';
import { admit, bearerToken } from './access';
import type { Authenticate, Caller, Endpoint } from './endpoint';
import type { Throttle } from './rateLimits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

function schemaOf(route: Route): FastifySchema {
  const params = paramNames(route.path).map(name => [name, /^id$|Id$/.test(name) ? id : text(200)]);
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { consumes: ['multipart/form-data'] }),
    ...(route.produces && { produces: [route.produces] }),
    response: { ...(route.response && { 200: route.response }), '4xx': refusalView },
  };
}

export function registerEndpoint(
  app: FastifyInstance,
  { route, handler }: Endpoint,
  services: Services,
  { authenticate, throttle }: { authenticate: Authenticate; throttle: Throttle },
): void {
  const { access } = route;
  app.route({
    method: route.method,
    url: `/api${route.path}`,
    schema: schemaOf(route),
    // Before the body is read, so that a stranger cannot make the server take an upload.
    async onRequest(request, reply) {
      const scope = openScope(services);
      reply.header('x-server-time', scope.now).header('cache-control', 'no-store');
      const token = access !== 'public' && bearerToken(request.headers.authorization);
      request.caller = token ? await authenticate(scope, token) : undefined;
      await throttle(request, reply);
      if (access !== 'public') {
        admit(access, request.caller);
      }
    },
    preValidation(request, _reply, done) {
      request.body ??= {};
      done();
    },
    async handler(request, reply) {
      const { caller, params, query, body } = request;
      const call = {
        scope: openScope(services),
        caller,
        user: caller?.user,
        params,
        query,
        body,
        request,
        reply,
      };
      return handler(call as never);
    },
  });
}
