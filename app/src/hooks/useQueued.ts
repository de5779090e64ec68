import type { RequestOf, Route } from '@learning/core/contract/route';
import { useMemo } from 'react';
import { isFor, isWaiting, selectQueue } from '../store/queueSlice';
import { useAppSelector } from './useStore';

/** The requests to a route that still wait on the device, oldest first, to lay over the server's state. */
export function useQueued<R extends Route>(route: R, lane?: string): RequestOf<R>[] {
  const entries = useAppSelector(selectQueue);
  return useMemo(
    () =>
      entries
        .filter(
          entry => isWaiting(entry) && isFor(entry, route) && entry.lane === (lane ?? entry.lane),
        )
        .map(entry => entry.request as RequestOf<R>),
    [entries, route, lane],
  );
}
