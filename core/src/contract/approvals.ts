import * as z from 'zod';
import { MAX_STEPS } from '../rules/approval';
import { ENROLLMENT_STATUSES } from '../rules/enrollment';
import { MAX_AT_ONCE, MAX_NOTE } from './enrollments';
import { flag, id, instant, requiredText, searchQuery, text, wholeNumber } from './fields';
import {
  enrollmentDetailView,
  holderView,
  logEntryView,
  namedView,
  outcomeView,
  requestView,
} from './requestViews';
import { route } from './route';
import { idView, instantView, pageView } from './views';

const step = wholeNumber(1, MAX_STEPS);

export const verdictInput = z
  .object({
    decision: z.enum(['approve', 'reject'], 'Choose approve or reject.'),
    /** Required to reject. With an approval it is a comment. */
    reason: text(MAX_NOTE).nullish(),
  })
  // Invisible characters are not a reason.
  .refine(
    ({ decision, reason }) =>
      decision !== 'reject' || /[^\s\p{C}\p{Default_Ignorable_Code_Point}]/u.test(reason ?? ''),
    {
      path: ['reason'],
      error: 'Give a reason to reject this nomination.',
    },
  );
export type Verdict = z.output<typeof verdictInput>;

export const REQUEST_LISTS = ['waiting', 'decided', 'open'] as const;
export type RequestList = (typeof REQUEST_LISTS)[number];

const requestsQuery = searchQuery.extend({ courseId: id.optional() });
export type RequestsQuery = z.output<typeof requestsQuery>;

export const waitingView = requestView.extend({ onBehalfOf: namedView.nullable() });
export type Waiting = z.output<typeof waitingView>;

export const decidedView = requestView.extend({ decision: logEntryView });
export type Decided = z.output<typeof decidedView>;

export const openRequestView = requestView.extend({ holder: holderView });
export type OpenRequest = z.output<typeof openRequestView>;

export const approvalSummaryView = z.object({
  pending: z.number(),
  approved: z.number(),
  rejected: z.number(),
});

const status = z.enum(ENROLLMENT_STATUSES);

export const approvalDetailView = enrollmentDetailView.extend({
  /** The learner's other pending and active courses. */
  load: z.array(
    z.object({
      id: idView,
      title: z.string(),
      status,
      progressPct: z.number(),
      durationMin: z.number(),
    }),
  ),
  earlierTries: z.array(
    z.object({
      id: idView,
      status,
      nominatedAt: instantView,
      rejectReason: z.string().nullable(),
    }),
  ),
  /** Up to 20 people with the same manager who take or took the course. */
  teammates: z.array(namedView.extend({ status })),
  teammateCount: z.number(),
});
export type ApprovalDetail = z.output<typeof approvalDetailView>;

export const periodsInput = z
  .object({ remindAfterDays: wholeNumber(1, 90), escalateAfterDays: wholeNumber(1, 90) })
  .refine(periods => periods.escalateAfterDays >= periods.remindAfterDays, {
    path: ['escalateAfterDays'],
    error: 'Escalate no sooner than the reminder.',
  });
export type Periods = z.output<typeof periodsInput>;
const periodsView = z.object({ remindAfterDays: z.number(), escalateAfterDays: z.number() });

export const overviewView = periodsView.extend({
  open: z.number(),
  escalated: z.number(),
  /** The median wait of a step, over the last 1,000 decisions. */
  typicalMinutes: z.number().nullable(),
  /** Who holds the most. A null approver is the admins. */
  holders: z.array(
    z.object({ approver: namedView.nullable(), count: z.number(), oldestSince: instantView }),
  ),
});
export type Overview = z.output<typeof overviewView>;

export const approvalRoutes = {
  decide: route({
    method: 'POST',
    path: '/enrollments/:id/decision',
    summary: 'Approve or reject the named step of a nomination',
    access: 'member',
    body: verdictInput.safeExtend({ step }),
    response: enrollmentDetailView,
  }),
  decideMany: route({
    method: 'POST',
    path: '/approvals/decisions',
    summary: 'Decide several nominations alike, with a result for each',
    access: 'member',
    body: verdictInput.safeExtend({
      items: z
        .array(z.object({ id, step }))
        .min(1, 'Choose at least one request.')
        .max(MAX_AT_ONCE, `Choose at most ${MAX_AT_ONCE} requests.`),
    }),
    response: pageView(outcomeView),
  }),
  waiting: route({
    method: 'GET',
    path: '/approvals',
    summary: 'The requests that the caller can decide now, oldest first',
    access: 'member',
    query: requestsQuery,
    response: pageView(waitingView),
  }),
  decided: route({
    method: 'GET',
    path: '/approvals/decided',
    summary: 'Decisions made by the caller or on their behalf, oldest first',
    access: 'member',
    query: requestsQuery.extend({ newestFirst: flag.default(false) }),
    response: pageView(decidedView),
  }),
  summary: route({
    method: 'GET',
    path: '/approvals/summary',
    summary: "Counts of the caller's waiting requests and decisions",
    access: 'member',
    response: approvalSummaryView,
  }),
  courses: route({
    method: 'GET',
    path: '/approvals/courses',
    summary: 'The courses that occur in a list of requests, for its filter',
    access: 'member',
    query: z.object({ among: z.enum(REQUEST_LISTS).default('waiting') }),
    response: pageView(z.object({ id: idView, title: z.string() })),
  }),
  get: route({
    method: 'GET',
    path: '/approvals/:id',
    summary: 'A request, with what its approver needs to know',
    access: 'member',
    response: approvalDetailView,
  }),
};

export const oversightRoutes = {
  open: route({
    method: 'GET',
    path: '/approvals/open',
    summary: 'Every open request, oldest first',
    access: 'admin',
    query: requestsQuery.extend({ holder: z.union([z.literal('admins'), id]).optional() }),
    response: pageView(openRequestView),
  }),
  overview: route({
    method: 'GET',
    path: '/approvals/overview',
    summary: 'How many requests are open, who holds them, and the typical time to decide',
    access: 'admin',
    response: overviewView,
  }),
  reassign: route({
    method: 'POST',
    path: '/enrollments/:id/reassign',
    summary: 'Give the open step of a request to someone else',
    access: 'admin',
    body: z.object({
      step,
      approverId: id,
      reason: requiredText(MAX_NOTE, 'Say why you are reassigning it.'),
    }),
    response: enrollmentDetailView,
  }),
  setPeriods: route({
    method: 'PUT',
    path: '/approvals/periods',
    summary: 'Set the days until an approver is reminded and until the admins are told',
    access: 'admin',
    body: periodsInput,
    response: periodsView,
  }),
  exportLog: route({
    method: 'GET',
    path: '/approvals/log.csv',
    summary: 'The log of decisions, delegations and reassignments',
    access: 'admin',
    query: z.object({ from: instant.optional(), to: instant.optional() }),
    produces: 'text/csv',
  }),
};
