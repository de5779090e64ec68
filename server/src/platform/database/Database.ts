import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** What both drivers have in common. Transactions come from `Scope.transact`. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'>;

export interface Database {
  db: Db;
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Plain SQL outside any transaction. Without values it may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Applies the migrations that this database has not seen. */
  migrate(): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
