import type { Request } from '@learning/core/contract/requestViews';
import type { ReactElement } from 'react';
import { Avatar } from '../Avatar';
import { Inset } from '../Inset';
import { Row } from '../Row';
import { Text } from '../Text';

export type RequestAtStep = Pick<Request, 'id' | 'step' | 'steps' | 'learner' | 'course'>;

const MAX_SHOWN = 3;

/** Repeats in a sheet what it acts on. */
export function RequestRecap({ requests }: { requests: RequestAtStep[] }): ReactElement {
  return (
    <Inset className="py-2">
      {requests.slice(0, MAX_SHOWN).map(({ id, learner, course }) => (
        <Row
          key={id}
          leading={<Avatar name={learner.name} />}
          title={learner.name}
          subtitle={course.title}
        />
      ))}
      {requests.length > MAX_SHOWN && (
        <Text variant="caption">and {requests.length - MAX_SHOWN} more</Text>
      )}
    </Inset>
  );
}
