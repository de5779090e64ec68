import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import { type Database, type Db, DRIZZLE_OPTIONS } from './Database';

// The embedded database gives `count(*)` as a number; this makes PostgreSQL agree.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const MIGRATION_LOCK = 7_202_701;

export function openPostgres(url: string): Database {
  // Our statements are short, and compiling one costs far more than running it.
  const pool = new pg.Pool({
    connectionString: url,
    options: '-c jit=off',
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 300_000,
  });
  // A broken connection fails its query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  // One Drizzle instance for each connection lets prepared queries be built once.
  const connections = new WeakMap<pg.PoolClient, Db>();

  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),

    async transact(work) {
      const client = await pool.connect();
      const db = connections.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      connections.set(client, db);
      try {
        await client.query('begin');
        const result = await work(db);
        await client.query('commit');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(() => client.release(), client.release);
        throw error;
      }
    },

    executeSql: (text, values) => pool.query(text, values),

    async migrate() {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
      } finally {
        // Closing the connection releases the lock.
        client.release(true);
      }
    },

    close: () => pool.end(),
  };
}
