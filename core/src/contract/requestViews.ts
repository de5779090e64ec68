import * as z from 'zod';
import { APPROVER_TYPES } from '../rules/approval';
import { ENROLLMENT_STATUSES } from '../rules/enrollment';
import { enrollmentView } from './enrollmentView';
import { idView, instantView, personView } from './views';

export const LOG_ACTIONS = [
  'approved',
  'rejected',
  'withdrawn',
  'reassigned',
  'moved',
  'escalated',
  'restarted',
  'waived',
  'assigned',
  'delegated',
  'delegation_ended',
] as const;
export type LogAction = (typeof LOG_ACTIONS)[number];

export const namedView = z.object({ id: idView, name: z.string() });
export type Named = z.output<typeof namedView>;

export const courseFactsView = z.object({
  id: idView,
  title: z.string(),
  durationMin: z.number(),
  kpiTags: z.array(z.string()),
});
export type CourseFacts = z.output<typeof courseFactsView>;

export const holderView = z.object({
  /** Null where the step belongs to the admins. */
  approver: namedView.nullable(),
  /** Whoever stands in for the approver today. */
  delegate: namedView.nullable(),
  /** Why the step is not with its usual approver, or why nobody can decide it. */
  note: z.string().nullable(),
  canBeDecided: z.boolean(),
});
export type Holder = z.output<typeof holderView>;

export const stepView = z.object({
  order: z.number(),
  approverType: z.enum(APPROVER_TYPES),
  approverId: idView.optional(),
  approverName: z.string().optional(),
});
export type Step = z.output<typeof stepView>;

/** A step, and who would hold it today. */
export const plannedStepView = stepView.extend({ holder: holderView });
export type PlannedStep = z.output<typeof plannedStepView>;

export const logEntryView = z.object({
  id: idView,
  action: z.enum(LOG_ACTIONS),
  step: z.number().nullable(),
  /** Null for what the server did by rule. */
  by: namedView.nullable(),
  onBehalfOf: namedView.nullable(),
  to: namedView.nullable(),
  comment: z.string().nullable(),
  at: instantView,
});
export type LogEntry = z.output<typeof logEntryView>;

/** A nomination as a list shows it. Its id is the enrollment's. */
export const requestView = z.object({
  id: idView,
  status: z.enum(ENROLLMENT_STATUSES),
  learner: personView,
  course: courseFactsView,
  note: z.string().nullable(),
  nominatedAt: instantView,
  steps: z.array(stepView),
  /** The step that it waits at, or ended at. */
  step: z.number(),
  heldSince: instantView,
  /** It has waited so long that the admins may decide it. */
  escalated: z.boolean(),
});
export type Request = z.output<typeof requestView>;

export const enrollmentDetailView = enrollmentView.extend({
  learner: personView,
  course: courseFactsView,
  note: z.string().nullable(),
  nominatedBy: namedView.nullable(),
  /** False once the learner has nominated for the course again. */
  latest: z.boolean(),
  retryAt: instantView.nullable(),
  steps: z.array(stepView),
  /** The step to name in a decision. Null unless it waits for one. */
  step: z.number().nullable(),
  heldSince: instantView.nullable(),
  escalated: z.boolean(),
  /** The open step and those after it. */
  ahead: z.array(plannedStepView),
  log: z.array(logEntryView),
  mayDecide: z.boolean(),
  mayWithdraw: z.boolean(),
});
export type EnrollmentDetail = z.output<typeof enrollmentDetailView>;

/** One of several things done at once. */
export const outcomeView = z.object({ id: idView, ok: z.boolean(), message: z.string() });
export type Outcome = z.output<typeof outcomeView>;
