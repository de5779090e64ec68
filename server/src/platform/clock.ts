import { type Instant, shift, toInstant } from '@learning/core/rules/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  #now: Instant;

  constructor(start: string) {
    this.#now = toInstant(start);
  }

  now(): Instant {
    return this.#now;
  }

  set(moment: string): void {
    this.#now = toInstant(moment);
  }

  advance(ms: number): void {
    this.#now = shift(this.#now, ms);
  }
}
