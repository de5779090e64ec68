import * as z from 'zod';
import { ATTEMPT_STATUSES } from '../rules/attempts';
import { ENROLLMENT_STATUSES } from '../rules/enrollment';
import { ACTIVITY_TYPES } from './activity';
import { id, instant, pageQuery } from './fields';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

/** Whose report. Without it, the caller's. */
const subjectQuery = z.object({ userId: id.optional() });

export const activityQuery = pageQuery.extend({
  ...subjectQuery.shape,
  from: instant.optional(),
  /** Exclusive. */
  to: instant.optional(),
});

const activityEventView = z.object({
  id: idView,
  userId: idView,
  type: z.enum(ACTIVITY_TYPES),
  refId: idView,
  title: z.string(),
  at: instantView,
});
export type ActivityEvent = z.output<typeof activityEventView>;

const activityReportView = pageView(activityEventView).extend({
  person: personView,
  /** How many events of each type the whole period has. Sent with the first page. */
  totals: z.array(z.object({ type: z.enum(ACTIVITY_TYPES), count: z.number() })),
});
export type ActivityReport = z.output<typeof activityReportView>;

const courseSummaryView = z.object({
  courseId: idView,
  title: z.string(),
  status: z.enum(ENROLLMENT_STATUSES),
  modulesDone: z.number(),
  moduleCount: z.number(),
  timeSpentSec: z.number(),
  /** Submitted ones. */
  attempts: z.number(),
  /** Of the graded attempts. */
  bestScore: z.number().nullable(),
});
export type CourseSummary = z.output<typeof courseSummaryView>;

const courseReportView = courseSummaryView.extend({
  person: personView,
  modules: z.array(z.object({ id: idView, title: z.string(), done: z.boolean() })),
  results: z.array(
    z.object({
      id: idView,
      status: z.enum(ATTEMPT_STATUSES),
      score: z.number().nullable(),
      passMark: z.number(),
      startedAt: instantView,
    }),
  ),
});
export type CourseReport = z.output<typeof courseReportView>;

export const reportRoutes = {
  activity: route({
    method: 'GET',
    path: '/reports/activity',
    summary: "A person's timeline, newest first, for them, managers above them and admins",
    access: 'member',
    query: activityQuery,
    response: activityReportView,
  }),
  courses: route({
    method: 'GET',
    path: '/reports/courses',
    summary: "Modules done, time spent, attempts and best score in each of a person's courses",
    access: 'member',
    query: pageQuery.extend(subjectQuery.shape),
    response: pageView(courseSummaryView).extend({ person: personView }),
  }),
  course: route({
    method: 'GET',
    path: '/reports/courses/:courseId',
    summary: "A person's report for one course, with each module and attempt",
    access: 'member',
    query: subjectQuery,
    response: courseReportView,
  }),
};
