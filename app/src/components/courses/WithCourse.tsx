import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { useCourseQuery } from '../../services/CourseService';
import { visibleData } from '../../types/query';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

interface Props {
  id: string;
  /** The header's title until the course is there. */
  title: string;
  children: (course: CourseDetail) => ReactElement;
}

/** For screens whose header and footer depend on the course. */
export function WithCourse({ id, title, children }: Props): ReactElement {
  const query = useCourseQuery({ params: { id } });
  const course = visibleData(query);
  return course ? (
    children(course)
  ) : (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
