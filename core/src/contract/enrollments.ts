import * as z from 'zod';
import { BUCKETS } from '../rules/enrollment';
import { COURSE_ICONS } from './courses';
import { enrollmentView } from './enrollmentView';
import { id, instant, searchQuery, text } from './fields';
import {
  courseFactsView,
  enrollmentDetailView,
  outcomeView,
  plannedStepView,
} from './requestViews';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const MAX_NOTE = 1000;
export const MAX_AT_ONCE = 200;

const note = text(MAX_NOTE).nullish();
const dueAt = instant.nullish();

export const myCourseView = enrollmentView.extend({
  course: courseFactsView.extend({ icon: z.enum(COURSE_ICONS) }),
  retryAt: instantView.nullable(),
  /** The approver of a pending request. Null there means the admins. */
  approverName: z.string().nullable(),
});
export type MyCourse = z.output<typeof myCourseView>;

export const nominationView = z.object({
  title: z.string(),
  /** The caller's latest enrollment in the course. */
  enrollment: enrollmentDetailView.nullable(),
  /** Why a nomination would be refused now. */
  obstacle: z
    .object({ code: z.string(), message: z.string(), until: instantView.nullable() })
    .nullable(),
  closesAt: instantView.nullable(),
  missingPrerequisites: z.array(z.object({ id: idView, title: z.string() })),
  /** Who would approve. Empty where the course needs no approval. */
  steps: z.array(plannedStepView),
  mayNominateOthers: z.boolean(),
});
export type Nomination = z.output<typeof nominationView>;

export const candidateView = personView.extend({ obstacle: z.string().nullable() });
export type Candidate = z.output<typeof candidateView>;

export const assignmentInput = z
  .object({
    userIds: z.array(id).max(20_000, 'Name at most 20,000 people.').default([]),
    departments: z.array(text(80)).max(500).default([]),
    jobRoles: z.array(text(80)).max(500).default([]),
    dueAt,
  })
  .refine(to => to.userIds.length + to.departments.length + to.jobRoles.length > 0, {
    path: ['userIds'],
    error: 'Choose people, a department or a job role.',
  });
export type AssignmentInput = z.output<typeof assignmentInput>;

export const ASSIGNMENT_EFFECTS = [
  'enrolled',
  'admitted',
  'updated',
  'nominated',
  'unchanged',
  'completed',
] as const;
export type AssignmentEffect = (typeof ASSIGNMENT_EFFECTS)[number];

export const assignmentView = z.object({
  /** How many people it changes, and so notifies. */
  affected: z.number(),
  counts: z.record(z.enum(ASSIGNMENT_EFFECTS), z.number()),
});
export type Assignment = z.output<typeof assignmentView>;

export const assigneeView = personView.extend({ effect: z.enum(ASSIGNMENT_EFFECTS) });
export type Assignee = z.output<typeof assigneeView>;

export const enrollmentRoutes = {
  create: route({
    method: 'POST',
    path: '/enrollments',
    summary: 'Nominate the caller for a course, or with `userId` someone below them',
    access: 'member',
    body: z.object({ courseId: id, note, userId: id.nullish(), dueAt }),
    response: enrollmentView,
  }),
  list: route({
    method: 'GET',
    path: '/enrollments',
    summary:
      "The caller's courses, or those of someone they may see, each by its latest enrollment",
    access: 'member',
    query: searchQuery.extend({ bucket: z.enum(BUCKETS).optional(), userId: id.optional() }),
    response: pageView(myCourseView),
  }),
  get: route({
    method: 'GET',
    path: '/enrollments/:id',
    summary: 'An enrollment, with who holds it and what has happened to it',
    access: 'member',
    response: enrollmentDetailView,
  }),
  withdraw: route({
    method: 'POST',
    path: '/enrollments/:id/withdraw',
    summary: 'Leave a pending or active enrollment. An admin can end one for someone else.',
    access: 'member',
    body: z.object({ reason: note }),
    response: enrollmentDetailView,
  }),
  nomination: route({
    method: 'GET',
    path: '/courses/:id/nomination',
    summary: 'Where the caller stands with a course, and who would approve a nomination',
    access: 'member',
    response: nominationView,
  }),
  candidates: route({
    method: 'GET',
    path: '/courses/:id/candidates',
    summary: 'The people below the caller, and whether each can be nominated',
    access: 'manager',
    query: searchQuery,
    response: pageView(candidateView),
  }),
  nominateTeam: route({
    method: 'POST',
    path: '/courses/:id/nominations',
    summary: 'Nominate several people below the caller, with a result for each',
    access: 'manager',
    body: z.object({
      userIds: z
        .array(id)
        .min(1, 'Choose at least one person.')
        .max(MAX_AT_ONCE, `Choose at most ${MAX_AT_ONCE} people.`),
      note,
      dueAt,
    }),
    response: pageView(outcomeView),
  }),
  previewAssignment: route({
    method: 'POST',
    path: '/courses/:id/assignments/preview',
    summary: 'Who an assignment would affect. It changes nothing.',
    access: 'admin',
    query: searchQuery,
    body: assignmentInput,
    response: pageView(assigneeView).extend(assignmentView.shape),
  }),
  assign: route({
    method: 'POST',
    path: '/courses/:id/assignments',
    summary: 'Assign a course to everyone named, in a named department or in a named job role',
    access: 'admin',
    body: assignmentInput,
    response: assignmentView,
  }),
};
