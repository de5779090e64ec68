import type { Page } from '@learning/core/contract/views';
import { toApiError } from '../services/apiError';

/** The part of an RTK Query hook's result that the shared views read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export interface PagedResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Cached data outlives a failed refresh, unless the server has since removed or forbidden it. */
export function visibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  const { status } = toApiError(error);
  return status === 403 || status === 404 ? undefined : currentData;
}
