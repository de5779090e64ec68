import type { Reward } from '@learning/core/contract/recognition';
import { countOf } from '../../services/wording';

export const rewardFacts = ({ costPoints, stock }: Reward): string =>
  `${countOf(costPoints, 'point')} · ${stock > 0 ? `${stock} left` : 'Out of stock'}`;
