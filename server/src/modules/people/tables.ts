import { LIST_KINDS } from '@learning/core/contract/lists';
import { ROLES } from '@learning/core/contract/people';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { standingColumns, standingConstraints } from './standing';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** With `subject`, the person at the sign-in provider. Null until an imported person signs in. */
    issuer: text(),
    subject: text(),
    /** In lower case. */
    email: text().notNull().unique(),
    name: text().notNull(),
    department: text().notNull(),
    jobRole: text().notNull(),
    managerId: uuid().references((): AnyPgColumn => users.id),
    role: text({ enum: ROLES }).notNull().default('learner'),
    active: boolean().notNull().default(true),
    /** The balance: points earned less points spent. */
    points: integer().notNull().default(0),
    ...standingColumns,
    avatarFileId: uuid(),
    timeZone: text(),
    wantsMail: boolean().notNull().default(true),
    pushTokens: text().array().notNull().default([]),
    deviceIds: text().array().notNull().default([]),
    /** The folded name and email, which is also the order of lists. See `searchColumns`. */
    searchText: text().notNull(),
    searchWords: text().array().notNull().default([]),
    imported: boolean().notNull().default(false),
    /** Stays set after a demotion or deactivation, so that their reports can be found by index. */
    wasManager: boolean().notNull().default(false),
    /** Null for an imported person who has not yet filled in the form. */
    registeredAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.issuer, table.subject),
    index().on(table.managerId),
    ...standingConstraints(table),
    index().on(table.department),
    index().on(table.jobRole),
    index().on(table.searchText, table.id),
    index('users_managers')
      .on(table.searchText, table.id)
      .where(sql`${table.active} and ${table.role} <> 'learner'`),
    index('users_roles')
      .on(table.role)
      .where(sql`${table.role} <> 'learner'`),
    index('users_deactivated')
      .on(table.searchText, table.id)
      .where(sql`not ${table.active}`),
    index('users_former_managers')
      .on(table.id)
      .where(sql`${table.wasManager}`),
    // With a pending list, every search after an import would read through it until a vacuum.
    index('users_words')
      .using('gin', sql`array_to_tsvector(${table.searchWords})`)
      .with({ fastupdate: 'off' }),
  ],
);

export type UserRow = typeof users.$inferSelect;

export const listValues = pgTable(
  'list_values',
  {
    kind: text({ enum: LIST_KINDS }).notNull(),
    /** From `listKey`. */
    key: text().notNull(),
    name: text().notNull(),
  },
  table => [primaryKey({ columns: [table.kind, table.key] })],
);

export const closedLists = pgTable('closed_lists', {
  kind: text({ enum: LIST_KINDS }).primaryKey(),
});
