import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { courses } from '../catalog/tables';

export const assessments = pgTable('assessments', {
  id: primaryId(),
  courseId: uuid()
    .notNull()
    .unique()
    .references(() => courses.id),
  timeLimitMin: integer(),
  maxAttempts: integer().notNull(),
  questions: jsonb().notNull(),
  questionCount: integer().notNull(),
  /** Due at a fixed moment, or a number of days after activation. At most one is set. */
  dueAt: instant(),
  dueDays: integer(),
  version: integer().notNull().default(1),
});
