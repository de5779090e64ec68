import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { assessments } from '../assessments/tables';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';

export const attempts = pgTable(
  'attempts',
  {
    id: primaryId(),
    assessmentId: uuid()
      .notNull()
      .references(() => assessments.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The enrollment's `attemptRound` when this began. */
    round: integer().notNull(),
    status: text({ enum: ['in_progress', 'submitted', 'pending_review', 'graded'] }).notNull(),
    passMark: integer().notNull(),
    answers: jsonb().notNull().default({}),
    /** Provisional until the status is `graded`. */
    score: integer(),
    startedAt: instant().notNull(),
    submittedAt: instant(),
  },
  table => [index().on(table.userId, table.courseId)],
);
