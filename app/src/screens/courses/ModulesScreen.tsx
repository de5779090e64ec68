import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { useAppNavigation } from '../../navigation/screens';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useColumn } from '../../components/ScreenBody';
import { AssessmentRow } from '../../components/courses/AssessmentRow';
import { DownloadCard } from '../../components/courses/DownloadCard';
import { ModuleRow } from '../../components/courses/ModuleRow';
import { hasNextStep, NextStep } from '../../components/courses/NextStep';
import { ProgressLine } from '../../components/courses/ProgressLine';

interface Props {
  course: CourseDetail;
  progress: CourseProgress;
}

function Standing({ course, progress: { mode, allDone } }: Props): ReactElement | null {
  if (mode === 'preview')
    return <Notice icon="eye">This is what learners see. Nothing you do here is recorded.</Notice>;
  if (mode === 'revisiting')
    return (
      <Notice tone="success" icon="check-decagram" title="You completed this course">
        Your certificate is ready, and the modules stay open to you.
      </Notice>
    );
  if (!allDone || course.enrollment?.status !== 'active') return null;
  return (
    <Notice tone="success" title="All modules done">
      {course.assessment
        ? 'The final assessment is unlocked.'
        : 'Your certificate will be issued once this has synced.'}
    </Notice>
  );
}

function ModuleList({ course, progress }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FlatList
      tabIndex={0}
      data={course.modules}
      keyExtractor={module => module.id}
      initialNumToRender={12}
      windowSize={7}
      className="flex-1 web:-outline-offset-2"
      contentContainerClassName={`${useColumn()} gap-2 py-3`}
      ListHeaderComponent={<Standing course={course} progress={progress} />}
      ListEmptyComponent={
        <EmptyState
          icon="book-open-page-variant"
          title="No modules yet"
          hint="They appear here once the course has some."
        />
      }
      renderItem={({ item }) => (
        <Card className="p-3">
          <ModuleRow
            module={item}
            progress={progress}
            onOpen={moduleId => navigation.push('Player', { courseId: course.id, moduleId })}
          />
        </Card>
      )}
      ListFooterComponent={
        <View className="gap-2">
          {course.assessment && (
            <Card className="p-3">
              <AssessmentRow course={course} progress={progress} />
            </Card>
          )}
          {progress.mode !== 'preview' && <DownloadCard course={course} />}
        </View>
      }
    />
  );
}

export function ModulesScreen(view: Props): ReactElement {
  const { course, progress } = view;
  return (
    <Screen
      title={course.title}
      subtitle="Modules"
      scroll={false}
      below={
        progress.mode !== 'preview' && (
          <ProgressLine progress={progress} total={course.modules.length} />
        )
      }
      footer={hasNextStep(view) && <NextStep {...view} />}
    >
      <ModuleList {...view} />
    </Screen>
  );
}
