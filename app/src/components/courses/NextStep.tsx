import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { useAppNavigation } from '../../navigation/screens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface Props {
  course: CourseDetail;
  progress: CourseProgress;
}

export const hasNextStep = ({ course, progress }: Props): boolean =>
  progress.mode === 'revisiting' ||
  !!progress.continueWith ||
  (progress.mode === 'learning' && !!course.assessment);

/** The main action for someone in a course: the next module, the assessment, or what follows finishing. */
export function NextStep({ course, progress }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id: courseId, certificateId } = course;
  const { continueWith, started } = progress;

  if (progress.mode === 'revisiting') {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label="Rate course"
          onPress={() => navigation.navigate('Review', { courseId })}
        />
        {certificateId && (
          <Button
            label="View certificate"
            onPress={() => navigation.navigate('Certificate', { id: certificateId })}
          />
        )}
      </ButtonRow>
    );
  }
  if (continueWith) {
    return (
      <Button
        icon="play"
        label={started ? 'Continue' : 'Start course'}
        onPress={() => navigation.push('Player', { courseId, moduleId: continueWith.id })}
      />
    );
  }
  return (
    <Button
      icon="clipboard-text"
      label={course.enrollment?.status === 'failed' ? 'See your results' : 'Take the assessment'}
      onPress={() => navigation.navigate('Assessment', { courseId })}
    />
  );
}
