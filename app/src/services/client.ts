import type { RefusalBody } from '@learning/core/contract/refusal';
import {
  fillPath,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@learning/core/contract/route';
import { SECOND } from '@learning/core/rules/time';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { CANCELLED, OFFLINE, UNEXPECTED, type ApiError } from './apiError';
import { setClockOffset } from './clock';
import { createSignal } from './signal';

const http = axios.create({ timeout: 20 * SECOND, validateStatus: null });

/** The token lives here and in secure storage, so no action or state dump can reveal it. */
const connection: { server: string; token: string | null } = { server: '', token: null };

export function connect(changes: Partial<typeof connection>): void {
  Object.assign(connection, changes);
}

export const serverAddress = (): string => connection.server;
export const currentToken = (): string | null => connection.token;

/** The full address of a path that the server gave, such as a certificate's `pdfUrl`. */
export const apiUrl = (path: string): string =>
  path.startsWith('/') ? connection.server + path : path;

export const authHeaders = (): Record<string, string> =>
  connection.token ? { Authorization: `Bearer ${connection.token}` } : {};

/** Whether the latest call reached our server. */
export const serverReached = createSignal<boolean>();
export const tokenRefused = createSignal();
/** No reply, or a 5xx. `path` is the route's pattern, so it holds no ids or search terms. */
export const networkFailed = createSignal<{ method: string; path: string; error: ApiError }>();

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type CallOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> & { headers?: Record<string, string> };

const routePath = (route: Route, parts: RequestParts): string =>
  `/api${fillPath(route.path, parts.params)}`;

/** The full address of a route, for a download or a page that the browser opens. */
export function routeUrl<R extends Route>(route: R, request: RequestOf<R>): string {
  const parts = request as RequestParts;
  return http.getUri({ url: apiUrl(routePath(route, parts)), params: parts.query });
}

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse | null> {
  try {
    const response = await http.request(config);
    // Only our server stamps its replies. A captive portal or a gateway's error page does not.
    const serverTime = Date.parse(String(response.headers['x-server-time']));
    if (Number.isNaN(serverTime)) {
      return null;
    }
    setClockOffset(serverTime - Date.now());
    return response;
  } catch (error) {
    if (isCancel(error)) {
      throw CANCELLED;
    }
    if (isAxiosError(error)) {
      return null;
    }
    throw error;
  }
}

function errorOf({ status, data }: AxiosResponse<Partial<RefusalBody> | null>): ApiError {
  return { ...UNEXPECTED, ...(typeof data === 'object' && data), status };
}

/** Untyped `callRoute`, for the endpoint builders. */
export async function send(
  route: Route,
  parts: RequestParts,
  options: CallOptions = {},
): Promise<unknown> {
  const { token } = connection;
  const response = await exchange({
    ...options,
    method: route.method,
    url: apiUrl(routePath(route, parts)),
    params: parts.query,
    // Without a body, Android still labels a POST as a form, which the server does not accept.
    data: parts.body ?? (route.method === 'GET' || route.method === 'DELETE' ? undefined : {}),
    headers: { ...authHeaders(), ...options.headers },
  });
  serverReached.emit(response !== null);
  if (response && response.status < 400) {
    return response.data;
  }

  const error = response ? errorOf(response) : OFFLINE;
  if (error.status === null || error.status >= 500) {
    networkFailed.emit({ method: route.method, path: route.path, error });
  }
  // A late reply to an earlier person's call must not sign out the present one.
  if (error.status === 401 && token !== null && token === connection.token) {
    tokenRefused.emit();
  }
  throw error;
}

/** Calls a route outside the cache. Rejects with an `ApiError`. */
export const callRoute = <R extends Route>(
  route: R,
  request: RequestOf<R>,
  options?: CallOptions,
): Promise<ResponseOf<R>> =>
  send(route, request as RequestParts, options) as Promise<ResponseOf<R>>;
