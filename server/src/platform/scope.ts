import type { Instant } from '@learning/core/rules/time';
import type { Clock } from './clock';
import type { Database, Db } from './database/Database';
import type { FileStore } from './files/FileStore';
import type { IdentityProvider } from './identity';
import type { Settings } from './settings';

/** What a server is built from. */
export interface Services {
  database: Database;
  clock: Clock;
  identity: IdentityProvider;
  files: FileStore;
  settings: Settings;
  /** Signs links to files. */
  linkKey: string;
}

/** One request's or job's view of the server: a single "now", and the open transaction if any. */
export interface Scope extends Omit<Services, 'database' | 'clock'> {
  db: Db;
  now: Instant;
  /**
   * Runs `work` in a transaction, or in the one already open. Query only through the scope that
   * `work` receives: the embedded database has one connection, so the outer scope would wait forever.
   */
  transact<Result>(work: (tx: Scope) => Promise<Result>): Promise<Result>;
}

export function openScope({ database, clock, ...shared }: Services): Scope {
  const scope: Scope = {
    ...shared,
    db: database.db,
    now: clock.now(),
    transact: work =>
      database.transact(db => {
        const tx: Scope = { ...scope, db, transact: nested => nested(tx) };
        return work(tx);
      }),
  };
  return scope;
}
