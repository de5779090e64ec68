import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { addEndpoints } from './endpoints';
import type { Tag } from './tags';

/** What changes when someone joins or leaves a course. */
export const ENROLLMENT_CHANGED: Tag[] = [
  'Enrollment',
  'Approval',
  'Course',
  'Home',
  'Calendar',
  'Session',
  'Team',
];

export const enrollmentApi = addEndpoints(({ query, paged, mutation }) => ({
  myCourses: paged(enrollmentRoutes.list, { provides: ['Enrollment'], offline: true }),
  coursesOfPerson: paged(enrollmentRoutes.list, { provides: ['Enrollment'] }),
  enrollment: query(enrollmentRoutes.get, { provides: ['Enrollment'] }),
  nomination: query(enrollmentRoutes.nomination, {
    provides: ['Enrollment', 'Workflow', 'Course'],
    offline: true,
  }),
  nominate: mutation(enrollmentRoutes.create, { invalidates: ENROLLMENT_CHANGED }),
  withdraw: mutation(enrollmentRoutes.withdraw, { invalidates: ENROLLMENT_CHANGED }),
  candidates: paged(enrollmentRoutes.candidates, { provides: ['Enrollment'] }),
  nominateTeam: mutation(enrollmentRoutes.nominateTeam, { invalidates: ENROLLMENT_CHANGED }),
  assignees: paged(enrollmentRoutes.previewAssignment),
  assignCourse: mutation(enrollmentRoutes.assign, { invalidates: ENROLLMENT_CHANGED }),
}));

export const {
  useMyCoursesInfiniteQuery,
  useCoursesOfPersonInfiniteQuery,
  useEnrollmentQuery,
  useNominationQuery,
  useNominateMutation,
  useWithdrawMutation,
  useCandidatesInfiniteQuery,
  useNominateTeamMutation,
  useAssigneesInfiniteQuery,
  useAssignCourseMutation,
} = enrollmentApi;
