import { reportRoutes as routes } from '@learning/core/contract/reports';
import type { Page } from '@learning/core/contract/views';
import { addEndpoints } from './endpoints';

export const reportApi = addEndpoints(({ query, paged }) => ({
  activityReport: paged(routes.activity, { provides: ['Report'] }),
  courseSummaries: paged(routes.courses, { provides: ['Report'] }),
  courseReport: query(routes.course, { provides: ['Report'] }),
}));

export const {
  useActivityReportInfiniteQuery,
  useCourseSummariesInfiniteQuery,
  useCourseReportQuery,
} = reportApi;

/** The first page with the items of all pages, since an export holds more than is on the screen. */
export async function fetchWhole<Whole extends Page<unknown>>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Whole>,
): Promise<Whole> {
  const limit = 200;
  const whole = await fetchPage({ limit });
  while (whole.nextCursor) {
    const { items, nextCursor } = await fetchPage({ cursor: whole.nextCursor, limit });
    whole.items.push(...items);
    whole.nextCursor = nextCursor;
  }
  return whole;
}
