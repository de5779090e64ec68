import * as z from 'zod';
import { requiredText } from './fields';
import { route } from './route';

export const LIST_KINDS = ['departments', 'jobRoles', 'kpiTags'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const MAX_LIST_VALUE_LENGTH = 80;

const listValue = requiredText(MAX_LIST_VALUE_LENGTH, 'Enter a name.');

const listView = z.object({
  values: z.array(z.string()),
  /** A closed list takes new values from its own screen only. */
  closed: z.boolean(),
});
export type List = z.output<typeof listView>;

export const listsView = z.object({ departments: listView, jobRoles: listView, kpiTags: listView });
export type Lists = z.output<typeof listsView>;

const listUsageView = z.object({
  closed: z.boolean(),
  items: z.array(z.object({ name: z.string(), people: z.number(), courses: z.number() })),
});
export type ListUsage = z.output<typeof listUsageView>;

/** `:kind` is one of `LIST_KINDS`. */
export const listRoutes = {
  all: route({
    method: 'GET',
    path: '/lists',
    summary: 'The departments, job roles and KPI tags',
    access: 'signedIn',
    response: listsView,
  }),
  usage: route({
    method: 'GET',
    path: '/lists/:kind',
    summary: 'One list, with how many people and courses use each value',
    access: 'admin',
    response: listUsageView,
  }),
  update: route({
    method: 'PATCH',
    path: '/lists/:kind',
    summary: 'Close or open a list',
    access: 'admin',
    body: z.object({ closed: z.boolean() }),
    response: listUsageView,
  }),
  add: route({
    method: 'POST',
    path: '/lists/:kind/values',
    summary: 'Add a value',
    access: 'admin',
    body: z.object({ name: listValue }),
    response: listUsageView,
  }),
  remove: route({
    method: 'DELETE',
    path: '/lists/:kind/values',
    summary: 'Remove a value that nobody and no course uses',
    access: 'admin',
    query: z.object({ name: listValue }),
    response: listUsageView,
  }),
  rename: route({
    method: 'POST',
    path: '/lists/:kind/rename',
    summary: 'Rename a value on every person and course. With `merge`, `to` may already exist.',
    access: 'admin',
    body: z.object({ from: listValue, to: listValue, merge: z.boolean().default(false) }),
    response: listUsageView,
  }),
};
