import type { CourseFacts, Holder, LogEntry, Step } from '@learning/core/contract/requestViews';
import { APPROVER_LABELS } from '@learning/core/rules/approval';
import type { EnrollmentStatus } from '@learning/core/rules/enrollment';
import { formatDuration } from '../../services/dates';
import { STATUS_PILLS } from '../courses/looks';
import type { PillProps } from '../Pill';

export const REQUEST_PILLS: Record<EnrollmentStatus, PillProps> = {
  ...STATUS_PILLS,
  pending_approval: { ...STATUS_PILLS.pending_approval, label: 'Pending' },
};

export const OVERDUE_PILL: PillProps = { label: 'Overdue', tone: 'danger', icon: 'clock-alert' };

export const firstName = (name: string): string => name.split(/\s+/)[0] ?? name;

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const stepLabel = (step: Step): string =>
  step.approverName ?? APPROVER_LABELS[step.approverType];

export const courseFacts = ({ durationMin, kpiTags }: CourseFacts): string =>
  [
    durationMin > 0 && formatDuration(durationMin),
    kpiTags.length > 0 && `KPI: ${kpiTags.join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');

export function holderName({ approver, delegate, canBeDecided }: Holder): string {
  if (!canBeDecided) return 'Nobody yet';
  if (!approver) return 'Any admin';
  return delegate ? `${delegate.name}, for ${approver.name}` : approver.name;
}

export function logTitle({ action, by, onBehalfOf, to }: LogEntry): string {
  const actor = by ? ` by ${by.name}${onBehalfOf ? `, for ${onBehalfOf.name}` : ''}` : '';
  const holder = to?.name ?? 'the admins';
  return {
    approved: `Approved${actor}`,
    rejected: `Rejected${actor}`,
    withdrawn: `Withdrawn${actor}`,
    reassigned: `Reassigned to ${holder}${actor}`,
    moved: `Moved to ${holder}`,
    escalated: 'The admins were told',
    restarted: `Restarted${actor}`,
    waived: `Enrolled${actor}`,
    assigned: `Assigned${actor}`,
    delegated: `Delegated to ${holder}`,
    delegation_ended: 'Delegation ended',
  }[action];
}
