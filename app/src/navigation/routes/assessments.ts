import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const assessmentScreens = {
  Assessment: screen<{ courseId: string }>({
    path: 'assessment/:courseId',
    title: 'Assessment',
    load: () => import('../../screens/assessments/AssessmentScreen'),
  }),
  Attempt: screen<{ id: string }>({
    path: LINK_PATHS.attempt,
    title: 'Your attempt',
    load: () => import('../../screens/assessments/AttemptScreen'),
  }),
  AssessmentEditor: screen<{ courseId: string }>({
    path: 'admin/assessment/:courseId',
    title: 'Assessment editor',
    access: 'admin',
    load: () => import('../../screens/assessments/AssessmentEditorScreen'),
  }),
  AssessmentReport: screen<{ courseId: string }>({
    path: 'admin/results/:courseId',
    title: 'Assessment report',
    access: 'admin',
    load: () => import('../../screens/assessments/AssessmentReportScreen'),
  }),
  AttemptReview: screen<{ id: string }>({
    path: 'admin/attempt/:id',
    title: 'Attempt',
    access: 'admin',
    load: () => import('../../screens/assessments/AttemptReviewScreen'),
  }),
  AdminMarking: screen({
    path: LINK_PATHS.adminMarking,
    title: 'Marking',
    access: 'admin',
    console: { icon: 'clipboard-edit', hint: 'Short answers and late answers' },
    load: () => import('../../screens/assessments/AdminMarkingScreen'),
  }),
};
