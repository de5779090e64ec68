import BackgroundTimer from 'react-native-background-timer';

/** Calls `tick` until the returned function is called, in the background too where the system allows. */
export function startTicker(tick: () => void, intervalMs: number): () => void {
  const timer = BackgroundTimer.setInterval(tick, intervalMs);
  return () => BackgroundTimer.clearInterval(timer);
}
