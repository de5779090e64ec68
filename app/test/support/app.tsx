import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { STORAGE_KEYS } from '../../src/config/storageKeys';
import { deviceStorage } from '../../src/store/storage';
import { keychain, network, networkListeners } from './phone';
import { SERVER, type Person } from './server';

const linkListeners = new Set<(event: { url: string }) => void>();

jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) } as never;
});

/**
 * Starts the whole app. Without `as` it starts with whatever the device holds, so `unmount()` and
 * a second call are a restart.
 */
export async function renderApp({ as, link }: { as?: Person; link?: string } = {}): Promise<void> {
  if (as) {
    keychain.set(STORAGE_KEYS.token, as.token);
    await deviceStorage.set(STORAGE_KEYS.server, SERVER);
    await deviceStorage.set(STORAGE_KEYS.account, { ownerId: as.user?.id ?? 'new', user: as.user });
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ?? null);
  render(<App />);
  await act(async () => {});
}

export async function restartApp(options: { link?: string } = {}): Promise<void> {
  screen.unmount();
  await renderApp(options);
}

/** A link tapped elsewhere on the phone while the app runs. */
export const tapLink = (url: string): Promise<void> =>
  act(async () => linkListeners.forEach(listener => listener({ url })));

export function setOnline(connected: boolean): Promise<void> {
  network.connected = connected;
  return act(async () => networkListeners.forEach(listen => listen({ isConnected: connected })));
}

/** Waits for an enabled button and presses it. */
export async function tap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
