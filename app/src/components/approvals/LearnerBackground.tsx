import type { ApprovalDetail } from '@learning/core/contract/approvals';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { formatDuration } from '../../services/dates';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { counted, REQUEST_PILLS } from './wording';

function loadSummary(load: ApprovalDetail['load']): string {
  if (load.length === 0) return 'No other course is in progress or pending.';
  const left = load.reduce((sum, c) => sum + (c.durationMin * (100 - c.progressPct)) / 100, 0);
  return `${counted(load.length, 'other course')}, about ${formatDuration(left)} left`;
}

/** What an approver weighs beside the request itself. */
export function LearnerBackground({ request }: { request: ApprovalDetail }): ReactElement {
  const { load, earlierTries, teammates, teammateCount } = request;
  const dates = useDates();
  return (
    <>
      <Card title="Current load" subtitle={loadSummary(load)}>
        {load.map(({ id, title, status, progressPct, durationMin }) => (
          <Row
            key={id}
            title={title}
            subtitle={`${formatDuration(durationMin)} · ${progressPct}% done`}
            trailing={<Pill {...REQUEST_PILLS[status]} />}
          />
        ))}
      </Card>
      <Card
        title="Earlier tries"
        subtitle={earlierTries.length === 0 ? 'This is the first.' : undefined}
      >
        {earlierTries.map(({ id, status, nominatedAt, rejectReason }) => (
          <Row
            key={id}
            title={`Nominated ${dates.date(nominatedAt)}`}
            subtitle={rejectReason}
            trailing={<Pill {...REQUEST_PILLS[status]} />}
          />
        ))}
      </Card>
      <Card
        title="Teammates on this course"
        subtitle={teammateCount === 0 ? 'None yet.' : undefined}
      >
        {teammates.map(({ id, name, status }) => (
          <Row
            key={id}
            leading={<Avatar name={name} size={32} />}
            title={name}
            trailing={<Pill {...REQUEST_PILLS[status]} />}
          />
        ))}
        {teammateCount > teammates.length && (
          <Text variant="caption">and {teammateCount - teammates.length} more</Text>
        )}
      </Card>
    </>
  );
}
