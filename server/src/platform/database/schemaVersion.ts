import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../../paths';
import { StartupError } from '../StartupError';
import type { Database } from './Database';

const APPLIED = 'drizzle.__drizzle_migrations';

/** A schema's version is the time at which its last migration was written. */
export const ownSchemaVersion = (): number =>
  Math.max(...readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(m => m.folderMillis));

/** Zero for a database that was never migrated. */
export async function storedSchemaVersion(database: Database): Promise<number> {
  const table = await database.executeSql(`select 1 where to_regclass('${APPLIED}') is not null`);
  if (table.rows.length === 0) {
    return 0;
  }
  const { rows } = await database.executeSql(`select created_at from ${APPLIED}`);
  return Math.max(0, ...(rows as { created_at: number }[]).map(row => Number(row.created_at)));
}

export async function assertNotNewer(database: Database): Promise<void> {
  if ((await storedSchemaVersion(database)) > ownSchemaVersion()) {
    throw new StartupError(
      'A newer version of Employee Learning has used this database. Install that version, or restore a backup from before the upgrade.',
    );
  }
}
