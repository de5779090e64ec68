import * as z from 'zod';
import { POINT_REASONS } from '../rules/points';
import { BADGE_RULES } from '../rules/recognition';
import { id, pageQuery, requiredText, wholeNumber } from './fields';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const REDEMPTION_STATUSES = ['requested', 'fulfilled', 'cancelled'] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

export const badgeInput = z.object({
  name: requiredText(80, 'Enter a name.'),
  rule: z.enum(BADGE_RULES, 'Choose what earns it.'),
  /** An image that the caller has uploaded. Without one, the app draws the rule's icon. */
  iconId: id.nullable().optional(),
});

export const badgeView = z.object({
  id: idView,
  name: z.string(),
  rule: z.enum(BADGE_RULES),
  iconUrl: z.string().nullable(),
  /** When the caller earned it. */
  earnedAt: instantView.nullable(),
});
export type Badge = z.output<typeof badgeView>;

export const rewardInput = z.object({
  name: requiredText(120, 'Enter a name.'),
  costPoints: wholeNumber(0, 1_000_000),
  stock: wholeNumber(0, 1_000_000),
});

export const rewardView = z.object({
  id: idView,
  name: z.string(),
  costPoints: z.number(),
  stock: z.number(),
});
export type Reward = z.output<typeof rewardView>;

export const redemptionView = z.object({
  id: idView,
  userId: idView,
  rewardId: idView,
  rewardName: z.string(),
  costPoints: z.number(),
  status: z.enum(REDEMPTION_STATUSES),
  requestedAt: instantView,
  closedAt: instantView.nullable(),
});
export type Redemption = z.output<typeof redemptionView>;

const namedRedemptionView = redemptionView.extend({ person: personView });
export type NamedRedemption = z.output<typeof namedRedemptionView>;

const pointsEntryView = z.object({
  /** A point event's, or a redemption's. A refund shares it with the spending that it undoes. */
  id: idView,
  reason: z.enum([...POINT_REASONS, 'redeemed', 'refunded']),
  title: z.string(),
  /** Negative where points were spent. */
  amount: z.number(),
  at: instantView,
  /** Where points were spent, what became of the redemption. */
  status: z.enum(REDEMPTION_STATUSES).nullable(),
});
export type PointsEntry = z.output<typeof pointsEntryView>;

export const leaderboardQuery = pageQuery.extend({
  scope: z.enum(['company', 'department']).default('company'),
  window: z.enum(['weekly', 'all']).default('all'),
});
export type LeaderboardQuery = z.output<typeof leaderboardQuery>;

const standingView = z.object({
  userId: idView,
  name: z.string(),
  department: z.string(),
  points: z.number(),
  rank: z.number(),
});
export type Standing = z.output<typeof standingView>;

export const leaderboardView = pageView(standingView).extend({
  /** The caller's place, sent with the first page. Null until they earn points in the window. */
  me: standingView.nullable(),
});
export type Leaderboard = z.output<typeof leaderboardView>;

export const recognitionRoutes = {
  leaderboard: route({
    method: 'GET',
    path: '/leaderboard',
    summary: "Points earned in the company or the caller's department, this week or ever",
    access: 'member',
    query: leaderboardQuery,
    response: leaderboardView,
  }),
  points: route({
    method: 'GET',
    path: '/points',
    summary: "The caller's balance, and what they earned, spent and got back, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(pointsEntryView).extend({ balance: z.number() }),
  }),
  badges: route({
    method: 'GET',
    path: '/badges',
    summary: "The company's badges, and which the caller has earned",
    access: 'member',
    query: pageQuery,
    response: pageView(badgeView),
  }),
  createBadge: route({
    method: 'POST',
    path: '/badges',
    summary: 'Add a badge',
    access: 'admin',
    body: badgeInput,
    response: badgeView,
  }),
  updateBadge: route({
    method: 'PATCH',
    path: '/badges/:id',
    summary: 'Edit a badge. Those who have it keep it.',
    access: 'admin',
    body: badgeInput.partial(),
    response: badgeView,
  }),
  rewards: route({
    method: 'GET',
    path: '/rewards',
    summary: "The rewards catalog, cheapest first, and the caller's balance",
    access: 'member',
    query: pageQuery,
    response: pageView(rewardView).extend({ balance: z.number() }),
  }),
  createReward: route({
    method: 'POST',
    path: '/rewards',
    summary: 'Add a reward',
    access: 'admin',
    body: rewardInput,
    response: rewardView,
  }),
  updateReward: route({
    method: 'PATCH',
    path: '/rewards/:id',
    summary: 'Edit a reward',
    access: 'admin',
    body: rewardInput.partial(),
    response: rewardView,
  }),
  redeem: route({
    method: 'POST',
    path: '/rewards/:id/redeem',
    summary: 'Spend points on a reward. Repeating an Idempotency-Key header buys nothing more.',
    access: 'member',
    response: redemptionView,
  }),
  redemptions: route({
    method: 'GET',
    path: '/redemptions',
    summary: "Everyone's redemptions in one status, newest first",
    access: 'admin',
    query: pageQuery.extend({ status: z.enum(REDEMPTION_STATUSES).default('requested') }),
    response: pageView(namedRedemptionView),
  }),
  closeRedemption: route({
    method: 'PATCH',
    path: '/redemptions/:id',
    summary: 'Fulfil a redemption, or cancel it and restore its points and stock',
    access: 'admin',
    body: z.object({
      status: z.enum(['fulfilled', 'cancelled'], 'Choose fulfilled or cancelled.'),
    }),
    response: redemptionView,
  }),
};
