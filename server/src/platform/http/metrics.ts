import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { notFound } from '../refusals';
import { sameSecret } from '../secrets';
import type { Settings } from '../settings';
import { bearerToken } from './access';

function collectMetrics(app: FastifyInstance): Registry {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long answers took',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  return register;
}

/** Serves Prometheus metrics to whoever holds METRICS_TOKEN. Without one, none are collected. */
export function serveMetrics(app: FastifyInstance, { METRICS_TOKEN }: Settings): void {
  if (!METRICS_TOKEN) {
    return;
  }
  const register = collectMetrics(app);
  app.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!sameSecret(bearerToken(request.headers.authorization) ?? '', METRICS_TOKEN)) {
      throw notFound();
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
