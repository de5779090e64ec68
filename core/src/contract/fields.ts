import moment from 'moment-timezone';
import * as z from 'zod';
import { NOT_FOUND } from './refusal';

/** Field schemas for what people send. Forms and the server check with the same ones. */

export const id = z
  .guid({
    error: issue => (issue.code === 'invalid_format' ? NOT_FOUND : 'Choose one.'),
  })
  .toLowerCase();

/** Text that may be empty. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string('Enter text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
    // PostgreSQL stores neither NUL nor half of a surrogate pair.
    .refine(value => !/[\0\p{Surrogate}]/u.test(value), 'Remove the unreadable characters.');

export const requiredText = (maxLength: number, whenBlank: string): z.ZodString =>
  z
    .string(whenBlank)
    .trim()
    .min(1, whenBlank)
    .check(...((text(maxLength).def.checks ?? []) as z.core.$ZodCheck<string>[]));

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en')}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const email = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .check(z.email('Enter an email address, such as name@example.com.'));

/** Any ISO 8601 instant, rewritten in UTC so that instants compare as strings. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Enter a date and time, such as 2027-03-01T09:00:00Z.',
  })
  .refine(value => value >= '1971' && value < '2200', 'Enter a year from 1971 to 2199.')
  .overwrite(value => new Date(value).toISOString());

const UNKNOWN_ZONE = 'Choose a known time zone, such as Europe/London.';
const ZONES = new Set(moment.tz.names());

export const timeZone = z.string(UNKNOWN_ZONE).refine(name => ZONES.has(name), UNKNOWN_ZONE);

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: text(200).optional() });
