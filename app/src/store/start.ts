import { SIGN_IN_RETURN } from '@learning/core/contract/signIn';
import { STORAGE_KEYS } from '../config/storageKeys';
import { keepLink, launchLink } from '../device/links';
import { signInBrowser } from '../device/signInBrowser';
import { api } from '../services/api';
import { tokenRefused } from '../services/client';
import { clockCorrected, setClockOffset } from '../services/clock';
import { loadCompany, restoreServer } from './company';
import { watchConnectivity } from './connectivity';
import type { AppThunk } from './reducer';
import { endSession, resumeSession } from './session';
import { started } from './sessionSlice';
import { finishSignIn } from './signIn';
import { deviceStorage } from './storage';

const restore = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [link, clockOffset] = await Promise.all([
    launchLink(),
    deviceStorage.get<number>(STORAGE_KEYS.clockOffset),
    dispatch(restoreServer()),
  ]);
  setClockOffset(clockOffset ?? 0);
  const returning = link?.startsWith(SIGN_IN_RETURN[signInBrowser.client]) ?? false;
  keepLink(returning ? null : link);

  await dispatch(resumeSession());
  const { account, server } = getState().session;
  if (!account) {
    await dispatch(finishSignIn(returning ? link : null));
  }
  if (server) {
    // Offline, the stored name and time zone serve.
    dispatch(loadCompany(server)).catch(() => {});
  }
};

/** Brings the stored session back and starts watching. Returns the function that stops it. */
export const startApp = (): AppThunk<() => void> => dispatch => {
  const stops = [
    dispatch(watchConnectivity()),
    tokenRefused.listen(() => dispatch(endSession({ expired: true }))),
    clockCorrected.listen(offset => deviceStorage.set(STORAGE_KEYS.clockOffset, offset)),
  ];
  // If the keychain cannot be read, the person can still sign in afresh.
  void dispatch(restore()).finally(() => dispatch(started()));
  return () => {
    stops.forEach(stop => stop());
    dispatch(api.util.resetApiState());
  };
};
