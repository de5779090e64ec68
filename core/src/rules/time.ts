/** An ISO 8601 instant in UTC with milliseconds. Two of them compare correctly as strings. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (value: Date | number | string): Instant => new Date(value).toISOString();

/** The instant `ms` later, or earlier when negative. */
export const shift = (from: Instant, ms: number): Instant => toInstant(Date.parse(from) + ms);

export const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);
