import type { CourseDetail } from '@learning/core/contract/courses';
import { progressRoutes } from '@learning/core/contract/progress';
import { mayReadLessons } from '@learning/core/rules/progress';
import { HOUR, SECOND } from '@learning/core/rules/time';
import { isAnyOf } from '@reduxjs/toolkit';
import { keepAppFiles } from '../device/appFiles';
import { lessonStore } from '../device/lessonStore';
import { toApiError } from '../services/apiError';
import { callRoute } from '../services/client';
import { courseApi, WHOLE_CATALOG } from '../services/CourseService';
import { cameOnline, foregrounded, listen, signedIn, signedOut } from './events';
import { selectUser } from './sessionSlice';

/**
 * The offline cache is small and forgets. So the text of each course that a person is in is also kept
 * as a file, whatever its size, and is fetched before they first open it.
 */

const IDLE_AFTER = 4 * SECOND;
const { course, catalog } = courseApi.endpoints;

const nameOf = (userId: string, courseId: string): string => `${userId}_${courseId}.v1.json`;

export const keepCourse = (userId: string, detail: CourseDetail): Promise<void> =>
  lessonStore.writeText(nameOf(userId, detail.id), JSON.stringify(detail));

// A full device, or a browser that stores no files, leaves only the offline cache.
const ignore = (): null => null;

listen({
  matcher: course.matchFulfilled,
  effect: async ({ payload: detail }, { getState }) => {
    const user = selectUser(getState());
    if (user) {
      const keep = mayReadLessons(detail.enrollment?.status);
      await (
        keep ? keepCourse(user.id, detail) : lessonStore.remove(nameOf(user.id, detail.id))
      ).catch(ignore);
    }
  },
});

listen({
  matcher: course.matchRejected,
  effect: async ({ payload, meta }, { dispatch, getState }) => {
    const request = meta.arg.originalArgs;
    const user = selectUser(getState());
    if (
      !user ||
      toApiError(payload).code !== 'offline' ||
      course.select(request)(getState()).data
    ) {
      return;
    }
    const kept = await lessonStore.readText(nameOf(user.id, request.params.id)).catch(ignore);
    if (kept && selectUser(getState())?.id === user.id) {
      dispatch(
        courseApi.util.upsertQueryEntries([
          { endpointName: 'course', arg: request, value: JSON.parse(kept) },
        ]),
      );
    }
  },
});

listen({
  matcher: isAnyOf(signedIn, signedOut, cameOnline, foregrounded),
  effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
    cancelActiveListeners();
    if (!selectUser(getState())) {
      return;
    }
    await delay(IDLE_AFTER);
    keepAppFiles().catch(ignore);
    const ifOld = { subscribe: false, forceRefetch: HOUR / SECOND };
    await pause(dispatch(catalog.initiate(WHOLE_CATALOG, ifOld)));
    const underWay = await pause(callRoute(progressRoutes.underWay, {}).catch(ignore));
    for (const { courseId } of underWay?.items ?? []) {
      await pause(dispatch(course.initiate({ params: { id: courseId } }, ifOld)));
    }
  },
});
