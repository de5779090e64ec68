import { ROLES } from '@learning/core/contract/people';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  pgTable,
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
    /** The folded name and email. */
    searchText: text().notNull(),
    /** Null for an imported person who has not yet filled in the form. */
    registeredAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.issuer, table.subject),
    index().on(table.managerId),
    ...standingConstraints(table),
  ],
);
