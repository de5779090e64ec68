import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const courseScreens = {
  Catalog: screen({
    path: 'catalog',
    title: 'Catalog',
    load: () => import('../../screens/courses/CatalogScreen'),
  }),
  CourseDetail: screen<{ id: string }>({
    path: LINK_PATHS.course,
    title: 'Course',
    load: () => import('../../screens/courses/CourseDetailScreen'),
  }),
  Player: screen<{ courseId: string; moduleId?: string }>({
    path: 'learn/:courseId',
    title: 'Lessons',
    load: () => import('../../screens/courses/PlayerScreen'),
  }),
  Review: screen<{ courseId: string }>({
    path: 'review/:courseId',
    title: 'Rate course',
    load: () => import('../../screens/courses/ReviewScreen'),
  }),
  Reviews: screen<{ courseId: string }>({
    path: 'reviews/:courseId',
    title: 'Reviews',
    load: () => import('../../screens/courses/ReviewsScreen'),
  }),
  Downloads: screen({
    path: 'downloads',
    title: 'Downloads',
    load: () => import('../../screens/courses/DownloadsScreen'),
  }),
  Certificates: screen({
    path: 'certificates',
    title: 'Certificates',
    load: () => import('../../screens/certificates/CertificatesScreen'),
  }),
  Certificate: screen<{ id: string }>({
    path: LINK_PATHS.certificate,
    title: 'Certificate',
    load: () => import('../../screens/certificates/CertificateScreen'),
  }),
  AdminCourses: screen({
    path: 'admin/courses',
    title: 'Courses',
    access: 'admin',
    console: { icon: 'book-edit', hint: 'Modules, assessments and approval steps' },
    load: () => import('../../screens/authoring/AdminCoursesScreen'),
  }),
  CertificateLookUp: screen({
    path: 'admin/certificates',
    title: 'Check a certificate',
    access: 'admin',
    console: { icon: 'certificate', hint: 'Look one up by its serial' },
    load: () => import('../../screens/certificates/CertificateLookUpScreen'),
  }),
  CourseEditor: screen<{ id?: string } | undefined>({
    path: 'admin/course/:id?',
    title: 'Course editor',
    access: 'admin',
    load: () => import('../../screens/authoring/CourseEditorScreen'),
  }),
  CourseSettings: screen<{ id: string }>({
    path: 'admin/course/:id/details',
    title: 'Course details',
    access: 'admin',
    load: () =>
      import('../../screens/authoring/CourseEditorScreen').then(module => ({
        default: module.CourseSettingsScreen,
      })),
  }),
  ModuleEditor: screen<{ courseId: string; id?: string }>({
    path: 'admin/course/:courseId/module/:id?',
    title: 'Module editor',
    access: 'admin',
    load: () => import('../../screens/authoring/ModuleEditorScreen'),
  }),
};
