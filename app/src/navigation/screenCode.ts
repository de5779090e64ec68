import { useEffect, useReducer, useState, type ComponentType } from 'react';
import { mayOpen, type Screen } from './screen';
import { SCREEN_NAMES, SCREENS } from './screens';
import type { Role } from '@learning/core/contract/people';

type AnyScreen = Screen<unknown>;

const loaded = new Map<AnyScreen, ComponentType>();

async function loadScreen(screen: AnyScreen): Promise<void> {
  loaded.set(screen, (await screen.load()).default);
}

/**
 * A screen's component, once its code is here. `React.lazy` would hold a placeholder for 300 ms
 * even for code that has been fetched, and cannot try again after a failure.
 */
export function useScreenCode(
  screen: AnyScreen,
  online: boolean,
): { Component: ComponentType | undefined; failed: boolean; retry(): void } {
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (!loaded.has(screen)) {
      loadScreen(screen).then(
        () => setOutcome('loaded'),
        () => setOutcome('failed'),
      );
    }
  }, [screen, tries, online]);

  return { Component: loaded.get(screen), failed: outcome === 'failed', retry };
}

/** Loads the everyday screens one by one while idle, so that an open tab keeps working offline. */
export function preloadScreens(role: Role): () => void {
  const waiting = SCREEN_NAMES.map(name => SCREENS[name]).filter(
    screen => mayOpen(screen, role) && screen.access !== 'admin' && !screen.onDemand,
  );
  let timer: ReturnType<typeof setTimeout>;
  function next(): void {
    const screen = waiting.shift();
    if (screen) {
      // A screen that fails here is tried again when it opens, or when the connection returns.
      loadScreen(screen).catch(() => {});
      timer = setTimeout(next, 30);
    }
  }
  timer = setTimeout(next, 1000);
  return () => clearTimeout(timer);
}
