import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { STORAGE_KEYS } from '../../app/src/config/storageKeys';
import { WEB_APP_DIR } from '../../server/src/paths';
import { screenshot } from './inspect';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };
export const PATIENCE = 20_000;

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** The browser logs every refusal and every request made offline. A 5xx is not among these. */
const EXPECTED_LOG = /^Failed to load resource: .*(status of 4\d\d|net::ERR_)/;

function findChromium() {
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
    .find(existsSync);
  const path = process.env.CHROMIUM_PATH ?? found;
  if (!path) {
    throw new Error('Put chromium on PATH, or set CHROMIUM_PATH');
  }
  return path;
}

/** One browser for each set of flags that a test file uses. */
const browsers = new Map();
afterAll(() => Promise.all(Array.from(browsers.values(), async each => (await each).close())));

function browserWith(args) {
  const key = args.join();
  if (!browsers.has(key)) {
    browsers.set(
      key,
      chromium.launch({ executablePath: findChromium(), args: [...QUIET, ...args] }),
    );
  }
  return browsers.get(key);
}

/** Stores a session as sign-in would, once, so that signing out and reloading stays signed out. */
async function plantSession(context, company, person) {
  const { status, body } = await person.tries.get('/me');
  const user = status === 200 ? body : null;
  const rows = {
    [STORAGE_KEYS.token]: person.token,
    [STORAGE_KEYS.account]: JSON.stringify({ ownerId: user?.id ?? 'new', user }),
    [STORAGE_KEYS.clockOffset]: String(+new Date(company.clock.now()) - Date.now()),
    planted: 'yes',
  };
  await context.addInitScript(
    ([origin, entries]) => {
      if (location.origin === origin && !localStorage.getItem('planted')) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [await company.listen(), Object.entries(rows)],
  );
}

/**
 * Opens the web app in a fresh profile, signed in as `as` if given. The page closes with the test,
 * which fails on any console error or uncaught exception that `allowErrors` does not match.
 * `args` are Chromium's flags, and other options are Playwright's context options.
 */
export async function openApp(
  company,
  {
    as = null,
    path = '/',
    desk = false,
    timeZone = 'Europe/London',
    args = [],
    allowErrors = null,
    ...options
  } = {},
) {
  if (!existsSync(join(WEB_APP_DIR, 'index.html'))) {
    throw new Error('Build the web app first: npm run build:web -w app');
  }
  const context = await (
    await browserWith(args)
  ).newContext({
    baseURL: await company.listen(),
    viewport: desk ? DESK : PHONE,
    timezoneId: timeZone,
    locale: 'en-GB',
    // It would fetch the whole app for each test, and hide requests from `page.route`.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE);
  if (as) {
    await plantSession(context, company, as);
  }

  const errors = [];
  context.on('weberror', event => errors.push(event.error().stack ?? event.error().message));
  context.on('console', message => {
    if (message.type() === 'error' && !EXPECTED_LOG.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  const page = await context.newPage();
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      await screenshot(
        page,
        `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${as?.role ?? 'visitor'}`,
      );
    }
    await context.close();
    expect(
      errors.filter(error => !allowErrors?.test(error)),
      'errors in the browser',
    ).toEqual([]);
  });
  await page.goto(path);
  return page;
}
