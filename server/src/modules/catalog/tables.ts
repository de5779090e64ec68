import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';

export const courses = pgTable('courses', {
  id: primaryId(),
  title: text().notNull(),
  description: text().notNull().default(''),
  kpiTags: text().array().notNull().default([]),
  targetRoles: text().array().notNull().default([]),
  durationMin: integer().notNull().default(0),
  requiresApproval: boolean().notNull().default(false),
  passMark: integer().notNull().default(60),
  published: boolean().notNull().default(false),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  certificateTemplate: text().notNull().default('classic'),
  nominationOpensAt: instant(),
  nominationClosesAt: instant(),
  prerequisiteIds: uuid().array().notNull().default([]),
  /** The folded title, description and tags. */
  searchText: text().notNull(),
  /** Rises with each edit, so that an editor who saw an older one is told. */
  version: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export const modules = pgTable(
  'modules',
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    order: integer().notNull(),
    type: text({ enum: ['text', 'video', 'pdf', 'doc'] }).notNull(),
    title: text().notNull(),
    body: text(),
    fileId: uuid(),
    version: integer().notNull().default(1),
  },
  table => [index().on(table.courseId, table.order)],
);
