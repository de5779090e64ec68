import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const homeScreens = {
  Home: screen({
    path: '',
    title: 'Home',
  }),
  MyCourses: screen<{ filter?: 'completed' | 'inProgress' | 'notCompleted' } | undefined>({
    path: 'my-courses',
    title: 'My courses',
  }),
  Notifications: screen({
    path: LINK_PATHS.notifications,
    title: 'Notifications',
  }),
  AdminConsole: screen({
    path: 'admin',
    title: 'Admin console',
    access: 'admin',
    load: () => import('../../screens/console/AdminConsoleScreen'),
  }),
};
