import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const homeScreens = {
  Home: screen({
    path: '',
    title: 'Home',
    load: () => import('../../screens/home/HomeScreen'),
  }),
  MyCourses: screen<{ filter?: 'completed' | 'inProgress' | 'notCompleted' } | undefined>({
    path: 'my-courses',
    title: 'My courses',
    load: () => import('../../screens/home/MyCoursesScreen'),
  }),
  Notifications: screen({
    path: LINK_PATHS.notifications,
    title: 'Notifications',
    load: () => import('../../screens/home/NotificationsScreen'),
  }),
  AdminConsole: screen({
    path: 'admin',
    title: 'Admin console',
    access: 'admin',
    load: () => import('../../screens/console/AdminConsoleScreen'),
  }),
};
