import type { Bucket } from '@learning/core/rules/enrollment';
import type { ColorName } from '../../config/theme';

export const BUCKET_LOOKS: Record<Bucket, { label: string; color: ColorName }> = {
  completed: { label: 'Completed', color: 'success-chart' },
  inProgress: { label: 'In progress', color: 'brand' },
  notCompleted: { label: 'Not completed', color: 'pending-chart' },
};
