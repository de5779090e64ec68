import Bugsnag from '@bugsnag/react-native';
import { afterEach, expect, jest, test } from '@jest/globals';
import { certificateRoutes } from '@learning/core/contract/certificates';
import { screen, waitFor } from '@testing-library/react-native';
import { reportError, startCrashReports } from '../src/device/crashReports';
import { callRoute } from '../src/services/client';
import { renderApp, setOnline, tap } from './support/app';
import { newLearner } from './support/server';

jest.mock('../src/screens/certificates/CertificatesScreen', () => ({
  __esModule: true,
  default: () => {
    throw new Error('Broken screen');
  },
}));

afterEach(() => {
  jest.clearAllMocks();
});

function startWithKey(key) {
  process.env.EXPO_PUBLIC_BUGSNAG_KEY = key;
  startCrashReports();
}

const reported = () => jest.mocked(Bugsnag.notify).mock.calls.map(([error]) => error.message);

test('without a key nothing starts and nothing is reported', () => {
  startWithKey('');
  reportError(new Error('Unheard'));
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(reported()).toEqual([]);
});

test("a failed call is reported with the user's id and the route's pattern only", async () => {
  startWithKey('invented-key');
  const learner = await newLearner();
  await renderApp({ as: learner, link: 'app://downloads' });
  await screen.findByText('Nothing downloaded');
  await waitFor(() => expect(Bugsnag.setUser.mock.calls).toEqual([[learner.user.id]]));

  await setOnline(false);
  await expect(
    callRoute(certificateRoutes.get, { params: { id: 'private' } }),
  ).rejects.toMatchObject({ code: 'offline' });
  expect(reported()).toContain('GET /certificates/:id failed: no reply');
});

test('a screen that fails to draw is reported, and offers the way back', async () => {
  startWithKey('invented-key');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ as: await newLearner(), link: 'app://certificates' });
  await screen.findByText('This screen could not be shown');
  expect(reported()).toContain('Broken screen');

  await tap('Back to Home');
  expect(await screen.findByRole('button', { name: /^Open menu/ })).toBeOnTheScreen();
  expect(screen.queryByText('This screen could not be shown')).toBeNull();
  quiet.mockRestore();
});
