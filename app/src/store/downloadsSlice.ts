import type { CourseIcon } from '@learning/core/contract/courses';
import type { LessonFile } from '@learning/core/contract/modules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Download {
  courseId: string;
  title: string;
  icon: CourseIcon;
  /** Those that are on the device in full. */
  files: LessonFile[];
}

interface DownloadsState {
  saved: Record<string, Download>;
  /** The percentage done of each download that is under way. */
  running: Record<string, number>;
}

const initialState: DownloadsState = { saved: {}, running: {} };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadSaved(state, { payload }: PayloadAction<Download>) {
      state.saved[payload.courseId] = payload;
    },
    downloadRemoved(state, { payload: courseId }: PayloadAction<string>) {
      delete state.saved[courseId];
    },
    downloadProgressed(state, { payload }: PayloadAction<{ courseId: string; percent: number }>) {
      state.running[payload.courseId] = payload.percent;
    },
    downloadEnded(state, { payload: courseId }: PayloadAction<string>) {
      delete state.running[courseId];
    },
  },
});

export const { downloadSaved, downloadRemoved, downloadProgressed, downloadEnded } =
  downloadsSlice.actions;

export const sizeOf = (files: LessonFile[]): number =>
  files.reduce((sum, file) => sum + file.sizeBytes, 0);
