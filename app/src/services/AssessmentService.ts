import { assessmentRoutes } from '@learning/core/contract/assessments';
import { attemptRoutes } from '@learning/core/contract/attempts';
import { markingRoutes } from '@learning/core/contract/marking';
import { addEndpoints } from './endpoints';
import type { Tag } from './tags';

const RESULTS: Tag[] = ['Assessment', 'Attempt', 'Enrollment', 'Report'];

export const {
  useAssessmentEditorQuery,
  useSaveAssessmentMutation,
  useRemoveAssessmentMutation,
  usePreviewQuestionsMutation,
  useMarkingQueueInfiniteQuery,
  useAttemptToReviewQuery,
  useMarkAttemptMutation,
  useDecideLateAnswersMutation,
  useSetAllowanceMutation,
  useRegradeMutation,
  useAssessmentReportQuery,
  useAssessmentResultsInfiniteQuery,
} = addEndpoints(({ query, paged, mutation, upload }) => ({
  assessmentEditor: query(assessmentRoutes.editor, { provides: ['Assessment', 'Course'] }),
  saveAssessment: mutation(assessmentRoutes.save, { invalidates: [...RESULTS, 'Calendar'] }),
  removeAssessment: mutation(assessmentRoutes.remove, { invalidates: [...RESULTS, 'Calendar'] }),
  previewQuestions: upload(assessmentRoutes.previewImport),
  markingQueue: paged(markingRoutes.queue, { provides: ['Attempt'] }),
  attemptToReview: query(attemptRoutes.get, { provides: ['Attempt'] }),
  markAttempt: mutation(markingRoutes.mark, { invalidates: RESULTS }),
  decideLateAnswers: mutation(markingRoutes.decideLate, { invalidates: RESULTS }),
  setAllowance: mutation(markingRoutes.setAllowance, { invalidates: RESULTS }),
  regrade: mutation(markingRoutes.regrade, { invalidates: RESULTS }),
  assessmentReport: query(markingRoutes.report, { provides: ['Assessment'] }),
  assessmentResults: paged(markingRoutes.results, { provides: ['Assessment'] }),
}));
