import * as z from 'zod';
import { id, pageQuery, requiredText } from './fields';
import { route } from './route';
import { idView, instantView, okView, pageView, personView } from './views';

export const POST_LIMITS = { title: 200, body: 5000 };
const NO_TITLE = 'Give your question a title.';

export const questionInput = z.object({
  title: requiredText(POST_LIMITS.title, NO_TITLE),
  body: requiredText(POST_LIMITS.body, 'Write something first.'),
  /** An image that the caller has uploaded. */
  photoId: id.nullable().optional(),
});

export const replyInput = questionInput.partial({ title: true });

export const postInput = replyInput
  .extend({ parentId: id.nullable().default(null) })
  .refine(post => post.parentId || post.title, { path: ['title'], error: NO_TITLE });

export const postView = z.object({
  id: idView,
  authorId: idView,
  author: personView,
  parentId: idView.nullable(),
  title: z.string().nullable(),
  body: z.string(),
  photoUrl: z.string().nullable(),
  replyCount: z.number(),
  hidden: z.boolean(),
  createdAt: instantView,
  editedAt: instantView.nullable(),
});
export type Post = z.output<typeof postView>;

export const forumRoutes = {
  questions: route({
    method: 'GET',
    path: '/posts',
    summary: "The forum's questions, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(postView),
  }),
  get: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'A question or a reply',
    access: 'member',
    response: postView,
  }),
  replies: route({
    method: 'GET',
    path: '/posts/:id/replies',
    summary: "A question's replies, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(postView),
  }),
  create: route({
    method: 'POST',
    path: '/posts',
    summary: 'Ask a question, or with parentId reply to one',
    access: 'member',
    body: postInput,
    response: postView,
  }),
  update: route({
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Edit the caller's own post",
    access: 'member',
    body: questionInput.partial(),
    response: postView,
  }),
  hide: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Hide the caller's own post, or as an admin any post",
    access: 'member',
    response: okView,
  }),
};
