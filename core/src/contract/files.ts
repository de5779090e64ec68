import * as z from 'zod';
import { route } from './route';

export const MEGABYTE = 1024 * 1024;

export const tooLarge = (maxBytes: number): string =>
  `Choose a file of at most ${maxBytes / MEGABYTE} MB.`;

export const fileRoutes = {
  openLink: route({
    method: 'GET',
    path: '/files/:id',
    summary:
      'A lesson file or image, for whoever holds its short-lived link. Takes range requests.',
    access: 'public',
    query: z.object({
      expires: z.string().max(20).default(''),
      signature: z.string().max(100).default(''),
    }),
    produces: 'application/octet-stream',
  }),
};
