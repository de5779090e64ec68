import type { CourseDetail } from '@learning/core/contract/courses';
import { useState, type ReactElement } from 'react';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { useAppNavigation } from '../../navigation/screens';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';
import { AssessmentRow } from './AssessmentRow';
import { ModuleRow } from './ModuleRow';

const SHOWN_AT_FIRST = 8;

export function CourseContents({ course, progress }: { course: CourseDetail; progress: CourseProgress }): ReactElement {
  const navigation = useAppNavigation();
  const [expanded, setExpanded] = useState(false);
  const { id: courseId, modules } = course;
  const shown = expanded ? modules : modules.slice(0, SHOWN_AT_FIRST);
  const showAll = (): void => (progress.mode === 'outline' ? setExpanded(true) : navigation.push('Player', { courseId }));

  return (
    <Section title="Modules" note={countOf(modules.length, 'module')}>
      <RowGroup>
        {modules.length === 0 && <Text tone="secondary">This course has no modules yet.</Text>}
        {shown.map(module => (
          <ModuleRow key={module.id} module={module} progress={progress} onOpen={moduleId => navigation.push('Player', { courseId, moduleId })} />
        ))}
        {shown.length < modules.length && <Button variant="link" label={`Show all ${modules.length} modules`} onPress={showAll} />}
        {course.assessment && <AssessmentRow course={course} progress={progress} />}
      </RowGroup>
    </Section>
  );
}
