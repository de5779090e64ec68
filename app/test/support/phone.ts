import type { AxiosAdapter, AxiosPromise, InternalAxiosRequestConfig } from 'axios';

/** What the mocked native modules hold. `setup.ts` resets it before each test. */

export const keychain = new Map<string, string>();

export const disk = new Map<string, Buffer>();

/** Stands between the phone and the server, to lose or replace what passes. */
type Relay = (request: InternalAxiosRequestConfig, forward: AxiosAdapter) => AxiosPromise;

export const network: { connected: boolean; relay?: Relay } = { connected: true };
export const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
