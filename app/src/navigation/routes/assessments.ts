import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const assessmentScreens = {
  Assessment: screen<{ courseId: string }>({
    path: 'assessment/:courseId',
    title: 'Assessment',
  }),
  Attempt: screen<{ id: string }>({
    path: LINK_PATHS.attempt,
    title: 'Your attempt',
  }),
  AssessmentEditor: screen<{ courseId: string }>({
    path: 'admin/assessment/:courseId',
    title: 'Assessment editor',
    access: 'admin',
  }),
  AssessmentReport: screen<{ courseId: string }>({
    path: 'admin/results/:courseId',
    title: 'Assessment report',
    access: 'admin',
  }),
  AdminMarking: screen({
    path: LINK_PATHS.adminMarking,
    title: 'Marking',
    access: 'admin',
    console: { icon: 'clipboard-edit', hint: 'Short answers and late answers' },
  }),
};
