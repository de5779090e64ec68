import type { ReactElement } from 'react';
import { useBackAction } from '../hooks/useBackAction';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

export function DeniedState({
  message = 'Ask a training admin if you need it.',
}: {
  message?: string;
}): ReactElement {
  return (
    <Card>
      <EmptyState
        icon="lock"
        title="You don't have access"
        hint={message}
        action={useBackAction()}
        className="py-6"
      />
    </Card>
  );
}
