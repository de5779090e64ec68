import AsyncStorage from '@react-native-async-storage/async-storage';
import { ownerPrefix } from '../config/storageKeys';
import { serverAddress } from '../services/client';

/** JSON values by key. A write rejects when the device is full. */
export interface Storage {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(...keys: string[]): Promise<void>;
  /** Every row whose key starts with `start`. */
  entries<Value>(start: string): Promise<[key: string, value: Value][]>;
}

function storageAt(prefix: string): Storage {
  return {
    get: async key => JSON.parse((await AsyncStorage.getItem(prefix + key)) ?? 'null'),
    set: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (...keys) => AsyncStorage.multiRemove(keys.map(key => prefix + key)),
    entries: async start => {
      const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix + start));
      const rows = await AsyncStorage.multiGet(keys);
      return rows.flatMap(([key, json]) =>
        json === null ? [] : [[key.slice(prefix.length), JSON.parse(json)]],
      );
    },
  };
}

/** For `STORAGE_KEYS` only. Whatever is about a person belongs in `storageOf`. */
export const deviceStorage = storageAt('');

/** One person's rows for the present server. They outlast sign-out, since tablets are shared. */
export const storageOf = (userId: string): Storage =>
  storageAt(ownerPrefix(serverAddress(), userId));
