import type { Standing } from '@learning/core/contract/attempts';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { countOf } from '../../services/wording';
import { Notice } from '../Notice';

/** Why no attempt can be started, and what the learner can do. */
export function StandingNotice({ standing }: { standing: Standing }): ReactElement | null {
  const dates = useDates();
  const { stage, modulesLeft, renominateAt } = standing;
  const modules = countOf(modulesLeft, 'more module');
  switch (stage) {
    case 'not_enrolled':
      return <Notice icon="lock">Join the course to take its assessment.</Notice>;
    case 'locked':
      return <Notice icon="lock">{`Finish ${modules} to unlock the assessment.`}</Notice>;
    case 'passed':
      return (
        <Notice tone="success">{`You have passed. Finish ${modules} to complete the course.`}</Notice>
      );
    case 'marking':
      return (
        <Notice tone="warning" icon="timer-sand">
          An admin is reviewing your answers. You will be notified of your final result.
        </Notice>
      );
    case 'exhausted':
      return (
        <Notice tone="warning" title="No attempts left">
          {renominateAt
            ? `Ask a training admin for another attempt, or nominate yourself again from ${dates.day(renominateAt)}, ${dates.time(renominateAt)}. Your finished modules are kept.`
            : 'Ask a training admin for another attempt.'}
        </Notice>
      );
    default:
      return null;
  }
}
