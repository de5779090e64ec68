import { peopleRoutes, type User } from '@learning/core/contract/people';
import {
  fillPath,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@learning/core/contract/route';
import { demoRoutes } from '@learning/core/contract/signIn';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import type { RequestParts } from '../../src/services/client';

export const SERVER = process.env.TEST_SERVER_URL as string;

/** Reaches the server even while the phone is offline. */
export const outside = axios.create({ baseURL: SERVER, adapter: 'http', validateStatus: null });

export interface Person {
  token: string;
  user: User | null;
  /** Calls the API as this person, and throws on a refusal. */
  call<R extends Route>(route: R, request: RequestOf<R>): Promise<ResponseOf<R>>;
}

const caller =
  (token?: string): Person['call'] =>
  async (route, request) => {
    const { params, query, body } = request as RequestParts;
    const { status, data } = await outside.request({
      method: route.method,
      url: `/api${fillPath(route.path, params)}`,
      params: query,
      data: body ?? (route.method === 'POST' ? {} : undefined),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    if (status >= 400) {
      throw new Error(`${route.method} ${route.path}: ${status} ${JSON.stringify(data)}`);
    }
    return data;
  };

/** One of the demo's people, such as `admin@example.com`, or an unregistered new address. */
export async function signInAs(email: string): Promise<Person> {
  const { token, user } = await caller()(demoRoutes.createSession, { body: { email } });
  return { token, user, call: caller(token) };
}

/** All test files share one server, so a test that changes things uses a person of its own. */
export async function newLearner(name = 'Jonas Berg'): Promise<Person & { user: User }> {
  const manager = await signInAs('manager@example.com');
  const person = await signInAs(`${randomUUID()}@example.com`);
  const { id: managerId, department, jobRole } = manager.user as User;
  const body = { name, department, jobRole, managerId };
  return { ...person, user: await person.call(peopleRoutes.register, { body }) };
}
