import type { CourseDetail } from '@learning/core/contract/courses';
import type { Module } from '@learning/core/contract/modules';
import { nextUnfinished } from '@learning/core/rules/progress';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { useAppDispatch } from '../../hooks/useStore';
import { useVisit } from '../../hooks/useVisit';
import { markComplete } from '../../store/learning';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { LessonContent } from '../../components/courses/LessonContent';
import { ProgressLine } from '../../components/courses/ProgressLine';

const DOUBLE_TAP_MS = 350;

interface Props {
  course: CourseDetail;
  module: Module;
  progress: CourseProgress;
  /** With no id, shows the list of modules. */
  onGo: (moduleId?: string) => void;
}

/** A lesson's button appears under the finger that opened the lesson, so it sits out a double tap. */
function useJustOpened(moduleId: string): boolean {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(moduleId), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [moduleId]);
  return settledId !== moduleId;
}

export function LessonScreen({ course, module, progress, onGo }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { modules } = course;
  const { mode, completedModuleIds } = progress;
  const justOpened = useJustOpened(module.id);
  const index = modules.findIndex(({ id }) => id === module.id);
  const [previous, next] = [modules[index - 1], modules[index + 1]];

  async function complete(): Promise<void> {
    await dispatch(markComplete(module));
    onGo(nextUnfinished(modules, [...completedModuleIds, module.id], module.id)?.id);
  }

  return (
    <Screen
      title={course.title}
      subtitle={`${mode === 'preview' ? 'Preview · ' : ''}Module ${index + 1} of ${modules.length}`}
      scroll={false}
      action={<IconButton icon="format-list-checks" label="All modules" onPress={() => onGo()} />}
      below={mode === 'learning' && <ProgressLine progress={progress} total={modules.length} />}
      footer={
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label="Previous module"
            className="h-12 w-12"
            disabled={!previous}
            onPress={() => onGo(previous?.id)}
          />
          {mode === 'learning' && !completedModuleIds.includes(module.id) ? (
            <>
              <Button
                className="flex-1 opacity-100"
                disabled={justOpened}
                icon="check"
                label="Mark complete"
                onPress={complete}
              />
              <IconButton
                icon="chevron-right"
                label="Skip to the next module"
                className="h-12 w-12"
                disabled={!next}
                onPress={() => onGo(next?.id)}
              />
            </>
          ) : (
            <Button
              className="flex-1"
              label={next ? 'Next module' : 'Finish'}
              iconAfter={next && 'chevron-right'}
              onPress={() => onGo(next?.id)}
            />
          )}
        </View>
      }
    >
      <Visit key={module.id} module={module} progress={progress} />
    </Screen>
  );
}

function Visit({ module, progress }: Pick<Props, 'module' | 'progress'>): ReactElement {
  const { mode, completedModuleIds } = progress;
  const position = useRef(progress.positionIn(module.id));
  useVisit({
    courseId: mode === 'preview' ? undefined : module.courseId,
    moduleId: module.id,
    position,
  });
  return (
    <LessonContent
      module={module}
      done={completedModuleIds.includes(module.id)}
      position={position}
    />
  );
}
