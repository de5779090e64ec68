import { MINUTE, type Instant } from '@learning/core/rules/time';
import { useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { clockCorrected, now } from '../services/clock';
import { dateFormats, deviceTimeZone, type DateFormats } from '../services/dates';
import { AccountContext } from './useSession';

/** The server's time, renewed at each interval, on a correction and on return to the app. */
export function useNow(intervalMs: number = MINUTE): Instant {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const tick = () => setInstant(now());
    const timer = setInterval(tick, intervalMs);
    const stopCorrections = clockCorrected.listen(tick);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      stopCorrections();
      appState.remove();
    };
  }, [intervalMs]);
  return instant;
}

/** The profile's zone, or else the device's. */
export const useTimeZone = (): string =>
  useContext(AccountContext)?.user?.timeZone ?? deviceTimeZone();

/** Formats in the viewer's zone, or in `zone` where a venue's time is wanted. */
export function useDates(zone?: string): DateFormats {
  const viewerZone = useTimeZone();
  return useMemo(() => dateFormats(zone ?? viewerZone, now), [zone, viewerZone]);
}
