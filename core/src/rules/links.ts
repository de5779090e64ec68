/**
 * The screens that notifications, emails and calendar entries can open. Each path works after
 * `app://` on a phone and after the server's address in a browser.
 */
export const LINK_PATHS = {
  course: 'course/:id',
  session: 'session/:id',
  post: 'post/:id',
  enrollment: 'enrollment/:id',
  approval: 'approval/:id',
  approvals: 'approvals',
  assessment: 'assessment/:id',
  delegations: 'delegations',
  attempt: 'attempt/:id',
  certificate: 'certificate/:id',
  survey: 'survey/:id',
  blogPost: 'blog/:id',
  documents: 'documents',
  achievements: 'achievements',
  calendar: 'calendar',
  team: 'team',
  profile: 'profile',
  notifications: 'notifications',
  adminPeople: 'admin/people',
  adminPerson: 'admin/person/:id',
  adminRequests: 'admin/requests',
  adminMarking: 'admin/marking',
  adminRedemptions: 'admin/redemptions',
} as const;

export const APP_SCHEME = 'app://';

export const appLink = (target: keyof typeof LINK_PATHS, id = ''): string =>
  APP_SCHEME + LINK_PATHS[target].replace(':id', id);

export const webLink = (link: string, publicUrl: string): string =>
  link.replace(APP_SCHEME, `${publicUrl}/`);
