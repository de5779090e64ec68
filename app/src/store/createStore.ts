import { configureStore, type Store } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { listeners } from './events';
import './features';
import { rootReducer, type AppDispatch, type RootState } from './reducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const createStore = (): AppStore =>
  configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    // An upload's argument holds a file and a callback, which these checks would walk and reject.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
