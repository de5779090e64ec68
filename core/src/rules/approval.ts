import type { Instant } from './time';

export const MAX_STEPS = 10;
export const DEFAULT_PERIODS = { remindAfterDays: 3, escalateAfterDays: 7 };

export const APPROVER_TYPES = ['manager', 'managers_manager', 'admin', 'person'] as const;
export type ApproverType = (typeof APPROVER_TYPES)[number];

export const APPROVER_LABELS: Record<ApproverType, string> = {
  manager: 'Manager',
  managers_manager: 'Manager’s manager',
  admin: 'Admin',
  person: 'Named person',
};

export interface WorkflowStep {
  order: number;
  approverType: ApproverType;
  /** Only for a `person` step. */
  approverId?: string;
}

/** Sorts steps by their order, where given, and numbers them from 1. */
export const numberSteps = (
  steps: { order?: number; approverType: ApproverType; approverId?: string | null }[],
): WorkflowStep[] =>
  steps
    .map((step, index) => ({ ...step, order: step.order ?? index + 1 }))
    .sort((a, b) => a.order - b.order)
    .map(({ approverType, approverId }, index) => ({
      approverType,
      order: index + 1,
      ...(approverType === 'person' && approverId && { approverId }),
    }));

/** The steps that a new nomination goes through. */
export function stepsInForce(requiresApproval: boolean, saved: WorkflowStep[]): WorkflowStep[] {
  if (!requiresApproval) {
    return [];
  }
  return saved.length > 0 ? saved : [{ approverType: 'manager', order: 1 }];
}

export interface Handover {
  approverId: string;
  delegateId: string;
  startsAt: Instant;
  /** The first moment that it no longer covers. */
  endsAt: Instant;
}

/** Whether, at some moment, approvals handed over by `added` would come back to its approver. */
export function closesCircle(added: Handover, existing: Handover[]): boolean {
  const returns = ({ delegateId, startsAt, endsAt }: Handover): boolean =>
    delegateId === added.approverId ||
    existing.some(
      next =>
        next.approverId === delegateId &&
        next.startsAt < endsAt &&
        startsAt < next.endsAt &&
        returns({
          ...next,
          startsAt: next.startsAt > startsAt ? next.startsAt : startsAt,
          endsAt: next.endsAt < endsAt ? next.endsAt : endsAt,
        }),
    );
  return returns(added);
}
