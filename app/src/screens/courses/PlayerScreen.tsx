import type { CourseDetail } from '@learning/core/contract/courses';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { WithCourse } from '../../components/courses/WithCourse';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useAppNavigation } from '../../navigation/screens';
import { LessonScreen } from './LessonScreen';
import { ModulesScreen } from './ModulesScreen';

const ADDRESS_DELAY_MS = 100;

/** Changing the address redraws the whole navigator, so it follows once the lesson is on the screen. */
function useShownModule(addressed?: string): [string | undefined, (id?: string) => void] {
  const navigation = useAppNavigation();
  const [shown, show] = useState(addressed);
  const [followed, follow] = useState(addressed);
  // The address that we last asked for. Its arrival must not undo a tap made since.
  const written = useRef<string | undefined | null>(null);
  if (addressed !== followed) {
    follow(addressed);
    if (addressed !== written.current) show(addressed);
  }
  useEffect(() => {
    written.current = null;
  }, [addressed]);
  useEffect(() => {
    if (shown === addressed) return;
    const timer = setTimeout(() => {
      written.current = shown;
      navigation.setParams({ moduleId: shown });
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shown, addressed, navigation]);
  return [shown, show];
}

function Player({ course, moduleId }: { course: CourseDetail; moduleId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const progress = useCourseProgress(course);
  const [shownId, show] = useShownModule(moduleId);
  const module = course.modules.find(({ id }) => id === shownId);

  function go(nextId?: string): void {
    const beneath = navigation.getState().routes.at(-2);
    const cameFromList =
      beneath?.name === 'Player' && (beneath.params as { courseId: string }).courseId === course.id;
    if (!nextId && cameFromList) {
      navigation.goBack();
    } else {
      show(nextId);
    }
  }

  if (progress.mode === 'outline') {
    return (
      <Screen title={course.title}>
        <EmptyState
          icon="lock"
          title="The modules open when you join"
          hint="The course's page shows how to join, and where your nomination stands."
          action={{
            label: 'Go to the course',
            onPress: () => navigation.replace('CourseDetail', { id: course.id }),
          }}
        />
      </Screen>
    );
  }
  return module ? (
    <LessonScreen course={course} module={module} progress={progress} onGo={go} />
  ) : (
    <ModulesScreen course={course} progress={progress} />
  );
}

export default function PlayerScreen({
  courseId,
  moduleId,
}: {
  courseId: string;
  moduleId?: string;
}): ReactElement {
  return (
    <WithCourse id={courseId} title="Modules">
      {course => <Player course={course} moduleId={moduleId} />}
    </WithCourse>
  );
}
