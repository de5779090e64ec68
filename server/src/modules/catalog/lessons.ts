import type { LessonFile, Module } from '@learning/core/contract/modules';
import { mayReadLessons } from '@learning/core/rules/progress';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { enrollments } from '../enrollments/tables';
import { fileLink } from '../files/links';
import { files } from '../files/tables';
import { assertVisible, myLatestEnrollment } from './access';
import { courses, type ModuleRow, modules } from './tables';

export type Lesson = Omit<ModuleRow, 'markdown' | 'fileId'> & { file: LessonFile | null };

export const NOT_ENROLLED = 'Join this course to take its modules.';

export const toModule = (scope: Scope, lesson: Lesson): Module => ({
  ...lesson,
  contentUrl: lesson.file ? fileLink(scope, lesson.file.id) : lesson.externalUrl,
});

export const toOutline = (lesson: Lesson): Module => ({
  ...lesson,
  body: null,
  file: null,
  contentUrl: null,
});

const findLesson = prepared(db =>
  db
    .select({
      ...getTableColumns(modules),
      file: {
        id: files.id,
        name: files.name,
        mediaType: files.mediaType,
        sizeBytes: files.sizeBytes,
      },
      published: courses.published,
      status: enrollments.status,
    })
    .from(modules)
    .innerJoin(courses, eq(courses.id, modules.courseId))
    .leftJoin(enrollments, myLatestEnrollment)
    .leftJoin(files, eq(files.id, modules.fileId))
    .where(eq(modules.id, sql.placeholder('id'))),
);

export async function readModule(
  scope: Scope,
  user: Member,
  id: string,
): Promise<Module & Pick<ModuleRow, 'markdown'>> {
  const lesson = found((await findLesson(scope, { id, userId: user.id }))[0]);
  assertVisible(user, lesson);
  if (user.role !== 'admin' && !mayReadLessons(lesson.status)) {
    throw forbidden(NOT_ENROLLED, 'not_enrolled');
  }
  return { ...toModule(scope, lesson), markdown: lesson.markdown };
}
