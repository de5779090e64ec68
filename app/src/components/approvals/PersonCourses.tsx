import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import { itemsOf } from '../../services/endpoints';
import { useCoursesOfPersonInfiniteQuery } from '../../services/EnrollmentService';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { REQUEST_PILLS } from './wording';

const SOURCES = { self: 'Self-nominated', manager: 'Nominated by a manager', admin: 'Assigned' };

/** Someone's enrollments, each leading to its timeline, where an admin can end it. */
export function PersonCourses({ userId }: { userId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useCoursesOfPersonInfiniteQuery({ query: { userId, limit: 10 } });
  const enrollments = itemsOf(query.currentData);
  return (
    <Card title="Courses">
      <QueryView query={query} skeleton={<Skeleton count={1} height={36} />}>
        {() => enrollments.length === 0 && <Text variant="caption">None yet.</Text>}
      </QueryView>
      {enrollments.map(({ id, course, source, status }) => (
        <Row
          key={id}
          title={course.title}
          subtitle={SOURCES[source]}
          trailing={<Pill {...REQUEST_PILLS[status]} />}
          onPress={() => navigation.navigate('EnrollmentDetail', { id })}
        />
      ))}
      {query.hasNextPage && (
        <Button variant="link" label="Show more" onPress={query.fetchNextPage} />
      )}
    </Card>
  );
}
