import { systemRoutes, type Company } from '@learning/core/contract/system';
import { STORAGE_KEYS } from '../config/storageKeys';
import { fixedServer } from '../device/fixedServer';
import { callRoute, connect } from '../services/client';
import type { AppThunk } from './reducer';
import { serverChosen, signInProblemChanged } from './sessionSlice';
import { deviceStorage } from './storage';

export const restoreServer = (): AppThunk<Promise<void>> => async dispatch => {
  const server = fixedServer ?? (await deviceStorage.get<string>(STORAGE_KEYS.server));
  const company = await deviceStorage.get<Company>(STORAGE_KEYS.company);
  connect({ server: server ?? '' });
  dispatch(serverChosen({ server, company }));
};

/** Remembers the address only once our server has answered there. Rejects otherwise. */
export const loadCompany =
  (server: string): AppThunk<Promise<void>> =>
  async dispatch => {
    connect({ server });
    const company = await callRoute(systemRoutes.company, {});
    await deviceStorage.set(STORAGE_KEYS.server, server);
    await deviceStorage.set(STORAGE_KEYS.company, company);
    dispatch(serverChosen({ server, company }));
  };

export const forgetServer = (): AppThunk<Promise<void>> => async dispatch => {
  await deviceStorage.remove(STORAGE_KEYS.server, STORAGE_KEYS.company);
  dispatch(signInProblemChanged(null));
  await dispatch(restoreServer());
};
