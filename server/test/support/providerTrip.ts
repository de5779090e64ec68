import { digest } from '../../src/platform/secrets';
import { apiClient } from './client';

const codeVerifier = 'v'.repeat(43);

/** A browser's `fetch` that keeps cookies and follows no redirects. */
export function cookieJar() {
  const cookies = new Map();
  return async (url, { headers = {}, ...init } = {}) => {
    const cookie = [...cookies.values()].join('; ');
    const response = await fetch(url, {
      ...init,
      headers: { ...headers, cookie },
      redirect: 'manual',
    });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    return response;
  };
}

/**
 * Signs in as the phone app does. `atProvider` gets the provider's address and answers the callback
 * address that it redirects to. The result is a client, or `{ message }` where sign-in was refused.
 */
export async function signInThrough({ app, anonymous }, atProvider, device = {}) {
  let { location } = (
    await anonymous.tries.get(
      `/auth/start?client=phone&state=from-the-app&codeChallenge=${digest(codeVerifier)}`,
    )
  ).headers;
  if (!location.startsWith('app://')) {
    const callback = new URL(await atProvider(location));
    ({ location } = (await anonymous.tries.get(callback.pathname + callback.search)).headers);
  }
  const { code, message } = Object.fromEntries(new URL(location).searchParams);
  if (!code) {
    return { message };
  }
  const { body } = await anonymous.tries.post('/auth/session', { code, codeVerifier, ...device });
  return body.token
    ? { user: body.user, ...apiClient(app, body.token) }
    : { message: body.message };
}

export const realCompanyEnv = issuer => ({
  OIDC_ISSUER: issuer,
  OIDC_CLIENT_ID: 'learning-app',
  OIDC_CLIENT_SECRET: 'a-secret_for.tests',
  PUBLIC_URL: 'https://learning.example.com',
  COMPANY_NAME: 'Real Company',
  TIME_ZONE: 'Europe/London',
  ALLOWED_DOMAINS: 'example.com',
  ADMIN_EMAILS: 'Boss@example.com',
});

export const CALLBACK = 'https://learning.example.com/api/auth/callback';
