import type { MyCourse } from '@learning/core/contract/enrollments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { formatDuration } from '../../services/dates';
import { Card } from '../Card';
import { CourseIconTile } from '../courses/CourseIconTile';
import { STATUS_PILLS } from '../courses/looks';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';

function standingOf(item: MyCourse, date: (at: string) => string): string | null {
  switch (item.status) {
    case 'pending_approval':
      return `With ${item.approverName ?? 'the admins'}`;
    case 'active':
      return `${item.progressPct}% done${item.dueAt ? ` · Due ${date(item.dueAt)}` : ''}`;
    case 'completed':
      return item.completedAt && `Finished ${date(item.completedAt)}`;
    default:
      return item.retryAt && `Nominate again from ${date(item.retryAt)}`;
  }
}

export function MyCourseCard({ item }: { item: MyCourse }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { course, status } = item;
  return (
    <Card
      onPress={() => navigation.navigate('CourseDetail', { id: course.id })}
      className="gap-2.5 p-3.5"
    >
      <Row
        leading={<CourseIconTile icon={course.icon} size={44} />}
        title={course.title}
        subtitle={[formatDuration(course.durationMin), ...course.kpiTags].join(' · ')}
        trailing={<Icon name="chevron-right" size={22} tone="hint" />}
      />
      {status === 'active' && (
        <ProgressBar percent={item.progressPct} label={`Progress in ${course.title}`} />
      )}
      {status === 'rejected' && <Text numberOfLines={3}>{item.rejectReason}</Text>}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {standingOf(item, dates.date)}
        </Text>
        <Pill {...STATUS_PILLS[status]} />
      </View>
    </Card>
  );
}
