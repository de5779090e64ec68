import { ACTIVITY_TYPES } from '@learning/core/contract/activity';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../people/tables';

export const activityEvents = pgTable(
  'activity_events',
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    refId: uuid().notNull(),
    /** What the course, module or other thing was called at the time. */
    title: text().notNull(),
    at: instant().notNull(),
  },
  table => [index().on(table.userId, table.at, table.seq)],
);
