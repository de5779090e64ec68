import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY, MINUTE } from '@learning/core/rules/time';
import { eq } from 'drizzle-orm';
import Provider from 'oidc-provider';
import { afterAll, describe, expect, test } from 'vitest';
import { users } from '../../src/modules/people/tables';
import { oidcIdentity } from '../../src/modules/signIn/oidcIdentity';
import { checkIssuer, identityFrom } from '../../src/modules/signIn/providerRules';
import { signIns } from '../../src/modules/signIn/tables';
import { readSettings } from '../../src/platform/settings';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { CALLBACK, cookieJar, realCompanyEnv, signInThrough } from '../support/providerTrip';

const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => server.close().closeAllConnections());

const issuer = `http://127.0.0.1:${server.address().port}`;
const env = { ...realCompanyEnv(issuer), SIGN_IN_DAYS: '14' };
const accounts = new Map();
let providerIsDown = false;

// By default this provider gives the email through UserInfo only.
const provider = new Provider(issuer, {
  clients: [
    {
      client_id: env.OIDC_CLIENT_ID,
      client_secret: env.OIDC_CLIENT_SECRET,
      redirect_uris: [CALLBACK],
    },
  ],
  claims: { email: ['email', 'email_verified'], profile: ['name'] },
  pkce: { required: () => true },
  ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 60 },
  findAccount: (_context, sub) => ({ accountId: sub, claims: () => accounts.get(sub) }),
}).callback();
server.on('request', (request, response) =>
  providerIsDown ? request.destroy() : provider(request, response),
);

const company = await startCompany({ env, identity: oidcIdentity(readSettings(env)) });
const { db } = company.services.database;
const FORM = { name: 'Typed Name', department: 'Sales', jobRole: 'Agent' };

/** Fills in the provider's own sign-in and consent pages, or cancels at the first. */
const asAccount = login => async start => {
  const browser = cookieJar();
  const prompts = ['login', 'consent'];
  let url = start;
  while (!url.startsWith(CALLBACK)) {
    const response = await (!url.includes('/interaction/')
      ? browser(url)
      : login
        ? browser(url, {
            method: 'POST',
            body: new URLSearchParams({ prompt: prompts.shift(), login }),
          })
        : browser(`${url}/abort`));
    url = new URL(response.headers.get('location'), issuer).href;
  }
  return url;
};

function signIn(sub, email, claims = { email_verified: true }, device?) {
  accounts.set(sub, { sub, email, name: 'Given Name', ...claims });
  return signInThrough(company, asAccount(sub), device);
}

