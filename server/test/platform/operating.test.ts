import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import { describe, expect, test, vi } from 'vitest';
import { claimDatabase } from '../../src/platform/database/installation';
import { assertNotNewer } from '../../src/platform/database/schemaVersion';
import { describeError } from '../../src/platform/describeError';
import { diskStore } from '../../src/platform/files/diskStore';
import { checkTransport, listen } from '../../src/platform/http/transport';
import { openScope } from '../../src/platform/scope';
import { readSettings } from '../../src/platform/settings';
import { apiClient, fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { realCompanyEnv } from '../support/providerTrip';

const METRICS_TOKEN = 'a-token-for-the-scraper';
const company = await startCompany({
  env: {
    METRICS_TOKEN,
    LOG_LEVEL: 'silent',
    RATE_LIMIT_PER_PERSON: '20',
    RATE_LIMIT_PER_ADDRESS: '20',
    TRUST_PROXY: '127.0.0.1',
  },
});
const { admin, anonymous, services } = company;

describe('starting', () => {
  const check = env => () =>
    checkTransport(readSettings({ ...realCompanyEnv('https://id.example.com'), ...env }));

  test.each([
    [{ PUBLIC_URL: 'http://learning.example.com', TRUST_PROXY: '10.0.0.1' }, /PUBLIC_URL/],
    [{ PUBLIC_URL: 'http://127.0.0.1.example.com' }, /PUBLIC_URL/],
    [{}, /TLS_CERT_FILE.*TRUST_PROXY/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY.*List addresses/],
    [{ TLS_CERT_FILE: 'package.json' }, /both TLS_CERT_FILE and TLS_KEY_FILE/],
    [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, /PEM/],
  ])('a real company is refused with %j', (env, message) => {
    expect(check(env)).toThrow(message);
  });

  test.each([{ TRUST_PROXY: '10.0.0.0/8, ::1' }, { PUBLIC_URL: 'http://localhost:3000' }])(
    'a real company is accepted with %j',
    env => expect(check(env)).not.toThrow(),
  );

  test('a port in use names the setting', async () => {
    const PORT = new URL(await company.listen()).port;
    await expect(listen(Fastify(), readSettings({ PORT }))).rejects.toThrow(/in use.*PORT/);
  });

  test('a database opens only with its own files', async () => {
    expect(await claimDatabase(openScope(services))).toBe(true);
    expect(await claimDatabase(openScope(services))).toBe(false);
    const files = diskStore(`${services.settings.DATA_DIR}/other`);
    await expect(claimDatabase(openScope({ ...services, files }))).rejects.toThrow(/DATA_DIR/);
  });

  test('a database from a newer version is refused', async () => {
    await assertNotNewer(services.database);
    await services.database.executeSql(
      'update drizzle.__drizzle_migrations set created_at = created_at + 1',
    );
    await expect(assertNotNewer(services.database)).rejects.toThrow(/newer version/);
  });
});

describe('limits', () => {
  async function callPastTheLimit(call) {
    const answers = await Promise.all(Array.from({ length: 21 }, call));
    const refused = answers.find(answer => answer.status === 429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  }

  test('one busy person does not limit a colleague', async () => {
    const busy = await company.hire();
    await callPastTheLimit(() => busy.tries.get('/me'));
    expect((await admin.tries.get('/me')).status).toBe(200);
  });

  test('guessed tokens count against the address that the proxy reports', async () => {
    const from = address => ({ 'x-forwarded-for': address });
    const guess = address =>
      apiClient(company.app, 'guess').tries.get('/me', undefined, from(address));
    await callPastTheLimit(() => guess('192.0.2.1'));
    expect((await guess('192.0.2.2')).status).toBe(401);
  });

  test('deeply nested JSON is refused', async () => {
    const { status, body } = await admin.tries.post(
      '/courses',
      `{"title":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      { 'content-type': 'application/json' },
    );
    expect([status, body.message]).toEqual([400, 'JSON can be nested at most 32 levels deep.']);
  });
});

describe('watching', () => {
  const failure = code => Object.assign(new Error(code), { code });

  test('a failed query is described without its values', async () => {
    const error = await services.database.db
      .execute(sql`select ${'Priya\n    at Nair'}::uuid`)
      .catch(failed => failed);
    const logged = JSON.stringify(describeError(error));
    expect(logged).toContain('22P02');
    expect(logged).not.toMatch(/Priya|Nair/);
    expect(describeError(new Error('550 <a@example.com> unknown')).message).toBe(
      '550 <[email]> unknown',
    );
  });

  test('a lost database answers 503, then recovers', async () => {
    vi.spyOn(services.database.db, 'execute').mockRejectedValueOnce(failure('ECONNREFUSED'));
    expect((await anonymous.tries.get('/ready')).status).toBe(503);
    expect(await anonymous.get('/ready')).toEqual({ status: 'ok' });

    const lost = new Error('Failed query', { cause: failure('57P01') });
    vi.spyOn(services.database, 'transact').mockRejectedValueOnce(lost);
    const course = { title: 'Phone Skills', durationMin: 30 };
    expect(await admin.tries.post('/courses', course)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    expect((await admin.tries.post('/courses', course)).status).toBe(200);
  });

  test('a full disk answers 503', async () => {
    vi.spyOn(services.files, 'write').mockRejectedValueOnce(failure('ENOSPC'));
    expect(await admin.tries.post('/documents', fileForm('notes.txt', 'Notes'))).toMatchObject({
      status: 503,
      body: { code: 'disk_full' },
    });
  });

  test('metrics need their own token, and name routes rather than addresses', async () => {
    await admin.tries.get(`/courses/${admin.id}`);
    const scrape = token =>
      company.app.inject({ url: '/metrics', headers: { authorization: `Bearer ${token}` } });
    expect((await scrape('')).statusCode).toBe(404);
    expect((await scrape(admin.token)).statusCode).toBe(404);
    const metrics = (await scrape(METRICS_TOKEN)).body;
    expect(metrics).toContain('route="/api/courses/:id"');
    expect(metrics).not.toContain(admin.id);
  });
});
