import type { CourseDetail } from '@learning/core/contract/courses';
import { MAX_REVIEW_LENGTH, type Review, reviewInput } from '@learning/core/contract/reviews';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DeniedState } from '../../components/DeniedState';
import { EditorGate } from '../../components/EditorGate';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Stars } from '../../components/Stars';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { useAppNavigation } from '../../navigation/screens';
import {
  useCourseQuery,
  useHideReviewMutation,
  useReviewsInfiniteQuery,
  useSaveReviewMutation,
} from '../../services/CourseService';

const TITLE = 'Rate course';
const VERDICTS = ['Tap a star.', 'Not useful', 'Could be better', 'Fine', 'Good', 'Excellent'];

function ReviewForm({ course, mine }: { course: CourseDetail; mine: Review | null }): ReactElement {
  const navigation = useAppNavigation();
  const [save] = useSaveReviewMutation();
  const [hide] = useHideReviewMutation();
  const [deleting, setDeleting] = useState(false);
  const form = useApiForm(reviewInput, {
    defaultValues: { stars: mine?.stars ?? 0, text: mine?.text ?? '' },
    async onSubmit(body) {
      await save({ params: { id: course.id }, body }).unwrap();
      showToast('Thanks for your review');
      navigation.goBack();
    },
  });
  const stars = useBoundField({ control: form.control, name: 'stars' }, 0);

  async function remove(id: string): Promise<void> {
    await hide({ params: { id } }).unwrap();
    showToast('Review deleted');
    navigation.goBack();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={course.title}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={mine ? 'Save review' : 'Post review'}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card
        title="How was this course?"
        subtitle="Colleagues see your review with your name."
        className="gap-4"
      >
        <Field label="Your rating" hint={VERDICTS[stars.value]} error={stars.error}>
          <Stars value={stars.value} onChange={stars.onChange} />
        </Field>
        <FormTextField
          control={form.control}
          name="text"
          label="Your review (optional)"
          placeholder="What helped you most in your work?"
          lines={5}
          limit={MAX_REVIEW_LENGTH}
        />
      </Card>
      {mine && (
        <>
          <Button
            variant="softDanger"
            icon="delete"
            label="Delete review"
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            visible={deleting}
            danger
            title="Delete your review?"
            message="It leaves the course's page and its average. You can write a new one later."
            confirmLabel="Delete"
            onConfirm={() => remove(mine.id)}
            onClose={() => setDeleting(false)}
          />
        </>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

export default function ReviewScreen({ courseId }: { courseId: string }): ReactElement {
  const request = { params: { id: courseId } };
  const course = useCourseQuery(request);
  return (
    <EditorGate title={TITLE} query={useReviewsInfiniteQuery(request)}>
      {({ pages }) =>
        course.currentData?.enrollment?.status === 'completed' ? (
          <ReviewForm course={course.currentData} mine={pages[0]?.mine ?? null} />
        ) : (
          <Screen title={TITLE}>
            <QueryView query={course}>
              {() => <DeniedState message="Complete this course to review it." />}
            </QueryView>
          </Screen>
        )
      }
    </EditorGate>
  );
}
