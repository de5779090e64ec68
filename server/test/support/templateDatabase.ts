import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { MIGRATIONS_DIR } from '../../src/paths';
import { openPostgres } from '../../src/platform/database/postgres';
import { createScratchDatabase } from './postgres';

/** Migrates once for the whole run. Each company starts from a copy. */
export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) {
    const template = await createScratchDatabase();
    const database = openPostgres(template.url);
    await database.migrate();
    await database.close();
    project.provide('template', template.name);
    return template.drop;
  }
  const client = await PGlite.create();
  await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  const folder = await mkdtemp(join(tmpdir(), 'learning-template-'));
  const dump = await client.dumpDataDir('none');
  await writeFile(join(folder, 'database.tar'), Buffer.from(await dump.arrayBuffer()));
  await client.close();
  project.provide('template', join(folder, 'database.tar'));
  return () => rm(folder, { recursive: true });
}
