import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../../paths';
import { notFound } from '../refusals';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the browser app, whose own router owns every address outside the API. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^\/(api|_expo|assets)\//.test(request.url)) {
      throw notFound();
    }
    return reply.sendFile('index.html');
  });
}
