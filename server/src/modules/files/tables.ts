import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';

/** What is known of the bytes that the file store holds under `id`. */
export const files = pgTable('files', {
  id: primaryId(),
  ownerId: uuid().notNull(),
  name: text().notNull(),
  /** Found from the content, never taken from the sender. */
  mediaType: text().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: instant().notNull(),
});

export type StoredFile = typeof files.$inferSelect;
