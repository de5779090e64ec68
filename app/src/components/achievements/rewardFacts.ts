import type { Reward } from '@learning/core/contract/recognition';
import { counted } from '../../services/words';

export const rewardFacts = ({ costPoints, stock }: Reward): string =>
  `${counted(costPoints, 'point')} · ${stock > 0 ? `${stock} left` : 'Out of stock'}`;
