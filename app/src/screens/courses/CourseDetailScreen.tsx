import { mayReadLessons } from '@learning/core/rules/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NominationPanel } from '../../components/approvals/NominationPanel';
import { CourseContents } from '../../components/courses/CourseContents';
import { CourseReviews, useLatestReviews } from '../../components/courses/CourseReviews';
import { CourseSummary } from '../../components/courses/CourseSummary';
import { DownloadCard } from '../../components/courses/DownloadCard';
import { hasNextStep, NextStep } from '../../components/courses/NextStep';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CourseSessions } from '../../components/sessions/CourseSessions';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/screens';
import { refreshShown } from '../../services/api';
import { useCourseQuery } from '../../services/CourseService';
import { visibleData } from '../../types/query';

export default function CourseDetailScreen({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isAdmin = useUser().role === 'admin';
  const query = useCourseQuery({ params: { id } });
  const reviews = useLatestReviews(id);
  const course = visibleData(query);
  const progress = useCourseProgress(course);
  const view = course && { course, progress };
  const status = course?.enrollment?.status;
  // Someone in the course came for its modules, and anyone else for the way in.
  const joined = status === 'active' || status === 'completed';
  const contents = view && (
    <>
      <CourseContents {...view} />
      {mayReadLessons(status) && <DownloadCard course={view.course} />}
    </>
  );

  return (
    <Screen
      title="Course"
      onRefresh={() => dispatch(refreshShown())}
      action={
        isAdmin &&
        course && (
          <IconButton
            icon="pencil"
            label="Edit course"
            onPress={() => navigation.navigate('CourseEditor', { id })}
          />
        )
      }
      footer={view && hasNextStep(view) && <NextStep {...view} />}
    >
      {isAdmin && course?.published === false && (
        <Notice icon="eye-off">This draft is not in the catalog.</Notice>
      )}
      <QueryView query={query}>
        {loaded => <CourseSummary course={loaded} progress={progress} />}
      </QueryView>
      {/* Mounted before the course arrives, so that the parts that fetch do so alongside it. */}
      <View className={course ? 'gap-3' : 'hidden'}>
        {joined && contents}
        <NominationPanel courseId={id} />
        {!joined && contents}
        <CourseSessions courseId={id} />
        {course && <CourseReviews course={course} reviews={reviews} />}
      </View>
    </Screen>
  );
}
