import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ReviewItem } from '../../components/courses/ReviewItem';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCourseQuery, useReviewsInfiniteQuery } from '../../services/CourseService';

export default function ReviewsScreen({ courseId }: { courseId: string }): ReactElement {
  const request = { params: { id: courseId } };
  const course = useCourseQuery(request).currentData;
  return (
    <Screen title="Reviews" subtitle={course?.title} scroll={false}>
      <PagedList
        query={useReviewsInfiniteQuery(request)}
        renderItem={review => (
          <Card>
            <ReviewItem review={review} />
          </Card>
        )}
        empty={<EmptyState icon="star-outline" title="No reviews yet" hint="People can rate this course once they complete it." />}
      />
    </Screen>
  );
}
