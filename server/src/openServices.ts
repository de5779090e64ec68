import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoIdentity } from './modules/signIn/demoIdentity';
import { oidcIdentity } from './modules/signIn/oidcIdentity';
import { systemClock } from './platform/clock';
import type { Database } from './platform/database/Database';
import { openPostgres } from './platform/database/postgres';
import { sharedKey } from './platform/database/serverKeys';
import { diskStore } from './platform/files/diskStore';
import type { Services } from './platform/scope';
import type { Settings } from './platform/settings';

async function openDatabase(settings: Settings, inMemory: boolean): Promise<Database> {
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

export async function openServices(settings: Settings, inMemory = false): Promise<Services> {
  const identity = settings.demo ? demoIdentity : oidcIdentity(settings);
  const database = await openDatabase(settings, inMemory);
  await database.migrate();
  return {
    settings,
    clock: systemClock,
    database,
    linkKey: await sharedKey(database.db, 'links'),
    files: diskStore(inMemory ? throwawayFolder() : join(settings.DATA_DIR, 'files')),
    identity,
  };
}
