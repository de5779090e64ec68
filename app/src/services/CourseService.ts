import { courseRoutes } from '@learning/core/contract/courses';
import { reviewRoutes } from '@learning/core/contract/reviews';
import { addEndpoints } from './endpoints';

export const courseApi = addEndpoints(({ query, paged, mutation }) => ({
  catalog: paged(courseRoutes.list, { provides: ['Course'], offline: true }),
  /** Searches are many and seldom repeated, so they take no room on the device. */
  courseSearch: paged(courseRoutes.list, { provides: ['Course'] }),
  course: query(courseRoutes.get, {
    provides: ({ params }) => [{ type: 'Course', id: params.id }, 'Enrollment', 'Assessment'],
    offline: true,
  }),
  reviews: paged(reviewRoutes.list, { provides: ['Review'] }),
  saveReview: mutation(reviewRoutes.save, { invalidates: ['Review', 'Course'] }),
  hideReview: mutation(reviewRoutes.hide, { invalidates: ['Review', 'Course'] }),
}));

export const {
  useCatalogInfiniteQuery,
  useCourseSearchInfiniteQuery,
  useCourseQuery,
  useReviewsInfiniteQuery,
  useSaveReviewMutation,
  useHideReviewMutation,
} = courseApi;

export const WHOLE_CATALOG = { query: { published: true, limit: 100 } };
