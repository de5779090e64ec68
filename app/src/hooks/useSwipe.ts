import { useEffect, useMemo, useRef } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';

const CLAIM_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** Handlers for a view that turns pages sideways. Taps and vertical scrolling pass through. */
export function useSwipe(onSwipe: (step: 1 | -1) => void): GestureResponderHandlers {
  const latest = useRef(onSwipe);
  useEffect(() => {
    latest.current = onSwipe;
  });
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > CLAIM_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dx }) => {
          if (Math.abs(dx) > SWIPE_DISTANCE) {
            latest.current(dx < 0 ? 1 : -1);
          }
        },
      }).panHandlers,
    [],
  );
}
