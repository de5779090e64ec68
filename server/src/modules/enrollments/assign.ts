import type {
  Assignment,
  AssignmentEffect,
  AssignmentInput,
} from '@learning/core/contract/enrollments';
import { appLink } from '@learning/core/rules/links';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import { conflict } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { closeRequests, resumeKeptWork } from '../approvals/closeRequests';
import { lockForRouting } from '../approvals/locks';
import { writeLog } from '../approvals/log';
import { notify } from '../notifications/notify';
import { users } from '../people/tables';
import { audienceOf, tally } from './assignees';
import { createEnrollments } from './createEnrollments';
import { announce, assertDueLater, dueSentence, placeNomination } from './nominate';
import { visibleStanding } from './standings';
import { enrollments } from './tables';

const isAmong = (column: AnyColumn, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The chosen people, locked, with what the assignment does to each. */
async function lockAssignees(tx: Scope, admin: Member, courseId: string, input: AssignmentInput) {
  const chosen = await tx.db
    .select({ id: users.id })
    .from(users)
    .where((await audienceOf(tx, admin, courseId, input)).isChosen);
  const userIds = chosen.map(({ id }) => id);
  await lockForRouting(tx, userIds);
  const { isLatest, effect } = await audienceOf(tx, admin, courseId, input);
  return tx.db
    .select({ userId: users.id, latest: enrollments, effect })
    .from(users)
    .leftJoin(enrollments, isLatest)
    .where(isAmong(users.id, userIds));
}

/** Takes the same few statements for any number of people. Repeating it changes nothing. */
export const assignCourse = (
  scope: Scope,
  admin: Member,
  courseId: string,
  input: AssignmentInput,
): Promise<Assignment> =>
  scope.transact(async tx => {
    const { dueAt = null } = input;
    assertDueLater(tx, dueAt);
    const { title, published } = await visibleStanding(tx, courseId, admin);
    if (!published) {
      throw conflict('unpublished', 'Publish the course before assigning it.');
    }
    const assignees = await lockAssignees(tx, admin, courseId, input);
    const those = (...effects: AssignmentEffect[]) =>
      assignees.filter(a => effects.includes(a.effect));
    const enrollmentIds = (...effects: AssignmentEffect[]) =>
      those(...effects).flatMap(({ latest }) => latest?.id ?? []);

    const assigned = those('enrolled', 'admitted', 'updated');
    const body = `${admin.name} assigned “${title}” to you.${dueSentence(tx, dueAt)}`;
    const link = appLink('course', courseId);
    await notify(
      tx,
      assigned.map(({ userId }) => ({
        userId,
        kind: 'course_assigned',
        title: 'A course was assigned to you',
        body,
        link,
        mail: true,
      })),
    );
    await recordActivity(
      tx,
      assigned.map(({ userId }) => ({ userId, type: 'assigned', refId: courseId, title })),
    );
    await writeLog(
      tx,
      those('admitted', 'updated')
        .filter(({ latest }) => latest?.source !== 'admin')
        .map(({ latest }) => ({ enrollmentId: latest?.id, action: 'assigned', byId: admin.id })),
    );
    await tx.db
      .update(enrollments)
      .set({ source: 'admin', ...(dueAt && { dueAt }) })
      .where(isAmong(enrollments.id, enrollmentIds('admitted', 'updated')));
    await closeRequests(tx, enrollmentIds('admitted'), { status: 'active', decidedBy: admin.id });
    const created = await createEnrollments(tx, those('enrolled'), {
      courseId,
      status: 'active',
      source: 'admin',
      nominatedBy: admin.id,
      note: null,
      dueAt,
    });
    await resumeKeptWork(tx, created);

    if (those('nominated').length > 0) {
      const own = await visibleStanding(tx, courseId, admin);
      await announce(tx, [await placeNomination(tx, admin, own, { dueAt })]);
    }
    return tally(assignees.map(({ effect }) => ({ effect, people: 1 })));
  });
