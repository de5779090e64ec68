import type { EnrollmentStatus } from './enrollment';
import { type Instant, MINUTE, shift } from './time';

export const ATTEMPT_STATUSES = ['in_progress', 'submitted', 'pending_review', 'graded'] as const;
export type AttemptStatus = (typeof ATTEMPT_STATUSES)[number];

/** When a result shows the correct answers. */
export const KEY_POLICIES = ['after_submit', 'after_last_attempt', 'after_pass'] as const;
export type KeyPolicy = (typeof KEY_POLICIES)[number];

/** What became of answers that arrived after the server had graded an expired attempt. */
export const LATE_STATES = ['no_gain', 'pending', 'accepted', 'declined'] as const;
export type LateState = (typeof LATE_STATES)[number];

/** Where a learner stands with a course's assessment. Only `ready` allows a new attempt. */
export const STAGES = [
  'not_enrolled',
  'locked',
  'ready',
  'open',
  'marking',
  'passed',
  'completed',
  'exhausted',
] as const;
export type Stage = (typeof STAGES)[number];

/** How long after the deadline the server waits for the app's own submission. */
export const GRACE_MS = 2 * MINUTE;

export interface AttemptFacts {
  status: AttemptStatus;
  score: number | null;
  passMark: number;
}

export interface StandingFacts {
  enrollmentStatus: EnrollmentStatus | null;
  modulesLeft: number;
  attemptsAllowed: number;
  /** Those of the enrollment's current round. */
  attempts: AttemptFacts[];
}

export const deadlineOf = (
  startedAt: Instant,
  timeLimitMin: number | null,
  extraMinutes: number,
): Instant | null =>
  timeLimitMin === null ? null : shift(startedAt, (timeLimitMin + extraMinutes) * MINUTE);

export const isExpired = (
  { status, deadlineAt }: { status: AttemptStatus; deadlineAt: Instant | null },
  now: Instant,
): boolean => status === 'in_progress' && deadlineAt !== null && now >= shift(deadlineAt, GRACE_MS);

/** Null until the score is final. */
export const hasPassed = ({ status, score, passMark }: AttemptFacts): boolean | null =>
  status === 'graded' ? (score ?? 0) >= passMark : null;

export function stageOf(facts: StandingFacts): Stage {
  const { enrollmentStatus, attempts } = facts;
  if (attempts.some(each => each.status === 'in_progress')) {
    return 'open';
  }
  if (enrollmentStatus === 'completed') {
    return 'completed';
  }
  if (enrollmentStatus !== 'active' && enrollmentStatus !== 'failed') {
    return 'not_enrolled';
  }
  if (attempts.some(each => each.status === 'pending_review')) {
    return 'marking';
  }
  if (attempts.some(hasPassed)) {
    return 'passed';
  }
  if (enrollmentStatus === 'failed' || attempts.length >= facts.attemptsAllowed) {
    return 'exhausted';
  }
  return facts.modulesLeft > 0 ? 'locked' : 'ready';
}

/** An earlier result never gives the key to an attempt that is still open. */
export function showsKeys(policy: KeyPolicy, stage: Stage): boolean {
  if (stage === 'passed' || stage === 'completed') {
    return true;
  }
  return policy === 'after_submit'
    ? stage !== 'open'
    : policy === 'after_last_attempt' && stage === 'exhausted';
}

/** The personal allowance that gives one more attempt, even if the limit was lowered since. */
export const withOneMoreAttempt = (
  maxAttempts: number,
  extraAttempts: number,
  attemptsUsed: number,
): number => Math.max(extraAttempts, attemptsUsed - maxAttempts) + 1;
