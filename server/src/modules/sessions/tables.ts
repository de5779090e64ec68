import { ATTENDANCE_METHODS } from '@learning/core/contract/attendance';
import { BOOKING_STATUSES, SESSION_TYPES } from '@learning/core/contract/sessions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    courseId: uuid().references(() => courses.id),
    seriesId: uuid(),
    title: text().notNull(),
    description: text().notNull().default(''),
    type: text({ enum: SESSION_TYPES }).notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    roomName: text(),
    hostId: uuid().references(() => users.id),
    capacity: integer().notNull(),
    bookingRequired: boolean().notNull().default(false),
    qrSecret: text().notNull(),
    /** Null once no reminder is left to send. */
    nextReminderAt: instant(),
    cancelledAt: instant(),
    cancelReason: text(),
    /** The folded title and room. */
    searchText: text().notNull(),
    version: integer().notNull().default(1),
  },
  table => [
    index().on(table.startAt, table.id),
    index().on(table.courseId, table.bookingRequired, table.startAt),
    index('sessions_for_everyone')
      .on(table.bookingRequired, table.startAt, table.id)
      .where(sql`${table.courseId} is null`),
    index()
      .on(table.hostId, table.startAt)
      .where(sql`${table.hostId} is not null`),
    index()
      .on(table.seriesId)
      .where(sql`${table.seriesId} is not null`),
    index()
      .on(table.nextReminderAt)
      .where(sql`${table.nextReminderAt} is not null`),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

export const bookings = pgTable(
  'bookings',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The waitlist's order. */
    seq: sequence(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    /** When it got its present status. */
    at: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index().on(table.sessionId, table.status, table.seq),
    index().on(table.userId, table.status),
  ],
);

export const attendance = pgTable(
  'attendance',
  {
    id: primaryId(),
    seq: sequence(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    method: text({ enum: ATTENDANCE_METHODS }).notNull(),
    at: instant().notNull(),
    /** These two are set for `manual`. */
    markedBy: uuid().references(() => users.id),
    reason: text(),
  },
  table => [uniqueIndex().on(table.sessionId, table.userId), index().on(table.userId)],
);
