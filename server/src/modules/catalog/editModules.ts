import { MAX_MODULES, type ModuleChanges, type ModuleInput } from '@learning/core/contract/modules';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { conflict, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assertUnchanged, lockCourse } from './editCourse';
import { lessonText } from './lessonText';
import { type CourseRow, lessonFiles, type ModuleRow, modules } from './tables';

type Content = Pick<ModuleRow, 'type' | 'fileId' | 'externalUrl'>;

const NO_CONTENT: Content = { type: 'text', fileId: null, externalUrl: null };
const webAddress = z.url({ protocol: /^https?$/ });

/** A module that is not text has either an upload of its own type or an address on another site. */
async function contentAfter(tx: Scope, stored: Content, given: ModuleChanges): Promise<Content> {
  const { type = stored.type, fileId = stored.fileId, contentUrl = stored.externalUrl } = given;
  if (type === 'text') {
    return NO_CONTENT;
  }
  // A script that sends a module back as it got it sends our own link to the stored file.
  const keepsFile = !given.contentUrl || given.contentUrl.startsWith(`/api/files/${fileId}`);
  if (fileId && (given.fileId || keepsFile)) {
    const [file] = await tx.db
      .select()
      .from(lessonFiles)
      .where(and(eq(lessonFiles.id, fileId), eq(lessonFiles.type, type)))
      .for('key share');
    if (!file) {
      throw invalid('fileId', 'Upload a file of this type.');
    }
    return { type, fileId, externalUrl: null };
  }
  if (!contentUrl) {
    throw invalid('fileId', 'Upload the file for this module.');
  }
  if (!webAddress.safeParse(contentUrl).success) {
    throw invalid('contentUrl', 'Enter an address that starts with https://.');
  }
  return { type, fileId: null, externalUrl: contentUrl };
}

/** Numbers a course's modules from 1 with no gaps, putting `moved` at the place asked for. */
async function renumber(
  tx: Scope,
  courseId: string,
  moved?: { id: string; order: number },
): Promise<void> {
  const stored = await tx.db
    .select({ id: modules.id })
    .from(modules)
    .where(eq(modules.courseId, courseId))
    .orderBy(modules.order);
  const ids = stored.map(({ id }) => id).filter(id => id !== moved?.id);
  if (moved) {
    ids.splice(Math.max(0, moved.order - 1), 0, moved.id);
  }
  const place = sql`array_position(${sql.param(ids)}::uuid[], ${modules.id})`;
  await tx.db
    .update(modules)
    .set({ order: place })
    .where(and(eq(modules.courseId, courseId), sql`${modules.order} <> ${place}`));
}

async function lockModule(
  tx: Scope,
  id: string,
): Promise<{ course: CourseRow; stored: ModuleRow }> {
  const read = async (): Promise<ModuleRow> =>
    found((await tx.db.select().from(modules).where(eq(modules.id, id)))[0]);
  const course = await lockCourse(tx, (await read()).courseId);
  // Another edit may have committed while this one waited for the lock.
  return { course, stored: await read() };
}

/** Answers the new module's id. */
export async function addModule(tx: Scope, courseId: string, input: ModuleInput): Promise<string> {
  await lockCourse(tx, courseId);
  const count = await tx.db.$count(modules, eq(modules.courseId, courseId));
  if (count >= MAX_MODULES) {
    throw conflict('too_many_modules', `A course holds at most ${MAX_MODULES} modules.`);
  }
  const content = await contentAfter(tx, NO_CONTENT, input);
  const [added] = await tx.db
    .insert(modules)
    .values({ ...content, ...lessonText(input), courseId, title: input.title, order: count + 1 })
    .returning({ id: modules.id });
  const { id } = found(added);
  if (input.order !== undefined) {
    await renumber(tx, courseId, { id, order: input.order });
  }
  return id;
}

export async function changeModule(
  tx: Scope,
  id: string,
  { version, order, ...changes }: ModuleChanges,
): Promise<void> {
  const { stored } = await lockModule(tx, id);
  assertUnchanged('module', stored, version);
  // A move is no edit, so it doesn't get in the way of someone writing the module's text.
  if (Object.keys(changes).length > 0) {
    const content = await contentAfter(tx, stored, changes);
    await tx.db
      .update(modules)
      .set({
        ...content,
        ...lessonText(changes),
        title: changes.title,
        version: stored.version + 1,
      })
      .where(eq(modules.id, id));
  }
  if (order !== undefined) {
    await renumber(tx, stored.courseId, { id, order });
  }
}

/** Answers the id of the course that it was in. */
export async function removeModule(tx: Scope, id: string): Promise<string> {
  const { course } = await lockModule(tx, id);
  if (course.published && (await tx.db.$count(modules, eq(modules.courseId, course.id))) === 1) {
    throw conflict(
      'last_module',
      'A published course needs a module. Add another, or unpublish it first.',
    );
  }
  await tx.db.delete(modules).where(eq(modules.id, id));
  await renumber(tx, course.id);
  return course.id;
}
