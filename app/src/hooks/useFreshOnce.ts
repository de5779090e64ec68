import { useState } from 'react';
import type { QueryResult } from '../types/query';

/** Holds back a query's cached data until it has been fetched anew, so that no form starts from old values. */
export function useFreshOnce<Query extends QueryResult<unknown> & { fulfilledTimeStamp?: number }>(query: Query): Query {
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  return query.fulfilledTimeStamp === cachedAt ? { ...query, currentData: undefined } : query;
}
