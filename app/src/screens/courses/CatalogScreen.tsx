import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CourseCard } from '../../components/courses/CourseCard';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Wrap } from '../../components/Wrap';
import { type CatalogFilters, useCatalog } from '../../hooks/useCatalog';
import { useAppNavigation } from '../../navigation/screens';
import { useListsQuery } from '../../services/PeopleService';
import { countOf } from '../../services/wording';

const NO_FILTERS: CatalogFilters = { q: '', role: null, kpi: null };

export default function CatalogScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, total, filtered, saved } = useCatalog(filters);
  const lists = useListsQuery().currentData;
  const change = (changes: Partial<CatalogFilters>): void => setFilters(before => ({ ...before, ...changes }));
  const usedOffline = (field: 'targetRoles' | 'kpiTags'): string[] => [...new Set(saved.flatMap(course => course[field]))].sort();

  return (
    <Screen
      title="Catalog"
      subtitle="Courses tied to your KPIs"
      scroll={false}
      below={
        <>
          <SearchField label="Search courses" value={filters.q} onChange={q => change({ q })} />
          <View className="flex-row items-center gap-2">
            <Wrap className="flex-1 gap-y-0">
              <FilterChip label="Role" value={filters.role} onChange={role => change({ role })} options={lists?.jobRoles.values ?? usedOffline('targetRoles')} />
              <FilterChip label="KPI" value={filters.kpi} onChange={kpi => change({ kpi })} options={lists?.kpiTags.values ?? usedOffline('kpiTags')} />
            </Wrap>
            <Text variant="caption" aria-live="polite">
              {total !== undefined && countOf(total, 'course')}
            </Text>
          </View>
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={course => <CourseCard course={course} onPress={() => navigation.navigate('CourseDetail', { id: course.id })} />}
        empty={
          filtered ? (
            <EmptyState
              icon="magnify"
              title="No courses match"
              hint="Try fewer words, or another role or KPI."
              action={{ label: 'Show all courses', onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyState icon="book-open-page-variant" title="No courses yet" hint="Courses appear here once your training team publishes them." />
          )
        }
      />
    </Screen>
  );
}
