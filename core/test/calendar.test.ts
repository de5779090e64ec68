import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attendanceCode, codeProblem, slotAt } from '../src/rules/attendanceCode';
import { addDays, daysOf, gridRange, monthOf, startOfDay, weeksOf } from '../src/rules/month';
import { currentSessionReminder, nextSessionReminder } from '../src/rules/reminders';
import { checkInWindow, fillSeats, joinWindow } from '../src/rules/sessions';
import { DAY, HOUR, MINUTE, SECOND, shift, toInstant } from '../src/rules/time';
import { fromWallClock, toWallClock } from '../src/rules/wallClock';

// Santiago skips midnight, and Lord Howe moves its clocks by half an hour.
const zone = fc.constantFrom(
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'America/Santiago',
  'Australia/Lord_Howe',
);
const CLOCK_CHANGES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-09-26',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];
const nearAChange = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -96, max: 96 }))
  .map(([day, quarters]) => shift(toInstant(day), quarters * 15 * MINUTE));
const MANY = { numRuns: 1000 };

/** The platform's own zone data, as a reader independent of moment-timezone. */
const intlClock = (at, timeZone) =>
  new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16).replace(' ', 'T');

test('a wall-clock time agrees with Intl, and leads back to its instant or the first like it', () => {
  fc.assert(
    fc.property(nearAChange, zone, (at, timeZone) => {
      const clock = toWallClock(at, timeZone);
      expect(clock).toBe(intlClock(at, timeZone));
      const back = fromWallClock(clock, timeZone);
      expect([at, shift(at, -30 * MINUTE), shift(at, -HOUR)]).toContain(back);
      expect(toWallClock(back, timeZone)).toBe(clock);
    }),
    MANY,
  );
  expect(fromWallClock('2027-03-14T02:30', 'America/Los_Angeles')).toBeNull();
  expect(fromWallClock('2027-10-31T01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});

test('a session is on exactly the days that it overlaps', () => {
  fc.assert(
    fc.property(
      nearAChange,
      fc.integer({ min: 1, max: 200 }),
      zone,
      (startAt, quarters, timeZone) => {
        const endAt = shift(startAt, quarters * 15 * MINUTE);
        const around = [-1, 0, 1, 2, 3, 4].map(days => addDays(startAt.slice(0, 10), days));
        expect(daysOf({ startAt, endAt }, timeZone)).toEqual(
          around.filter(
            day =>
              startAt < startOfDay(addDays(day, 1), timeZone) && endAt > startOfDay(day, timeZone),
          ),
        );
      },
    ),
    MANY,
  );
});

test("a month's grid is its own days in whole weeks from Monday, and the range asked for covers it", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000 }), zone, (days, timeZone) => {
      const day = addDays('2026-01-01', days);
      const weeks = weeksOf(monthOf(day));
      expect(weeks.flat()).toContain(day);
      expect(
        weeks.every(
          week =>
            new Date(week[0]).getUTCDay() === 1 &&
            week.some(each => monthOf(each) === monthOf(day)),
        ),
      ).toBe(true);
      const { from, to } = gridRange(monthOf(day), timeZone);
      expect(daysOf({ startAt: from, endAt: to }, timeZone)).toEqual(weeks.flat());
    }),
  );
});

test('filling seats keeps the order, never overfills, and passes over only people with a clash', () => {
  fc.assert(
    fc.property(
      fc.nat(6),
      fc.array(fc.option(fc.constant('First aid'), { freq: 2 })),
      (free, clashes) => {
        const queue = clashes.map((clash, place) => ({ clash, place }));
        const { seated, skipped } = fillSeats(free, queue);
        expect(seated).toEqual(queue.filter(({ clash }) => !clash).slice(0, free));
        const reached = seated.length < free ? queue.length : (seated.at(-1)?.place ?? 0);
        expect(skipped).toEqual(queue.slice(0, reached).filter(({ clash }) => clash));
      },
    ),
  );
});

test('a code is good for at least 30 seconds and never for 60', () => {
  const id = crypto.randomUUID();
  fc.assert(
    fc.property(nearAChange, fc.nat(30 * SECOND), (slotStart, into) => {
      const shown = shift(slotStart, into);
      const code = attendanceCode(id, slotAt(shown), () => 'signed');
      const after = ms => codeProblem(code, id, () => true, shift(shown, ms));
      expect([-30 * SECOND, 0, 30 * SECOND, 60 * SECOND].map(after)).toEqual([
        'future_code',
        null,
        null,
        'code_expired',
      ]);
    }),
  );
});

test('the windows and reminders turn at their exact moments', () => {
  const startAt = '2027-03-28T09:00:00.000Z';
  const session = { startAt, endAt: shift(startAt, HOUR) };
  const at = ms => shift(startAt, ms);
  const edges = opens => [-opens - 1, -opens, HOUR, HOUR + 1].map(at);
  expect(edges(10 * MINUTE).map(now => joinWindow(session, now))).toEqual([
    'early',
    'open',
    'open',
    'over',
  ]);
  expect(edges(15 * MINUTE).map(now => checkInWindow(session, now))).toEqual([
    'early',
    'open',
    'open',
    'over',
  ]);

  const moments = [-DAY - 1, -DAY, -HOUR, -MINUTE, 0].map(at);
  const [dayBefore, lastCall] = [at(-DAY), at(-15 * MINUTE)];
  expect(moments.map(now => nextSessionReminder(startAt, now))).toEqual([
    dayBefore,
    dayBefore,
    lastCall,
    null,
    null,
  ]);
  expect(moments.map(now => currentSessionReminder(startAt, now))).toEqual([
    null,
    dayBefore,
    dayBefore,
    lastCall,
    null,
  ]);
});
