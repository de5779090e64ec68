import { reportError, setCrashUser } from '../device/crashReports';
import { networkFailed } from '../services/client';
import { listen, signedIn, signedOut } from './events';

listen({ actionCreator: signedIn, effect: ({ payload }) => setCrashUser(payload.userId) });
listen({ actionCreator: signedOut, effect: () => setCrashUser(undefined) });

networkFailed.listen(({ method, path, error }) =>
  reportError(new Error(`${method} ${path} failed: ${error.status ?? 'no reply'}`)),
);
