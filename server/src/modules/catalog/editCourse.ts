import { randomUUID } from 'node:crypto';
import type { CourseChanges, CourseInput } from '@learning/core/contract/courses';
import { NEEDS_A_MODULE } from '@learning/core/rules/publishing';
import { eq, inArray, sql } from 'drizzle-orm';
import { queryRows } from '../../platform/database/statements';
import { conflict, found, invalid, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { resolveListValues } from '../people/lists';
import { searchColumns } from './search';
import { type CourseRow, courses, modules } from './tables';

/** Makes edits to one course, its modules and its reviews take turns. */
export const lockCourse = async (tx: Scope, id: string): Promise<CourseRow> =>
  found((await tx.db.select().from(courses).where(eq(courses.id, id)).for('no key update'))[0]);

export function assertUnchanged(
  what: string,
  stored: { version: number },
  seen: number | undefined,
): void {
  if (seen !== undefined && seen !== stored.version) {
    throw conflict(
      'edited_elsewhere',
      `Someone else saved this ${what} while you were editing it.`,
    );
  }
}

export const cannotPublish = (): Refusal =>
  new Refusal(400, 'incomplete', `A published course needs a module. ${NEEDS_A_MODULE}`, {
    modules: NEEDS_A_MODULE,
  });

function checkWindow({
  nominationOpensAt: opens,
  nominationClosesAt: closes,
}: CourseChanges): void {
  if (opens && closes && closes <= opens) {
    throw invalid('nominationClosesAt', 'Nominations must close after they open.');
  }
}

async function checkPrerequisites(tx: Scope, courseId: string, ids: string[]): Promise<void> {
  // Two admins could otherwise each close half of a loop.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('prerequisites'))`);
  if ((await tx.db.$count(courses, inArray(courses.id, ids))) < ids.length) {
    throw invalid('prerequisiteIds', 'One of these courses does not exist.');
  }
  const loop = await queryRows(
    tx,
    sql`with recursive needed as (
      select id from courses where ${inArray(courses.id, ids)}
      union select unnest(prerequisite_ids) from courses join needed using (id)
    ) select from needed where id = ${courseId}`,
  );
  if (loop.length > 0) {
    throw invalid(
      'prerequisiteIds',
      'A course cannot require itself, even through another course.',
    );
  }
}

/** The fields as they are stored, once their lists are checked and free of repeats. */
async function tidy<Fields extends CourseChanges>(
  tx: Scope,
  courseId: string,
  fields: Fields,
): Promise<Fields> {
  const { kpiTags, targetRoles } = fields;
  const prerequisiteIds = fields.prerequisiteIds && [...new Set(fields.prerequisiteIds)];
  if (prerequisiteIds?.length) {
    await checkPrerequisites(tx, courseId, prerequisiteIds);
  }
  return {
    ...fields,
    ...(prerequisiteIds && { prerequisiteIds }),
    ...(kpiTags && { kpiTags: await resolveListValues(tx, 'kpiTags', kpiTags, 'kpiTags') }),
    ...(targetRoles && {
      targetRoles: await resolveListValues(tx, 'jobRoles', targetRoles, 'targetRoles'),
    }),
  };
}

export async function createCourse(tx: Scope, input: CourseInput): Promise<CourseRow> {
  if (input.published) {
    throw cannotPublish();
  }
  checkWindow(input);
  const id = randomUUID();
  const fields = await tidy(tx, id, input);
  const [course] = await tx.db
    .insert(courses)
    .values({ ...fields, ...searchColumns(fields), id, createdAt: tx.now })
    .returning();
  return found(course);
}

export async function updateCourse(
  tx: Scope,
  id: string,
  { version, ...changes }: CourseChanges,
): Promise<CourseRow> {
  // Before the lock, since renaming a tag locks its list and then the courses that carry it.
  const fields = await tidy(tx, id, changes);
  const stored = await lockCourse(tx, id);
  assertUnchanged('course', stored, version);
  const merged = { ...stored, ...fields };
  checkWindow(merged);
  if (fields.published && (await tx.db.$count(modules, eq(modules.courseId, id))) === 0) {
    throw cannotPublish();
  }
  const [course] = await tx.db
    .update(courses)
    .set({ ...fields, ...searchColumns(merged), version: stored.version + 1 })
    .where(eq(courses.id, id))
    .returning();
  return found(course);
}

/** Copies a course and its modules as a draft with no ratings. */
export async function copyCourse(tx: Scope, id: string): Promise<CourseRow> {
  const original = await lockCourse(tx, id);
  const title = `${[...original.title].slice(0, 193).join('')} (copy)`;
  const copy = {
    ...original,
    id: randomUUID(),
    title,
    published: false,
    ratingAvg: 0,
    ratingCount: 0,
    version: 1,
    createdAt: tx.now,
  };
  await tx.db.insert(courses).values({ ...copy, ...searchColumns(copy) });
  const lessons = await tx.db.select().from(modules).where(eq(modules.courseId, id));
  if (lessons.length > 0) {
    await tx.db
      .insert(modules)
      .values(
        lessons.map(lesson => ({ ...lesson, id: randomUUID(), courseId: copy.id, version: 1 })),
      );
  }
  return copy;
}
