import type { Attempt } from '@learning/core/contract/attempts';
import { type ReactElement, useState } from 'react';
import { AttemptInProgress } from '../../components/assessments/AttemptInProgress';
import { AttemptResult } from '../../components/assessments/AttemptResult';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSavedSheet } from '../../hooks/useAnswerSheet';
import { useAppNavigation } from '../../navigation/screens';
import { ownAttempt, useAttemptQuery } from '../../services/AttemptService';
import { visibleData } from '../../types/query';

const hasResult = ({ status }: Attempt): boolean =>
  status === 'graded' || status === 'pending_review';

function OneAttempt({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useAttemptQuery(ownAttempt(id));
  const saved = useSavedSheet(id);
  // The reply to the submission shows until the cache has caught up with it.
  const [submitted, setSubmitted] = useState<Attempt>();
  const fetched = visibleData(query);
  const attempt = fetched && hasResult(fetched) ? fetched : (submitted ?? fetched);

  if (!attempt || attempt.learner || saved === undefined) {
    return (
      <Screen title="Assessment">
        <QueryView query={query}>
          {({ learner }) =>
            learner ? (
              <EmptyState
                icon="clipboard-account"
                title={`This is ${learner.name}'s attempt`}
                action={{
                  label: 'Review it',
                  onPress: () => navigation.navigate('AttemptReview', { id }),
                }}
              />
            ) : (
              <Skeleton />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  return hasResult(attempt) ? (
    <AttemptResult attempt={attempt} />
  ) : (
    <AttemptInProgress attempt={attempt} saved={saved} onResult={setSubmitted} />
  );
}

/** "Try again" changes the id in place, and nothing of the last attempt may carry over. */
export default function AttemptScreen({ id }: { id: string }): ReactElement {
  return <OneAttempt key={id} id={id} />;
}
