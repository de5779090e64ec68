import type * as z from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone; a route that serves private data proves the caller some other way.
 * - `signedIn`: a valid token, registered or not.
 * - `member`: a registered, active person. The handler narrows this to the records they may see.
 * - `manager`: a manager or an admin.
 * - `admin`: an admin.
 */
export type Access = 'public' | 'signedIn' | 'member' | 'manager' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. A parameter called `id` or ending in `Id` must be an id. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set where the request is multipart with one `file`. */
  upload?: { maxBytes: number };
  /** The JSON answer. Fields that it does not name are never sent. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
}

export const route = <const R extends Route>(definition: R): R => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type ResponseOf<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : unknown;

/** What a client passes to call a route. */
export type RequestOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

const PARAM = /:(\w+)/g;

export const paramNames = (path: string): string[] =>
  Array.from(path.matchAll(PARAM), match => match[1] ?? '');

export const fillPath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(PARAM, (_, name: string) => encodeURIComponent(params[name] ?? ''));
