import { POINT_REASONS } from '@learning/core/rules/points';
import { integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../people/tables';

export const pointEvents = pgTable(
  'point_events',
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: POINT_REASONS }).notNull(),
    sourceId: uuid().notNull(),
    title: text().notNull(),
    amount: integer().notNull(),
    at: instant().notNull(),
  },
  table => [uniqueIndex().on(table.userId, table.reason, table.sourceId)],
);
