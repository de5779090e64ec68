import * as z from 'zod';
import { id, requiredText, text, wholeNumber } from './fields';
import { MEGABYTE } from './files';
import { route } from './route';
import { idView, okView } from './views';

export const MODULE_TYPES = ['text', 'video', 'pdf', 'doc'] as const;
export type ModuleType = (typeof MODULE_TYPES)[number];
export type MediaType = Exclude<ModuleType, 'text'>;

export const MAX_MODULES = 200;
export const MAX_LESSON_LENGTH = 100_000;

export const LESSON_FILES: Record<MediaType, { maxBytes: number; extensions: string[] }> = {
  video: { maxBytes: 500 * MEGABYTE, extensions: ['mp4', 'm4v', 'mov', 'webm'] },
  pdf: { maxBytes: 20 * MEGABYTE, extensions: ['pdf'] },
  doc: {
    maxBytes: 20 * MEGABYTE,
    extensions: ['docx', 'xlsx', 'pptx', 'odt', 'ods', 'odp', 'rtf'],
  },
};

export const lessonFileView = z.object({
  id: idView,
  name: z.string(),
  mediaType: z.string(),
  sizeBytes: z.number(),
});
export type LessonFile = z.output<typeof lessonFileView>;

export const moduleView = z.object({
  id: idView,
  courseId: idView,
  order: z.number(),
  type: z.enum(MODULE_TYPES),
  title: z.string(),
  /** These three are null for someone who may see only the outline. The body is sanitised HTML. */
  body: z.string().nullable(),
  file: lessonFileView.nullable(),
  /** A short-lived link to `file`, or the address of a lesson kept on another site. */
  contentUrl: z.string().nullable(),
  version: z.number(),
});
export type Module = z.output<typeof moduleView>;

export const moduleInput = z.object({
  type: z.enum(MODULE_TYPES, 'Choose text, video, pdf or doc.').optional(),
  title: requiredText(200, 'Give the module a title.'),
  /** HTML or plain text. `markdown`, where given, is rendered in its place. */
  body: text(MAX_LESSON_LENGTH).nullish(),
  markdown: text(MAX_LESSON_LENGTH).optional(),
  fileId: id.nullish(),
  contentUrl: text(2000).nullish(),
  /** Its place in the course, from 1. The default is last. */
  order: wholeNumber(0, 100_000).optional(),
});
export type ModuleInput = z.output<typeof moduleInput>;

export const moduleChanges = moduleInput.partial().extend({
  /** The version that the editor saw. If someone has saved since, the change is refused. */
  version: z.int().optional(),
});
export type ModuleChanges = z.output<typeof moduleChanges>;

export const moduleRoutes = {
  create: route({
    method: 'POST',
    path: '/courses/:id/modules',
    summary: "Add a module, and recompute active learners' progress",
    access: 'admin',
    body: moduleInput,
    response: moduleView,
  }),
  get: route({
    method: 'GET',
    path: '/modules/:id',
    summary: "A lesson with a fresh link to its file, for the course's learners and admins",
    access: 'member',
    response: moduleView,
  }),
  source: route({
    method: 'GET',
    path: '/modules/:id/source',
    summary: 'A module with its text as Markdown, for editing',
    access: 'admin',
    response: moduleView.extend({ markdown: z.string() }),
  }),
  update: route({
    method: 'PATCH',
    path: '/modules/:id',
    summary: 'Change or move a module',
    access: 'admin',
    body: moduleChanges,
    response: moduleView,
  }),
  remove: route({
    method: 'DELETE',
    path: '/modules/:id',
    summary: "Delete a module, and recompute active learners' progress",
    access: 'admin',
    response: okView,
  }),
  upload: route({
    method: 'POST',
    path: '/lesson-files',
    summary:
      "Upload a module's file: video to 500 MB, others to 20 MB. Unused for a day, it is removed.",
    access: 'admin',
    query: z.object({ type: z.enum(MODULE_TYPES).exclude(['text'], 'Choose video, pdf or doc.') }),
    upload: { maxBytes: LESSON_FILES.video.maxBytes },
    response: lessonFileView,
  }),
};
