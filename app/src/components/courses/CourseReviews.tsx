import type { Course } from '@learning/core/contract/courses';
import type { Review } from '@learning/core/contract/reviews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/screens';
import { useReviewsInfiniteQuery } from '../../services/CourseService';
import { countOf } from '../../services/wording';
import { Card } from '../Card';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Stars } from '../Stars';
import { Text } from '../Text';
import { ReviewItem } from './ReviewItem';

const SHOWN = 3;

/** The viewer's own review and the newest others. Call it beside the course's query, so both load at once. */
export function useLatestReviews(id: string): Review[] {
  const page = useReviewsInfiniteQuery({ params: { id } }).currentData?.pages[0];
  const others = page?.items.filter(review => review.id !== page.mine?.id) ?? [];
  return (page?.mine ? [page.mine, ...others] : others).slice(0, SHOWN);
}

export function CourseReviews({ course, reviews }: { course: Course; reviews: Review[] }): ReactElement {
  const navigation = useAppNavigation();
  const { id: courseId, ratingAvg, ratingCount } = course;
  const seeAll = { label: 'See all', accessibilityLabel: 'See all reviews', onPress: () => navigation.navigate('Reviews', { courseId }) };
  return (
    <Section title="Reviews" action={ratingCount > SHOWN ? seeAll : undefined}>
      {ratingCount === 0 ? (
        <Card>
          <Text tone="secondary">No reviews yet. People can rate this course once they complete it.</Text>
        </Card>
      ) : (
        <RowGroup>
          <View className="flex-row items-center gap-3">
            <Text variant="display">{ratingAvg.toFixed(1)}</Text>
            <View className="gap-0.5">
              <Stars value={ratingAvg} size={18} />
              <Text variant="caption">{countOf(ratingCount, 'review')}</Text>
            </View>
          </View>
          {reviews.map(review => (
            <ReviewItem key={review.id} review={review} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
