import type { Attempt } from '@learning/core/contract/attempts';
import type { ReactElement } from 'react';
import { AnswerInset } from '../../components/assessments/AnswerInset';
import { AnswerList } from '../../components/assessments/AnswerList';
import { MarkingForm } from '../../components/assessments/MarkingForm';
import { ScoreCard } from '../../components/assessments/ScoreCard';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DeniedState } from '../../components/DeniedState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import {
  useAttemptToReviewQuery,
  useDecideLateAnswersMutation,
} from '../../services/AssessmentService';
import { ownAttempt } from '../../services/AttemptService';
import { visibleData } from '../../types/query';

function LateAnswers({
  attempt: { questions, answers, lateAnswers },
}: {
  attempt: Attempt;
}): ReactElement {
  return (
    <>
      <Notice tone="warning" icon="timer-off" title="These answers arrived after time ran out">
        Their device may have been offline, and they had not been sent the result. Accepting counts
        all of them.
      </Notice>
      {questions
        .filter(({ id }) => id in lateAnswers)
        .map(({ id, text, options, correct = [] }) => (
          <Card key={id} className="gap-2">
            <Text variant="strong">{text}</Text>
            <AnswerInset label="In time" answer={answers[id]} options={options} />
            <AnswerInset label="Late" answer={lateAnswers[id]} options={options} />
            {correct.length > 0 && (
              <AnswerInset
                label="Correct answer"
                answer={correct}
                options={options}
                tone="success"
              />
            )}
          </Card>
        ))}
    </>
  );
}

export default function AttemptReviewScreen({ id }: { id: string }): ReactElement {
  const query = useAttemptToReviewQuery(ownAttempt(id));
  const [decideLate, { isLoading }] = useDecideLateAnswersMutation();
  const attempt = visibleData(query);
  if (!attempt?.learner) {
    return (
      <Screen title="Attempt">
        <QueryView query={query}>
          {() => <DeniedState message="Another admin must review your own attempt." />}
        </QueryView>
      </Screen>
    );
  }

  const title = attempt.learner.name;
  const isLate = attempt.lateState === 'pending';
  const unmarked = attempt.questions.filter(question => question.isCorrect === null);
  if (attempt.status === 'pending_review' && !isLate) {
    return <MarkingForm attempt={attempt} unmarked={unmarked} title={title} />;
  }
  const decide = (decision: 'accept' | 'decline') => async (): Promise<void> => {
    const { lateState } = await decideLate({ params: { id }, body: { decision } }).unwrap();
    showToast(`Late answers ${lateState}`);
  };
  return (
    <Screen
      title={title}
      subtitle={attempt.courseTitle}
      scroll={false}
      footer={
        isLate && (
          <ButtonRow>
            <Button
              label="Decline"
              icon="close-circle"
              variant="softDanger"
              disabled={isLoading}
              onPress={decide('decline')}
            />
            <Button
              label="Accept"
              icon="check-circle"
              variant="success"
              disabled={isLoading}
              onPress={decide('accept')}
            />
          </ButtonRow>
        )
      }
    >
      <AnswerList
        attempt={attempt}
        header={
          <>
            <ScoreCard attempt={attempt} />
            {isLate && <LateAnswers attempt={attempt} />}
          </>
        }
      />
    </Screen>
  );
}
