import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../people/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    read: boolean().notNull().default(false),
    at: instant().notNull(),
    onceKey: text(),
    /** When to try emailing it. Null once sent, or where no email is wanted. */
    mailDueAt: instant(),
  },
  table => [
    index().on(table.userId, table.seq),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    uniqueIndex()
      .on(table.userId, table.onceKey)
      .where(sql`${table.onceKey} is not null`),
    index()
      .on(table.mailDueAt)
      .where(sql`${table.mailDueAt} is not null`),
  ],
);
