import { BUCKETS } from '@learning/core/rules/enrollment';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BUCKET_LOOKS } from '../../components/home/buckets';
import { MyCourseCard } from '../../components/home/MyCourseCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useAppNavigation } from '../../navigation/screens';
import { useMyCoursesInfiniteQuery } from '../../services/EnrollmentService';

const TABS = [
  { value: 'all' as const, label: 'All' },
  ...BUCKETS.map(value => ({ value, label: BUCKET_LOOKS[value].label })),
];

const EMPTY_TITLES = {
  all: 'No courses yet',
  completed: 'Nothing completed yet',
  inProgress: 'Nothing in progress',
  notCompleted: 'Nothing pending, rejected or failed',
};

export default function MyCoursesScreen({ filter }: { filter?: string }): ReactElement {
  const navigation = useAppNavigation();
  const bucket = BUCKETS.find(each => each === filter);
  const tab = bucket ?? 'all';
  const query = useMyCoursesInfiniteQuery({ query: { bucket } });
  return (
    <Screen
      title="My courses"
      scroll={false}
      tabs={
        <Tabs
          tabs={TABS}
          value={tab}
          onChange={value => navigation.setParams({ filter: value === 'all' ? undefined : value })}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={item => <MyCourseCard item={item} />}
        empty={
          <EmptyState
            icon="school"
            title={EMPTY_TITLES[tab]}
            hint="Find your next course in the catalog."
            action={{ label: 'Browse courses', onPress: () => navigation.navigate('Catalog') }}
          />
        }
      />
    </Screen>
  );
}
