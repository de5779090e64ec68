import { expect, jest, test } from '@jest/globals';
import { HOUR, MINUTE } from '@learning/core/rules/time';
import { nowMs, setClockOffset } from '../src/services/clock';
import { dateFormats, formatCountdown, formatDuration } from '../src/services/dates';
import { parseServerAddress } from '../src/services/serverAddress';

const at = (zone: string, now = '2027-01-06T09:41:00Z') => dateFormats(zone, () => now);

test('dates read as in the design', () => {
  const london = at('Europe/London');
  expect(london.dayAndTime('2027-01-06T09:50:00Z')).toBe('Today, 09:50');
  expect(london.dayAndTime('2027-01-08T10:00:00Z')).toBe('Fri 8 Jan, 10:00');
  expect(london.date('2026-12-04T10:00:00Z')).toBe('4 Dec 2026');
  expect(london.relative('2027-01-06T09:49:30Z')).toBe('In 9 min');
  expect(london.relative('2027-01-06T09:40:30Z')).toBe('Just now');
  expect(london.relative('2027-01-06T06:00:00Z')).toBe('3 h ago');
  expect(london.relativeDay('2027-01-08T00:00:00Z')).toBe('In 2 days');
  expect(london.range('2027-01-07T23:00:00Z', '2027-01-08T01:00:00Z')).toBe(
    'Tomorrow, 23:00 – Fri 8 Jan, 01:00',
  );
  expect([45, 90, 120].map(formatDuration)).toEqual(['45 min', '1 h 30 min', '2 h']);
  expect([-5, 1, 402_000, HOUR].map(formatCountdown)).toEqual([
    '00:00',
    '00:01',
    '06:42',
    '1:00:00',
  ]);
});

test("days are the viewer's, also across a clock change", () => {
  expect(at('Pacific/Auckland').dayAndTime('2027-01-06T12:00:00Z')).toBe('Tomorrow, 01:00');
  expect(at('America/Los_Angeles').longDay('2027-01-08')).toBe('Friday 8 January');
  expect(at('Europe/London', '2027-03-27T23:30:00Z').relativeDay('2027-03-28T23:10:00Z')).toBe(
    'In 2 days',
  );
});

test("the clock is not turned back with the device's", () => {
  jest.useFakeTimers({ now: 0 });
  setClockOffset(HOUR);
  jest.advanceTimersByTime(MINUTE);
  jest.setSystemTime(-5 * HOUR);
  expect(nowMs()).toBe(HOUR + MINUTE);
  jest.useRealTimers();
});

test('a release build takes only an HTTPS address', () => {
  expect(parseServerAddress(' Learn.Example.com/course/1 ', false).server).toBe(
    'https://learn.example.com',
  );
  expect(parseServerAddress('http://learn.example.com', false).problem).toMatch('https://');
  for (const typed of ['', 'two words', 'me@example.com', 'ftp://example.com']) {
    expect(parseServerAddress(typed, true).server).toBeUndefined();
  }
});
