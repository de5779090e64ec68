import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@learning/core/rules/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusals';
import type { Settings } from '../settings';

export type Throttle = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/**
 * Counts a call against its person, so that colleagues behind one address never limit each other,
 * or against its address when nobody is signed in. Each process counts for itself.
 */
export async function createThrottle(app: FastifyInstance, settings: Settings): Promise<Throttle> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const limiter = (max: number, options = {}) =>
    max > 0 ? app.createRateLimit({ max, ...options }) : undefined;
  const byAddress = limiter(settings.RATE_LIMIT_PER_ADDRESS);
  const byPerson = limiter(settings.RATE_LIMIT_PER_PERSON, {
    keyGenerator: ({ caller }: FastifyRequest) => `person ${caller?.identity.subject}`,
  });

  return async (request, reply) => {
    const count = await (request.caller ? byPerson : byAddress)?.(request);
    if (count && !count.isAllowed && count.isExceeded) {
      reply.header('retry-after', count.ttlInSeconds);
      throw new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.');
    }
  };
}
