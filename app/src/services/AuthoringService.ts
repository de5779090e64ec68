import { courseRoutes } from '@learning/core/contract/courses';
import { moduleRoutes } from '@learning/core/contract/modules';
import { addEndpoints } from './endpoints';

export const authoringApi = addEndpoints(({ query, mutation, upload }) => ({
  createCourse: mutation(courseRoutes.create, { invalidates: ['Course', 'List'] }),
  updateCourse: mutation(courseRoutes.update, { invalidates: ['Course', 'List', 'Workflow'] }),
  duplicateCourse: mutation(courseRoutes.duplicate, { invalidates: ['Course'] }),
  moduleSource: query(moduleRoutes.source, { provides: ['Module'] }),
  createModule: mutation(moduleRoutes.create, { invalidates: ['Course'] }),
  updateModule: mutation(moduleRoutes.update, { invalidates: ['Course', 'Module'] }),
  removeModule: mutation(moduleRoutes.remove, { invalidates: ['Course'] }),
  uploadLessonFile: upload(moduleRoutes.upload),
}));

export const {
  useCreateCourseMutation, useUpdateCourseMutation, useDuplicateCourseMutation, useModuleSourceQuery,
  useCreateModuleMutation, useUpdateModuleMutation, useRemoveModuleMutation, useUploadLessonFileMutation,
} = authoringApi;
