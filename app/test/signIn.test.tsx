import { expect, jest, test } from '@jest/globals';
import { peopleRoutes } from '@learning/core/contract/people';
import { signInRoutes } from '@learning/core/contract/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { STORAGE_KEYS } from '../src/config/storageKeys';
import { navigationRef } from '../src/navigation/links';
import { deviceStorage } from '../src/store/storage';
import { renderApp, restartApp, setOnline, tap, tapLink } from './support/app';
import { keychain } from './support/phone';
import { newLearner, outside, SERVER } from './support/server';

const SIGN_IN = 'Sign in with company account';
const ID = '00000000-0000-4000-8000-000000000001';
const browser = jest.mocked(openAuthSessionAsync);

/** Does what a person does in the system browser, and gives the link that it returns to. */
async function chooseAccount(startUrl: string, email: string): Promise<string> {
  const start = await outside.get(startUrl, { maxRedirects: 0 });
  const state = new URL(start.headers.location, SERVER).searchParams.get('state');
  const end = await outside.get('/api/auth/callback', {
    params: { state, email },
    maxRedirects: 0,
  });
  return end.headers.location;
}

const browserSignsIn = (email: string) =>
  browser.mockImplementation(async url => ({
    type: 'success',
    url: await chooseAccount(url, email),
  }));

const expectScreen = (name: string, params?: object) =>
  waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute()).toMatchObject({
      name,
      ...(params && { params }),
    }),
  );

async function renderSignedOut(link?: string) {
  await deviceStorage.set(STORAGE_KEYS.server, SERVER);
  await renderApp({ link });
}

test('a new phone asks once for the address, signs in, and keeps the token in the keychain', async () => {
  const { user } = await newLearner('Amara Diallo');
  await renderApp();

  const address = await screen.findByLabelText('Company address');
  fireEvent.changeText(address, 'amara@example.com');
  await tap('Continue');
  await screen.findByText('Enter an address, such as learning.example.com.');
  fireEvent.changeText(address, `${SERVER}/catalog`);
  await setOnline(false);
  await tap('Continue');
  await screen.findByText(/No learning server answered/);
  await setOnline(true);
  await tap('Continue');
  await screen.findByText(SIGN_IN);

  await restartApp();
  browserSignsIn(user.email);
  await tap(SIGN_IN);
  await expectScreen('Home');
  expect(browser).toHaveBeenLastCalledWith(expect.any(String), 'app://signed-in');

  const token = keychain.get(STORAGE_KEYS.token) as string;
  const me = () => outside.get('/api/me', { headers: { Authorization: `Bearer ${token}` } });
  expect((await me()).data.id).toBe(user.id);
  const plainRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainRows)).not.toContain(token);

  await setOnline(false);
  await restartApp();
  await tap('Open menu');
  await screen.findAllByText('Amara Diallo', { includeHiddenElements: false });

  await setOnline(true);
  await tap('Sign out');
  await screen.findByText(SIGN_IN);
  await waitFor(async () => expect((await me()).status).toBe(401));
  expect(keychain.size).toBe(0);
});

test('a sign-in that does not finish says why', async () => {
  await renderSignedOut();

  browser.mockResolvedValue({ type: 'cancel' } as never);
  await tap(SIGN_IN);
  await screen.findByText('Sign-in was cancelled.');

  browserSignsIn('someone@example.org');
  await tap(SIGN_IN);
  await screen.findByText('Use your work account');

  browser.mockImplementation(async url => ({
    type: 'success',
    url: (await chooseAccount(url, 'learner@example.com')).replace('state=', 'state=x'),
  }));
  await tap(SIGN_IN);
  await screen.findByText('That sign-in was not started here. Try again.');

  await setOnline(false);
  await tap(SIGN_IN);
  await screen.findByText("You're offline");
  expect(keychain.size).toBe(0);
});

test('a link outlasts sign-in, even if the phone ends the app while the browser is open', async () => {
  await renderSignedOut(`app://session/${ID}`);
  const opened = new Promise<string>(resolve =>
    browser.mockImplementation(url => new Promise(() => resolve(url))),
  );
  await tap(SIGN_IN);

  await restartApp({ link: await chooseAccount(await opened, 'learner@example.com') });
  await expectScreen('SessionDetail', { id: ID });
});

test('links open at a cold start and while running, and Back reaches Home', async () => {
  await renderApp({ as: await newLearner(), link: `app://course/${ID}` });
  await expectScreen('CourseDetail', { id: ID });
  await screen.findAllByText('Content not found');

  await tapLink('app://no/such/place');
  await expectScreen('NotFound');
  await tap('Back');
  await tapLink('app://admin/people');
  await screen.findByText("You don't have access");
  await tap('Back');
  await expectScreen('CourseDetail');
  await tap('Back');
  await expectScreen('Home');
});

test('a 401 returns to sign-in and then to the same screen', async () => {
  const learner = await newLearner();
  await renderApp({ as: learner });
  await expectScreen('Home');
  await setOnline(false);
  await tapLink(`app://post/${ID}`);
  await learner.call(signInRoutes.endSession, {});
  await expect(learner.call(peopleRoutes.me, {})).rejects.toThrow('401');

  await setOnline(true);
  await screen.findByText(/Your sign-in has ended/);
  browserSignsIn(learner.user.email);
  await tap(SIGN_IN);
  await expectScreen('Post', { id: ID });
});
