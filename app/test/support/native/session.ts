import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-device-info', () => ({ getUniqueId: async () => 'test-device' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('@react-native-community/netinfo', () => {
  const { networkListeners } = require('../phone');
  return {
    configure: jest.fn(),
    addEventListener: (listener: unknown) => {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = require('../phone');
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
