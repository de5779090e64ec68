import type { Standing } from '@learning/core/contract/attempts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import { useAppNavigation } from '../../navigation/screens';
import { Button } from '../Button';

interface Props {
  of: { assessmentId: string; courseId: string; standing: Standing };
  onOpenAttempt: (id: string) => void;
}

/** What follows from where the learner stands, on the opening page and under a result. */
export function NextActions({ of, onOpenAttempt }: Props): ReactElement {
  const navigation = useAppNavigation();
  const start = useStartAttempt();
  const { courseId } = of;
  const { stage, certificateId, openAttemptId, attemptsLeft, attemptsAllowed } = of.standing;
  const openLessons = (): void => navigation.navigate('Player', { courseId });

  if (openAttemptId) {
    return (
      <Button label="Resume assessment" icon="play" onPress={() => onOpenAttempt(openAttemptId)} />
    );
  }
  if (certificateId) {
    return (
      <View className="flex-row gap-2.5">
        <Button
          label="Rate course"
          variant="secondary"
          onPress={() => navigation.navigate('Review', { courseId })}
        />
        <Button
          label="View certificate"
          icon="certificate"
          className="flex-1"
          onPress={() => navigation.navigate('Certificate', { id: certificateId })}
        />
      </View>
    );
  }
  if (stage === 'ready') {
    const isRetry = attemptsLeft < attemptsAllowed;
    return (
      <View className="flex-row gap-2.5">
        {isRetry && <Button label="Review lessons" variant="secondary" onPress={openLessons} />}
        <Button
          label={isRetry ? 'Try again' : 'Start assessment'}
          icon={isRetry ? 'refresh' : 'play'}
          className="flex-1"
          onPress={async () => onOpenAttempt(await start(of))}
        />
      </View>
    );
  }
  return stage === 'locked' || stage === 'passed' ? (
    <Button label="Continue the course" onPress={openLessons} />
  ) : (
    <Button
      label="Go to the course"
      onPress={() => navigation.navigate('CourseDetail', { id: courseId }, { pop: true })}
    />
  );
}
