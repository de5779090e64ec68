import type { CourseDetail } from '@learning/core/contract/courses';
import { LESSON_FILES, type LessonFile, moduleRoutes } from '@learning/core/contract/modules';
import { lessonStore } from '../device/lessonStore';
import { toApiError } from '../services/apiError';
import { callRoute } from '../services/client';
import {
  type Download,
  downloadEnded,
  downloadProgressed,
  downloadRemoved,
  downloadSaved,
  sizeOf,
} from './downloadsSlice';
import { listen, signedIn, signedOut } from './events';
import { keepCourse } from './keptCourses';
import type { AppThunk } from './reducer';
import { storageOf } from './storage';

const PREFIX = 'download/';
const EXTENSIONS = Object.values(LESSON_FILES).flatMap(kind => kind.extensions);

const running = new Map<string, AbortController>();

/** Phones choose a player or viewer by the name's ending. */
export function storedName(userId: string, courseId: string, { id, name }: LessonFile): string {
  const extension = EXTENSIONS.find(known => name.toLowerCase().endsWith(`.${known}`)) ?? 'mp4';
  return `${userId}_${courseId}_${id}.${extension}`;
}

export const filesOf = ({ modules }: CourseDetail): LessonFile[] => [
  ...new Map(modules.flatMap(({ file }) => (file ? [[file.id, file] as const] : []))).values(),
];

export const lacks = (files: LessonFile[], { id }: LessonFile): boolean =>
  !files.some(file => file.id === id);

/** Brings the device's copy into line with the course: fetches what it lacks and drops what is gone. */
export const downloadCourse =
  (userId: string, course: CourseDetail): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id: courseId, title, icon } = course;
    if (running.has(courseId)) {
      return;
    }
    const control = new AbortController();
    const { signal } = control;
    running.set(courseId, control);
    const wanted = filesOf(course);
    const earlier = getState().downloads.saved[courseId]?.files ?? [];
    let files = earlier.filter(file => !lacks(wanted, file));

    function onProgress(bytes: number): void {
      const percent = Math.floor((100 * (sizeOf(files) + bytes)) / Math.max(1, sizeOf(wanted)));
      if (!signal.aborted && percent !== getState().downloads.running[courseId]) {
        dispatch(downloadProgressed({ courseId, percent }));
      }
    }
    // After each file, so that a download that breaks off resumes with the next.
    async function record(): Promise<void> {
      const download: Download = { courseId, title, icon, files };
      await storageOf(userId).set(PREFIX + courseId, download);
      if (getState().session.account?.ownerId === userId) {
        dispatch(downloadSaved(download));
      }
    }

    try {
      onProgress(0);
      await keepCourse(userId, course);
      for (const gone of earlier.filter(file => lacks(wanted, file))) {
        await lessonStore.remove(storedName(userId, courseId, gone));
      }
      for (const module of course.modules) {
        if (module.file && lacks(files, module.file)) {
          // A long download outlasts the links that came with the course.
          const { file, contentUrl } = await callRoute(
            moduleRoutes.get,
            { params: { id: module.id } },
            { signal },
          );
          if (file && contentUrl) {
            await lessonStore.download(storedName(userId, courseId, file), contentUrl, {
              signal,
              onProgress,
            });
            files = [...files, file];
            await record();
          }
        }
      }
      await record();
    } catch (error) {
      if (toApiError(error).code !== 'cancelled') {
        throw error;
      }
    } finally {
      running.delete(courseId);
      dispatch(downloadEnded(courseId));
    }
  };

export const cancelDownload = (courseId: string): void => running.get(courseId)?.abort();

export const removeDownload =
  (userId: string, courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    cancelDownload(courseId);
    for (const file of getState().downloads.saved[courseId]?.files ?? []) {
      await lessonStore.remove(storedName(userId, courseId, file));
    }
    await storageOf(userId).remove(PREFIX + courseId);
    dispatch(downloadRemoved(courseId));
  };

listen({
  actionCreator: signedIn,
  effect: async ({ payload }, { dispatch }) => {
    for (const [, download] of await storageOf(payload.userId).entries<Download>(PREFIX)) {
      dispatch(downloadSaved(download));
    }
  },
});

listen({ actionCreator: signedOut, effect: () => running.forEach(control => control.abort()) });
