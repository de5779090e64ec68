import { createHmac } from 'node:crypto';
import { MINUTE } from '@learning/core/rules/time';
import type { Scope } from '../../platform/scope';
import { sameSecret } from '../../platform/secrets';

export const LINK_PERIOD = 30 * MINUTE;

const sign = (scope: Scope, id: string, expires: string): string =>
  createHmac('sha256', scope.linkKey).update(`${id}:${expires}`).digest('base64url');

/**
 * An address that needs no bearer header, for players and images. It lasts one to two periods, and
 * stays the same within one so that devices can cache the file.
 */
export function fileLink(scope: Scope, id: string): string {
  const expires = String((Math.floor(Date.parse(scope.now) / LINK_PERIOD) + 2) * LINK_PERIOD);
  return `/api/files/${id}?expires=${expires}&signature=${sign(scope, id, expires)}`;
}

export const isLiveLink = (scope: Scope, id: string, expires: string, signature: string): boolean =>
  sameSecret(signature, sign(scope, id, expires)) && Date.parse(scope.now) < Number(expires);
