import { IMPORT_KINDS, type ImportCounts } from '@learning/core/contract/imports';
import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../people/tables';

export const imports = pgTable('imports', {
  id: primaryId(),
  kind: text({ enum: IMPORT_KINDS }).notNull(),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
  /** What committing will apply. Emptied once it has. */
  payload: json(),
  result: json().$type<ImportCounts>(),
});
