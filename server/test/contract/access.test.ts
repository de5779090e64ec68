import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { apiClient } from '../support/client';
import { startCompany } from '../support/company';
import { nameOf, ROUTES } from './routes';

const served = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url, websocket }) => {
    // The contract describes requests and answers, which a WebSocket does not have.
    if (url.startsWith('/api/') && method !== 'HEAD' && !websocket) {
      served.push(nameOf({ method, path: url.slice('/api'.length) }));
    }
  }),
);

const company = await startCompany();
const leaver = await company.hire({ role: 'admin' });
await company.admin.patch(`/users/${leaver.id}`, { active: false });

test('the server serves the routes of the contract and no others', () => {
  expect(ROUTES.length).toBeGreaterThan(100);
  expect(served.toSorted()).toEqual(ROUTES.map(nameOf).toSorted());
});

test('the OpenAPI document lists every route, and which need a token', async () => {
  const { paths } = await company.anonymous.get('/openapi.json');
  for (const route of ROUTES) {
    const operations = paths[`/api${route.path.replace(/:(\w+)/g, '{$1}')}`];
    expect(operations?.[route.method.toLowerCase()], nameOf(route)).toMatchObject({
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
    });
  }
});

const PRIVATE = ['signedIn', 'member', 'manager', 'admin'];

test.each([
  ['nobody', company.anonymous, PRIVATE, 401],
  ['a made-up token', apiClient(company.app, 'made-up'), PRIVATE, 401],
  ['a deactivated admin', leaver, PRIVATE, 401],
  ['someone unregistered', await company.signIn('new@example.com'), PRIVATE.slice(1), 403],
  ['a learner', await company.hire(), ['manager', 'admin'], 403],
  ['a manager', await company.hire({ role: 'manager' }), ['admin'], 403],
])('%s is refused every route above their access', async (_who, caller, closed, refusal) => {
  for (const route of ROUTES.filter(({ access }) => closed.includes(access))) {
    const path = route.path.replace(/:\w+/g, randomUUID());
    const { status } = await caller.tries[route.method.toLowerCase()](path);
    expect.soft(status, nameOf(route)).toBe(refusal);
  }
});
