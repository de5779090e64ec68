import { appLink } from '@learning/core/rules/links';
import { canManage } from '@learning/core/rules/people';
import { eq, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import { invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { Notice } from '../notifications/notify';
import { isAbove } from './members';
import { type UserRow, users } from './tables';

const DIRECTORY_LOCK = 7_202_702;

const takeLock = preparedSql(sql`select pg_advisory_xact_lock(${sql.placeholder('key')}::bigint)`);

/**
 * Makes changes to managers, roles, addresses and lists take turns, before any row is locked. A
 * reporting loop or the loss of the last admin can come from two changes that share no row.
 */
export async function lockDirectory(tx: Scope): Promise<void> {
  await takeLock(tx, { key: DIRECTORY_LOCK });
}

/** `userId` is undefined for someone who has no row yet, and so no reports. */
export async function assertMayReportTo(
  tx: Scope,
  userId: string | undefined,
  managerId: string,
): Promise<void> {
  if (userId === managerId) {
    throw invalid('managerId', 'Nobody can be their own manager.');
  }
  const [manager] = await tx.db
    .select({ name: users.name, role: users.role, active: users.active })
    .from(users)
    .where(eq(users.id, managerId));
  if (manager && userId && (await isAbove(tx, userId, managerId))) {
    throw invalid('managerId', `That would make a reporting loop: ${manager.name} is lower in the same line.`);
  }
  if (!manager || !canManage(manager)) {
    throw invalid('managerId', 'Choose an active manager or admin.');
  }
}

export const newReportNotice = (
  managerId: string,
  report: Pick<UserRow, 'name' | 'jobRole' | 'department'>,
): Notice => ({
  userId: managerId,
  kind: 'new_report',
  title: `${report.name} joined your team`,
  body: `${[report.jobRole, report.department].filter(Boolean).join(', ')}. If that is wrong, choose “Not my report” in your team list.`.replace(/^\. /, ''),
  link: appLink('team'),
});
