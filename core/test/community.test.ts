import fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyDay, startOfCompanyDay } from '../src/rules/recognition';
import { addToTallies, answerProblems } from '../src/rules/surveys';
import { DAY, shift, toInstant } from '../src/rules/time';

const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2029, 0) }).map(toInstant);
const zones = fc.constantFrom(
  'UTC',
  'Europe/London',
  'Asia/Kathmandu',
  'America/Santiago',
  'Pacific/Kiritimati',
);

test("the company's day is the date on its wall, in a week that began on a Monday", () => {
  fc.assert(
    fc.property(instants, zones, (now, timeZone) => {
      const { date, monday } = companyDay(now, timeZone);
      expect(date).toBe(new Date(now).toLocaleDateString('sv', { timeZone }));
      expect(new Date(monday).getUTCDay()).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain((Date.parse(date) - Date.parse(monday)) / DAY);

      const start = startOfCompanyDay(now, timeZone);
      expect(companyDay(start, timeZone).date).toBe(date);
      expect(companyDay(shift(start, -1), timeZone).date).not.toBe(date);
    }),
  );
});

test('tallies count each option once for each person who chose it', () => {
  const questions = [{ id: 'days', type: 'multi', options: ['Mon', 'Tue', 'Wed'] }];
  fc.assert(
    fc.property(fc.array(fc.subarray([0, 1, 2], { minLength: 1 }), { minLength: 1 }), choices => {
      const tallies = choices.reduce((sum, days) => addToTallies(questions, sum, { days }), {});
      expect(tallies.days).toEqual(
        [0, 1, 2].map(day => choices.flat().filter(each => each === day).length),
      );
    }),
  );
});

test('written answers are optional, but a response must say something', () => {
  const questions = ['a', 'b'].map(id => ({ id, type: 'short', options: [] }));
  expect(answerProblems(questions, { b: 'Yes' })).toEqual({});
  expect(answerProblems(questions, { a: '' }).a).toBe('Answer at least one question.');
});
