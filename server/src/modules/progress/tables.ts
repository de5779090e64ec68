import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';

/** One stay in a module or an assessment. Time spent on a course is the sum of their seconds. */
export const visits = pgTable(
  'visits',
  {
    /** Chosen by the app. */
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    /** Null for the assessment. The module may have been deleted since. */
    moduleId: uuid(),
    seconds: integer().notNull(),
    positionSec: integer().notNull(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.courseId, table.at),
  ],
);

/** People whose outcome an edit to the course may have changed, until each has been settled. */
export const unsettled = pgTable(
  'unsettled',
  { courseId: uuid().notNull(), userId: uuid().notNull() },
  table => [primaryKey({ columns: [table.courseId, table.userId] })],
);
