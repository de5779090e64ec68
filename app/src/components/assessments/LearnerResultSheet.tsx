import {
  type AssessmentReport,
  type LearnerResult,
  markingRoutes,
} from '@learning/core/contract/marking';
import { withOneMoreAttempt } from '@learning/core/rules/attempts';
import type { ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../navigation/screens';
import { useSetAllowanceMutation } from '../../services/AssessmentService';
import { Button } from '../Button';
import { FormError } from '../FormError';
import { FormNumberField } from '../FormFields';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { AttemptRow } from './AttemptRow';

interface Props {
  result: LearnerResult;
  report: AssessmentReport;
  onClose: () => void;
}

export function LearnerResultSheet({ result, report, onClose }: Props): ReactElement {
  const { id, learner, attempts, extraAttempts, extraMinutes, completed } = result;
  const navigation = useAppNavigation();
  const [setAllowance] = useSetAllowanceMutation();
  const grant = async (
    body: { extraAttempts?: number; extraMinutes?: number },
    news: string,
  ): Promise<void> => {
    await setAllowance({ params: { id }, body }).unwrap();
    showToast(news);
    onClose();
  };
  const form = useApiForm(markingRoutes.setAllowance.body, {
    defaultValues: { extraMinutes },
    onSubmit: body => grant(body, 'Extra time saved'),
  });
  const oneMore = withOneMoreAttempt(report.maxAttempts, extraAttempts, attempts.length);
  const allowed = Math.max(attempts.length, report.maxAttempts + extraAttempts);
  return (
    <Sheet visible title={learner.name} onClose={onClose}>
      <Text variant="caption">{`${attempts.length} of ${allowed} attempts used${completed ? ' · Course completed' : ''}`}</Text>
      {attempts.map(attempt => (
        <AttemptRow
          key={attempt.id}
          attempt={attempt}
          onPress={() => {
            onClose();
            navigation.navigate('AttemptReview', { id: attempt.id });
          }}
        />
      ))}
      {!completed && (
        <Button
          label="Grant another attempt"
          icon="refresh"
          onPress={() => grant({ extraAttempts: oneMore }, `${learner.name} has another attempt`)}
        />
      )}
      {!completed && report.timeLimitMin !== null && (
        <>
          <FormNumberField
            control={form.control}
            name="extraMinutes"
            label="Extra time"
            suffix="min"
            hint={`Added to the ${report.timeLimitMin} min limit, from their next attempt.`}
          />
          <FormError control={form.control} />
          <Button
            label="Save extra time"
            variant="secondary"
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Sheet>
  );
}
