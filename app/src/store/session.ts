import type { User } from '@learning/core/contract/people';
import { signInRoutes, type SignIn } from '@learning/core/contract/signIn';
import { randomUUID } from 'expo-crypto';
import { STORAGE_KEYS } from '../config/storageKeys';
import { forgetFiles } from '../device/files';
import { secrets } from '../device/secrets';
import { api } from '../services/api';
import { callRoute, connect, currentToken } from '../services/client';
import { signedIn } from './events';
import { eraseOfflineCache, openOfflineCache } from './offlineCache';
import type { AppThunk } from './reducer';
import { accountChanged, selectUser, signedOut, type Account } from './sessionSlice';
import { deviceStorage } from './storage';

const enter =
  (account: Account): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const arriving = account.user !== null && selectUser(getState()) === null;
    if (arriving) {
      await dispatch(openOfflineCache(account.ownerId));
    }
    dispatch(accountChanged(account));
    if (arriving) {
      dispatch(signedIn({ userId: account.ownerId }));
    }
  };

/** Records the signed-in person's registration or changed profile. */
export const saveUser =
  (user: User | null): AppThunk<Promise<void>> =>
  async dispatch => {
    if (currentToken() === null) {
      return;
    }
    const account = { ownerId: user?.id ?? randomUUID(), user };
    await Promise.all([deviceStorage.set(STORAGE_KEYS.account, account), dispatch(enter(account))]);
  };

export const beginSession =
  ({ token, user }: SignIn): AppThunk<Promise<void>> =>
  async dispatch => {
    await secrets.set(STORAGE_KEYS.token, token);
    connect({ token });
    await dispatch(saveUser(user));
  };

/** Needs no connection, so that the app opens offline. */
export const resumeSession = (): AppThunk<Promise<void>> => async dispatch => {
  const [token, account] = await Promise.all([
    secrets.get(STORAGE_KEYS.token),
    deviceStorage.get<Account>(STORAGE_KEYS.account),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  connect({ token: account && token });
  if (token && account) {
    await dispatch(enter(account));
  }
};

export const endSession =
  ({ expired }: { expired: boolean }): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { account } = getState().session;
    const token = currentToken();
    if (!account) {
      return;
    }
    connect({ token: null });
    dispatch(signedOut({ userId: account.ownerId, expired }));
    dispatch(api.util.resetApiState());
    // Another browser tab may have signed in since.
    if ((await secrets.get(STORAGE_KEYS.token)) === token) {
      await secrets.remove(STORAGE_KEYS.token);
      await deviceStorage.remove(STORAGE_KEYS.account);
    }
    await Promise.all([eraseOfflineCache(), forgetFiles()]);
  };

/** Works offline too: the device forgets the token, which then lapses on the server. */
export const signOut = (): AppThunk<Promise<void>> => async dispatch => {
  await Promise.allSettled([
    callRoute(signInRoutes.endSession, {}),
    dispatch(endSession({ expired: false })),
  ]);
};
