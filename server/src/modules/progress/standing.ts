import type { AttemptResult } from '@learning/core/rules/progress';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { myLatestEnrollment } from '../catalog/access';
import { courses } from '../catalog/tables';
import { enrollments } from '../enrollments/tables';

/** Everything that a person's outcome in a course depends on. */
export interface Standing {
  enrollment: typeof enrollments.$inferSelect;
  courseTitle: string;
  moduleIds: string[];
  /** Null for a course with no assessment. */
  maxAttempts: number | null;
  attempts: AttemptResult[];
  certificateId: string | null;
}

const findStanding = prepared(db =>
  db
    .select({
      enrollment: enrollments,
      courseTitle: courses.title,
      moduleIds: sql<
        string[]
      >`(select coalesce(json_agg(id), '[]') from modules where course_id = courses.id)`,
      maxAttempts: sql<
        number | null
      >`(select max_attempts from assessments where course_id = courses.id)`,
      attempts: sql<AttemptResult[]>`(
        select coalesce(json_agg(json_build_object(
          'graded', status = 'graded', 'score', score, 'passMark', pass_mark, 'round', round)), '[]')
        from attempts where user_id = enrollments.user_id and course_id = courses.id)`,
      certificateId: sql<string | null>`case when enrollments.status = 'completed' then (
        select id from certificates where user_id = enrollments.user_id and course_id = courses.id) end`,
    })
    .from(courses)
    .innerJoin(enrollments, myLatestEnrollment)
    .where(eq(courses.id, sql.placeholder('courseId'))),
);

export const readStanding = async (
  tx: Scope,
  userId: string,
  courseId: string,
): Promise<Standing | undefined> => (await findStanding(tx, { userId, courseId }))[0];
