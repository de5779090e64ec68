import type { CourseDetail } from '@learning/core/contract/courses';
import { publishingGaps } from '@learning/core/rules/publishing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/screens';
import { useUpdateCourseMutation } from '../../services/AuthoringService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { CourseFacts } from '../courses/CourseFacts';
import { CourseIconTile } from '../courses/CourseIconTile';
import { publishedPill } from '../courses/looks';
import { Fact } from '../Fact';
import { Inset } from '../Inset';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { showToast } from '../Toast';

export function PublishingCard({ course }: { course: CourseDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [update] = useUpdateCourseMutation();
  const [unpublishing, setUnpublishing] = useState(false);
  const { id, published } = course;
  const gaps = publishingGaps(course);
  const blocked = gaps.some(gap => gap.required);

  async function setPublished(wanted: boolean): Promise<void> {
    await update({ params: { id }, body: { published: wanted } }).unwrap();
    showToast(wanted ? 'Course published' : 'Course unpublished');
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CourseIconTile icon={course.icon} size={48} />
        <View className="flex-1 gap-1">
          <Text variant="heading" level={2}>
            {course.title}
          </Text>
          <CourseFacts course={course}>
            <Pill {...publishedPill(published)} />
          </CourseFacts>
        </View>
      </View>
      {gaps.length > 0 && (
        <Inset>
          <Text variant="label">{blocked ? 'Before you publish' : 'Worth adding'}</Text>
          {gaps.map(({ message, required }, index) => (
            <Fact
              key={index}
              icon={required ? 'alert-circle' : 'lightbulb-outline'}
              tone={required ? 'danger' : 'pending'}
            >
              {blocked && !required ? `Optional: ${message}` : message}
            </Fact>
          ))}
        </Inset>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="eye"
          label="Preview"
          accessibilityLabel="Preview as a learner"
          onPress={() => navigation.push('Player', { courseId: id })}
        />
        {published ? (
          <Button
            variant="secondary"
            icon="eye-off"
            label="Unpublish"
            onPress={() => setUnpublishing(true)}
          />
        ) : (
          <Button
            icon="publish"
            label="Publish"
            disabled={blocked}
            onPress={() => setPublished(true)}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        visible={unpublishing}
        title="Unpublish this course?"
        message="It leaves the catalog and takes no new nominations. People already in it can finish."
        confirmLabel="Unpublish"
        onConfirm={() => setPublished(false)}
        onClose={() => setUnpublishing(false)}
      />
    </Card>
  );
}
