import type { AssessmentOverview } from '@learning/core/contract/attempts';
import type { ReactElement } from 'react';
import { AttemptRow } from '../../components/assessments/AttemptRow';
import { KEY_MOMENTS } from '../../components/assessments/looks';
import { NextActions } from '../../components/assessments/NextActions';
import { StandingNotice } from '../../components/assessments/StandingNotice';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatCard } from '../../components/StatCard';
import { Wrap } from '../../components/Wrap';
import { useDates, useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useAssessmentOverviewQuery } from '../../services/AttemptService';
import { formatDuration } from '../../services/dates';
import { visibleData } from '../../types/query';

function Terms({ overview }: { overview: AssessmentOverview }): ReactElement {
  const { questionCount, timeLimitMin, extraMinutes, passMark, dueAt, standing } = overview;
  const dates = useDates();
  const now = useNow();
  const isAhead = ['locked', 'ready', 'open'].includes(standing.stage);
  return (
    <>
      <Wrap>
        <StatCard
          icon="help-circle"
          value={questionCount}
          label={questionCount === 1 ? 'Question' : 'Questions'}
        />
        <StatCard
          icon="timer"
          tone="pending"
          value={timeLimitMin ? formatDuration(timeLimitMin) : 'None'}
          label="Time limit"
        />
        <StatCard icon="flag-checkered" tone="success" value={`${passMark}%`} label="Pass mark" />
        <StatCard
          icon="refresh"
          tone="accent"
          value={`${standing.attemptsLeft} of ${standing.attemptsAllowed}`}
          label="Attempts left"
        />
      </Wrap>
      <StandingNotice standing={standing} />
      {isAhead && !!dueAt && (
        <Notice tone={dueAt < now ? 'warning' : 'info'} icon="calendar-clock">
          {dueAt < now
            ? `Overdue since ${dates.dayAndTime(dueAt)}. You can still take it.`
            : `Due ${dates.dayAndTime(dueAt)}`}
        </Notice>
      )}
      {isAhead && (
        <Card title="Before you start">
          <Fact icon="swap-horizontal">Go back and change any answer until you submit.</Fact>
          {!!timeLimitMin && (
            <Fact icon="timer-outline">
              The timer keeps running if you leave. At zero, your answers are submitted.
            </Fact>
          )}
          {extraMinutes > 0 && (
            <Fact icon="timer-plus-outline">{`The limit includes your ${extraMinutes} min of extra time.`}</Fact>
          )}
          <Fact icon="cloud-check-outline">
            You need a connection to start and to submit. In between, answers are saved on this
            device.
          </Fact>
          <Fact icon="eye-outline">{`Correct answers show ${KEY_MOMENTS[overview.showKeys]}.`}</Fact>
        </Card>
      )}
    </>
  );
}

export default function AssessmentScreen({ courseId }: { courseId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useAssessmentOverviewQuery({ params: { id: courseId } });
  const loaded = visibleData(query);
  const open = (id: string): void => navigation.navigate('Attempt', { id });
  return (
    <Screen
      title="Assessment"
      subtitle={loaded?.courseTitle}
      onRefresh={query.refetch}
      footer={loaded && <NextActions of={loaded} onOpenAttempt={open} />}
    >
      <QueryView query={query}>
        {overview => (
          <>
            <Terms overview={overview} />
            {overview.attempts.length > 0 && (
              <Section title="Your attempts">
                <RowGroup>
                  {overview.attempts.map(attempt => (
                    <AttemptRow
                      key={attempt.id}
                      attempt={attempt}
                      onPress={() => open(attempt.id)}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
