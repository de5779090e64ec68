import * as z from 'zod';
import { MEGABYTE } from './files';
import { route } from './route';
import { idView } from './views';

export const imageRoutes = {
  upload: route({
    method: 'POST',
    path: '/images',
    summary: 'Store a picture, without its metadata, for a forum post or a badge to use',
    access: 'member',
    upload: { maxBytes: 10 * MEGABYTE },
    response: z.object({ id: idView, url: z.string() }),
  }),
};
