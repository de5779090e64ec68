import { sql } from 'drizzle-orm';

/**
 * When a learner's course is due, over `enrollments` left-joined to `assessments` (neither may be
 * aliased): their personal date, else the assessment's fixed moment, else its days after activation.
 * A day is 24 hours here, since PostgreSQL would count calendar days in the connection's zone.
 */
export const effectiveDueAt = sql<string | null>`coalesce(
  enrollments.due_at,
  assessments.due_at,
  enrollments.activated_at + assessments.due_days * interval '24 hours')`;
