import type { CourseDetail } from '@learning/core/contract/courses';
import { MAX_MODULES } from '@learning/core/contract/modules';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CourseLinks } from '../../components/authoring/CourseLinks';
import { ModuleOrderRow } from '../../components/authoring/ModuleOrderRow';
import { PublishingCard } from '../../components/authoring/PublishingCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditorGate } from '../../components/EditorGate';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useColumn } from '../../components/ScreenBody';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/screens';
import { useCourseQuery } from '../../services/CourseService';
import { countOf } from '../../services/wording';
import { CourseForm } from './CourseForm';

function Outline({ course }: { course: CourseDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { modules } = course;
  return (
    <FlatList
      tabIndex={0}
      data={modules}
      keyExtractor={module => module.id}
      initialNumToRender={12}
      className="flex-1 web:-outline-offset-2"
      contentContainerClassName={`${useColumn()} gap-2 pb-6 pt-3`}
      ListHeaderComponent={
        <View className="gap-3">
          <PublishingCard course={course} />
          <Section title="Modules" note={countOf(modules.length, 'module')} />
        </View>
      }
      renderItem={({ item }) => (
        <Card className="py-2.5 pl-3 pr-1">
          <ModuleOrderRow module={item} isLast={item.order === modules.length} />
        </Card>
      )}
      ListFooterComponent={
        <View className="gap-3">
          <Button
            variant="secondary"
            icon="plus"
            label="Add module"
            disabled={modules.length >= MAX_MODULES}
            onPress={() => navigation.navigate('ModuleEditor', { courseId: course.id })}
          />
          <CourseLinks course={course} />
        </View>
      }
    />
  );
}

function ExistingCourse({ id }: { id: string }): ReactElement {
  const query = useCourseQuery({ params: { id } });
  return (
    <Screen title="Course editor" scroll={false}>
      <QueryView query={query}>{course => <Outline course={course} />}</QueryView>
    </Screen>
  );
}

export function CourseSettingsScreen({ id }: { id: string }): ReactElement {
  const query = useCourseQuery({ params: { id } });
  return (
    <EditorGate title="Course details" query={query}>
      {opened => <CourseForm course={query.currentData ?? opened} />}
    </EditorGate>
  );
}

export default function CourseEditorScreen({ id }: { id?: string }): ReactElement {
  return id ? <ExistingCourse id={id} /> : <CourseForm />;
}
