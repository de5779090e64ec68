import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Fact } from '../Fact';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Wrap } from '../Wrap';
import { CourseFacts } from './CourseFacts';
import { CourseIconTile } from './CourseIconTile';
import { ProgressLine } from './ProgressLine';

export function CourseSummary({ course, progress }: { course: CourseDetail; progress: CourseProgress }): ReactElement {
  const { title, description, kpiTags, targetRoles } = course;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CourseIconTile icon={course.icon} size={56} />
        <View className="flex-1 gap-1">
          <Text variant="headline" level={2} className="text-left">
            {title}
          </Text>
          <CourseFacts course={course} />
        </View>
      </View>
      {!!description && <Text selectable>{description}</Text>}
      {kpiTags.length > 0 && (
        <Wrap className="items-center gap-1.5">
          <Text variant="caption" className="pr-0.5 font-medium">KPIs</Text>
          {kpiTags.map(tag => (
            <Tag key={tag} label={tag} />
          ))}
        </Wrap>
      )}
      {targetRoles.length > 0 && <Fact icon="briefcase-outline">{`For ${targetRoles.join(', ')}`}</Fact>}
      {(progress.mode === 'learning' || progress.mode === 'revisiting') && (
        <>
          <Divider />
          <ProgressLine progress={progress} total={course.modules.length} />
        </>
      )}
    </Card>
  );
}
