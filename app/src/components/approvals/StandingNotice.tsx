import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { MINUTE } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useDates, useNow } from '../../hooks/useTime';
import { Notice } from '../Notice';
import { holderName } from './wording';

interface Props {
  enrollment: EnrollmentDetail;
  /** Leaves out when to try again, where a Nominate button says so. */
  brief?: boolean;
}

/** Where an enrollment stands, in a sentence or two. */
export function StandingNotice({ enrollment, brief }: Props): ReactElement {
  const { status, ahead, heldSince, escalated, rejectReason, retryAt, dueAt, latest } = enrollment;
  const user = useUser();
  const dates = useDates();
  const now = useNow(MINUTE);
  const moment = (at: string): string => `${dates.day(at)}, ${dates.time(at)}`;
  const again =
    !brief && latest && retryAt && now < retryAt
      ? `\nA new nomination is possible from ${moment(retryAt)}.`
      : '';
  const holder = ahead[0]?.holder;

  if (holder && heldSince) {
    const others = holder.approver ? holderName(holder) : 'the admins';
    const name = holder.approver?.id === user.id && !holder.delegate ? 'you' : others;
    return (
      <Notice tone="warning" icon="timer-sand" title="Pending approval">
        {holder.canBeDecided ? `With ${name} since ${moment(heldSince)}.` : holder.note}
        {escalated && holder.approver && ' It is overdue, so the admins can decide it too.'}
      </Notice>
    );
  }
  if (status === 'rejected') {
    return (
      <Notice tone="danger" icon="close-circle" title="Rejected">
        {rejectReason}
        {again}
      </Notice>
    );
  }
  if (status === 'failed') {
    return (
      <Notice tone="danger" icon="close-circle" title="Not passed">
        No attempts are left. Nominating again keeps the finished modules.{again}
      </Notice>
    );
  }
  if (status === 'withdrawn') {
    return (
      <Notice icon="undo" title="Withdrawn">
        Nominating again keeps any finished modules.
      </Notice>
    );
  }
  const title = enrollment.source === 'admin' ? 'Assigned by an admin' : 'Enrolled';
  return (
    <Notice tone="success" title={status === 'completed' ? 'Completed' : title}>
      {status === 'active' && dueAt && `${dueAt < now ? 'Was due' : 'Due'} ${moment(dueAt)}.`}
    </Notice>
  );
}
