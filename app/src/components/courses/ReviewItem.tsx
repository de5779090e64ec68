import type { Review } from '@learning/core/contract/reviews';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useHideReviewMutation } from '../../services/CourseService';
import { Avatar } from '../Avatar';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Stars } from '../Stars';
import { Text } from '../Text';

export function ReviewItem({ review }: { review: Review }): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const dates = useDates();
  const [hide] = useHideReviewMutation();
  const [hiding, setHiding] = useState(false);
  const { id, courseId, userName } = review;
  const mine = review.userId === user.id;

  return (
    <View className="gap-1.5">
      <Row
        leading={<Avatar name={userName} />}
        title={mine ? `${userName} (you)` : userName}
        subtitle={
          <View className="flex-row items-center gap-2">
            <Stars value={review.stars} size={14} />
            <Text variant="small">{dates.date(review.updatedAt)}</Text>
          </View>
        }
        actions={
          mine ? (
            <IconButton variant="plain" icon="pencil" label="Edit your review" onPress={() => navigation.navigate('Review', { courseId })} />
          ) : (
            user.role === 'admin' && (
              <IconButton variant="plain" tone="hint" icon="eye-off-outline" label={`Hide the review by ${userName}`} onPress={() => setHiding(true)} />
            )
          )
        }
      />
      {!!review.text && <Text>{review.text}</Text>}
      {user.role === 'admin' && (
        <ConfirmSheet
          visible={hiding}
          danger
          title="Hide this review?"
          message={`It leaves the average, and ${userName} cannot review this course again.`}
          confirmLabel="Hide review"
          onConfirm={() => hide({ params: { id } }).unwrap()}
          onClose={() => setHiding(false)}
        />
      )}
    </View>
  );
}
