import type { ReactElement } from 'react';
import { StatCard } from '../StatCard';
import { Wrap } from '../Wrap';

export function Balance({ points }: { points: number | undefined }): ReactElement {
  return (
    <Wrap>
      <StatCard
        icon="star-circle"
        value={points?.toLocaleString('en') ?? '–'}
        label="Points to spend"
      />
    </Wrap>
  );
}
