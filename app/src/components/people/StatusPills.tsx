import type { Account } from '@learning/core/contract/people';
import type { ReactElement } from 'react';
import { Pill } from '../Pill';
import { Wrap } from '../Wrap';
import { ROLE_LABELS } from './wording';

const ROLE_TONES = { learner: 'neutral', manager: 'info', admin: 'accent' } as const;

export function StatusPills({
  person: { role, active, registered },
  className,
}: {
  person: Pick<Account, 'role' | 'active' | 'registered'>;
  className?: string;
}): ReactElement {
  return (
    <Wrap className={className}>
      <Pill label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />
      {!active && <Pill label="Deactivated" tone="danger" />}
      {active && !registered && <Pill label="Not registered" tone="pending" />}
    </Wrap>
  );
}
