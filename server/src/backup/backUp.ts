import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { version } from '../../../package.json';
import { files } from '../modules/files/tables';
import type { Storage } from '../openServices';
import type { Db } from '../platform/database/Database';
import { assertOwnStore } from '../platform/database/installation';
import { ownSchemaVersion, storedSchemaVersion } from '../platform/database/schemaVersion';
import { queryRows } from '../platform/database/statements';
import { installation } from '../platform/database/tables';
import { diskStore } from '../platform/files/diskStore';
import { StartupError } from '../platform/StartupError';
import { batchPath, filesPath, type Manifest, manifestPath } from './manifest';

const NEXT_BATCH = sql`fetch 500 from backup_rows`;

const save = (path: string, value: unknown): Promise<void> =>
  writeFile(path, JSON.stringify(value), { flush: true });

/** Answers the number of rows saved. */
async function saveTable(db: Db, folder: string, table: string): Promise<number> {
  await db.execute(
    sql`declare backup_rows cursor for select row(t.*)::text as text from ${sql.identifier(table)} t`,
  );
  const next = () => queryRows<{ text: string }>({ db }, NEXT_BATCH);
  let saved = 0;
  for (let batch = await next(); batch.length > 0; batch = await next()) {
    await save(
      batchPath(folder, table, saved),
      batch.map(row => row.text),
    );
    saved += batch.length;
  }
  await db.execute(sql`close backup_rows`);
  return saved;
}

/** Saves every table as of one moment, whatever running servers write meanwhile. */
async function saveTables(
  db: Db,
  folder: string,
): Promise<Omit<Manifest, 'version' | 'schemaVersion'>> {
  await db.execute(sql`set transaction isolation level repeatable read`);
  await db.execute(sql`set local datestyle = 'ISO'`);
  const names = await queryRows<{ name: string }>(
    { db },
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tables = [];
  for (const { name } of names) {
    tables.push({ name, rows: await saveTable(db, folder, name) });
  }
  return {
    tables,
    sequences: await queryRows<Manifest['sequences'][number]>(
      { db },
      sql`select sequencename as name, last_value as value from pg_sequences
          where schemaname = 'public' and last_value is not null`,
    ),
    files: await db.select({ id: files.id, sizeBytes: files.sizeBytes }).from(files),
  };
}

async function assertReady({ database, files: store }: Storage): Promise<void> {
  const schemaVersion = await storedSchemaVersion(database);
  const [company] = schemaVersion > 0 ? await database.db.select().from(installation) : [];
  if (!company) {
    throw new StartupError('There is no company to back up. Check DATA_DIR and DATABASE_URL.');
  }
  if (schemaVersion !== ownSchemaVersion()) {
    throw new StartupError('Back this database up with the version that last ran on it.');
  }
  await assertOwnStore(store, company.id);
}

/** Copies the company into a new folder. Answers the ids of files that were not in the store. */
export async function backUp(storage: Storage, folder: string): Promise<string[]> {
  if (existsSync(folder)) {
    throw new StartupError(`${folder} already exists. Name a new folder for the backup.`);
  }
  await assertReady(storage);
  await mkdir(join(folder, 'tables'), { recursive: true, mode: 0o700 });
  const saved = await storage.database.transact(db => saveTables(db, folder));

  const copies = diskStore(filesPath(folder));
  const missing = new Set<string>();
  for (const { id } of saved.files) {
    try {
      await copies.write(id, await storage.files.read(id));
    } catch (error) {
      // Someone may have deleted it since the tables were saved, which must not cost the backup.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
        throw error;
      }
      missing.add(id);
    }
  }
  await save(manifestPath(folder), {
    ...saved,
    version,
    schemaVersion: ownSchemaVersion(),
    files: saved.files.filter(file => !missing.has(file.id)),
  } satisfies Manifest);
  return [...missing];
}
