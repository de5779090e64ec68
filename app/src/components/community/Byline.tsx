import type { Person } from '@learning/core/contract/views';
import type { ReactElement, ReactNode } from 'react';
import { useDates } from '../../hooks/useTime';
import { Avatar } from '../Avatar';
import { Row } from '../Row';

interface Props {
  person: Person;
  at: string;
  edited?: boolean;
  trailing?: ReactNode;
  actions?: ReactNode;
}

/** Who did something, and when. */
export function Byline({ person, at, edited, ...ends }: Props): ReactElement {
  const when = useDates().dayAndTime(at);
  return (
    <Row
      {...ends}
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={`${person.department} · ${when}${edited ? ' · Edited' : ''}`}
    />
  );
}
