import type { Instant } from '@learning/core/rules/time';
import { spellMoment } from '@learning/core/rules/wallClock';

/** `spellMoment` for one batch of notices, in which thousands of people share a few zones. */
export function momentSpeller(): (at: Instant, zone: string) => string {
  const spelled = new Map<string, string>();
  return (at, zone) => {
    const text = spelled.get(at + zone) ?? spellMoment(at, zone);
    spelled.set(at + zone, text);
    return text;
  };
}
