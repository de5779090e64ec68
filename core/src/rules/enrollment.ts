export const ENROLLMENT_STATUSES = [
  'pending_approval',
  'rejected',
  'active',
  'completed',
  'failed',
  'withdrawn',
] as const;
export type EnrollmentStatus = (typeof ENROLLMENT_STATUSES)[number];

export const BUCKETS = ['completed', 'inProgress', 'notCompleted'] as const;
export type Bucket = (typeof BUCKETS)[number];

/** The segments of Home's chart. A withdrawn enrollment is in none. */
export const BUCKET_STATUSES: Record<Bucket, EnrollmentStatus[]> = {
  completed: ['completed'],
  inProgress: ['active'],
  notCompleted: ['pending_approval', 'rejected', 'failed'],
};
