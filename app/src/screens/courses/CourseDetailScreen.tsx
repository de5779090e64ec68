import type { CourseDetail } from '@learning/core/contract/courses';
import type { Review } from '@learning/core/contract/reviews';
import type { ReactElement } from 'react';
import { NominationPanel } from '../../components/approvals/NominationPanel';
import { CourseContents } from '../../components/courses/CourseContents';
import { CourseReviews, useLatestReviews } from '../../components/courses/CourseReviews';
import { CourseSummary } from '../../components/courses/CourseSummary';
import { hasNextStep, NextStep } from '../../components/courses/NextStep';
import { WithCourse } from '../../components/courses/WithCourse';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { CourseSessions } from '../../components/sessions/CourseSessions';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/screens';
import { refreshShown } from '../../services/api';
import { useNominationQuery } from '../../services/EnrollmentService';

function Detail({ course, reviews }: { course: CourseDetail; reviews: Review[] }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isAdmin = useUser().role === 'admin';
  const view = { course, progress: useCourseProgress(course) };
  const { id } = course;

  return (
    <Screen
      title="Course"
      onRefresh={() => dispatch(refreshShown())}
      action={
        isAdmin && (
          <IconButton
            icon="pencil"
            label="Edit course"
            onPress={() => navigation.navigate('CourseEditor', { id })}
          />
        )
      }
      footer={hasNextStep(view) && <NextStep {...view} />}
    >
      {isAdmin && !course.published && (
        <Notice icon="eye-off">This draft is not in the catalog.</Notice>
      )}
      <CourseSummary {...view} />
      <NominationPanel courseId={id} />
      <CourseContents {...view} />
      <CourseSessions courseId={course.id} />
      <CourseReviews course={course} reviews={reviews} />
    </Screen>
  );
}

export default function CourseDetailScreen({ id }: { id: string }): ReactElement {
  const reviews = useLatestReviews(id);
  // Started beside the course, so that the panel does not wait for it.
  useNominationQuery({ params: { id } });
  return (
    <WithCourse id={id} title="Course">
      {course => <Detail course={course} reviews={reviews} />}
    </WithCourse>
  );
}
