import type { Attempt } from '@learning/core/contract/attempts';
import { isBlank } from '@learning/core/rules/scoring';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type SavedSheet, useAnswerSheet } from '../../hooks/useAnswerSheet';
import { type Submission, useSubmission } from '../../hooks/useSubmission';
import { useVisit } from '../../hooks/useVisit';
import { useAppNavigation } from '../../navigation/screens';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Fact } from '../Fact';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { ScreenBody } from '../ScreenBody';
import { Text } from '../Text';
import { Countdown } from './Countdown';
import { QuestionListSheet } from './QuestionListSheet';
import { QuestionView } from './QuestionView';

function SubmissionNotice({ over, failure }: Submission): ReactElement | null {
  if (over) {
    return (
      <Notice tone="warning" icon="timer-off" title="Time is up">
        {failure
          ? `${failure.message.replace(/\.$/, '')}. Your answers are kept, and we will keep trying to submit them.`
          : 'Submitting your answers…'}
      </Notice>
    );
  }
  return (
    failure && (
      <Notice tone="danger" title={failure.message}>
        Your answers are kept on this device. Submit again when you can.
      </Notice>
    )
  );
}

interface Props {
  attempt: Attempt;
  saved: SavedSheet | null;
  onResult: (result: Attempt) => void;
}

export function AttemptInProgress({ attempt, saved, onResult }: Props): ReactElement {
  const { questions, deadlineAt } = attempt;
  const navigation = useAppNavigation();
  const { sheet, index, goTo, answer, storing } = useAnswerSheet(attempt, saved);
  const submission = useSubmission(attempt, sheet, onResult);
  const { over, busy } = submission;
  const [asking, setAsking] = useState<'all' | 'blank' | 'leave' | null>(null);
  useVisit({ courseId: over ? undefined : attempt.courseId });

  const question = questions[index];
  const close = (): void => setAsking(null);
  const submit = (): void => {
    close();
    submission.submit();
  };
  const isComplete = questions.every(({ id }) => !isBlank(sheet.answers[id]));

  return (
    <Screen
      title="Assessment"
      subtitle={attempt.courseTitle}
      leading="close"
      onLeave={deadlineAt && !over ? () => setAsking('leave') : undefined}
      action={deadlineAt && <Countdown deadlineAt={deadlineAt} />}
      scroll={false}
      below={
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong">{`Question ${index + 1} of ${questions.length}`}</Text>
            <Text variant="caption">
              {`Attempt ${attempt.number} of ${attempt.standing.attemptsAllowed} · Pass mark ${attempt.passMark}%`}
            </Text>
          </View>
          <ProgressBar
            label="Progress through the questions"
            percent={(100 * (index + 1)) / questions.length}
          />
        </View>
      }
      footer={
        <>
          <SubmissionNotice {...submission} />
          <View className="flex-row gap-2.5">
            <Button
              label="Back"
              accessibilityLabel="Back a question"
              icon="chevron-left"
              variant="secondary"
              disabled={index === 0}
              onPress={() => goTo(index - 1)}
            />
            {index < questions.length - 1 && !over ? (
              <Button
                key="next"
                label="Next question"
                iconAfter="chevron-right"
                className="flex-1"
                onPress={() => goTo(index + 1)}
              />
            ) : (
              <Button
                key="submit"
                label="Submit"
                icon="send"
                className="flex-1"
                busy={busy}
                onPress={isComplete || over ? submit : () => setAsking('blank')}
              />
            )}
          </View>
        </>
      }
    >
      {question && (
        <ScreenBody key={question.id}>
          <QuestionView
            question={question}
            answer={sheet.answers[question.id]}
            onAnswer={given => answer(question.id, given)}
            seed={attempt.shuffleOptions ? attempt.id + question.id : undefined}
            disabled={over || busy}
          />
          {storing === 'failed' ? (
            <Notice tone="danger">This device is full. Keep the app open until you submit.</Notice>
          ) : (
            <View className="items-center pt-1">
              <Fact icon="check-circle" tone={storing === 'done' ? 'success' : 'hint'}>
                {storing === 'done'
                  ? 'Answers saved on this device'
                  : 'Saving answers on this device'}
              </Fact>
            </View>
          )}
          {questions.length > 1 && !over && (
            <Button
              label="All questions"
              icon="format-list-numbered"
              variant="link"
              onPress={() => setAsking('all')}
            />
          )}
        </ScreenBody>
      )}
      {(asking === 'all' || asking === 'blank') && !over && (
        <QuestionListSheet
          questions={questions}
          answers={sheet.answers}
          onlyBlank={asking === 'blank'}
          onGoTo={chosen => {
            goTo(chosen);
            close();
          }}
          onSubmit={submit}
          onClose={close}
        />
      )}
      <ConfirmSheet
        visible={asking === 'leave'}
        title="Leave the assessment?"
        message="The timer keeps running. Your answers are saved, and are submitted when it reaches zero."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => navigation.goBack()}
        onClose={close}
      />
    </Screen>
  );
}
