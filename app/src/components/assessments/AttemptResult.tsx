import type { Attempt } from '@learning/core/contract/attempts';
import type { LateState } from '@learning/core/rules/attempts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import { countOf } from '../../services/wording';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { AnswerList } from './AnswerList';
import { KEY_MOMENTS } from './looks';
import { NextActions } from './NextActions';
import { ScoreCard } from './ScoreCard';
import { StandingNotice } from './StandingNotice';

const LATE_NEWS: Record<LateState, string> = {
  no_gain: 'Some answers reached us after time ran out. They would not have raised your score.',
  pending: 'Some answers reached us after time ran out. They count if an admin accepts them.',
  accepted: 'Your late answers were accepted, and count in this score.',
  declined: 'Your late answers were declined. This score counts those that arrived in time.',
};

export function AttemptResult({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useAppNavigation();
  const { standing, lateState, timedOut, keysShown, regradedAt } = attempt;
  const stays = standing.stage === 'completed' ? ' Your completion stands.' : '';
  return (
    <Screen
      title="Your result"
      subtitle={attempt.courseTitle}
      scroll={false}
      footer={<NextActions of={attempt} onOpenAttempt={id => navigation.setParams({ id })} />}
    >
      <AnswerList
        attempt={attempt}
        header={
          <>
            <ScoreCard attempt={attempt} />
            {timedOut && (
              <Notice icon="timer-off">
                {lateState
                  ? LATE_NEWS[lateState]
                  : 'Time ran out, so your answers were submitted for you.'}
              </Notice>
            )}
            {!!regradedAt && (
              <Notice>{`This score changed when an answer key was corrected.${stays}`}</Notice>
            )}
            {standing.stage === 'ready' && (
              <Notice icon="refresh">{`You have ${countOf(standing.attemptsLeft, 'attempt')} left. Your best score counts.`}</Notice>
            )}
            <StandingNotice standing={standing} />
            {!keysShown && (
              <Notice icon="eye-off">
                {standing.stage === 'open'
                  ? 'Correct answers are hidden while you have an attempt open.'
                  : `Correct answers show ${KEY_MOMENTS[attempt.showKeys]}.`}
              </Notice>
            )}
          </>
        }
      />
    </Screen>
  );
}
