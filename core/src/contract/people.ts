import * as z from 'zod';
import { id, requiredText } from './fields';
import { route } from './route';
import { idView, instantView } from './views';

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

export const registrationInput = z.object({
  name: requiredText(120, 'Enter your full name.'),
  department: requiredText(80, 'Choose your department.'),
  jobRole: requiredText(80, 'Choose your job role.'),
  managerId: id.nullable().default(null),
});

export const peopleRoutes = {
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
};
