import { COURSE_ICONS } from '@learning/core/contract/courses';
import { MODULE_TYPES } from '@learning/core/contract/modules';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { files } from '../files/tables';
import { users } from '../people/tables';

export const courses = pgTable('courses', {
  id: primaryId(),
  title: text().notNull(),
  description: text().notNull().default(''),
  icon: text({ enum: COURSE_ICONS }).notNull().default('book'),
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
  /** The folded title. */
  sortTitle: text().notNull().default(''),
  /** Rises with each edit, so that an editor who saw an older one is told. */
  version: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

/** The uploads that modules may use. Copies of a course share them. */
export const lessonFiles = pgTable('lesson_files', {
  id: uuid()
    .primaryKey()
    .references(() => files.id),
  type: text({ enum: MODULE_TYPES }).notNull(),
  uploadedAt: instant().notNull(),
});

export const modules = pgTable(
  'modules',
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    order: integer().notNull(),
    type: text({ enum: MODULE_TYPES }).notNull(),
    title: text().notNull(),
    /** Sanitised HTML, and the Markdown that it was rendered from, if any. */
    body: text(),
    markdown: text(),
    fileId: uuid().references(() => lessonFiles.id),
    externalUrl: text(),
    version: integer().notNull().default(1),
  },
  table => [index().on(table.courseId, table.order), index().on(table.fileId)],
);

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    text: text().notNull(),
    updatedAt: instant().notNull(),
    /** Its author can bring back what they hid, but not what an admin did. */
    hiddenBy: uuid().references(() => users.id),
  },
  table => [
    uniqueIndex().on(table.courseId, table.userId),
    index().on(table.courseId, table.updatedAt, table.id),
  ],
);

export type CourseRow = typeof courses.$inferSelect;
export type ModuleRow = typeof modules.$inferSelect;
