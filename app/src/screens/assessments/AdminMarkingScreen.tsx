import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useMarkingQueueInfiniteQuery } from '../../services/AssessmentService';

export default function AdminMarkingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const query = useMarkingQueueInfiniteQuery({});
  return (
    <Screen title="Marking" subtitle="Longest waiting first" scroll={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="clipboard-check"
            title="Nothing to mark"
            hint="Short answers and late answers appear here. Another admin marks your own."
          />
        }
        renderItem={({ id, learner, courseTitle, submittedAt, hasLateAnswers }) => (
          <Card onPress={() => navigation.navigate('AttemptReview', { id })}>
            <Row
              title={learner.name}
              subtitle={[courseTitle, submittedAt && dates.relative(submittedAt)]
                .filter(Boolean)
                .join(' · ')}
              leading={<Avatar name={learner.name} />}
              trailing={
                hasLateAnswers ? (
                  <Pill label="Late answers" tone="accent" icon="timer-off" />
                ) : (
                  <Pill label="To mark" tone="pending" icon="pencil" />
                )
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
