import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { type Db, DRIZZLE_OPTIONS } from './Database';

type Values = Record<string, unknown>;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Values): Promise<Result> };
}

export type Statement<Result> = (scope: { db: Db }, values?: Values) => Promise<Result>;

const dialect = new PgDialect(DRIZZLE_OPTIONS);
let declared = 0;

/**
 * A query that is built and planned once for each connection. Declare it at a file's top level,
 * with `sql.placeholder` for its values.
 */
export function prepared<Result>(build: (db: Db) => Preparable<Result>): Statement<Result> {
  const name = `s${++declared}`;
  const built = new WeakMap<Db, ReturnType<Preparable<Result>['prepare']>>();
  return ({ db }, values) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query.execute(values);
  };
}

/** `prepared` for written-out SQL. Timestamps arrive as PostgreSQL's text: use `toInstant`. */
export function preparedSql<Row = never>(query: SQL): Statement<Row[]> {
  const run = prepared(db => ({
    prepare: name => db._.session.prepareQuery(dialect.sqlToQuery(query), undefined, name, false),
  }));
  return async (scope, values) => ((await run(scope, values)) as { rows: Row[] }).rows;
}

/** Runs written-out SQL whose shape varies, and so cannot be prepared. */
export async function queryRows<Row = never>({ db }: { db: Db }, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** A timestamp as an `Instant`, for written-out SQL and for values inside JSON. */
export const isoText = (timestamp: SQL): SQL =>
  sql`to_char((${timestamp}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * A placeholder whose value the planner cannot see. Shown a list's length or a limit, PostgreSQL
 * finds a cheaper-looking plan for it, and so plans a prepared statement anew on every run.
 */
export const opaque = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
