import { createHmac } from 'node:crypto';
import type { IceServer } from '@learning/core/contract/video';
import { HOUR, type Instant, SECOND } from '@learning/core/rules/time';
import type { Settings } from '../../platform/settings';

/** The TURN server checks the credential whenever a relay is renewed, so it must outlast the call. */
const OVERRUN = HOUR;

/** Credentials in the scheme of coturn's `use-auth-secret`. */
export function iceServersFor(
  { TURN_URLS, TURN_SECRET }: Settings,
  userId: string,
  sessionEnd: Instant,
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) {
    return [];
  }
  const username = `${Math.floor((Date.parse(sessionEnd) + OVERRUN) / SECOND)}:${userId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
