import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { countOf } from '../../services/wording';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function ProgressLine({ progress, total }: { progress: CourseProgress; total: number }): ReactElement {
  const { progressPct, completedModuleIds, mode } = progress;
  const finished = mode === 'revisiting';
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" className="shrink">
          {finished ? 'Course completed' : `${completedModuleIds.length} of ${countOf(total, 'module')} done`}
        </Text>
        <Text variant="label" tone="heading" className="font-bold">{`${progressPct}%`}</Text>
      </View>
      <ProgressBar percent={progressPct} label="Course progress" tone={finished ? 'success' : 'brand'} />
    </View>
  );
}
