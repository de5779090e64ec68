import type {
  EnrollmentDetail,
  LogAction,
  PlannedStep,
} from '@learning/core/contract/requestViews';
import { APPROVER_LABELS } from '@learning/core/rules/approval';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { useDates } from '../../hooks/useTime';
import type { DateFormats } from '../../services/dates';
import { Inset } from '../Inset';
import { Text } from '../Text';
import { StepMark, type StepState } from './StepMark';
import { holderName, logTitle } from './wording';

interface Entry {
  state: StepState;
  order?: number;
  title: string;
  caption: string;
  /** Someone's own words. */
  comment?: string | null;
  note?: string | null;
}

function Entries({ entries }: { entries: Entry[] }): ReactElement {
  return (
    <View role="list">
      {entries.map(({ state, order, title, caption, comment, note }, index) => {
        const last = index === entries.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <StepMark state={state} order={order} />
              {!last && <View className="my-1 w-0.5 flex-1 rounded-full bg-hint/30" />}
            </View>
            <View className={cn('flex-1 gap-0.5', !last && 'pb-4')}>
              <Text variant="strong" tone={state === 'current' ? 'brand' : undefined}>
                {title}
              </Text>
              <Text variant="caption">{caption}</Text>
              {!!note && (
                <Text variant="caption" tone="pending">
                  {note}
                </Text>
              )}
              {!!comment && (
                <Inset tone={state === 'rejected' ? 'danger' : 'neutral'} className="mt-1 py-2">
                  <Text>{comment}</Text>
                </Inset>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const plannedEntry = ({ order, approverType, holder }: PlannedStep): Entry => ({
  state: 'later',
  order,
  title: holderName(holder),
  caption: `Step ${order} · ${APPROVER_LABELS[approverType]}`,
  note: holder.note,
});

/** Who would approve, in order. */
export function PlannedSteps({ steps }: { steps: PlannedStep[] }): ReactElement {
  return <Entries entries={steps.map(plannedEntry)} />;
}

const LOG_STATES: Partial<Record<LogAction, StepState>> = {
  approved: 'done',
  waived: 'done',
  assigned: 'done',
  rejected: 'rejected',
  withdrawn: 'stopped',
};

function entriesOf(enrollment: EnrollmentDetail, dates: DateFormats): Entry[] {
  const { source, nominatedBy, learner, log, heldSince, status, completedAt, endedAt } = enrollment;
  const [open, ...later] = enrollment.ahead.map(plannedEntry);
  const assigned = source === 'admin' && !log.some(entry => entry.action === 'assigned');
  const entries: Entry[] = [
    {
      state: 'done',
      title: `${assigned ? 'Assigned' : 'Nominated'} by ${(nominatedBy ?? learner).name}`,
      caption: dates.dayAndTime(enrollment.nominatedAt),
      comment: enrollment.note,
    },
    ...log.map(entry => ({
      state: LOG_STATES[entry.action] ?? 'aside',
      title: logTitle(entry),
      caption: `${entry.step ? `Step ${entry.step} · ` : ''}${dates.dayAndTime(entry.at)}`,
      comment: entry.comment,
    })),
  ];
  if (open && heldSince) {
    const caption = `${open.caption} · Since ${dates.date(heldSince)}, ${dates.time(heldSince)}`;
    entries.push({ ...open, state: 'current', caption }, ...later);
  }
  if (completedAt) {
    entries.push({ state: 'done', title: 'Completed', caption: dates.dayAndTime(completedAt) });
  }
  if (status === 'failed' && endedAt) {
    entries.push({ state: 'rejected', title: 'Not passed', caption: dates.dayAndTime(endedAt) });
  }
  return entries;
}

/** What has happened to a nomination, and the steps that are left. */
export function Timeline({ enrollment }: { enrollment: EnrollmentDetail }): ReactElement {
  return <Entries entries={entriesOf(enrollment, useDates())} />;
}
