import type { Route } from '@learning/core/contract/route';
import { createAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from './apiError';
import { send, type CallOptions, type RequestParts } from './client';
import { TAGS, type TagType } from './tags';

interface Call {
  route: Route;
  parts: RequestParts;
  options?: CallOptions;
}

export type BaseQuery = BaseQueryFn<Call, unknown, ApiError>;
export type CacheState = CombinedState<EndpointDefinitions, TagType, 'api'>;
export type CacheEntry = NonNullable<CacheState['queries'][string]>;

const baseQuery: BaseQuery = ({ route, parts, options }, { signal }) =>
  send(route, parts, { ...options, signal }).then(
    data => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );

/** Puts entries into the cache as they were, with the time at which they were fetched. */
export const entriesRestored = createAction<CacheState['queries']>('cache/entriesRestored');

/** Names of the endpoints that were declared with `offline: true`. */
export const offlineEndpoints = new Set<string>();

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  endpoints: () => ({}),
  keepUnusedDataFor: 60 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  extractRehydrationInfo: action =>
    entriesRestored.match(action)
      ? ({
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as CombinedState<{}, TagType, 'api'>)
      : undefined,
});

/** Refetches, behind what is shown, every query that a mounted screen uses. */
export const refreshShown =
  (): ThunkAction<void, { api: CacheState }, unknown, UnknownAction> => (dispatch, getState) => {
    const before = getState().api.queries;
    dispatch(api.internalActions.onFocus());
    // RTK Query also drops the entries that nobody watches, but they let a screen reopen at once.
    const after = getState().api.queries;
    const dropped = Object.entries(before).filter(([key]) => !after[key]);
    dispatch(entriesRestored(Object.fromEntries(dropped)));
  };
