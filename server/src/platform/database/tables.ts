import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row, written when a database is first opened. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
  kind: text({ enum: ['demo', 'real'] }).notNull(),
});

/** Keys that every server on this database must share. */
export const serverKeys = pgTable('server_keys', {
  name: text().primaryKey(),
  value: text().notNull(),
});
