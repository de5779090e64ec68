import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/screens';
import { useCourseSummariesInfiniteQuery } from '../../services/ReportService';
import { Card } from '../Card';
import { STATUS_PILLS } from '../courses/looks';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { courseFigures } from './reportWording';

export function CourseSummaries({
  userId,
  header,
}: {
  userId: string;
  header: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const query = useCourseSummariesInfiniteQuery({ query: { userId } });
  return (
    <PagedList
      query={query}
      keyOf={course => course.courseId}
      header={header}
      empty={
        <EmptyState
          icon="school"
          title="No courses yet"
          hint="Each course has a report from its nomination on."
        />
      }
      renderItem={course => (
        <Card
          className="gap-2 pt-2"
          onPress={() => navigation.navigate('CourseReport', { courseId: course.courseId, userId })}
        >
          <Row title={course.title} trailing={<Pill {...STATUS_PILLS[course.status]} />} />
          <Divider />
          <View className="flex-row flex-wrap justify-between gap-2">
            {courseFigures(course).map(({ label, value }) => (
              <View key={label}>
                <Text variant="strong">{value}</Text>
                <Text variant="small">{label}</Text>
              </View>
            ))}
          </View>
        </Card>
      )}
    />
  );
}
