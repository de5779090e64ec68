import type { RefusalBody } from '@learning/core/contract/refusal';
import { OFFLINE, UNEXPECTED } from './apiError';
import {
  apiUrl,
  authHeaders,
  currentToken,
  serverAddress,
  serverReached,
  tokenRefused,
} from './client';

export interface FileReply<Content> {
  status: number;
  headerNames: string[];
  json: () => Promise<Partial<RefusalBody>>;
  content: Content;
}

/**
 * Fetches a file by the platform's own means, since axios would hold all of it in memory on a
 * phone, and fails as any other call does.
 */
export async function fetchFile<Content>(
  url: string,
  get: (address: string, headers: Record<string, string>) => Promise<FileReply<Content>>,
): Promise<Content> {
  const address = apiUrl(url);
  const token = currentToken();
  const ours = address.startsWith(`${serverAddress()}/`);
  const reply = await get(address, ours ? authHeaders() : {}).catch(() => null);

  // A captive portal answers 200 too, and its page must not be saved as someone's certificate.
  const reached = !!reply?.headerNames.some(name => name.toLowerCase() === 'x-server-time');
  serverReached.emit(reached);
  if (!reply || !reached) throw OFFLINE;
  if (reply.status < 400) return reply.content;

  if (reply.status === 401 && token === currentToken()) tokenRefused.emit();
  throw { ...UNEXPECTED, ...(await reply.json().catch(() => null)), status: reply.status };
}
