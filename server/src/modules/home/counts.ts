import type { Home } from '@learning/core/contract/home';
import { type Bucket, BUCKET_STATUSES } from '@learning/core/rules/enrollment';
import { inArray, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { toApproveCount } from '../approvals/inbox';
import { enrollments } from '../enrollments/tables';

type MenuCounts = Pick<Home, 'unread' | 'toApprove'>;

const viewerId = sql.placeholder('viewerId');

const waiting = sql`
  (select count(*) from notifications where user_id = ${viewerId} and not read) as unread,
  ${toApproveCount} as "toApprove"`;

const segment = (bucket: Bucket) =>
  sql`count(*) filter (where ${inArray(enrollments.status, BUCKET_STATUSES[bucket])}) as ${sql.identifier(bucket)}`;

const selectMenuCounts = preparedSql<MenuCounts>(sql`select ${waiting}`);

const selectHomeCounts = preparedSql<MenuCounts & Home['chart']>(sql`
  select ${waiting}, ${segment('completed')}, ${segment('inProgress')}, ${segment('notCompleted')}
  from enrollments where user_id = ${viewerId} and latest`);

export async function menuCounts(scope: Scope, userId: string): Promise<MenuCounts> {
  const [row] = await selectMenuCounts(scope, { viewerId: userId, now: scope.now });
  return found(row);
}

/** The menu's counts and the chart's, in one statement. */
export async function homeCounts(
  scope: Scope,
  userId: string,
): Promise<MenuCounts & Pick<Home, 'chart'>> {
  const [row] = await selectHomeCounts(scope, { viewerId: userId, now: scope.now });
  const { unread, toApprove, ...chart } = found(row);
  return { unread, toApprove, chart };
}
