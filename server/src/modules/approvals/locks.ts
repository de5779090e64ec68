import { sql } from 'drizzle-orm';
import { opaque, preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';

const ROUTING_LOCK = sql.raw('7202704');

const lockShared = preparedSql(sql`
  select pg_advisory_xact_lock_shared(${ROUTING_LOCK}) from (
    select count(*) from (
      select from users where id = any(${opaque('userIds', 'uuid[]')})
      order by id for no key update) learners) locked`);

/**
 * `lockLearner` for work that sends requests to an approver. It also takes turns with rerouting,
 * which would otherwise miss a request sent to someone in the moment that they are deactivated.
 */
export async function lockForRouting(tx: Scope, userIds: string[]): Promise<void> {
  await lockShared(tx, { userIds });
}

const lockAlone = preparedSql(sql`select pg_advisory_xact_lock(${ROUTING_LOCK})`);

/** Waits for nominations and decisions under way, and holds back new ones until the commit. */
export async function lockAllRouting(tx: Scope): Promise<void> {
  await lockAlone(tx);
}
