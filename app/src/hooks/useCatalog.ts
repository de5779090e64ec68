import type { CatalogItem } from '@learning/core/contract/courses';
import { matchesSearch } from '@learning/core/rules/search';
import { skipToken } from '@reduxjs/toolkit/query';
import { toApiError } from '../services/apiError';
import { useCatalogInfiniteQuery, useCourseSearchInfiniteQuery, WHOLE_CATALOG } from '../services/CourseService';
import { itemsOf } from '../services/endpoints';
import type { PagedResult } from '../types/query';

export interface CatalogFilters {
  q: string;
  role: string | null;
  kpi: string | null;
}

export interface Catalog {
  query: PagedResult<CatalogItem>;
  total: number | undefined;
  filtered: boolean;
  /** The courses on the device, whatever the filters. */
  saved: CatalogItem[];
}

const matches = (course: CatalogItem, { q, role, kpi }: CatalogFilters): boolean =>
  matchesSearch([course.title, course.description, ...course.kpiTags].join('\n'), q) &&
  (!role || course.targetRoles.includes(role)) &&
  (!kpi || course.kpiTags.includes(kpi));

/** The server searches the whole catalog. With no connection, the part saved on the device is searched. */
export function useCatalog(filters: CatalogFilters): Catalog {
  const { q, role, kpi } = filters;
  const filtered = !!(q || role || kpi);
  const whole = useCatalogInfiniteQuery(WHOLE_CATALOG);
  const search = useCourseSearchInfiniteQuery(
    filtered ? { query: { published: true, q, role: role ?? undefined, kpi: kpi ?? undefined } } : skipToken,
  );
  const saved = itemsOf(whole.currentData);
  const query = filtered ? search : whole;

  if (filtered && !search.currentData && whole.currentData && toApiError(search.error).code === 'offline') {
    const items = saved.filter(course => matches(course, filters));
    const currentData = { pages: [{ items, nextCursor: null }] };
    return { query: { ...search, currentData }, total: items.length, filtered, saved };
  }
  return { query, total: query.currentData?.pages[0]?.total, filtered, saved };
}
