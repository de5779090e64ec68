import * as z from 'zod';
import { MAX_NOTE } from './enrollments';
import { id, pageQuery, text } from './fields';
import { namedView } from './requestViews';
import { route } from './route';
import { idView, okView, pageView } from './views';

const day = (whenMissing: string) =>
  z.iso
    .date({ error: whenMissing, abort: true })
    .refine(value => value >= '1971' && value < '2200', 'Enter a year from 1971 to 2199.');

export const delegationInput = z
  .object({
    /** Whose approvals. Only an admin may name someone else. */
    approverId: id.nullish(),
    delegateId: id,
    startsOn: day('Choose the first day.'),
    endsOn: day('Choose the last day.'),
    reason: text(MAX_NOTE).nullish(),
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    error: 'The last day can’t be before the first.',
  });
export type DelegationInput = z.output<typeof delegationInput>;

export const delegationView = z.object({
  id: idView,
  approver: namedView,
  delegate: namedView.extend({ active: z.boolean() }),
  /** Whole days in the company's time zone. */
  startsOn: z.string(),
  endsOn: z.string(),
  reason: z.string().nullable(),
  begun: z.boolean(),
});
export type Delegation = z.output<typeof delegationView>;

export const delegationRoutes = {
  list: route({
    method: 'GET',
    path: '/delegations',
    summary: "Present and coming delegations from or to the caller. An admin gets everyone's.",
    access: 'member',
    query: pageQuery,
    response: pageView(delegationView),
  }),
  create: route({
    method: 'POST',
    path: '/delegations',
    summary: "Let a colleague decide all of someone's approvals for a range of days",
    access: 'member',
    body: delegationInput,
    response: delegationView,
  }),
  end: route({
    method: 'DELETE',
    path: '/delegations/:id',
    summary: 'End a delegation now, or cancel a coming one',
    access: 'member',
    response: okView,
  }),
};
