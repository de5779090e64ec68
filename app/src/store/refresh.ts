import { isAnyOf } from '@reduxjs/toolkit';
import { refreshShown } from '../services/api';
import { shellApi } from '../services/ShellService';
import { cameOnline, foregrounded, listen } from './events';
import { saveUser } from './session';
import { selectUser } from './sessionSlice';

listen({
  matcher: isAnyOf(cameOnline, foregrounded),
  effect: (_action, { dispatch }) => dispatch(refreshShown()),
});

// A new role, name or time zone takes effect without signing in again.
listen({
  matcher: shellApi.endpoints.me.matchFulfilled,
  effect: async ({ payload }, { dispatch, getState }) => {
    if (JSON.stringify(payload) !== JSON.stringify(selectUser(getState()))) {
      await dispatch(saveUser(payload));
    }
  },
});
