import { signInRoutes } from '@learning/core/contract/signIn';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { STORAGE_KEYS } from '../config/storageKeys';
import { deviceId } from '../device/deviceId';
import { pushChannel } from '../device/pushChannel';
import { signInBrowser } from '../device/signInBrowser';
import { keepLink, keptLink } from '../device/links';
import { secrets } from '../device/secrets';
import { toApiError } from '../services/apiError';
import { callRoute, routeUrl } from '../services/client';
import { loadCompany } from './company';
import type { AppThunk } from './reducer';
import { beginSession } from './session';
import { signInProblemChanged, type SignInProblem } from './sessionSlice';

/** Stored, because a browser leaves the page and Android may end the app in the meantime. */
interface StartedSignIn {
  state: string;
  codeVerifier: string;
  link: string | null;
}

const CANCELLED: SignInProblem = { tone: 'info', message: 'Sign-in was cancelled.' };
const failure = (message: string): SignInProblem => ({ tone: 'danger', message });
const NOT_OURS = failure('That sign-in was not started here. Try again.');

async function challengeFor(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '');
}

async function takeStartedSignIn(): Promise<StartedSignIn | null> {
  const json = await secrets.get(STORAGE_KEYS.signIn);
  await secrets.remove(STORAGE_KEYS.signIn);
  return JSON.parse(json ?? 'null');
}

/** Takes the address that the browser came back with, or null if it came back without one. */
export const finishSignIn =
  (returnedTo: string | null): AppThunk<Promise<void>> =>
  async dispatch => {
    const report = (problem: SignInProblem | null) => {
      dispatch(signInProblemChanged(problem));
    };
    const started = await takeStartedSignIn();
    if (returnedTo === null) {
      return report(started && CANCELLED);
    }
    keepLink(started?.link ?? null);

    const answer = new URLSearchParams(returnedTo.split(/[?#]/)[1]);
    // Without this check, a link could sign the person in as someone else or show any message.
    if (!started || answer.get('state') !== started.state) {
      return report(NOT_OURS);
    }
    const code = answer.get('code');
    if (!code) {
      return report(failure(answer.get('message') ?? 'Sign-in failed. Try again.'));
    }
    try {
      const body = {
        code,
        codeVerifier: started.codeVerifier,
        deviceId: await deviceId(),
        pushToken: await pushChannel.register(),
      };
      await dispatch(beginSession(await callRoute(signInRoutes.createSession, { body })));
    } catch (error) {
      report(failure(toApiError(error).message));
    }
  };

export const signIn =
  (server: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(signInProblemChanged(null));
    try {
      // Finds out that we are offline before the browser shows its own error page.
      await dispatch(loadCompany(server));
      const started: StartedSignIn = {
        state: randomUUID(),
        codeVerifier: randomUUID() + randomUUID(),
        link: keptLink(),
      };
      await secrets.set(STORAGE_KEYS.signIn, JSON.stringify(started));
      const query = {
        client: signInBrowser.client,
        state: started.state,
        codeChallenge: await challengeFor(started.codeVerifier),
      };
      await dispatch(
        finishSignIn(await signInBrowser.open(routeUrl(signInRoutes.start, { query }))),
      );
    } catch (error) {
      dispatch(signInProblemChanged(failure(toApiError(error).message)));
    }
  };
