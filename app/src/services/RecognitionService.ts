import { recognitionRoutes as routes } from '@learning/core/contract/recognition';
import { addEndpoints } from './endpoints';
import type { Tag } from './tags';

const SPENDING: Tag[] = ['Points', 'Reward', 'Redemption', 'Home', 'Me'];

export const recognitionApi = addEndpoints(({ paged, mutation }) => ({
  leaderboard: paged(routes.leaderboard, { provides: ['Points'] }),
  pointsHistory: paged(routes.points, { provides: ['Points'] }),
  badges: paged(routes.badges, { provides: ['Badge'] }),
  createBadge: mutation(routes.createBadge, { invalidates: ['Badge'] }),
  updateBadge: mutation(routes.updateBadge, { invalidates: ['Badge'] }),
  rewards: paged(routes.rewards, { provides: ['Reward', 'Points'] }),
  createReward: mutation(routes.createReward, { invalidates: ['Reward'] }),
  updateReward: mutation(routes.updateReward, { invalidates: ['Reward'] }),
  redeem: mutation(routes.redeem, { invalidates: SPENDING }),
  redemptions: paged(routes.redemptions, { provides: ['Redemption'] }),
  closeRedemption: mutation(routes.closeRedemption, { invalidates: SPENDING }),
}));

export const {
  useLeaderboardInfiniteQuery,
  usePointsHistoryInfiniteQuery,
  useBadgesInfiniteQuery,
  useCreateBadgeMutation,
  useUpdateBadgeMutation,
  useRewardsInfiniteQuery,
  useCreateRewardMutation,
  useUpdateRewardMutation,
  useRedeemMutation,
  useRedemptionsInfiniteQuery,
  useCloseRedemptionMutation,
} = recognitionApi;
