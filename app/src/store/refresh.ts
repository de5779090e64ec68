import { isAnyOf } from '@reduxjs/toolkit';
import { refreshShown } from '../services/api';
import { cameOnline, foregrounded, listen } from './events';

listen({
  matcher: isAnyOf(cameOnline, foregrounded),
  effect: (_action, { dispatch }) => dispatch(refreshShown()),
});
