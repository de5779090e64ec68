import * as z from 'zod';
import { APPROVER_TYPES, MAX_STEPS } from '../rules/approval';
import { id, wholeNumber } from './fields';
import { plannedStepView, stepView } from './requestViews';
import { route } from './route';
import { idView } from './views';

const stepInput = z
  .object({
    approverType: z.enum(APPROVER_TYPES, 'Choose who approves this step.'),
    order: wholeNumber(0, 1000).optional(),
    approverId: id.nullish(),
  })
  .refine(step => step.approverType !== 'person' || step.approverId, {
    path: ['approverId'],
    error: 'Choose the person who approves this step.',
  });

const stepsInput = z
  .array(stepInput, 'Send the steps as a list.')
  .max(MAX_STEPS, `Use at most ${MAX_STEPS} steps.`)
  .refine(
    steps => new Set(steps.map((step, index) => step.order ?? index + 1)).size === steps.length,
    'Give each step its own order.',
  );

export const workflowInput = z.object({
  steps: stepsInput,
  /** Sends the course's open requests back to the first of these steps. */
  restartOpen: z.boolean().default(false),
  /** The version that the editor saw. A newer one is not overwritten. */
  version: wholeNumber(0, 1_000_000_000).optional(),
});
export type WorkflowInput = z.output<typeof workflowInput>;

export const workflowView = z.object({
  /** A course has one workflow, which shares its id. */
  id: idView,
  courseId: idView,
  courseTitle: z.string(),
  requiresApproval: z.boolean(),
  steps: z.array(stepView),
  openRequests: z.number(),
  version: z.number(),
});
export type Workflow = z.output<typeof workflowView>;

export const workflowRoutes = {
  get: route({
    method: 'GET',
    path: '/courses/:id/workflow',
    summary: "A course's approval steps",
    access: 'admin',
    response: workflowView,
  }),
  save: route({
    method: 'PUT',
    path: '/courses/:id/workflow',
    summary: "Replace a course's approval steps. Open requests keep theirs unless restarted.",
    access: 'admin',
    body: workflowInput,
    response: workflowView,
  }),
  preview: route({
    method: 'POST',
    path: '/workflows/preview',
    summary: 'Who would hold each of these steps for one person today',
    access: 'admin',
    body: z.object({ userId: id, steps: stepsInput }),
    response: z.object({ steps: z.array(plannedStepView) }),
  }),
};
