import type { CourseDetail } from '@learning/core/contract/courses';
import type { Module } from '@learning/core/contract/modules';
import { progressRoutes } from '@learning/core/contract/progress';
import {
  mayReadLessons,
  nextUnfinished,
  type Progress,
  progressOf,
} from '@learning/core/rules/progress';
import { visitLane } from '../store/learning';
import { useQueued } from './useQueued';
import { useUser } from './useSession';

export interface CourseProgress extends Progress {
  /** `learning` marks modules complete, `revisiting` has finished, and `preview` is an admin looking. */
  mode: 'learning' | 'revisiting' | 'preview' | 'outline';
  /** Finished here, and not yet known to the server. */
  waitingIds: string[];
  started: boolean;
  /** Where a module's video was stopped, in seconds. */
  positionIn(moduleId: string): number;
  continueWith: Module | undefined;
}

function modeOf(
  enrollment: CourseDetail['enrollment'] | undefined,
  isAdmin: boolean,
): CourseProgress['mode'] {
  if (mayReadLessons(enrollment?.status))
    return enrollment?.status === 'completed' ? 'revisiting' : 'learning';
  return isAdmin ? 'preview' : 'outline';
}

/** The server's progress, with whatever still waits in the offline queue laid over it. */
export function useCourseProgress(course: CourseDetail | undefined): CourseProgress {
  const { id = '', modules = [], enrollment } = course ?? {};
  const mode = modeOf(enrollment, useUser().role === 'admin');
  const waitingIds = useQueued(progressRoutes.complete, id).map(({ params }) => params.id);
  const visits = useQueued(progressRoutes.saveVisit, visitLane(id))
    .map(({ body }) => body)
    .filter(visit => visit.moduleId)
    .reverse();
  const lastModuleId = visits[0]?.moduleId ?? course?.lastModuleId;

  const progress = progressOf(
    modules.map(module => module.id),
    [...(enrollment?.completedModuleIds ?? []), ...waitingIds],
  );
  return {
    ...progress,
    // Modules added since then don't reopen a completed course.
    ...(mode === 'revisiting' && { progressPct: 100, allDone: true }),
    mode,
    waitingIds,
    started: !!lastModuleId || progress.completedModuleIds.length > 0,
    positionIn: moduleId =>
      (
        visits.find(visit => visit.moduleId === moduleId) ??
        modules.find(module => module.id === moduleId)
      )?.positionSec ?? 0,
    continueWith:
      mode === 'learning'
        ? nextUnfinished(modules, progress.completedModuleIds, lastModuleId)
        : undefined,
  };
}
