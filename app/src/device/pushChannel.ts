import { createSignal } from '../services/signal';
import { installationId } from './installationId';

export interface PushMessage {
  title: string;
  body: string;
  /** The `app://` link of what it is about. */
  link: string;
}

/** The seam where a push vendor would go. Both subscriptions return their own stop function. */
export interface PushChannel {
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  onOpen(listener: (message: PushMessage) => void): () => void;
}

export const messageArrived = createSignal<PushMessage>();
export const messageOpened = createSignal<PushMessage>();

/** The shipped channel has no vendor: its token is made here and its messages are local. */
export const pushChannel: PushChannel = {
  register: async () => `local:${await installationId()}`,
  onMessage: messageArrived.listen,
  onOpen: messageOpened.listen,
};
