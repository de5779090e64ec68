import { expect, test } from 'vitest';
import { digest } from '../src/platform/secrets';
import { startCompany } from './support/company';

const company = await startCompany();
const { anonymous } = company;
const codeVerifier = 'v'.repeat(43);

async function comeBackWith(answer) {
  const start = await anonymous.tries.get(
    `/auth/start?client=phone&state=from-the-app&codeChallenge=${digest(codeVerifier)}`,
  );
  const state = new URL(start.headers.location, 'http://server').searchParams.get('state');
  const back = await anonymous.tries.get(
    `/auth/callback?${new URLSearchParams({ state, ...answer })}`,
  );
  expect(back.headers.location).toMatch(/^app:\/\/signed-in\?state=from-the-app&/);
  return Object.fromEntries(new URL(back.headers.location).searchParams);
}

test('a code gives a token once', async () => {
  const { code } = await comeBackWith({ email: 'Admin@Example.com' });
  const { user } = await anonymous.post('/auth/session', { code, codeVerifier });
  expect(user).toMatchObject({
    email: 'admin@example.com',
    role: 'admin',
    createdAt: company.clock.now(),
  });
  expect((await anonymous.tries.post('/auth/session', { code, codeVerifier })).status).toBe(400);
});

test("a code is useless without the app's verifier", async () => {
  const { code } = await comeBackWith({ email: 'admin@example.com' });
  expect(
    (await anonymous.tries.post('/auth/session', { code, codeVerifier: 'other' })).status,
  ).toBe(400);
});

test('an unknown domain is refused', async () => {
  const { code } = await comeBackWith({ email: 'someone@mail.example.com' });
  expect(await anonymous.tries.post('/auth/session', { code, codeVerifier })).toMatchObject({
    status: 403,
    body: { message: 'Use your work account' },
  });
});

test('a cancelled sign-in says so', async () => {
  expect(await comeBackWith({ error: 'access_denied' })).toMatchObject({ error: 'cancelled' });
});

test('signing out ends the token', async () => {
  const person = await company.hire();
  await person.delete('/auth/session');
  expect((await person.tries.get('/me')).status).toBe(401);
});
