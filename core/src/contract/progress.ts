import * as z from 'zod';
import { POINT_REASONS } from '../rules/points';
import { enrollmentView } from './enrollmentView';
import { id, instant, wholeNumber } from './fields';
import { route } from './route';
import { idView, okView, pageView } from './views';

export const MAX_VISIT_SECONDS = 4 * 60 * 60;

export const completionView = enrollmentView.extend({
  /** What this request paid, so a repeat has none. */
  awards: z.array(z.object({ reason: z.enum(POINT_REASONS), amount: z.number() })),
  certificateId: idView.nullable(),
});
export type Completion = z.output<typeof completionView>;

export const visitInput = z.object({
  courseId: id,
  /** Null for time spent in the assessment. */
  moduleId: id.nullable().default(null),
  /** The visit's whole length so far, so that a repeat adds nothing. */
  seconds: wholeNumber(0, MAX_VISIT_SECONDS),
  /** How far a video has played. */
  positionSec: wholeNumber(0, 1_000_000).default(0),
  /** When the learner was last there. The default is now. */
  at: instant.optional(),
});
export type VisitInput = z.output<typeof visitInput>;

export const underWayView = z.object({
  courseId: idView,
  courseTitle: z.string(),
  progressPct: z.number(),
  /** The module to continue with. Null when only the assessment is left. */
  moduleId: idView.nullable(),
  moduleTitle: z.string().nullable(),
});
export type UnderWay = z.output<typeof underWayView>;

export const progressRoutes = {
  complete: route({
    method: 'POST',
    path: '/modules/:id/complete',
    summary:
      'Mark a module complete, and answer with the enrollment. Repeating it changes nothing.',
    access: 'member',
    response: completionView,
  }),
  saveVisit: route({
    method: 'PUT',
    path: '/visits/:id',
    summary: 'Record time spent in a module or assessment, under an id that the app chose',
    access: 'member',
    body: visitInput,
    response: okView,
  }),
  underWay: route({
    method: 'GET',
    path: '/me/under-way',
    summary: "The caller's 50 most recently studied active courses, with where to continue",
    access: 'member',
    response: pageView(underWayView),
  }),
};
