import * as z from 'zod';
import { pageQuery, requiredText } from './fields';
import { route } from './route';
import { idView, instantView, pageView, personView } from './views';

export const BLOG_BODY_LIMIT = 20_000;

export const blogPostInput = z.object({
  title: requiredText(200, 'Enter a title.'),
  body: requiredText(BLOG_BODY_LIMIT, 'Write the post.'),
});

export const blogPostView = z.object({
  id: idView,
  title: z.string(),
  body: z.string(),
  authorId: idView,
  author: personView,
  publishedAt: instantView,
});
export type BlogPost = z.output<typeof blogPostView>;

export const blogRoutes = {
  list: route({
    method: 'GET',
    path: '/blog-posts',
    summary: 'Blog posts, newest first, with the first 300 characters of each body',
    access: 'member',
    query: pageQuery,
    response: pageView(blogPostView),
  }),
  get: route({
    method: 'GET',
    path: '/blog-posts/:id',
    summary: 'A whole blog post',
    access: 'member',
    response: blogPostView,
  }),
  create: route({
    method: 'POST',
    path: '/blog-posts',
    summary: 'Publish a blog post',
    access: 'admin',
    body: blogPostInput,
    response: blogPostView,
  }),
  update: route({
    method: 'PATCH',
    path: '/blog-posts/:id',
    summary: 'Edit a blog post',
    access: 'admin',
    body: blogPostInput.partial(),
    response: blogPostView,
  }),
};
