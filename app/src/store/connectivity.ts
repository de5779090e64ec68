import { systemRoutes } from '@learning/core/contract/system';
import { SECOND } from '@learning/core/rules/time';
import { AppState } from 'react-native';
import { watchNetwork } from '../device/network';
import { callRoute, serverAddress, serverReached } from '../services/client';
import { cameOnline, selectOnline, wentOffline } from './connectivitySlice';
import { foregrounded } from './events';
import type { AppThunk } from './reducer';

const PROBE_EVERY = 5 * SECOND;

/**
 * Every call tells whether the server is there. While it is not, this asks again: at once when the
 * device finds a network, and at intervals, since leaving a captive portal raises no event.
 */
export const watchConnectivity = (): AppThunk<() => void> => (dispatch, getState) => {
  function setOnline(online: boolean): void {
    if (online !== selectOnline(getState())) {
      dispatch(online ? cameOnline() : wentOffline());
    }
  }

  function probe(): void {
    if (!selectOnline(getState()) && serverAddress() && AppState.currentState !== 'background') {
      // The outcome arrives through `serverReached`.
      callRoute(systemRoutes.health, {}, { timeout: PROBE_EVERY }).catch(() => {});
    }
  }

  const timer = setInterval(probe, PROBE_EVERY);
  const stopCalls = serverReached.listen(setOnline);
  const stopNetwork = watchNetwork(connected => (connected ? probe() : setOnline(false)));
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      dispatch(foregrounded());
      probe();
    }
  });

  return () => {
    clearInterval(timer);
    stopCalls();
    stopNetwork();
    appState.remove();
  };
};
