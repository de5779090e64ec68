import { webLink } from '@learning/core/rules/links';

// The address bar is the kept link: the navigator reads it when it mounts.

export const keptLink = (): string | null => window.location.pathname + window.location.search;

export const launchLink = async (): Promise<string | null> => keptLink();

export function keepLink(link: string | null): void {
  window.history.replaceState(window.history.state, '', window.origin + webLink(link ?? '/', ''));
}

/** A browser opens a link by loading the page. */
export const watchLinks =
  (_onLink: (link: string) => void): (() => void) =>
  () => {};
