import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../navigation/screens';
import { useCourseSearchInfiniteQuery } from '../../services/CourseService';

/** Shown until the company has a published course. */
export function FirstSteps(): ReactElement | null {
  const navigation = useAppNavigation();
  const { currentData } = useCourseSearchInfiniteQuery({ query: { published: true } });
  if (currentData?.pages[0]?.items.length !== 0) return null;
  return (
    <Card title="First steps" subtitle="The catalog is empty until you publish a course.">
      <Row
        icon="numeric-1-circle"
        tone="success"
        title="Name your departments and job roles"
        subtitle="People choose from them when they register"
        onPress={() => navigation.navigate('AdminLists')}
      />
      <Row
        icon="numeric-2-circle"
        tone="success"
        title="Bring in managers and their teams"
        subtitle="Managers approve their team's nominations"
        onPress={() => navigation.navigate('PeopleImport')}
      />
      <Row
        icon="numeric-3-circle"
        tone="success"
        title="Write and publish a course"
        subtitle="It needs only a title and one module"
        onPress={() => navigation.navigate('CourseEditor')}
      />
    </Card>
  );
}
