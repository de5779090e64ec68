import { createReadStream, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Storage } from '../openServices';
import type { Db } from '../platform/database/Database';
import { markStore } from '../platform/database/installation';
import { ownSchemaVersion, storedSchemaVersion } from '../platform/database/schemaVersion';
import { queryRows } from '../platform/database/statements';
import { installation } from '../platform/database/tables';
import { found } from '../platform/refusals';
import { StartupError } from '../platform/StartupError';
import {
  batchFormat,
  batchPath,
  damaged,
  filesPath,
  type Manifest,
  readManifest,
  readPart,
} from './manifest';

const { identifier, raw } = sql;

async function assertEmpty(db: Db): Promise<void> {
  if ((await db.$count(installation)) > 0) {
    throw new StartupError(
      'This database already holds a company, and restore never overwrites one. Set a new DATA_DIR, or the DATABASE_URL of an empty database.',
    );
  }
}

/** Rows refer to each other across tables and batches, so references are checked after `work`. */
async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{ owner: string; name: string; definition: string }>(
    { db },
    sql`select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { owner, name } of keys) {
    await db.execute(sql`alter table ${raw(owner)} drop constraint ${identifier(name)}`);
  }
  await work();
  for (const { owner, name, definition } of keys) {
    await db.execute(
      sql`alter table ${raw(owner)} add constraint ${identifier(name)} ${raw(definition)}`,
    );
  }
}

async function loadTables(db: Db, folder: string, { tables, sequences }: Manifest): Promise<void> {
  for (const { name, rows } of tables) {
    const table = sql`public.${identifier(name)}`;
    for (let loaded = 0; loaded < rows;) {
      const batch = await readPart(batchPath(folder, name, loaded), batchFormat.nonempty());
      await db.execute(
        sql`insert into ${table} overriding system value select * from unnest(
          array(select json_array_elements_text(${JSON.stringify(batch)}::text::json))::${table}[])`,
      );
      loaded += batch.length;
    }
    await db.execute(sql`analyze ${table}`);
  }
  for (const { name, value } of sequences) {
    await db.execute(sql`select setval(${name}::text::regclass, ${value})`);
  }
}

/** Loads a backup into a database that holds no company: all of it, or none. */
export async function restore({ database, files }: Storage, folder: string): Promise<void> {
  const manifest = await readManifest(folder);
  if (manifest.schemaVersion !== ownSchemaVersion()) {
    throw new StartupError(
      `Restore this backup with version ${manifest.version}, which made it. You can upgrade afterwards.`,
    );
  }
  // Before migrating, which would upgrade a company that was named by mistake.
  if ((await storedSchemaVersion(database)) > 0) {
    await assertEmpty(database.db);
  }
  await database.migrate();
  await database.transact(async db => {
    await withoutForeignKeys(db, () => loadTables(db, folder, manifest));
    for (const { id, sizeBytes } of manifest.files) {
      const path = join(filesPath(folder), id);
      if (statSync(path, { throwIfNoEntry: false })?.size !== sizeBytes) {
        throw damaged(path);
      }
      await files.write(id, createReadStream(path));
    }
    await markStore(files, found((await db.select().from(installation))[0]).id);
  });
}
