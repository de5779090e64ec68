import type { PointsEntry } from '@learning/core/contract/recognition';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { usePointsHistoryInfiniteQuery } from '../../services/RecognitionService';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { PagedList } from '../PagedList';
import { Row } from '../Row';
import { Text } from '../Text';
import { Balance } from './Balance';

const REASONS: Record<PointsEntry['reason'], { icon: IconName; label: string }> = {
  module_completed: { icon: 'book-open-variant', label: 'Module completed' },
  course_completed: { icon: 'school', label: 'Course completed' },
  assessment_passed: { icon: 'clipboard-check', label: 'Assessment passed' },
  perfect_score: { icon: 'bullseye-arrow', label: 'Perfect score' },
  forum_answer: { icon: 'forum', label: 'Forum answer' },
  survey_response: { icon: 'poll', label: 'Survey response' },
  redeemed: { icon: 'gift', label: 'Reward' },
  refunded: { icon: 'undo', label: 'Refund' },
};

const keyOf = (entry: PointsEntry): string => `${entry.reason}:${entry.id}`;

export function PointsHistory(): ReactElement {
  const query = usePointsHistoryInfiniteQuery();
  const dates = useDates();
  return (
    <PagedList
      query={query}
      keyOf={keyOf}
      header={<Balance points={query.currentData?.pages[0]?.balance} />}
      empty={
        <EmptyState
          icon="star-circle"
          title="No points yet"
          hint="Finish a module, answer a survey or help in the forum."
        />
      }
      renderItem={({ reason, title, amount, at, status }) => (
        <Card className="py-3">
          <Row
            icon={REASONS[reason].icon}
            title={title}
            subtitle={`${REASONS[reason].label}${status ? ` ${status}` : ''} · ${dates.date(at)}`}
            trailing={
              <Text variant="heading" tone={amount > 0 ? 'success' : 'secondary'}>
                {`${amount < 0 ? '−' : '+'}${Math.abs(amount)}`}
              </Text>
            }
          />
        </Card>
      )}
    />
  );
}
