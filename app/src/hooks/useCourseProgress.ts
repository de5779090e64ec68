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
  leftOff: { moduleId?: string | null; positionSec?: number } | null;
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
  const visits = useQueued(progressRoutes.saveVisit, visitLane(id)).filter(
    ({ body }) => body.moduleId,
  );
  const leftOff = visits.at(-1)?.body ?? course?.leftOff ?? null;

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
    leftOff,
    continueWith:
      mode === 'learning'
        ? nextUnfinished(modules, progress.completedModuleIds, leftOff?.moduleId)
        : undefined,
  };
}
