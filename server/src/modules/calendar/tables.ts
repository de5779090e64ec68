import type { CalendarEvent } from '@learning/core/rules/calendarEvent';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../people/tables';

export interface FeedEntry extends CalendarEvent {
  sequence: number;
  cancelled: boolean;
  changedAt: string;
}

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** Null while the feed is off. The row stays, so that sequences go on rising. */
  tokenHash: text().unique(),
  createdAt: instant(),
  lastReadAt: instant(),
  /** What the feed last said. */
  entries: jsonb().$type<FeedEntry[]>().notNull().default([]),
});
