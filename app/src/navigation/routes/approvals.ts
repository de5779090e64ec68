import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const approvalScreens = {
  Approvals: screen({
    path: LINK_PATHS.approvals,
    title: 'Approvals',
  }),
  ApprovalDetail: screen<{ id: string }>({
    path: LINK_PATHS.approval,
    title: 'Nomination',
  }),
  EnrollmentDetail: screen<{ id: string }>({
    path: LINK_PATHS.enrollment,
    title: 'My nomination',
  }),
  WorkflowEditor: screen<{ courseId: string }>({
    path: 'admin/workflow/:courseId',
    title: 'Approval steps',
    access: 'admin',
  }),
  AssignCourse: screen<{ courseId: string }>({
    path: 'assign/:courseId',
    title: 'Assign course',
    access: 'manager',
  }),
  AdminRequests: screen({
    path: LINK_PATHS.adminRequests,
    title: 'Open requests',
    access: 'admin',
    console: { icon: 'clipboard-clock', hint: 'Who holds each nomination' },
  }),
};
