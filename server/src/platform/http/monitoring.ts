import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { DATABASE_LOST } from '../outages';
import { notFound } from '../refusals';
import type { Services } from '../scope';
import { sameSecret } from '../secrets';
import { bearerToken } from './access';

const OUTSIDE_THE_CONTRACT = { schema: { hide: true } };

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

/** Readiness for a load balancer, and metrics for whoever holds METRICS_TOKEN. */
export function monitor(app: FastifyInstance, { database, settings }: Services): void {
  app.get('/api/ready', OUTSIDE_THE_CONTRACT, (_request, reply) =>
    database.executeSql('select 1').then(
      () => reply.send({ status: 'ok' }),
      () => reply.code(503).send(DATABASE_LOST),
    ),
  );

  const { METRICS_TOKEN } = settings;
  if (METRICS_TOKEN) {
    const register = collectMetrics(app);
    app.get('/api/metrics', OUTSIDE_THE_CONTRACT, async (request, reply) => {
      if (!sameSecret(bearerToken(request.headers.authorization) ?? '', METRICS_TOKEN)) {
        throw notFound();
      }
      return reply.type(register.contentType).send(await register.metrics());
    });
  }
}
