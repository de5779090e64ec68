import { LESSON_FILES, type LessonFile, type MediaType } from '@learning/core/contract/modules';
import { DAY, shift } from '@learning/core/rules/time';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Scope } from '../../platform/scope';
import { removeFile } from '../files/storedFiles';
import { receiveUpload } from '../files/uploads';
import { lessonFiles, modules } from './tables';

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

const ACCEPTED: Record<MediaType, { types: string[]; message: string }> = {
  video: {
    types: ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'],
    message: 'This is not an MP4, MOV or WebM video.',
  },
  pdf: { types: ['application/pdf'], message: 'This is not a PDF.' },
  doc: {
    types: [
      `${OFFICE}.wordprocessingml.document`,
      `${OFFICE}.spreadsheetml.sheet`,
      `${OFFICE}.presentationml.presentation`,
      `${OPEN_DOCUMENT}.text`,
      `${OPEN_DOCUMENT}.spreadsheet`,
      `${OPEN_DOCUMENT}.presentation`,
      'application/rtf',
    ],
    message: 'This is not a Word, Excel, PowerPoint, OpenDocument or RTF file.',
  },
};

export async function receiveLessonFile(
  scope: Scope,
  request: FastifyRequest,
  ownerId: string,
  type: MediaType,
): Promise<LessonFile> {
  const file = await receiveUpload(scope, request, {
    ownerId,
    maxBytes: LESSON_FILES[type].maxBytes,
    accept: ACCEPTED[type],
  });
  await scope.db.insert(lessonFiles).values({ id: file.id, type, uploadedAt: scope.now });
  return file;
}

/** Removes uploads that were replaced, deleted or never saved. An open editor has a day to use one. */
export async function removeUnusedLessonFiles(scope: Scope): Promise<void> {
  const users = scope.db
    .select({ id: modules.id })
    .from(modules)
    .where(eq(modules.fileId, lessonFiles.id));
  const unused = await scope.db
    .delete(lessonFiles)
    .where(and(lt(lessonFiles.uploadedAt, shift(scope.now, -DAY)), notExists(users)))
    .returning();
  for (const { id } of unused) {
    await removeFile(scope, id);
  }
}
