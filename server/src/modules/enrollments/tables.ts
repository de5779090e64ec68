import { ENROLLMENT_STATUSES } from '@learning/core/rules/enrollment';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';

export const enrollments = pgTable(
  'enrollments',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    /** Each person has one latest enrollment in a course; the others are history. */
    latest: boolean().notNull().default(true),
    status: text({ enum: ENROLLMENT_STATUSES }).notNull(),
    source: text({ enum: ['self', 'manager', 'admin'] })
      .notNull()
      .default('self'),
    nominatedBy: uuid().references(() => users.id),
    note: text(),
    nominatedAt: instant().notNull(),
    decidedBy: uuid().references(() => users.id),
    rejectReason: text(),
    activatedAt: instant(),
    completedAt: instant(),
    /** When it was rejected, failed or withdrawn. */
    endedAt: instant(),
    /** A personal due date, which overrides the assessment's. */
    dueAt: instant(),

    progressPct: integer().notNull().default(0),
    completedModuleIds: uuid().array().notNull().default([]),
    /** Attempts count against the round they were made in. A failure starts the next round. */
    attemptRound: integer().notNull().default(1),
    extraAttempts: integer().notNull().default(0),
    extraMinutes: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('enrollments_latest')
      .on(table.userId, table.courseId)
      .where(sql`${table.latest}`),
    index().on(table.userId, table.courseId),
    index().on(table.courseId, table.status),
  ],
);
