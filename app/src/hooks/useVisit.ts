import { MAX_VISIT_SECONDS } from '@learning/core/contract/progress';
import { SECOND } from '@learning/core/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type RefObject, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { now } from '../services/clock';
import { saveVisit } from '../store/learning';
import { useAppDispatch } from './useStore';

const SAVE_EVERY = 30 * SECOND;

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

interface Place {
  /** Nothing is counted without one, as when an admin previews. */
  courseId: string | undefined;
  /** Left out in the assessment. */
  moduleId?: string;
  /** How many seconds into its video the module is. */
  position?: RefObject<number>;
}

/** Counts the time for which the screen is in front, and queues it. */
export function useVisit({ courseId, moduleId, position }: Place): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const foreground = useSyncExternalStore(watchAppState, isInForeground);

  useEffect(() => {
    if (!courseId || !focused || !foreground) return;
    const id = randomUUID();
    let counted = 0;
    let since = performance.now();

    const save = (): void => {
      // A longer gap means that the device slept with the screen open.
      counted += Math.min(performance.now() - since, 2 * SAVE_EVERY);
      since = performance.now();
      const visit = {
        courseId,
        moduleId: moduleId ?? null,
        seconds: Math.min(Math.round(counted / SECOND), MAX_VISIT_SECONDS),
        positionSec: Math.floor(position?.current ?? 0),
        at: now(),
      };
      // A full device or a sign-out loses a few seconds, which is not worth interrupting anyone for.
      dispatch(saveVisit(id, visit)).catch(() => {});
    };
    const timer = setInterval(save, SAVE_EVERY);
    return () => {
      clearInterval(timer);
      save();
    };
  }, [courseId, moduleId, position, focused, foreground, dispatch]);
}
