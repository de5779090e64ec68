import { LOG_ACTIONS } from '@learning/core/contract/requestViews';
import type { WorkflowStep } from '@learning/core/rules/approval';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { enrollments } from '../enrollments/tables';
import { users } from '../people/tables';

export const workflows = pgTable('workflows', {
  courseId: uuid()
    .primaryKey()
    .references(() => courses.id),
  steps: jsonb().$type<WorkflowStep[]>().notNull(),
  version: integer().notNull().default(1),
});

/** An enrollment's way through its approval steps. It shares the enrollment's id. */
export const approvalRequests = pgTable(
  'approval_requests',
  {
    id: uuid()
      .primaryKey()
      .references(() => enrollments.id),
    seq: sequence(),
    // Copied from the enrollment, so that counting an inbox reads this table alone.
    userId: uuid().notNull(),
    courseId: uuid().notNull(),
    open: boolean().notNull().default(true),
    steps: jsonb().$type<WorkflowStep[]>().notNull(),
    step: integer().notNull(),
    /** An admin's choice for this step, which goes before its usual approver. */
    reassignedTo: uuid().references(() => users.id),
    /** What `approverOf` gives, kept true by `rerouteOpenRequests`. Null is the admins. */
    approverId: uuid().references(() => users.id),
    /** When the step began or was reassigned. Escalation counts from here. */
    waitingSince: instant().notNull(),
    /** When the step reached its present approver. The reminder counts from here. */
    heldSince: instant().notNull(),
    reminded: boolean().notNull().default(false),
    adminsTold: boolean().notNull().default(false),
  },
  table => [
    index('approval_requests_by_approver')
      .on(table.approverId, table.seq)
      .where(sql`${table.open}`),
    index('approval_requests_by_age')
      .on(table.seq)
      .where(sql`${table.open}`),
    index('approval_requests_by_wait')
      .on(table.waitingSince)
      .where(sql`${table.open}`),
    index('approval_requests_by_course')
      .on(table.courseId)
      .where(sql`${table.open}`),
  ],
);

/** Rows are only ever added. */
export const approvalLog = pgTable(
  'approval_log',
  {
    id: primaryId(),
    seq: sequence(),
    /** Null for a delegation. */
    enrollmentId: uuid().references(() => enrollments.id),
    action: text({ enum: LOG_ACTIONS }).notNull(),
    step: integer(),
    byId: uuid().references(() => users.id),
    onBehalfOfId: uuid().references(() => users.id),
    toId: uuid().references(() => users.id),
    comment: text(),
    /** How long the step had waited for this decision. */
    waitedMinutes: integer(),
    at: instant().notNull(),
  },
  table => [
    index().on(table.enrollmentId),
    index().on(table.byId, table.action),
    index()
      .on(table.onBehalfOfId)
      .where(sql`${table.onBehalfOfId} is not null`),
    index().on(table.seq),
  ],
);

export const delegations = pgTable(
  'delegations',
  {
    id: primaryId(),
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    delegateId: uuid()
      .notNull()
      .references(() => users.id),
    /** The first and last day, in the company's time zone. */
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    startsAt: instant().notNull(),
    /** The first moment that it no longer covers. Ending it early moves this. */
    endsAt: instant().notNull(),
    reason: text(),
    announced: boolean().notNull().default(false),
  },
  table => [index().on(table.approverId, table.endsAt), index().on(table.delegateId, table.endsAt)],
);

/** At most one row. Without it the defaults hold. */
export const approvalPeriods = pgTable('approval_periods', {
  only: boolean().primaryKey().default(true),
  remindAfterDays: integer().notNull(),
  escalateAfterDays: integer().notNull(),
});
