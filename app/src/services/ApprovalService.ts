import { approvalRoutes, oversightRoutes } from '@learning/core/contract/approvals';
import { delegationRoutes } from '@learning/core/contract/delegations';
import { workflowRoutes } from '@learning/core/contract/workflows';
import { addEndpoints } from './endpoints';
import type { Tag } from './tags';

const REQUEST_CHANGED: Tag[] = ['Approval', 'Enrollment', 'Home', 'Team'];

export const approvalApi = addEndpoints(({ query, paged, mutation }) => ({
  waitingRequests: paged(approvalRoutes.waiting, { provides: ['Approval'] }),
  decidedRequests: paged(approvalRoutes.decided, { provides: ['Approval'] }),
  approvalSummary: query(approvalRoutes.summary, { provides: ['Approval'] }),
  requestCourses: query(approvalRoutes.courses, { provides: ['Approval'] }),
  approval: query(approvalRoutes.get, { provides: ['Approval'] }),
  decide: mutation(approvalRoutes.decide, { invalidates: REQUEST_CHANGED }),
  decideMany: mutation(approvalRoutes.decideMany, { invalidates: REQUEST_CHANGED }),

  delegations: paged(delegationRoutes.list, { provides: ['Delegation'] }),
  delegate: mutation(delegationRoutes.create, { invalidates: ['Delegation', ...REQUEST_CHANGED] }),
  endDelegation: mutation(delegationRoutes.end, {
    invalidates: ['Delegation', ...REQUEST_CHANGED],
  }),

  openRequests: paged(oversightRoutes.open, { provides: ['Approval'] }),
  requestOverview: query(oversightRoutes.overview, { provides: ['Approval'] }),
  reassign: mutation(oversightRoutes.reassign, { invalidates: REQUEST_CHANGED }),
  setApprovalPeriods: mutation(oversightRoutes.setPeriods, { invalidates: REQUEST_CHANGED }),

  workflow: query(workflowRoutes.get, { provides: ['Workflow'] }),
  workflowPreview: query(workflowRoutes.preview),
  saveWorkflow: mutation(workflowRoutes.save, {
    invalidates: ['Workflow', 'Course', ...REQUEST_CHANGED],
  }),
}));

export const {
  useWaitingRequestsInfiniteQuery,
  useDecidedRequestsInfiniteQuery,
  useApprovalSummaryQuery,
  useRequestCoursesQuery,
  useApprovalQuery,
  useDecideMutation,
  useDecideManyMutation,
  useDelegationsInfiniteQuery,
  useDelegateMutation,
  useEndDelegationMutation,
  useOpenRequestsInfiniteQuery,
  useRequestOverviewQuery,
  useReassignMutation,
  useSetApprovalPeriodsMutation,
  useWorkflowQuery,
  useLazyWorkflowQuery,
  useWorkflowPreviewQuery,
  useSaveWorkflowMutation,
} = approvalApi;
