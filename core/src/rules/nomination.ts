import type { EnrollmentStatus } from './enrollment';
import { HOUR, type Instant, shift } from './time';

export const RETRY_WAIT = 168 * HOUR;

interface Standing {
  status: EnrollmentStatus;
  endedAt: Instant | null;
}

export const isOpen = (status: EnrollmentStatus): boolean =>
  status === 'pending_approval' || status === 'active';

/** When a rejected or failed learner may nominate again. */
export const retryAt = ({ status, endedAt }: Standing): Instant | null =>
  endedAt && (status === 'rejected' || status === 'failed') ? shift(endedAt, RETRY_WAIT) : null;

export interface NominationFacts {
  published: boolean;
  opensAt: Instant | null;
  closesAt: Instant | null;
  missingPrerequisites: { title: string }[];
  latest: Standing | null;
}

export interface Obstacle {
  code: string;
  message: string;
  /** When it lifts by itself. */
  until: Instant | null;
}

const STANDING_OBSTACLES: Partial<Record<EnrollmentStatus, [code: string, message: string]>> = {
  pending_approval: ['already_pending', 'A nomination for this course is waiting for approval.'],
  active: ['already_enrolled', 'Already enrolled in this course.'],
  completed: ['already_completed', 'This course is already completed.'],
};

/** Why a nomination would be refused now, or null. `show` writes a moment for the reader. */
export function nominationObstacle(
  { published, opensAt, closesAt, missingPrerequisites, latest }: NominationFacts,
  now: Instant,
  show: (moment: Instant) => string,
): Obstacle | null {
  const lasting = (code: string, message: string): Obstacle => ({ code, message, until: null });
  const standing = latest && STANDING_OBSTACLES[latest.status];
  if (standing) {
    return lasting(...standing);
  }
  if (!published) {
    return lasting('unpublished', 'This course is not open for nominations.');
  }
  if (closesAt && now >= closesAt) {
    return lasting('window_closed', `Nominations closed on ${show(closesAt)}.`);
  }
  if (missingPrerequisites.length > 0) {
    const titles = missingPrerequisites.map(course => `“${course.title}”`).join(' and ');
    return lasting('prerequisites', `Complete ${titles} first.`);
  }
  const retry = latest && retryAt(latest);
  if (retry && now < retry && !(opensAt && opensAt > retry)) {
    return { code: 'too_soon', message: `Nominate again from ${show(retry)}.`, until: retry };
  }
  if (opensAt && now < opensAt) {
    const message = `Nominations open on ${show(opensAt)}.`;
    return { code: 'window_not_open', message, until: opensAt };
  }
  return null;
}

export interface KeptWork {
  progressPct: number;
  completedModuleIds: string[];
  attemptRound: number;
  extraAttempts: number;
  extraMinutes: number;
}

/** What a new enrollment takes over from the one before. Only a failure gives fresh attempts. */
export function keptWork(previous: (KeptWork & { status: EnrollmentStatus }) | null): KeptWork {
  const failed = previous?.status === 'failed';
  return {
    progressPct: previous?.progressPct ?? 0,
    completedModuleIds: previous?.completedModuleIds ?? [],
    attemptRound: (previous?.attemptRound ?? 1) + (failed ? 1 : 0),
    extraAttempts: failed ? 0 : (previous?.extraAttempts ?? 0),
    extraMinutes: previous?.extraMinutes ?? 0,
  };
}
