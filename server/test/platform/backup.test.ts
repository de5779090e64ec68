import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { buildServer } from '../../src/buildServer';
import { openStorage } from '../../src/openServices';
import { claimDatabase } from '../../src/platform/database/installation';
import { openScope } from '../../src/platform/scope';
import { apiClient, fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { enroll, finishModules, givenCourse } from '../support/given';
import { createScratchDatabase } from '../support/postgres';

const company = await startCompany();
const { services } = company;
const within = (...names) => join(services.settings.DATA_DIR, ...names);

/** A new embedded database, or one on PostgreSQL. */
async function emptyStorage(name, onPostgres) {
  const scratch = onPostgres ? await createScratchDatabase() : undefined;
  const storage = await openStorage({
    ...services.settings,
    DATA_DIR: within(name),
    DATABASE_URL: scratch?.url,
  });
  onTestFinished(async () => {
    await storage.database.close();
    await scratch?.drop();
  });
  return storage;
}

test('a company survives backup and restore, also from one kind of database to the other', async () => {
  await claimDatabase(openScope(services));
  const learner = await company.hire({ name: 'Zoë "Z" O\'Neil, (李) \\' });
  const course = await givenCourse(company);
  await enroll(learner, course);
  await finishModules(learner, course);
  const document = await company.admin.post('/documents', fileForm('notes.txt', 'Some notes'));
  await services.database.executeSql(
    `insert into server_keys select n, '' from generate_series(1, 1200) n`,
  );
  expect(await backUp(services, within('first'))).toEqual([]);
  await expect(backUp(services, within('first'))).rejects.toThrow(/already exists/);
  await expect(restore(services, within('first'))).rejects.toThrow(/never overwrites/);

  let storage = await emptyStorage('embedded', false);
  await expect(backUp(storage, within('nothing'))).rejects.toThrow(/no company/);
  const [stored] = await readdir(within('first', 'files'));
  await rename(within('first', 'files', stored), within('aside'));
  await expect(restore(storage, within('first'))).rejects.toThrow(/not a whole backup/);
  await rename(within('aside'), within('first', 'files', stored));
  await restore(storage, within('first'));

  if (process.env.TEST_DATABASE_URL) {
    await backUp(storage, within('second'));
    storage = await emptyStorage('postgres', true);
    await restore(storage, within('second'));
  }

  const restored = { ...services, ...storage };
  expect(await claimDatabase(openScope(restored))).toBe(false);
  const { app } = await buildServer(restored);
  const again = apiClient(app, learner.token);
  for (const path of ['/me', '/enrollments', `/courses/${course.id}`]) {
    expect(await again.get(path)).toEqual(await learner.get(path));
  }
  expect((await storage.database.executeSql('select from server_keys')).rows).toHaveLength(1200);
  expect(
    String(await apiClient(app, company.admin.token).get(`/documents/${document.id}/file`)),
  ).toBe('Some notes');

  const order = "select nextval('point_events_seq_seq') as next";
  expect((await storage.database.executeSql(order)).rows).toEqual(
    (await services.database.executeSql(order)).rows,
  );
  await app.close();
}, 180_000);
