import type { Attempt } from '@learning/core/contract/attempts';
import type { Revisions } from '@learning/core/rules/answers';
import { ATTEMPT_STATUSES, LATE_STATES } from '@learning/core/rules/attempts';
import type { Answers, Marks } from '@learning/core/rules/scoring';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';

export const attempts = pgTable(
  'attempts',
  {
    id: primaryId(),
    seq: sequence(),
    /** Not a foreign key: attempts outlive an assessment that is removed. */
    assessmentId: uuid().notNull(),
    edition: integer().notNull().default(1),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The enrollment's `attemptRound` when this began. */
    round: integer().notNull(),
    /** Its place in that round, from 1. */
    number: integer().notNull().default(1),
    status: text({ enum: ATTEMPT_STATUSES }).notNull(),
    passMark: integer().notNull(),
    shuffle: boolean().notNull().default(false),
    shuffleOptions: boolean().notNull().default(false),
    answers: jsonb().$type<Answers>().notNull().default({}),
    revisions: jsonb().$type<Revisions>().notNull().default({}),
    marks: jsonb().$type<Marks>().notNull().default({}),
    /** Provisional until the status is `graded`. */
    score: integer(),
    /** The points that it earned, kept so that a repeated submit shows them again. */
    awards: jsonb().$type<Attempt['awards']>().notNull().default([]),
    startedAt: instant().notNull(),
    deadlineAt: instant(),
    submittedAt: instant(),
    /** When the learner was first sent the result. Late answers are taken only before that. */
    resultSentAt: instant(),
    lateAnswers: jsonb().$type<Answers>().notNull().default({}),
    lateState: text({ enum: LATE_STATES }),
    /** The admin who last marked it or decided on its late answers. */
    reviewedBy: uuid().references(() => users.id),
    regradedAt: instant(),
  },
  table => [
    index().on(table.userId, table.courseId),
    index().on(table.assessmentId, table.edition),
    uniqueIndex('attempts_one_open')
      .on(table.userId, table.courseId)
      .where(sql`${table.status} = 'in_progress'`),
    index('attempts_running_out')
      .on(table.deadlineAt)
      .where(sql`${table.status} = 'in_progress'`),
    index('attempts_to_review')
      .on(table.seq)
      .where(sql`${table.status} = 'pending_review'`),
  ],
);
