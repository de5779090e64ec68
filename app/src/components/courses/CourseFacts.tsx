import type { Course } from '@learning/core/contract/courses';
import type { ReactElement, ReactNode } from 'react';
import { formatDuration } from '../../services/dates';
import { Fact } from '../Fact';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

export function CourseFacts({
  course,
  children,
}: {
  course: Course;
  children?: ReactNode;
}): ReactElement {
  const { durationMin, ratingAvg, ratingCount } = course;
  return (
    <Wrap className="items-center gap-x-3 gap-y-1">
      {durationMin > 0 && <Fact icon="clock-outline">{formatDuration(durationMin)}</Fact>}
      {ratingCount > 0 ? (
        <Fact icon="star" tone="pending-chart">
          <Text variant="caption" tone="heading" className="font-bold">
            {ratingAvg.toFixed(1)}
          </Text>
          {` (${ratingCount.toLocaleString('en')})`}
        </Fact>
      ) : (
        <Fact icon="star-outline">Not rated yet</Fact>
      )}
      {children}
    </Wrap>
  );
}
