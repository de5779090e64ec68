import type { AttemptSummary } from '@learning/core/contract/attempts';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { attemptLook } from './looks';

export function AttemptRow({
  attempt,
  onPress,
}: {
  attempt: AttemptSummary;
  onPress: () => void;
}): ReactElement {
  const dates = useDates();
  const { number, score, submittedAt, startedAt } = attempt;
  return (
    <Row
      title={`Attempt ${number}${score === null ? '' : ` · ${score}%`}`}
      subtitle={dates.dayAndTime(submittedAt ?? startedAt)}
      trailing={<Pill {...attemptLook(attempt)} />}
      onPress={onPress}
    />
  );
}
