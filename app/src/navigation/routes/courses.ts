import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const courseScreens = {
  Catalog: screen({
    path: 'catalog',
    title: 'Catalog',
  }),
  CourseDetail: screen<{ id: string }>({
    path: LINK_PATHS.course,
    title: 'Course',
  }),
  Player: screen<{ courseId: string; moduleId?: string }>({
    path: 'learn/:courseId',
    title: 'Lessons',
  }),
  Review: screen<{ courseId: string }>({
    path: 'review/:courseId',
    title: 'Rate course',
  }),
  Certificates: screen({
    path: 'certificates',
    title: 'Certificates',
  }),
  Certificate: screen<{ id: string }>({
    path: LINK_PATHS.certificate,
    title: 'Certificate',
  }),
  AdminCourses: screen({
    path: 'admin/courses',
    title: 'Courses',
    access: 'admin',
    console: { icon: 'book-edit', hint: 'Modules, assessments and approval steps' },
  }),
  CourseEditor: screen<{ id?: string } | undefined>({
    path: 'admin/course/:id?',
    title: 'Course editor',
    access: 'admin',
  }),
};
