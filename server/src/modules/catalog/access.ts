import type { EnrollmentStatus } from '@learning/core/rules/enrollment';
import { eq, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { found, notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { enrollments } from '../enrollments/tables';
import { courses } from './tables';

/** Joins a course to the latest enrollment of the person in the `userId` placeholder. */
export const myLatestEnrollment: SQL = sql`${enrollments.courseId} = ${courses.id}
  and ${enrollments.userId} = ${sql.placeholder('userId')} and ${enrollments.latest}`;

export interface CourseAccess {
  published: boolean;
  status: EnrollmentStatus | null;
}

/** Unpublishing stops new nominations only, so the people already in a course keep it. */
export function assertVisible(user: Member, { published, status }: CourseAccess): void {
  if (!published && user.role !== 'admin' && (status === null || status === 'withdrawn')) {
    throw notFound();
  }
}

const findAccess = prepared(db =>
  db
    .select({ title: courses.title, published: courses.published, status: enrollments.status })
    .from(courses)
    .leftJoin(enrollments, myLatestEnrollment)
    .where(eq(courses.id, sql.placeholder('courseId'))),
);

export async function visibleCourse(
  scope: Scope,
  user: Member,
  courseId: string,
): Promise<CourseAccess & { title: string }> {
  const course = found((await findAccess(scope, { courseId, userId: user.id }))[0]);
  assertVisible(user, course);
  return course;
}
