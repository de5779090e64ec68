import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { useAppNavigation } from '../../navigation/screens';
import { countOf } from '../../services/wording';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function assessmentFacts({ assessment, passMark }: CourseDetail): string {
  const facts = assessment && [
    countOf(assessment.questionCount, 'question'),
    assessment.timeLimitMin && `${assessment.timeLimitMin} min`,
    `Pass mark ${passMark}%`,
  ];
  return facts?.filter(Boolean).join(' · ') ?? '';
}

export function AssessmentRow({ course, progress }: { course: CourseDetail; progress: CourseProgress }): ReactElement {
  const navigation = useAppNavigation();
  const { mode, allDone, completedModuleIds } = progress;
  const locked = mode === 'outline' || (mode === 'learning' && !allDone);
  const left = course.modules.length - completedModuleIds.length;
  const facts = assessmentFacts(course);
  return (
    <Row
      icon="clipboard-text"
      tone={locked ? 'neutral' : 'pending'}
      title="Final assessment"
      subtitle={locked && mode === 'learning' ? `${facts}\nFinish ${countOf(left, 'more module')} to unlock it` : facts}
      trailing={locked && <Icon name="lock-outline" size={18} tone="hint" label="Locked" />}
      onPress={locked ? undefined : () => navigation.navigate('Assessment', { courseId: course.id })}
    />
  );
}
