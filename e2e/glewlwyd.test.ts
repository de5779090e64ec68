import { execFileSync, spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { oidcIdentity } from '../server/src/modules/signIn/oidcIdentity';
import { readSettings } from '../server/src/platform/settings';
import { startCompany } from '../server/test/support/company';
import {
  CALLBACK,
  cookieJar,
  realCompanyEnv,
  signInThrough,
} from '../server/test/support/providerTrip';

// A second provider that shares no code with openid-client. Needs Debian's glewlwyd and sqlite3.
const SCHEMA = '/usr/share/dbconfig-common/data/glewlwyd/install/sqlite3';
const MODULES = '/usr/lib/glewlwyd';
const PASSWORD = 'a password for tests';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const port = await freePort();
const origin = `http://127.0.0.1:${port}`;
const env = realCompanyEnv(`${origin}/api/oidc`);
const folder = await mkdtemp(join(tmpdir(), 'glewlwyd-'));
let glewlwyd;

async function sessionOf(username, password) {
  const browser = cookieJar();
  const send = async (method, path, body) => {
    const headers = { 'content-type': 'application/json' };
    const response = await browser(`${origin}/api${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    expect(response.status, `${path} ${await response.text()}`).toBe(200);
  };
  await send('POST', '/auth/', { username, password });
  return { browser, send };
}

beforeAll(async () => {
  execFileSync('sqlite3', [join(folder, 'db')], {
    input: `pragma synchronous=off;${await readFile(SCHEMA)}`,
  });
  await writeFile(
    join(folder, 'conf'),
    `port=${port}
    bind_address="127.0.0.1"
    external_url="${origin}"
    login_url="login.html"
    api_prefix="api"
    log_mode="console"
    log_level="ERROR"
    cookie_secure=0
    admin_scope="g_admin"
    profile_scope="g_profile"
    user_module_path="${MODULES}/user"
    client_module_path="${MODULES}/client"
    user_auth_scheme_module_path="${MODULES}/scheme"
    plugin_module_path="${MODULES}/plugin"
    database={ type="sqlite3"; path="${join(folder, 'db')}"; }`,
  );
  glewlwyd = spawn('glewlwyd', ['--config-file', join(folder, 'conf')], { stdio: 'inherit' });
  await vi.waitFor(() => fetch(`${origin}/config`), { timeout: 30_000 });

  // The account that glewlwyd's schema documents for a new installation.
  const { send } = await sessionOf('admin', 'password');
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  await send('POST', '/mod/plugin/', {
    module: 'oidc',
    name: 'oidc',
    display_name: 'OIDC',
    parameters: {
      iss: env.OIDC_ISSUER,
      'jwt-type': 'rsa',
      'jwt-key-size': '256',
      key: keys.privateKey.export({ type: 'pkcs1', format: 'pem' }),
      cert: keys.publicKey.export({ type: 'spki', format: 'pem' }),
      'access-token-duration': 60,
      'refresh-token-duration': 60,
      'code-duration': 60,
      'refresh-token-rolling': false,
      'allow-non-oidc': false,
      'auth-type-code-enabled': true,
      'auth-type-token-enabled': false,
      'auth-type-id-token-enabled': false,
      'auth-type-none-enabled': false,
      'auth-type-password-enabled': false,
      'auth-type-client-enabled': false,
      'auth-type-refresh-enabled': false,
      'pkce-allowed': true,
      'pkce-required': true,
      'subject-type': 'public',
      'name-claim': 'mandatory',
      'email-claim': 'mandatory',
      'allowed-scope': ['openid'],
      scope: [],
    },
  });
  await send('POST', '/client/', {
    client_id: env.OIDC_CLIENT_ID,
    password: env.OIDC_CLIENT_SECRET,
    confidential: true,
    enabled: true,
    redirect_uri: [CALLBACK],
    authorization_type: ['code'],
    token_endpoint_auth_method: ['client_secret_post'],
    scope: [],
  });
  for (const [username, email] of [
    ['boss', 'Boss@example.com'],
    ['visitor', 'visitor@example.org'],
  ]) {
    await send('POST', '/user/', {
      username,
      email,
      name: 'Béa Dupont',
      password: PASSWORD,
      scope: ['openid', 'g_profile'],
      enabled: true,
    });
  }
});

afterAll(async () => {
  if (glewlwyd?.kill()) {
    await once(glewlwyd, 'exit');
  }
  await rm(folder, { recursive: true });
});

/** Does what glewlwyd's sign-in page does: a password, consent, then back to the request. */
const asAccount = username => async url => {
  const { browser, send } = await sessionOf(username, PASSWORD);
  await send('PUT', `/auth/grant/${env.OIDC_CLIENT_ID}/`, { scope: 'openid' });
  return (await browser(`${url}&g_continue`)).headers.get('location');
};

const companyWith = settings =>
  startCompany({ env, identity: oidcIdentity(readSettings({ ...env, ...settings })) });

test.each([
  ['learner', {}],
  ['admin', { OIDC_TRUST_EMAIL: 'true' }],
])(
  'glewlwyd vouches for no address, so the first admin registers as %s with %o',
  async (role, settings) => {
    const company = await companyWith(settings);
    const boss = await signInThrough(company, asAccount('boss'));
    expect(boss.message).toBeUndefined();
    const { name } = await boss.get('/registration');
    const user = await boss.post('/users', { name, department: 'Training', jobRole: 'Lead' });
    expect(user).toMatchObject({ name: 'Béa Dupont', email: 'boss@example.com', role });
    expect((await signInThrough(company, asAccount('boss'))).user.id).toBe(user.id);
    expect((await signInThrough(company, asAccount('visitor'))).message).toBe(
      'Use your work account',
    );
  },
);
