import type { CatalogItem } from '@learning/core/contract/courses';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Fact } from '../Fact';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Wrap } from '../Wrap';
import { CourseFacts } from './CourseFacts';
import { CourseIconTile } from './CourseIconTile';
import { STATUS_PILLS } from './looks';

const TAGS_SHOWN = 3;

function standing({ myStatus, requiresApproval }: CatalogItem): ReactNode {
  if (myStatus && myStatus !== 'withdrawn') return <Pill {...STATUS_PILLS[myStatus]} />;
  return requiresApproval && <Fact icon="account-check-outline">Needs approval</Fact>;
}

interface Props {
  course: CatalogItem;
  /** In place of the viewer's own status. */
  badge?: ReactNode;
  onPress: () => void;
}

export function CourseCard({ course, badge = standing(course), onPress }: Props): ReactElement {
  const { kpiTags } = course;
  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <CourseIconTile icon={course.icon} size={44} />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={3}>
            {course.title}
          </Text>
          <CourseFacts course={course} />
        </View>
        <Icon name="chevron-right" size={22} tone="hint" />
      </View>
      {(kpiTags.length > 0 || !!badge) && (
        <>
          <Divider />
          <View className="flex-row items-center gap-2">
            <Wrap className="flex-1 gap-1.5">
              {kpiTags.slice(0, TAGS_SHOWN).map(tag => (
                <Tag key={tag} label={tag} />
              ))}
              {kpiTags.length > TAGS_SHOWN && <Tag label={`+${kpiTags.length - TAGS_SHOWN}`} />}
            </Wrap>
            {badge}
          </View>
        </>
      )}
    </Card>
  );
}
