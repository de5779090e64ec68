import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CourseCard } from '../../components/courses/CourseCard';
import { publishedPill } from '../../components/courses/looks';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tabs } from '../../components/Tabs';
import { useAppNavigation } from '../../navigation/screens';
import { useCourseSearchInfiniteQuery } from '../../services/CourseService';
import { countOf } from '../../services/wording';

const PUBLISHED = { all: undefined, published: true, drafts: false };
type Shelf = keyof typeof PUBLISHED;

const SHELVES: { value: Shelf; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'published', label: 'Published' },
  { value: 'drafts', label: 'Drafts' },
];

export default function AdminCoursesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [q, setQ] = useState('');
  const [shelf, setShelf] = useState<Shelf>('all');
  const query = useCourseSearchInfiniteQuery({ query: { q, published: PUBLISHED[shelf] } });
  const total = query.currentData?.pages[0]?.total;
  const startCourse = (): void => navigation.navigate('CourseEditor');

  return (
    <Screen
      title="Courses"
      subtitle={total === undefined ? ' ' : countOf(total, 'course')}
      scroll={false}
      action={<Button compact variant="soft" icon="plus" label="New" accessibilityLabel="New course" onPress={startCourse} />}
      below={<SearchField label="Search courses" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={SHELVES} value={shelf} onChange={setShelf} />}
    >
      <PagedList
        query={query}
        renderItem={course => (
          <CourseCard course={course} badge={<Pill {...publishedPill(course.published)} />} onPress={() => navigation.navigate('CourseEditor', { id: course.id })} />
        )}
        empty={
          q ? (
            <EmptyState icon="magnify" title="No courses match" hint="Try fewer words." />
          ) : (
            <EmptyState icon="book-edit" title="No courses here yet" hint="A course needs only a title and one module." action={{ label: 'Write a course', icon: 'plus', onPress: startCourse }} />
          )
        }
      />
    </Screen>
  );
}
