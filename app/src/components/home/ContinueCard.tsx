import type { UnderWay } from '@learning/core/contract/progress';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';

export function ContinueCard({ course }: { course: UnderWay }): ReactElement {
  const navigation = useAppNavigation();
  const { courseId, courseTitle, moduleId, moduleTitle, progressPct } = course;
  return (
    <Card
      accessibilityLabel={`Continue ${courseTitle}`}
      onPress={() => navigation.navigate('Player', { courseId, moduleId: moduleId ?? undefined })}
      className="gap-2.5 p-3.5"
    >
      <Row
        icon="play-circle"
        title={courseTitle}
        subtitle={`Next: ${moduleTitle ?? 'the assessment'}`}
        trailing={<Text variant="strong">{`${progressPct}%`}</Text>}
      />
      <ProgressBar percent={progressPct} label={`Progress in ${courseTitle}`} />
    </Card>
  );
}
