import { expect, jest, test } from '@jest/globals';
import { route } from '@learning/core/contract/route';
import { peopleRoutes } from '@learning/core/contract/people';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { api, refreshShown } from '../src/services/api';
import { OFFLINE } from '../src/services/apiError';
import { callRoute, connect } from '../src/services/client';
import { addEndpoints } from '../src/services/endpoints';
import { createStore } from '../src/store/createStore';
import { CACHE_LIMITS } from '../src/store/offlineCache';
import { beginSession, resumeSession, signOut } from '../src/store/session';
import { storageOf } from '../src/store/storage';
import { network } from './support/phone';
import { newLearner, SERVER } from './support/server';

// The query only makes each call a separate entry.
const me = route({ ...peopleRoutes.me, query: z.object({ n: z.number() }) });
const { endpoints } = addEndpoints(({ query }) => ({
  kept: query(me, { provides: ['Home'], offline: true }),
  passing: query(me),
}));
const nth = (n: number) => ({ query: { n } });
const UNWATCHED = { subscribe: false };

async function signedInStore() {
  const learner = await newLearner();
  const store = createStore();
  connect({ server: SERVER });
  await store.dispatch(beginSession(learner));
  return { store, learner, rows: () => storageOf(learner.user.id).entries('cache/') };
}

// Removal timers last an hour, and would keep Jest waiting.
jest.useFakeTimers({ advanceTimers: true });

test('an offline endpoint opens after a restart, for its owner only', async () => {
  const { store, learner, rows } = await signedInStore();
  const { fulfilledTimeStamp } = await store.dispatch(endpoints.kept.initiate(nth(1), UNWATCHED));
  await store.dispatch(endpoints.passing.initiate(nth(1), UNWATCHED));

  store.dispatch(refreshShown());
  store.dispatch(api.util.invalidateTags(['Home']));
  expect(endpoints.passing.select(nth(1))(store.getState()).data).toEqual(learner.user);
  expect(endpoints.kept.select(nth(1))(store.getState()).data).toEqual(learner.user);

  network.connected = false;
  const restarted = createStore();
  await restarted.dispatch(resumeSession());
  expect(await restarted.dispatch(endpoints.kept.initiate(nth(1)))).toMatchObject({
    data: learner.user,
    error: OFFLINE,
    fulfilledTimeStamp,
  });
  expect((await restarted.dispatch(endpoints.passing.initiate(nth(1)))).data).toBeUndefined();

  await restarted.dispatch(signOut());
  expect(restarted.getState().api.queries).toEqual({});
  expect(await rows()).toEqual([]);
});

test('the stored answers stay within their limit, and the oldest go first', async () => {
  const { store, rows } = await signedInStore();
  await store.dispatch(endpoints.kept.initiate(nth(1)));
  const size = JSON.stringify((await rows())[0]?.[1]).length;
  const limit = jest.replaceProperty(CACHE_LIMITS, 'total', size * 2.5);

  for (const n of [2, 1, 3]) {
    await store.dispatch(endpoints.kept.initiate(nth(n)));
  }
  await waitFor(async () =>
    expect((await rows()).map(([key]) => key.match(/\d/)?.[0]).sort()).toEqual(['1', '3']),
  );
  limit.restore();
});

test("a captive portal's page counts as offline", async () => {
  const portal = createServer((_request, response) => response.end('<h1>Hotel Wi-Fi</h1>'));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
  const reachable = jest.replaceProperty(process.env, 'TEST_SERVER_URL', address);
  const visited = once(portal, 'request');
  connect({ server: address, token: null });

  await expect(callRoute(peopleRoutes.me, {})).rejects.toEqual(OFFLINE);
  await visited;
  reachable.restore();
  portal.closeAllConnections();
  portal.close();
});
