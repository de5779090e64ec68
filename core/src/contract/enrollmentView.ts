import * as z from 'zod';
import { ENROLLMENT_STATUSES } from '../rules/enrollment';
import { idView, instantView } from './views';

export const enrollmentView = z.object({
  id: idView,
  userId: idView,
  courseId: idView,
  status: z.enum(ENROLLMENT_STATUSES),
  source: z.enum(['self', 'manager', 'admin']),
  progressPct: z.number(),
  completedModuleIds: z.array(idView),
  nominatedAt: instantView,
  decidedBy: idView.nullable(),
  rejectReason: z.string().nullable(),
  completedAt: instantView.nullable(),
  endedAt: instantView.nullable(),
  dueAt: instantView.nullable(),
});
export type Enrollment = z.output<typeof enrollmentView>;
