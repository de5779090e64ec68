import type { RequestOf, ResponseOf, Route } from '@learning/core/contract/route';
import type { Page } from '@learning/core/contract/views';
import type {
  EndpointBuilder,
  EndpointDefinitions,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { api, offlineEndpoints, type BaseQuery } from './api';
import type { RequestParts } from './client';
import type { Tag, TagType } from './tags';

/** An argument with nothing required may be left out. */
type Optional<Arg> = unknown extends Arg ? void : {} extends Arg ? Arg | void : Arg;

export interface UploadFile {
  uri: string;
  name: string;
  type: string;
  /** The content, in a browser. A phone streams it from `uri`. */
  blob?: Blob;
}

type ReadArg<R extends Route> = Optional<RequestOf<R>>;
type WriteArg<R extends Route> = Optional<RequestOf<R> & { headers?: Record<string, string> }>;
type UploadArg<R extends Route> = RequestOf<R> & {
  file: UploadFile;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
};

type Tags<R extends Route> = Tag[] | ((request: RequestOf<R>) => Tag[]);

interface ReadOptions<R extends Route> {
  provides?: Tags<R>;
  /** Keeps the answers on the device, so that they open with no connection after a restart. */
  offline?: boolean;
}

interface WriteOptions<R extends Route> {
  /** Refetched after a refusal too, which often means that the screen was out of date. */
  invalidates?: Tags<R>;
}

type Query<R extends Route> = QueryDefinition<ReadArg<R>, BaseQuery, TagType, ResponseOf<R>, 'api'>;
type Paged<R extends Route> = InfiniteQueryDefinition<
  ReadArg<R>,
  string | null,
  BaseQuery,
  TagType,
  ResponseOf<R>,
  'api'
>;
type Mutation<R extends Route, Arg> = MutationDefinition<
  Arg,
  BaseQuery,
  TagType,
  ResponseOf<R>,
  'api'
>;

interface Builders {
  query<R extends Route>(route: R, options?: ReadOptions<R>): Query<R>;
  /** For a route that takes `cursor` and answers `{items, nextCursor}`. */
  paged<R extends Route>(route: R, options?: ReadOptions<R>): Paged<R>;
  mutation<R extends Route>(route: R, options?: WriteOptions<R>): Mutation<R, WriteArg<R>>;
  /** Sends one `file` as multipart. `abort()` on the returned promise cancels it. */
  upload<R extends Route>(route: R, options?: WriteOptions<R>): Mutation<R, UploadArg<R>>;
}

const partsOf = (arg: unknown): RequestParts & { headers?: Record<string, string> } => arg ?? {};

const tagsOf = <R extends Route>(tags: Tags<R> = [], arg: unknown): Tag[] =>
  typeof tags === 'function' ? tags(partsOf(arg) as RequestOf<R>) : tags;

function formWith({ uri, name, type, blob }: UploadFile): FormData {
  const form = new FormData();
  form.append('file', blob ?? ({ uri, name, type } as unknown as Blob), name);
  return form;
}

function buildersOver(build: EndpointBuilder<BaseQuery, TagType, 'api'>): Builders {
  const reading = <R extends Route>({ provides, offline }: ReadOptions<R> = {}) => ({
    providesTags: (_result: unknown, _error: unknown, arg: unknown) => tagsOf(provides, arg),
    extraOptions: { offline },
  });
  const writing = <R extends Route>({ invalidates }: WriteOptions<R> = {}) => ({
    invalidatesTags: (_result: unknown, _error: unknown, arg: unknown) => tagsOf(invalidates, arg),
  });

  return {
    query: <R extends Route>(route: R, options?: ReadOptions<R>) =>
      build.query<ResponseOf<R>, ReadArg<R>>({
        ...reading(options),
        query: arg => ({ route, parts: partsOf(arg) }),
      }),
    paged: <R extends Route>(route: R, options?: ReadOptions<R>) =>
      build.infiniteQuery<ResponseOf<R>, ReadArg<R>, string | null>({
        ...reading(options),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => (page as Page<unknown>).nextCursor,
        },
        query: ({ queryArg, pageParam }) => {
          const parts = partsOf(queryArg);
          return { route, parts: { ...parts, query: { ...parts.query, cursor: pageParam } } };
        },
      }),
    mutation: <R extends Route>(route: R, options?: WriteOptions<R>) =>
      build.mutation<ResponseOf<R>, WriteArg<R>>({
        ...writing(options),
        query: arg => ({ route, parts: partsOf(arg), options: { headers: partsOf(arg).headers } }),
      }),
    upload: <R extends Route>(route: R, options?: WriteOptions<R>) =>
      build.mutation<ResponseOf<R>, UploadArg<R>>({
        ...writing(options),
        query: arg => ({
          route,
          parts: { ...partsOf(arg), body: formWith(arg.file) },
          options: {
            timeout: 0,
            headers: { 'Content-Type': 'multipart/form-data' },
            onUploadProgress: ({ progress }) => arg.onProgress?.(progress ?? 0),
          },
        }),
      }),
  };
}

/** Adds an area's endpoints to the one api. Their names must be unique across the app. */
export function addEndpoints<Definitions extends EndpointDefinitions>(
  define: (builders: Builders) => Definitions,
): ReturnType<typeof api.injectEndpoints<Definitions>> {
  return api.injectEndpoints({
    // Fast Refresh runs a service file again.
    overrideExisting: __DEV__ || 'throw',
    endpoints: build => {
      const definitions = define(buildersOver(build));
      for (const [name, { extraOptions }] of Object.entries(definitions)) {
        if ((extraOptions as ReadOptions<Route> | undefined)?.offline) {
          offlineEndpoints.add(name);
        }
      }
      return definitions;
    },
  });
}

/** All rows that a paged query has loaded. */
export const itemsOf = <Item>(data: { pages: Page<Item>[] } | undefined): Item[] =>
  data?.pages.flatMap(page => page.items) ?? [];
