/** What the mocked native modules hold. `setup.ts` resets it before each test. */

export const keychain = new Map<string, string>();

export const network = { connected: true };
export const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
