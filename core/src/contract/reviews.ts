import * as z from 'zod';
import { pageQuery, text } from './fields';
import { route } from './route';
import { idView, instantView, okView, pageView } from './views';

export const MAX_REVIEW_LENGTH = 1000;
const CHOOSE_STARS = 'Choose 1 to 5 stars.';

export const reviewView = z.object({
  id: idView,
  courseId: idView,
  userId: idView,
  userName: z.string(),
  stars: z.number(),
  text: z.string(),
  updatedAt: instantView,
});
export type Review = z.output<typeof reviewView>;

export const reviewInput = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS),
  text: text(MAX_REVIEW_LENGTH).default(''),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const reviewRoutes = {
  list: route({
    method: 'GET',
    path: '/courses/:id/reviews',
    summary: "A course's reviews, newest first, and the caller's own",
    access: 'member',
    query: pageQuery,
    response: pageView(reviewView).extend({ mine: reviewView.nullable() }),
  }),
  save: route({
    method: 'POST',
    path: '/courses/:id/reviews',
    summary: "Write or replace the caller's one review of a course that they completed",
    access: 'member',
    body: reviewInput,
    response: reviewView,
  }),
  hide: route({
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Hide a review and take it out of the average, as its author or an admin',
    access: 'member',
    response: okView,
  }),
};
