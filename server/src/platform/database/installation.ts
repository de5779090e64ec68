import { Readable } from 'node:stream';
import type { FileStore } from '../files/FileStore';
import { found } from '../refusals';
import type { Scope } from '../scope';
import { StartupError } from '../StartupError';
import { installation } from './tables';

const WRONG_KIND = {
  demo: 'This database holds the demo company. Set another DATA_DIR or DATABASE_URL for a real one.',
  real: "This database holds a real company, so it won't open as the demo. Set OIDC_ISSUER and the company's other settings.",
};

const markKey = (installationId: string): string => `installation-${installationId}`;

/** Leaves a mark by which the database knows its own file store. */
export const markStore = (files: FileStore, installationId: string): Promise<void> =>
  files.write(markKey(installationId), Readable.from([]));

export async function assertOwnStore(files: FileStore, installationId: string): Promise<void> {
  const mark = await files.read(markKey(installationId)).catch((cause: unknown) => {
    throw new StartupError(
      "DATA_DIR does not hold this database's files. Every server on one database needs the same DATA_DIR/files folder.",
      { cause },
    );
  });
  mark.destroy();
}

/**
 * Marks a new database as demo or real. Refuses one of the other kind, or one whose files are
 * elsewhere. True if it was new.
 */
export async function claimDatabase({ db, files, settings }: Scope): Promise<boolean> {
  const kind = settings.demo ? 'demo' : 'real';
  const created = await db.insert(installation).values({ kind }).onConflictDoNothing().returning();
  const stored = found((await db.select().from(installation))[0]);
  if (stored.kind !== kind) {
    throw new StartupError(WRONG_KIND[stored.kind]);
  }
  const isNew = created.length > 0;
  await (isNew ? markStore : assertOwnStore)(files, stored.id);
  return isNew;
}