describe('against oidc-provider', () => {
  let boss;
  const importCsv = async csv =>
    boss.post(`/imports/${(await boss.post('/imports/people', fileForm('p.csv', csv))).id}/commit`);

  test('an unreachable provider is reported, and is tried again at the next sign-in', async () => {
    providerIsDown = true;
    expect((await signIn('early', 'early@example.com')).message).toMatch(/can't be reached/);
    providerIsDown = false;
    expect((await signIn('early', 'early@example.com')).token).toBeTruthy();
  });

  test('a real company has no demo sign-in', async () => {
    const { status } = await company.anonymous.tries.post('/demo/session', {
      email: 'boss@example.com',
    });
    expect(status).toBe(404);
  });

  test('a first admin becomes admin only by a verified email', async () => {
    const unproven = await signIn('boss', 'BOSS@example.com', {});
    expect(await unproven.get('/registration')).toMatchObject({ name: 'Given Name', locked: [] });
    expect((await unproven.post('/users', FORM)).role).toBe('learner');
    boss = await signIn('boss', 'BOSS@example.com');
    expect(boss.user).toMatchObject({ role: 'admin', email: 'boss@example.com' });
  });

  test('each refusal says what happened', async () => {
    expect((await signInThrough(company, asAccount(null))).message).toMatch(/cancelled/);
    expect((await signIn('a', 'a@example.com.example.org')).message).toBe('Use your work account');
    expect((await signIn('b', undefined)).message).toMatch(/did not share an email/);
    expect((await signIn('c', 'c@example.com', { email_verified: false })).message).toMatch(
      /Confirm your email/,
    );
    const wrongCode = async url => (await asAccount('early')(url)).replace('code=', 'code=x');
    expect((await signInThrough(company, wrongCode)).message).toMatch(/did not complete/);
    const slow = url => {
      company.clock.advance(31 * MINUTE);
      return asAccount('early')(url);
    };
    expect((await signInThrough(company, slow)).message).toMatch(/took too long/);
  });

  test('an imported person is claimed by a verified email only', async () => {
    await importCsv('name,email,department\nIda Import,ida@example.com,Finance');
    expect((await signIn('not-ida', 'ida@example.com', {})).message).toMatch(/did not confirm/);
    const ida = await signIn('ida', 'Ida@example.com');
    expect(ida.user).toBeNull();
    expect(await ida.post('/users', FORM)).toMatchObject({
      name: 'Ida Import',
      department: 'Finance',
      jobRole: 'Agent',
    });
  });

  test('a changed email keeps the account, and a reused one does not take it', async () => {
    const { id } = await (await signIn('kim', 'kim@example.com')).post('/users', FORM);
    expect((await signIn('kim', 'kim.lee@example.com')).user).toMatchObject({
      id,
      email: 'kim.lee@example.com',
    });
    expect((await signIn('kim', 'unproven@example.com', {})).user).toMatchObject({
      id,
      email: 'kim.lee@example.com',
    });
    expect((await signIn('new-kim', 'kim.lee@example.com')).message).toMatch(/already belongs/);

    const old = await signIn('kim', 'kim.lee@example.com');
    await boss.delete(`/users/${id}/sign-in`);
    expect((await old.tries.get('/me')).status).toBe(401);
    expect((await signIn('new-kim', 'kim.lee@example.com')).user.id).toBe(id);
  });

  test('devices are recorded at sign-in and forgotten at sign-out', async () => {
    const on = device =>
      signIn('dev', 'dev@example.com', undefined, {
        deviceId: device,
        pushToken: `${device}-token`,
      });
    const phone = await on('phone');
    const user = await phone.post('/users', FORM);
    await on('tablet');
    const stored = async () => (await db.select().from(users).where(eq(users.id, user.id)))[0];
    expect(await stored()).toMatchObject({
      deviceIds: ['phone', 'tablet'],
      pushTokens: ['phone-token', 'tablet-token'],
    });
    expect(JSON.stringify(await boss.get(`/users/${user.id}`))).not.toContain('-token');
    await phone.delete('/auth/session');
    expect(await stored()).toMatchObject({ deviceIds: ['tablet'], pushTokens: ['tablet-token'] });
  });

  test('an office behind one address signs in at once', async () => {
    const office = await Promise.all(
      Array.from({ length: 40 }, (_, n) => signIn(`desk${n}`, `desk${n}@example.com`)),
    );
    expect(new Set(office.map(person => person.token).filter(Boolean)).size).toBe(40);
  });

  test('a token is stored hashed, and lasts 14 days however much it is used', async () => {
    const { token, tries } = await signIn('boss', 'boss@example.com');
    expect(JSON.stringify(await db.select().from(signIns))).not.toContain(token);
    company.clock.advance(14 * DAY - 1);
    expect((await tries.get('/me')).status).toBe(200);
    company.clock.advance(1);
    expect((await tries.get('/me')).status).toBe(401);
  });
});

describe("the providers' documented claims", () => {
  const policy = { ALLOWED_DOMAINS: ['example.com'], OIDC_TRUST_EMAIL: false };
  const tid = '11111111-2222-3333-4444-555555555555';
  const person = { sub: 's', email: 'Pat@example.com' };
  const entra = { ...person, iss: `https://login.microsoftonline.com/${tid}/v2.0`, tid };
  const google = {
    ...person,
    iss: 'https://accounts.google.com',
    email_verified: true,
    hd: 'example.com',
  };

  test.each([
    ['Entra with a verified domain', { ...entra, xms_edov: true }, true],
    ['Entra without', entra, false],
    [
      'Entra by user name',
      { ...entra, email: undefined, preferred_username: 'pat@example.com', xms_edov: true },
      false,
    ],
    ['Google Workspace', google, true],
  ])('%s', (_name, claims, emailVerified) => {
    expect(identityFrom(claims, policy)).toMatchObject({ email: 'pat@example.com', emailVerified });
  });

  test.each([
    ['an Entra guest', { ...entra, acct: 1 }],
    ['an Entra guest from another provider', { ...entra, idp: 'live.com' }],
    ['another Entra tenant', { ...entra, tid: tid.replace('1', '9') }],
    ['a personal Google account', { ...google, hd: undefined }],
    ['another Workspace', { ...google, hd: 'example.org' }],
    ['an unverified Google address', { ...google, email_verified: false }],
  ])('%s is refused', (_name, claims) => {
    expect(() => identityFrom(claims, { ...policy, OIDC_TRUST_EMAIL: true })).toThrow(
      'Use your work account',
    );
  });

  test('an issuer must be pinned to a tenant, and encrypted', () => {
    expect(() => checkIssuer(new URL('https://login.microsoftonline.com/common/v2.0'))).toThrow(
      /tenant/,
    );
    expect(() => checkIssuer(new URL('http://id.example.com'))).toThrow(/https/);
    expect(() => checkIssuer(new URL(entra.iss))).not.toThrow();
  });
});
