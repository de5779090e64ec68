import type { User } from '@learning/core/contract/people';
import { eq, sql } from 'drizzle-orm';
import { prepared, preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { fileLink } from '../files/links';
import { users } from './tables';

/** The columns of `personView`. */
export const personColumns = {
  id: users.id,
  name: users.name,
  department: users.department,
  jobRole: users.jobRole,
};

export const memberColumns = {
  ...personColumns,
  email: users.email,
  managerId: users.managerId,
  role: users.role,
  active: users.active,
  points: users.points,
  avatarFileId: users.avatarFileId,
  timeZone: users.timeZone,
  createdAt: users.createdAt,
};

export const withAvatar = <Row extends { avatarFileId: string | null }>(
  scope: Scope,
  row: Row,
): Row & { avatarUrl: string | null } => ({
  ...row,
  avatarUrl: row.avatarFileId && fileLink(scope, row.avatarFileId),
});

export const toUser = (scope: Scope, member: Member): User => withAvatar(scope, member);

const lockUser = prepared(db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Makes changes to one person's enrollments, attempts and points take turns. Lock this first. */
export async function lockLearner(tx: Scope, userId: string): Promise<void> {
  await lockUser(tx, { userId });
}

const findAbove = preparedSql(sql`
  with recursive above as (
    select manager_id as id from users where id = ${sql.placeholder('userId')}
    union select users.manager_id from users join above using (id)
  )
  select from above where id = ${sql.placeholder('managerId')}`);

/** Whether `managerId` is anywhere in the reporting line above `userId`. */
export const isAbove = async (scope: Scope, managerId: string, userId: string): Promise<boolean> =>
  (await findAbove(scope, { managerId, userId })).length > 0;

/** A person's records are for them, the managers above them and admins. */
export async function assertMaySee(scope: Scope, viewer: Member, userId: string): Promise<void> {
  const allowed =
    viewer.id === userId ||
    viewer.role === 'admin' ||
    (viewer.role === 'manager' && (await isAbove(scope, viewer.id, userId)));
  if (!allowed) {
    throw notFound();
  }
}
