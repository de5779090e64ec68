import * as z from 'zod';
import { email, flag, id, requiredText, searchQuery, text, timeZone } from './fields';
import { MAX_LIST_VALUE_LENGTH } from './lists';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const ROLES = ['learner', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const userView = z.object({
  id: idView,
  name: z.string(),
  email: z.string(),
  department: z.string(),
  jobRole: z.string(),
  managerId: idView.nullable(),
  role: z.enum(ROLES),
  active: z.boolean(),
  points: z.number(),
  avatarUrl: z.string().nullable(),
  /** Null follows the device. */
  timeZone: z.string().nullable(),
  createdAt: instantView,
});
export type User = z.output<typeof userView>;

export const MAX_NAME_LENGTH = 120;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const registrationInput = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'Enter your full name.'),
  department: requiredText(MAX_LIST_VALUE_LENGTH, 'Choose your department.'),
  jobRole: requiredText(MAX_LIST_VALUE_LENGTH, 'Choose your job role.'),
  managerId: id.nullable().default(null),
});
export type RegistrationInput = z.output<typeof registrationInput>;

export const REGISTRATION_FIELDS = ['name', 'department', 'jobRole', 'managerId'] as const;

const registrationFormView = z.object({
  email: z.string(),
  name: z.string(),
  department: z.string(),
  jobRole: z.string(),
  manager: personView.nullable(),
  /** The fields that came from an import. Registering keeps them, whatever is sent. */
  locked: z.array(z.enum(REGISTRATION_FIELDS)),
  /** Set once the person has registered, perhaps on another device. */
  user: userView.nullable(),
});
export type RegistrationForm = z.output<typeof registrationFormView>;

/** All that is held about a person, for them and for admins. */
const accountView = userView.extend({
  /** `active` is false where the manager has left or no longer manages. */
  manager: personView.extend({ active: z.boolean() }).nullable(),
  wantsMail: z.boolean(),
  imported: z.boolean(),
  /** Whether a company account is tied to this person. */
  linked: z.boolean(),
  registered: z.boolean(),
  /** Active direct reports. */
  reportCount: z.number(),
  deviceCount: z.number(),
});
export type Account = z.output<typeof accountView>;

export const userChanges = z
  .object({
    name: requiredText(MAX_NAME_LENGTH, 'Enter the full name.'),
    email,
    department: requiredText(MAX_LIST_VALUE_LENGTH, 'Choose a department.'),
    jobRole: requiredText(MAX_LIST_VALUE_LENGTH, 'Choose a job role.'),
    managerId: id.nullable(),
    role: z.enum(ROLES, 'Choose learner, manager or admin.'),
    active: z.boolean(),
    timeZone: timeZone.nullable(),
    wantsMail: z.boolean(),
  })
  .partial();
export type UserChanges = z.output<typeof userChanges>;

export const PEOPLE_STATUSES = ['active', 'deactivated', 'unregistered'] as const;

const peopleFilter = searchQuery.extend({
  role: z.enum(ROLES).optional(),
  department: text(MAX_LIST_VALUE_LENGTH).optional(),
  jobRole: text(MAX_LIST_VALUE_LENGTH).optional(),
  managerId: id.optional(),
  status: z.enum(PEOPLE_STATUSES).optional(),
  /** Active people with no manager, or with one who has left or no longer manages. */
  withoutManager: flag.optional(),
});
export type PeopleFilter = z.output<typeof peopleFilter>;

const teamMemberView = personView.extend({
  email: z.string(),
  managerId: idView.nullable(),
  avatarUrl: z.string().nullable(),
  registered: z.boolean(),
});
export type TeamMember = z.output<typeof teamMemberView>;

export const peopleRoutes = {
  registrationForm: route({
    method: 'GET',
    path: '/registration',
    summary: 'What the provider or an import already knows of the signed-in person',
    access: 'signedIn',
    response: registrationFormView,
  }),
  register: route({
    method: 'POST',
    path: '/users',
    summary: 'Register the signed-in person. Repeating it answers with the same user.',
    access: 'signedIn',
    body: registrationInput,
    response: userView,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The caller',
    access: 'member',
    response: userView,
  }),
  setPhoto: route({
    method: 'PUT',
    path: '/me/photo',
    summary: "Replace the caller's photo",
    access: 'member',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: userView,
  }),
  removePhoto: route({
    method: 'DELETE',
    path: '/me/photo',
    summary: "Remove the caller's photo",
    access: 'member',
    response: userView,
  }),
  search: route({
    method: 'GET',
    path: '/people',
    summary: 'Find active colleagues by the start of any word in their name, email or department',
    access: 'member',
    query: searchQuery,
    response: pageView(personView),
  }),
  managers: route({
    method: 'GET',
    path: '/managers',
    summary: 'Find active managers and admins',
    access: 'signedIn',
    query: searchQuery,
    response: pageView(personView),
  }),
  team: route({
    method: 'GET',
    path: '/team',
    summary: "The caller's active direct reports or, with `indirect`, everyone below them",
    access: 'manager',
    query: searchQuery.extend({ indirect: flag.optional() }),
    response: pageView(teamMemberView),
  }),
  disown: route({
    method: 'POST',
    path: '/team/:id/not-my-report',
    summary: 'Send a direct report to the list of people without a manager',
    access: 'manager',
    response: personView,
  }),
  list: route({
    method: 'GET',
    path: '/users',
    summary: 'Search and filter everyone',
    access: 'admin',
    query: peopleFilter,
    response: pageView(
      userView.extend({ managerName: z.string().nullable(), registered: z.boolean() }),
    ),
  }),
  counts: route({
    method: 'GET',
    path: '/user-counts',
    summary: 'How many people are active, unregistered and without a manager',
    access: 'admin',
    response: z.object({
      active: z.number(),
      unregistered: z.number(),
      withoutManager: z.number(),
    }),
  }),
  export: route({
    method: 'GET',
    path: '/exports/people',
    summary: 'Everyone who matches the filter, as a CSV file that the import reads',
    access: 'admin',
    query: peopleFilter.omit({ cursor: true, limit: true }),
    produces: 'text/csv',
  }),
  get: route({
    method: 'GET',
    path: '/users/:id',
    summary: 'One person, for them and for admins',
    access: 'member',
    response: accountView,
  }),
  update: route({
    method: 'PATCH',
    path: '/users/:id',
    summary:
      'Change a person. People change their own time zone, email choice and name; admins change the rest.',
    access: 'member',
    body: userChanges,
    response: accountView,
  }),
  unlink: route({
    method: 'DELETE',
    path: '/users/:id/sign-in',
    summary: 'Untie a person from their company account, so that a new one with their email can claim them',
    access: 'admin',
    response: accountView,
  }),
};
