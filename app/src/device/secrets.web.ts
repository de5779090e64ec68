import { STORAGE_KEYS } from '../config/storageKeys';
import type { Secrets } from './secrets';

/** A browser has no keychain. Tabs share the token, but each has its own sign-in under way. */
const areaOf = (key: string): Storage =>
  key === STORAGE_KEYS.signIn ? sessionStorage : localStorage;

export const secrets: Secrets = {
  get: async key => areaOf(key).getItem(key),
  set: async (key, value) => areaOf(key).setItem(key, value),
  remove: async key => areaOf(key).removeItem(key),
};
