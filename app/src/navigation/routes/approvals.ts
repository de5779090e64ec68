import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const approvalScreens = {
  Approvals: screen({
    path: LINK_PATHS.approvals,
    title: 'Approvals',
    load: () => import('../../screens/approvals/ApprovalsScreen'),
  }),
  ApprovalDetail: screen<{ id: string }>({
    path: LINK_PATHS.approval,
    title: 'Nomination',
    load: () => import('../../screens/approvals/ApprovalDetailScreen'),
  }),
  EnrollmentDetail: screen<{ id: string }>({
    path: LINK_PATHS.enrollment,
    title: 'My nomination',
    load: () => import('../../screens/approvals/EnrollmentDetailScreen'),
  }),
  Delegations: screen({
    path: LINK_PATHS.delegations,
    title: 'Delegation',
    load: () => import('../../screens/approvals/DelegationsScreen'),
  }),
  NominateTeam: screen<{ courseId: string }>({
    path: 'nominate/:courseId',
    title: 'Nominate my team',
    access: 'manager',
    load: () => import('../../screens/approvals/NominateTeamScreen'),
  }),
  WorkflowEditor: screen<{ courseId: string }>({
    path: 'admin/workflow/:courseId',
    title: 'Approval steps',
    load: () => import('../../screens/approvals/WorkflowEditorScreen'),
    access: 'admin',
  }),
  AssignCourse: screen<{ courseId: string }>({
    path: 'assign/:courseId',
    title: 'Assign course',
    load: () => import('../../screens/approvals/AssignCourseScreen'),
    access: 'admin',
  }),
  AdminRequests: screen({
    path: LINK_PATHS.adminRequests,
    title: 'Open requests',
    load: () => import('../../screens/approvals/AdminRequestsScreen'),
    access: 'admin',
    console: { icon: 'clipboard-clock', hint: 'Who holds each nomination' },
  }),
};
