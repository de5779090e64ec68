import * as z from 'zod';
import { id, pageQuery, requiredText } from './fields';
import { MEGABYTE } from './files';
import { route } from './route';
import { idView, instantView, okView, pageView, personView } from './views';

export const MAX_PEERS = 200;

export const documentInput = z.object({
  name: requiredText(200, 'Enter a name.').regex(
    /^[^/\\\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u,
    'Use a name without slashes or control characters.',
  ),
  sharedWith: z.union(
    [z.literal('all'), z.array(id).max(MAX_PEERS, `Choose at most ${MAX_PEERS} people.`)],
    'Share with "all", or with a list of people.',
  ),
});

export const documentView = z.object({
  id: idView,
  ownerId: idView,
  owner: personView,
  name: z.string(),
  mediaType: z.string(),
  sizeBytes: z.number(),
  /** Needs the bearer header. */
  fileUrl: z.string(),
  /** A peer sees only their own id here. */
  sharedWith: z.union([z.literal('all'), z.array(idView)]),
  createdAt: instantView,
});
export type SharedDoc = z.output<typeof documentView>;

const documentDetailView = documentView.extend({ peers: z.array(personView) });
export type SharedDocDetail = z.output<typeof documentDetailView>;

export const documentRoutes = {
  list: route({
    method: 'GET',
    path: '/documents',
    summary: "The caller's documents and those shared with them, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(documentView),
  }),
  get: route({
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document, with the names of the people in sharedWith',
    access: 'member',
    response: documentDetailView,
  }),
  upload: route({
    method: 'POST',
    path: '/documents',
    summary: 'Upload a document. Only its owner sees it until they share it.',
    access: 'member',
    upload: { maxBytes: 20 * MEGABYTE },
    response: documentView,
  }),
  update: route({
    method: 'PATCH',
    path: '/documents/:id',
    summary: "Rename or share the caller's own document",
    access: 'member',
    body: documentInput.partial(),
    response: documentView,
  }),
  hide: route({
    method: 'DELETE',
    path: '/documents/:id',
    summary: "Hide the caller's own document from everyone",
    access: 'member',
    response: okView,
  }),
  download: route({
    method: 'GET',
    path: '/documents/:id/file',
    summary: "A document's file, for its owner and those it is shared with",
    access: 'member',
    produces: 'application/octet-stream',
  }),
};
