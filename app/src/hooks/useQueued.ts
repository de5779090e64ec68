import type { RequestOf, Route } from '@learning/core/contract/route';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { isFor, isWaiting, selectQueue } from '../store/queueSlice';
import { useAppSelector } from './useStore';

const unchanged = (): boolean => true;

/**
 * The requests to a route that still wait on the device, oldest first, to lay over the server's state.
 * A screen that lies under another catches up when it returns, so that it doesn't slow the one in front.
 */
export function useQueued<R extends Route>(route: R, lane?: string): RequestOf<R>[] {
  return useAppSelector(
    state =>
      selectQueue(state)
        .filter(
          entry => isWaiting(entry) && isFor(entry, route) && entry.lane === (lane ?? entry.lane),
        )
        .map(entry => entry.request as RequestOf<R>),
    { equalityFn: useIsFocused() ? shallowEqual : unchanged },
  );
}
