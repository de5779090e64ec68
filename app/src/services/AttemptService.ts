import { attemptRoutes } from '@learning/core/contract/attempts';
import type { RequestOf } from '@learning/core/contract/route';
import { addEndpoints } from './endpoints';

export const attemptApi = addEndpoints(({ query, mutation }) => ({
  assessmentOverview: query(attemptRoutes.overview, {
    provides: ['Assessment', 'Attempt', 'Enrollment'],
    offline: true,
  }),
  attempt: query(attemptRoutes.get, { provides: ['Attempt'], offline: true }),
  startAttempt: mutation(attemptRoutes.start, { invalidates: ['Assessment'] }),
  submitAttempt: mutation(attemptRoutes.submit, {
    invalidates: [
      'Attempt',
      'Enrollment',
      'Course',
      'Certificate',
      'Calendar',
      'Home',
      'Me',
      'Points',
      'Badge',
      'Notification',
      'Report',
    ],
  }),
}));

export const {
  useAssessmentOverviewQuery,
  useAttemptQuery,
  useStartAttemptMutation,
  useSubmitAttemptMutation,
} = attemptApi;

/** A refresh on reconnecting must not fetch the result before this device's answers have arrived. */
export const ownAttempt = (id: string): RequestOf<typeof attemptRoutes.get> => ({
  params: { id },
  query: { holdResult: true },
});
