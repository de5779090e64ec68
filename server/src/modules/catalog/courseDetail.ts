import type { CourseDetail } from '@learning/core/contract/courses';
import { mayReadLessons } from '@learning/core/rules/progress';

import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assessments } from '../assessments/tables';
import { enrollments } from '../enrollments/tables';
import { assertVisible, myLatestEnrollment } from './access';
import { type Lesson, toModule, toOutline } from './lessons';
import { courseColumns } from './search';
import { courses } from './tables';

const findDetail = prepared(db =>
  db
    .select({
      course: courseColumns,
      enrollment: enrollments,
      assessment: {
        id: assessments.id,
        questionCount: assessments.questionCount,
        timeLimitMin: assessments.timeLimitMin,
        maxAttempts: assessments.maxAttempts,
      },
      lessons: sql<(Lesson & { positionSec: number })[] | null>`(
        select json_agg(lesson order by lesson."order") from (
          select id, course_id as "courseId", "order", type, title, body, version, external_url as "externalUrl",
            (select json_build_object('id', id, 'name', name, 'mediaType', media_type, 'sizeBytes', size_bytes)
              from files where id = file_id) as file,
            coalesce(case when type = 'video' then (
              select position_sec from visits
              where user_id = enrollments.user_id and course_id = courses.id and module_id = modules.id
              order by at desc limit 1) end, 0) as "positionSec"
          from modules where course_id = courses.id) lesson)`,
      prerequisites: sql<
        CourseDetail['prerequisites'] | null
      >`case when courses.prerequisite_ids <> '{}' then (
        select json_agg(json_build_object('id', id, 'title', title) order by title)
        from courses earlier where earlier.id = any(courses.prerequisite_ids)) end`,
      certificateId: sql<string | null>`(
        select id from certificates where user_id = enrollments.user_id and course_id = courses.id)`,
      lastModuleId: sql<string | null>`(
        select module_id from visits
        where user_id = enrollments.user_id and course_id = courses.id and module_id is not null
        order by at desc limit 1)`,
    })
    .from(courses)
    .leftJoin(enrollments, myLatestEnrollment)
    .leftJoin(assessments, eq(assessments.courseId, courses.id))
    .where(eq(courses.id, sql.placeholder('id'))),
);

export async function readCourseDetail(
  scope: Scope,
  user: Member,
  id: string,
): Promise<CourseDetail> {
  const { course, lessons, prerequisites, ...rest } = found(
    (await findDetail(scope, { id, userId: user.id }))[0],
  );
  const status = rest.enrollment?.status ?? null;
  assertVisible(user, { published: course.published, status });
  const mayRead = user.role === 'admin' || mayReadLessons(status);
  return {
    ...course,
    ...rest,
    modules: (lessons ?? []).map(lesson => ({
      ...(mayRead ? toModule(scope, lesson) : toOutline(lesson)),
      positionSec: lesson.positionSec,
    })),
    prerequisites: prerequisites ?? [],
  };
}
