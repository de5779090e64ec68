import type { FastifyInstance } from 'fastify';
import { modulesFor } from './modules';
import { authenticate } from './modules/signIn/tokens';
import { createHttpServer } from './platform/http/createHttpServer';
import { serveMetrics } from './platform/http/metrics';
import { createThrottle } from './platform/http/rateLimits';
import { registerEndpoint } from './platform/http/registerEndpoint';
import { serveWebApp } from './platform/http/webApp';
import type { TimedWork } from './platform/jobs';
import type { Services } from './platform/scope';

export interface Server {
  app: FastifyInstance;
  timedWork: TimedWork[];
}

/** The whole server, not yet listening. Production, the stand-in and the tests all use this. */
export async function buildServer(services: Services): Promise<Server> {
  const app = await createHttpServer(services.settings);
  serveMetrics(app, services.settings);
  const guards = { authenticate, throttle: await createThrottle(app, services.settings) };
  const modules = modulesFor(services.settings);
  for (const { endpoints = [], plugin } of modules) {
    await plugin?.(app, services);
    endpoints.forEach(endpoint => registerEndpoint(app, endpoint, services, guards));
  }
  await serveWebApp(app);
  return { app, timedWork: modules.flatMap(module => module.timedWork ?? []) };
}
