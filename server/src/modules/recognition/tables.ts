import { REDEMPTION_STATUSES } from '@learning/core/contract/recognition';
import { POINT_REASONS } from '@learning/core/rules/points';
import { BADGE_RULES } from '@learning/core/rules/recognition';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../people/tables';

export const pointEvents = pgTable(
  'point_events',
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: POINT_REASONS }).notNull(),
    sourceId: uuid().notNull(),
    title: text().notNull(),
    amount: integer().notNull(),
    at: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.userId, table.reason, table.sourceId),
    index().on(table.userId, table.at),
  ],
);

export const badges = pgTable('badges', {
  id: primaryId(),
  seq: sequence(),
  name: text().notNull(),
  rule: text({ enum: BADGE_RULES }).notNull(),
  iconId: uuid(),
});

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    badgeId: uuid()
      .notNull()
      .references(() => badges.id),
    earnedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.badgeId] })],
);

export const rewards = pgTable(
  'rewards',
  {
    id: primaryId(),
    seq: sequence(),
    name: text().notNull(),
    costPoints: integer().notNull(),
    stock: integer().notNull(),
  },
  table => [
    index().on(table.costPoints, table.seq),
    check('rewards_stock', sql`${table.stock} >= 0`),
  ],
);

export const redemptions = pgTable(
  'redemptions',
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rewardId: uuid()
      .notNull()
      .references(() => rewards.id),
    /** The name and price when it was redeemed. A refund gives back what was paid. */
    rewardName: text().notNull(),
    costPoints: integer().notNull(),
    status: text({ enum: REDEMPTION_STATUSES }).notNull().default('requested'),
    idempotencyKey: text(),
    requestedAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.status, table.seq),
  ],
);
