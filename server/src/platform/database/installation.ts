import type { Scope } from '../scope';
import { StartupError } from '../StartupError';
import { installation } from './tables';

const WRONG_KIND = {
  demo: 'This database holds the demo company. Set another DATA_DIR or DATABASE_URL for a real one.',
  real: "This database holds a real company, so it won't open as the demo. Set OIDC_ISSUER and the company's other settings.",
};

/** Marks a new database as demo or real, and refuses one of the other kind. True if it was new. */
export async function claimDatabase({ db, settings }: Scope): Promise<boolean> {
  const kind = settings.demo ? 'demo' : 'real';
  const created = await db.insert(installation).values({ kind }).onConflictDoNothing().returning();
  const [stored] = await db.select().from(installation);
  if (stored && stored.kind !== kind) {
    throw new StartupError(WRONG_KIND[stored.kind]);
  }
  return created.length > 0;
}
