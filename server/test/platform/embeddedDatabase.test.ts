import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded, UPKEEP_INTERVAL } from '../../src/platform/database/embedded';
import { claimDatabase } from '../../src/platform/database/installation';
import { openScope } from '../../src/platform/scope';
import { readSettings } from '../../src/platform/settings';
import { apiClient } from '../support/client';
import { startCompany } from '../support/company';
import { enroll, finishModules, givenCourse } from '../support/given';
import { realCompanyEnv } from '../support/providerTrip';

// Making a database takes seconds, so these tests share one folder.
const dataDir = fs.mkdtempSync(join(tmpdir(), 'learning-guards-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

/** Starts the real server process, and answers its address. Fails with its output if it ends. */
async function launch() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error' },
  });
  const ended = once(child, 'close');
  const kill = () => {
    child.kill('SIGKILL');
    return ended;
  };
  onTestFinished(kill);
  let output = '';
  const address = await new Promise((resolve, reject) => {
    const read = chunk => {
      output += chunk;
      const [, found] = /is running at (\S+)\s/.exec(output) ?? [];
      return found && resolve(found);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    ended.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)), reject);
  });
  return { address, kill };
}

const overHttp = address => ({
  async inject({ method, url, body = {}, headers }) {
    const response = await fetch(address + url, {
      method: method.toUpperCase(),
      headers: { ...headers, 'content-type': 'application/json' },
      body: method === 'get' ? undefined : JSON.stringify(body),
    });
    const json = await response.json();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      json: () => json,
    };
  },
});

async function signIn({ address }, email) {
  const { token } = await apiClient(overHttp(address)).post('/demo/session', { email });
  return apiClient(overHttp(address), token);
}

async function openFolder() {
  const database = await openEmbedded(dataDir);
  onTestFinished(() => database.close());
  return database;
}

test('a second server is refused the folder, and killing the first loses no completion', async () => {
  const first = await launch();
  await expect(launch()).rejects.toThrow(/Exit 1: .*Another process is using/s);

  const course = await givenCourse({ admin: await signIn(first, 'admin@example.com') });
  const learner = await signIn(first, 'learner@example.com');
  const { points } = await learner.get('/me');
  const { id } = await enroll(learner, course);
  await finishModules(learner, course);
  await first.kill();

  const again = apiClient(overHttp((await launch()).address), learner.token);
  expect(await again.get(`/enrollments/${id}`)).toMatchObject({ status: 'completed' });
  expect((await again.get('/me')).points).toBeGreaterThan(points);
  expect((await again.get('/certificates')).items).toContainEqual(
    expect.objectContaining({ courseId: course.id }),
  );
}, 240_000);

test('every commit is synced to disk before it is acknowledged', async () => {
  const database = await openFolder();
  await database.executeSql('create table synced (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  for (const n of [1, 2, 3]) {
    await database.transact(async db => {
      await db.execute(`insert into synced values (${n})`);
      fsync.mockClear();
    });
    expect(fsync).toHaveBeenCalled();
  }
});

test('upkeep reclaims dead rows and makes a checkpoint', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const database = await openFolder();
  await database.executeSql('create table churn as select generate_series(1, 5000) as n');
  await database.executeSql('delete from churn');
  const measure = async () =>
    (
      await database.executeSql(`select pg_relation_size('churn')::int as bytes,
        checkpoint_lsn::text as checkpoint from pg_control_checkpoint()`)
    ).rows[0];
  const before = await measure();
  expect(before.bytes).toBeGreaterThan(0);

  vi.advanceTimersByTime(UPKEEP_INTERVAL);
  await expect
    .poll(measure, { timeout: 30_000 })
    .not.toMatchObject({ checkpoint: before.checkpoint });
  expect((await measure()).bytes).toBe(0);
});

const KINDS = { demo: {}, real: realCompanyEnv('https://provider.example.com') };

test.each([
  ['demo', 'real', 'holds the demo company'],
  ['real', 'demo', 'holds a real company'],
])('a %s database refuses to open as %s', async (kind, other, message) => {
  const { services } = await startCompany();
  const claimAs = name =>
    claimDatabase(openScope({ ...services, settings: readSettings(KINDS[name]) }));
  expect(await claimAs(kind)).toBe(true);
  await expect(claimAs(other)).rejects.toThrow(message);
  expect(await claimAs(kind)).toBe(false);
});
