import type { FastifyInstance } from 'fastify';
import type { Endpoint } from './http/endpoint';
import type { TimedWork } from './jobs';
import type { Services } from './scope';

export interface ServerModule {
  endpoints?: Endpoint[];
  timedWork?: TimedWork[];
  /** For what an endpoint cannot express, such as a WebSocket. */
  plugin?: (app: FastifyInstance, services: Services) => Promise<void>;
}
