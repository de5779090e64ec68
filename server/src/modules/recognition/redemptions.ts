import type { Redemption } from '@learning/core/contract/recognition';
import { appLink } from '@learning/core/rules/links';
import { whyNotRedeemable } from '@learning/core/rules/recognition';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { notify } from '../notifications/notify';
import { usableAdmin } from '../people/accounts';
import { lockLearner } from '../people/members';
import { users } from '../people/tables';
import { redemptions, rewards } from './tables';

const findEarlier = prepared(db =>
  db
    .select()
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, sql.placeholder('userId')),
        eq(redemptions.idempotencyKey, sql.placeholder('key')),
      ),
    ),
);

const lockOffer = prepared(db =>
  db
    .select({ reward: rewards, balance: users.points })
    .from(rewards)
    .innerJoin(users, eq(users.id, sql.placeholder('userId')))
    .where(eq(rewards.id, sql.placeholder('rewardId')))
    .for('no key update', { of: rewards }),
);

/** Trades `count` items for their price. A negative count trades them back. */
const exchange = preparedSql(sql`
  with taken as (
    update rewards set stock = stock - ${sql.placeholder('count')}::integer
    where id = ${sql.placeholder('rewardId')}
  )
  update users
  set points = points - ${sql.placeholder('count')}::integer * ${sql.placeholder('costPoints')}::integer
  where id = ${sql.placeholder('userId')}`);

const findAdmins = prepared(db => db.select({ id: users.id }).from(users).where(usableAdmin));

/** Buys one item. A request that repeats `key` gets the redemption that the first one made. */
export const redeem = (
  scope: Scope,
  { id: userId, name }: Member,
  rewardId: string,
  key: string | undefined,
): Promise<Redemption> =>
  scope.transact(async tx => {
    await lockLearner(tx, userId);
    const [earlier] = key ? await findEarlier(tx, { userId, key }) : [];
    if (earlier) {
      if (earlier.rewardId !== rewardId) {
        throw conflict('key_reused', 'This Idempotency-Key was used for another reward.');
      }
      return earlier;
    }

    const { reward, balance } = found((await lockOffer(tx, { userId, rewardId }))[0]);
    const refusal = whyNotRedeemable(balance, reward);
    if (refusal) {
      throw conflict(refusal.code, refusal.message);
    }
    const purchase = { userId, rewardId, rewardName: reward.name, costPoints: reward.costPoints };
    await exchange(tx, { ...purchase, count: 1 });
    const [redemption] = await tx.db
      .insert(redemptions)
      .values({ ...purchase, idempotencyKey: key, requestedAt: tx.now })
      .returning();

    await recordActivity(tx, [
      { userId, type: 'reward_redeemed', refId: rewardId, title: reward.name },
    ]);
    await notify(
      tx,
      (await findAdmins(tx)).map(admin => ({
        userId: admin.id,
        kind: 'redemption_requested',
        title: 'A reward to hand over',
        body: `${name} redeemed ${reward.name}.`,
        link: appLink('adminRedemptions'),
      })),
    );
    return found(redemption);
  });

/** Repeating the same outcome changes nothing more; the other outcome is refused. */
export const closeRedemption = (
  scope: Scope,
  id: string,
  status: 'fulfilled' | 'cancelled',
): Promise<Redemption> =>
  scope.transact(async tx => {
    const read = async () =>
      found((await tx.db.select().from(redemptions).where(eq(redemptions.id, id)))[0]);
    await lockLearner(tx, (await read()).userId);
    const redemption = await read();
    if (redemption.status === status) {
      return redemption;
    }
    if (redemption.status !== 'requested') {
      throw conflict('already_closed', `This redemption is already ${redemption.status}.`);
    }

    const closing = { status, closedAt: tx.now };
    await tx.db.update(redemptions).set(closing).where(eq(redemptions.id, id));
    const { userId, rewardName, costPoints } = redemption;
    if (status === 'cancelled') {
      await exchange(tx, { ...redemption, count: -1 });
    }
    await notify(tx, [
      {
        userId,
        kind: `redemption_${status}`,
        title: `Your reward was ${status}`,
        body:
          status === 'cancelled'
            ? `${rewardName}. You have your ${costPoints} points back.`
            : rewardName,
        link: `${appLink('achievements')}?tab=points`,
      },
    ]);
    return { ...redemption, ...closing };
  });
