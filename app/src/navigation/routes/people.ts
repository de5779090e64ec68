import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

/** Shown in place of everything else to a signed-in person who has no user yet. */
export const registrationScreen = screen({
  path: '',
  title: 'Set up your profile',
  load: () => import('../../screens/people/RegistrationScreen'),
});

export const peopleScreens = {
  Profile: screen({
    path: LINK_PATHS.profile,
    title: 'Profile',
    load: () => import('../../screens/people/ProfileScreen'),
  }),
  Team: screen({
    path: LINK_PATHS.team,
    title: 'Team members',
    load: () => import('../../screens/people/TeamScreen'),
    access: 'manager',
  }),
  AdminPeople: screen({
    path: LINK_PATHS.adminPeople,
    title: 'People',
    load: () => import('../../screens/people/AdminPeopleScreen'),
    access: 'admin',
    console: { icon: 'account-group', hint: 'Roles, managers and departments' },
  }),
  AdminPerson: screen<{ id: string }>({
    path: LINK_PATHS.adminPerson,
    title: 'Person',
    load: () => import('../../screens/people/AdminPersonScreen'),
    access: 'admin',
  }),
  PeopleImport: screen({
    path: 'admin/people-import',
    title: 'Import people',
    load: () => import('../../screens/people/PeopleImportScreen'),
    access: 'admin',
    console: { icon: 'account-arrow-up', hint: 'From a CSV or Excel file' },
  }),
  AdminLists: screen({
    path: 'admin/lists',
    title: 'Lists',
    load: () => import('../../screens/people/AdminListsScreen'),
    access: 'admin',
    console: { icon: 'format-list-bulleted', hint: 'Departments, job roles and KPI tags' },
  }),
};
