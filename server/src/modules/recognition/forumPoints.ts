import { replyEarnsPoints, startOfCompanyDay } from '@learning/core/rules/recognition';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { awardPoints } from './awardPoints';

const sumForumPoints = preparedSql<{ points: number }>(sql`
  select coalesce(sum(amount), 0) as points from point_events
  where user_id = ${sql.placeholder('userId')} and at >= ${sql.placeholder('since')}
    and reason = 'forum_answer'`);

/** Pays for a reply while the day's allowance lasts. The caller holds `lockLearner`. */
export async function payForReply(
  tx: Scope,
  userId: string,
  replyId: string,
  title: string,
): Promise<void> {
  const since = startOfCompanyDay(tx.now, tx.settings.TIME_ZONE);
  const [today] = await sumForumPoints(tx, { userId, since });
  if (replyEarnsPoints(today?.points ?? 0)) {
    await awardPoints(tx, userId, [{ reason: 'forum_answer', sourceId: replyId, title }]);
  }
}
