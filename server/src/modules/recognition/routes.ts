import { recognitionRoutes as routes } from '@learning/core/contract/recognition';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { newestFirst, readCursor, toPage } from '../../platform/database/paging';
import { handle } from '../../platform/http/endpoint';
import { found, invalid } from '../../platform/refusals';
import { openScope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { personColumns } from '../people/members';
import { users } from '../people/tables';
import { addStarterBadges, createBadge, listBadges, updateBadge } from './badges';
import { readPointsHistory } from './history';
import { readLeaderboard } from './leaderboard';
import { closeRedemption, redeem } from './redemptions';
import { redemptions, rewards } from './tables';

function idempotencyKey({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key']?.toString();
  if (key && key.length > 200) {
    throw invalid('Idempotency-Key', 'Use an Idempotency-Key of at most 200 characters.');
  }
  return key || undefined;
}

export const recognitionModule: ServerModule = {
  plugin: (_app, services) => addStarterBadges(openScope(services)),
  endpoints: [
    handle(routes.leaderboard, ({ scope, user, query }) => readLeaderboard(scope, user, query)),
    handle(routes.points, async ({ scope, user, query }) => ({
      ...(await readPointsHistory(scope, user.id, query)),
      balance: user.points,
    })),

    handle(routes.badges, ({ scope, user, query }) => listBadges(scope, user.id, query)),
    handle(routes.createBadge, ({ scope, user, body }) => createBadge(scope, user.id, body)),
    handle(routes.updateBadge, ({ scope, user, params, body }) =>
      updateBadge(scope, user.id, params.id, body),
    ),

    handle(routes.rewards, async ({ scope, user, query: { cursor, limit } }) => {
      const [cost, seq] = readCursor(cursor, z.tuple([z.int32(), z.int()])) ?? [0, 0];
      const rows = await scope.db
        .select()
        .from(rewards)
        .where(sql`(${rewards.costPoints}, ${rewards.seq}) > (${cost}, ${seq})`)
        .orderBy(rewards.costPoints, rewards.seq)
        .limit(limit + 1);
      return { ...toPage(rows, limit, row => [row.costPoints, row.seq]), balance: user.points };
    }),
    handle(routes.createReward, async ({ scope, body }) =>
      found((await scope.db.insert(rewards).values(body).returning())[0]),
    ),
    handle(routes.updateReward, async ({ scope, params: { id }, body }) => {
      const [reward] = await scope.db
        .update(rewards)
        .set({ ...body, id })
        .where(eq(rewards.id, id))
        .returning();
      return found(reward);
    }),

    handle(routes.redeem, ({ scope, user, params, request }) =>
      redeem(scope, user, params.id, idempotencyKey(request)),
    ),
    handle(routes.redemptions, ({ scope, query }) =>
      newestFirst(query, async ({ before, limit }) => {
        const rows = await scope.db
          .select({ redemption: redemptions, person: personColumns })
          .from(redemptions)
          .innerJoin(users, eq(users.id, redemptions.userId))
          .where(and(eq(redemptions.status, query.status), lt(redemptions.seq, before)))
          .orderBy(desc(redemptions.seq))
          .limit(limit);
        return rows.map(({ redemption, person }) => ({ ...redemption, person }));
      }),
    ),
    handle(routes.closeRedemption, ({ scope, params, body }) =>
      closeRedemption(scope, params.id, body.status),
    ),
  ],
};
