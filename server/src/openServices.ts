import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoIdentity } from './modules/signIn/demoIdentity';
import { oidcIdentity } from './modules/signIn/oidcIdentity';
import { systemClock } from './platform/clock';
import type { Database } from './platform/database/Database';
import { openPostgres } from './platform/database/postgres';
import { assertNotNewer } from './platform/database/schemaVersion';
import { sharedKey } from './platform/database/serverKeys';
import { diskStore } from './platform/files/diskStore';
import type { FileStore } from './platform/files/FileStore';
import { outageBehind } from './platform/outages';
import type { Services } from './platform/scope';
import type { Settings } from './platform/settings';
import { StartupError } from './platform/StartupError';

async function connect(settings: Settings, inMemory: boolean): Promise<Database> {
  if (settings.DATABASE_URL && !inMemory) {
    return openPostgres(settings.DATABASE_URL);
  }
  const { openEmbedded, openInMemory } = await import('./platform/database/embedded');
  return inMemory ? openInMemory() : openEmbedded(settings.DATA_DIR);
}

function throwawayFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'employee-learning-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export interface Storage {
  database: Database;
  files: FileStore;
}

/** The database as it stands, not migrated, and the file store. */
export async function openStorage(settings: Settings, inMemory = false): Promise<Storage> {
  const database = await connect(settings, inMemory);
  try {
    await assertNotNewer(database);
  } catch (error) {
    await database.close();
    throw outageBehind(error)?.code === 'unavailable'
      ? new StartupError("The database at DATABASE_URL can't be reached. Check that it is running.")
      : error;
  }
  const folder = inMemory ? throwawayFolder() : join(settings.DATA_DIR, 'files');
  return { database, files: diskStore(folder) };
}

export async function openServices(settings: Settings, inMemory = false): Promise<Services> {
  const identity = settings.demo ? demoIdentity : oidcIdentity(settings);
  const { database, files } = await openStorage(settings, inMemory);
  await database.migrate();
  return {
    settings,
    clock: systemClock,
    database,
    linkKey: await sharedKey(database.db, 'links'),
    files,
    identity,
  };
}
