import { appLink } from '@learning/core/rules/links';
import type { BadgeRule } from '@learning/core/rules/recognition';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { notify } from '../notifications/notify';

const giveBadges = preparedSql<{ id: string; name: string }>(sql`
  with given as (
    insert into user_badges (user_id, badge_id, earned_at)
    select ${sql.placeholder('userId')}::uuid, id, ${sql.placeholder('now')}::timestamptz
    from badges where rule = any(${sql.placeholder('rules')}::text[])
    on conflict do nothing
    returning badge_id as id
  )
  select id, name from given join badges using (id) order by seq`);

/** Gives a person each badge with one of these rules that they do not have yet. */
export async function awardBadges(tx: Scope, userId: string, rules: BadgeRule[]): Promise<void> {
  const given = rules.length > 0 ? await giveBadges(tx, { userId, rules, now: tx.now }) : [];
  await recordActivity(
    tx,
    given.map(badge => ({ userId, type: 'badge_earned', refId: badge.id, title: badge.name })),
  );
  await notify(
    tx,
    given.map(badge => ({
      userId,
      kind: 'badge_earned',
      title: 'You earned a badge',
      body: badge.name,
      link: appLink('achievements'),
    })),
  );
}
