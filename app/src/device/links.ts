import { Linking } from 'react-native';
import { launchingReminderLink } from './reminders';

let kept: string | null = null;

/** The link that started the app. */
export const launchLink = async (): Promise<string | null> =>
  launchingReminderLink() ?? Linking.getInitialURL();

/** Sets where the navigator will open, for when it is not mounted yet. Null is Home. */
export function keepLink(link: string | null): void {
  kept = link;
}

export const keptLink = (): string | null => kept;

/** Reports links that arrive while the app runs. Returns the function that stops it. */
export function watchLinks(onLink: (link: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
