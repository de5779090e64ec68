import type { EnrollmentStatus } from './enrollment';

/** The statuses in which a course's lessons can be read. */
const LEARNING_STATUSES: readonly EnrollmentStatus[] = ['active', 'completed', 'failed'];

export const mayReadLessons = (status: EnrollmentStatus | null | undefined): boolean =>
  LEARNING_STATUSES.some(allowed => allowed === status);

export interface Progress {
  /** Those of the finished modules that the course still has. */
  completedModuleIds: string[];
  progressPct: number;
  /** From the counts, since 199 of 200 rounds to 100%. */
  allDone: boolean;
}

export function progressOf(moduleIds: readonly string[], finishedIds: readonly string[]): Progress {
  const present = new Set(moduleIds);
  const done = [...new Set(finishedIds)].filter(id => present.has(id));
  return {
    completedModuleIds: done,
    progressPct: present.size === 0 ? 0 : Math.round((100 * done.length) / present.size),
    allDone: present.size > 0 && done.length === present.size,
  };
}

export interface AttemptResult {
  graded: boolean;
  score: number | null;
  passMark: number;
  round: number;
}

export interface AssessmentRecord {
  attempts: readonly AttemptResult[];
  /** The enrollment's round, and how many attempts it allows. */
  round: number;
  allowed: number;
}

export const isPass = ({ graded, score, passMark }: AttemptResult): boolean =>
  graded && score !== null && score >= passMark;

export type Outcome = Extract<EnrollmentStatus, 'active' | 'completed' | 'failed'>;

/** `assessment` is null for a course without one. An attempt not yet graded holds off a failure. */
export function outcomeOf(allDone: boolean, assessment: AssessmentRecord | null): Outcome {
  if (!assessment || assessment.attempts.some(isPass)) {
    return allDone ? 'completed' : 'active';
  }
  const used = assessment.attempts.filter(attempt => attempt.round === assessment.round);
  return used.length >= assessment.allowed && used.every(attempt => attempt.graded)
    ? 'failed'
    : 'active';
}

/** The first unfinished module from `fromId` on, else the first unfinished one before it. */
export function nextUnfinished<Module extends { id: string }>(
  modules: readonly Module[],
  finishedIds: readonly string[],
  fromId?: string | null,
): Module | undefined {
  const finished = new Set(finishedIds);
  const start = Math.max(
    0,
    modules.findIndex(module => module.id === fromId),
  );
  return [...modules.slice(start), ...modules.slice(0, start)].find(({ id }) => !finished.has(id));
}
