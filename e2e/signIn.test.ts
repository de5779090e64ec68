import { expect, test } from 'vitest';
import {
  expectAccessible,
  fill,
  foreground,
  onScreen,
  openApp,
  openFromMenu,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';

const SIGN_IN = 'Sign in with company account';
const LINK = '/course/00000000-0000-4000-8000-000000000001';

const company = await startCompany();

async function signInWith(page, email) {
  await tap(page, SIGN_IN);
  await fill(page, 'Or a new work email', email);
  await tap(page, 'Continue');
}

test('a sign-in that does not finish says why, and the link outlasts every try', async () => {
  const learner = await company.hire();
  const page = await openApp(company, { path: LINK });
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  await onScreen(page, (await company.anonymous.get('/company')).name);
  await expectAccessible(page);

  await signInWith(page, 'someone@example.org');
  await see(page, 'Use your work account');
  await screenshot(page, 'sign-in');

  await tap(page, SIGN_IN);
  await page.getByRole('link', { name: 'Cancel' }).click();
  await see(page, 'Sign-in was cancelled.');

  await setOnline(page, false);
  await tap(page, SIGN_IN);
  await see(page, "You're offline");
  await setOnline(page, true);

  await tap(page, SIGN_IN);
  await see(page, 'Or a new work email');
  await page.goBack();
  await see(page, 'Sign-in was cancelled.');

  await signInWith(page, learner.email);
  await see(page, 'Content not found');
  await expect(page).toHavePath(LINK);
  await tap(page, 'Back');
  await expect(page).toHavePath('/');

  const token = await page.evaluate(() => localStorage.getItem('v1.token'));
  expect(addresses.join()).not.toContain(token);
});

test('a link cannot put its own words on the sign-in screen', async () => {
  const page = await openApp(company, {
    path: '/signed-in?state=x&error=y&message=Call+this+number',
  });
  await see(page, 'That sign-in was not started here.');
  await expect(page).toHavePath('/');
});

test('a 401 returns to sign-in and back to the same screen; sign-out ends the token', async () => {
  const learner = await company.hire();
  const page = await openApp(company, { as: learner, path: LINK, desk: true });
  await see(page, 'Content not found');

  await learner.delete('/auth/session');
  await foreground(page);
  await see(page, 'Your sign-in has ended');
  await signInWith(page, learner.email);
  await see(page, 'Content not found');
  await expect(page).toHavePath(LINK);

  const token = await page.evaluate(() => localStorage.getItem('v1.token'));
  const status = async () =>
    (await company.anonymous.tries.get('/me', undefined, { authorization: `Bearer ${token}` }))
      .status;
  expect(await status()).toBe(200);
  await openFromMenu(page, 'Sign out');
  await see(page, SIGN_IN);
  await expect(page).toHavePath('/');
  await expect.poll(status, { timeout: 10_000 }).toBe(401);
  await page.reload();
  await see(page, SIGN_IN);
});
