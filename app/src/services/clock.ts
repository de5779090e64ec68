import { SECOND, toInstant, type Instant } from '@learning/core/rules/time';
import { createSignal } from './signal';

let offset = 0;
let monotonicOffset = -Infinity;

/** Carries the new distance from the device's clock, when a reply moved it noticeably. */
export const clockCorrected = createSignal<number>();

/**
 * The server's time in milliseconds. The monotonic clock stops while a phone sleeps and the wall
 * clock can be set back, so the later of the two is taken.
 */
export const nowMs = (): number =>
  Math.max(Date.now() + offset, Math.floor(performance.now() + monotonicOffset));

export const now = (): Instant => toInstant(nowMs());

/** When a query was answered, given its `fulfilledTimeStamp`. */
export const fromDeviceTime = (deviceMs: number): Instant => toInstant(deviceMs + offset);

export function setClockOffset(ms: number): void {
  const before = nowMs();
  offset = ms;
  monotonicOffset = Date.now() + ms - performance.now();
  if (Math.abs(nowMs() - before) > SECOND) {
    clockCorrected.emit(ms);
  }
}
