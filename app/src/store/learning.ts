import type { Module } from '@learning/core/contract/modules';
import { type Completion, progressRoutes, type VisitInput } from '@learning/core/contract/progress';
import { courseApi } from '../services/CourseService';
import { listen } from './events';
import { enqueue } from './queue';
import { delivered, isFor } from './queueSlice';
import type { AppThunk } from './reducer';

export const markComplete = ({ id, courseId, title }: Module): AppThunk<Promise<void>> =>
  enqueue(
    progressRoutes.complete,
    { params: { id } },
    {
      key: `complete/${id}`,
      lane: courseId,
      label: `Completed “${title}”`,
      invalidates: [
        'Course',
        'Enrollment',
        'Assessment',
        'Home',
        'Points',
        'Badge',
        'Certificate',
        'Notification',
        'Report',
        'Me',
      ],
    },
  );

/** A lane of its own, so that time spent never holds up a completion or an answer. */
export const visitLane = (courseId: string): string => `${courseId}/visits`;

export const saveVisit = (id: string, body: VisitInput): AppThunk<Promise<void>> =>
  enqueue(
    progressRoutes.saveVisit,
    { params: { id }, body },
    { key: `visit/${id}`, lane: visitLane(body.courseId) },
  );

// An entry stops being shown the moment it is delivered, so the cached course must hold it by then.
listen({
  actionCreator: delivered,
  effect: ({ payload: { entry, reply } }, { dispatch }) => {
    const { updateQueryData } = courseApi.util;
    if (isFor(entry, progressRoutes.complete)) {
      const { certificateId, awards: _awards, ...enrollment } = reply as Completion;
      const params = { id: enrollment.courseId };
      dispatch(
        updateQueryData('course', { params }, course => ({ ...course, enrollment, certificateId })),
      );
    }
    if (isFor(entry, progressRoutes.saveVisit)) {
      const { courseId, moduleId, positionSec } = entry.request.body as VisitInput;
      dispatch(
        updateQueryData('course', { params: { id: courseId } }, course => {
          const visited = course.modules.find(({ id }) => id === moduleId);
          if (visited) {
            course.lastModuleId = visited.id;
            visited.positionSec = positionSec;
          }
        }),
      );
    }
  },
});
