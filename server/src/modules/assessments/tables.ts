import type { Question } from '@learning/core/contract/assessments';
import { KEY_POLICIES } from '@learning/core/rules/attempts';
import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
  questions: jsonb().$type<Question[]>().notNull(),
  questionCount: integer().notNull(),
  /** Rises when an edit changes the questions. An attempt keeps the edition it began with. */
  edition: integer().notNull().default(1),
  shuffle: boolean().notNull().default(false),
  shuffleOptions: boolean().notNull().default(false),
  showKeys: text({ enum: KEY_POLICIES }).notNull().default('after_submit'),
  /** Due at a fixed moment, or a number of days after activation. At most one is set. */
  dueAt: instant(),
  dueDays: integer(),
  /** Rises with each edit, so that an editor who saw an older one is told. */
  version: integer().notNull().default(1),
});

/** Questions that were replaced or removed, kept once for all the attempts that had them. */
export const pastEditions = pgTable(
  'past_editions',
  {
    assessmentId: uuid().notNull(),
    edition: integer().notNull(),
    questions: jsonb().$type<Question[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.assessmentId, table.edition] })],
);
