import type { UnknownAction } from '@reduxjs/toolkit';
import { api, entriesRestored, offlineEndpoints, type CacheEntry } from '../services/api';
import { toApiError } from '../services/apiError';
import { listen } from './events';
import type { AppThunk } from './reducer';
import { storageOf, type Storage } from './storage';

/**
 * In characters. Android reads no row over 2 MB and holds 6 MB in all, a browser about 5 MB, and
 * the offline queue must always find room.
 */
export const CACHE_LIMITS = { entry: 400_000, total: 1_200_000, entries: 200 };

const PREFIX = 'cache/';

/** `sizes` has the stored entries, least recently fetched first. */
let open: { storage: Storage; sizes: Map<string, number> } | null = null;

const sizeOf = (entry: CacheEntry): number => JSON.stringify(entry).length;

export const openOfflineCache =
  (userId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const storage = storageOf(userId);
    const entries = (await storage.entries<CacheEntry>(PREFIX))
      .map(([key, entry]) => [key.slice(PREFIX.length), entry] as const)
      .sort(([, a], [, b]) => (a.fulfilledTimeStamp ?? 0) - (b.fulfilledTimeStamp ?? 0));
    open = { storage, sizes: new Map(entries.map(([key, entry]) => [key, sizeOf(entry)])) };
    dispatch(entriesRestored(Object.fromEntries(entries)));
  };

/** Signing in again needs a connection, so nothing is lost, and the next person gets the room. */
export async function eraseOfflineCache(): Promise<void> {
  const closing = open;
  open = null;
  await closing?.storage.remove(...Array.from(closing.sizes.keys(), key => PREFIX + key));
}

async function store(key: string, entry: CacheEntry | null): Promise<void> {
  if (!open) {
    return;
  }
  const { storage, sizes } = open;
  const size = entry ? sizeOf(entry) : Infinity;
  sizes.delete(key);
  if (size > CACHE_LIMITS.entry) {
    return storage.remove(PREFIX + key);
  }

  let total = Array.from(sizes.values()).reduce((sum, each) => sum + each, size);
  const evicted: string[] = [];
  for (const [oldest, oldestSize] of sizes) {
    if (total <= CACHE_LIMITS.total && sizes.size < CACHE_LIMITS.entries) {
      break;
    }
    sizes.delete(oldest);
    total -= oldestSize;
    evicted.push(PREFIX + oldest);
  }
  sizes.set(key, size);
  await Promise.all([
    evicted.length > 0 && storage.remove(...evicted),
    // On a full device the screen still works; it only will not open offline.
    storage.set(PREFIX + key, entry).catch(() => sizes.delete(key)),
  ]);
}

const ENTRY_CHANGES = [
  'api/executeQuery/fulfilled',
  'api/executeQuery/rejected',
  api.internalActions.queryResultPatched.type,
];

function keyOf({ meta, payload }: UnknownAction): string {
  const source = (meta as { arg?: unknown } | undefined)?.arg ?? payload;
  return (source as { queryCacheKey: string }).queryCacheKey;
}

listen({
  predicate: action => ENTRY_CHANGES.includes(action.type),
  effect: async (action, { getState }) => {
    const key = keyOf(action);
    const entry: CacheEntry | undefined = getState().api.queries[key];
    if (!entry?.endpointName || !offlineEndpoints.has(entry.endpointName)) {
      return;
    }
    if (entry.status === 'fulfilled') {
      await store(key, entry);
    } else if ([403, 404].includes(toApiError(entry.error).status ?? 0)) {
      await store(key, null);
    }
  },
});

// RTK Query drops an unwatched entry when it ages or is invalidated. Offline, old beats nothing.
listen({
  actionCreator: api.internalActions.removeQueryResult,
  effect: ({ payload: { queryCacheKey: key } }, { dispatch, getOriginalState }) => {
    if (open?.sizes.has(key)) {
      dispatch(entriesRestored({ [key]: getOriginalState().api.queries[key] }));
    }
  },
});
