import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyFormat } from '../src/rules/formatting';
import { renderLesson } from '../src/rules/lessonMarkdown';
import { nextUnfinished, outcomeOf, progressOf } from '../src/rules/progress';

const ids = count => Array.from({ length: count }, (_, index) => `m${index}`);
const attempt = (score, changes = {}) => ({
  graded: true,
  score,
  passMark: 60,
  round: 1,
  ...changes,
});

test('199 of 200 modules round to 100% but are not all done', () => {
  expect(progressOf(ids(200), ids(199))).toMatchObject({ progressPct: 100, allDone: false });
  expect(progressOf([], ['gone'])).toEqual({
    completedModuleIds: [],
    progressPct: 0,
    allDone: false,
  });
});

test('there is a module to continue with exactly until all are done', () => {
  const anyId = fc.constantFrom(...ids(8));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6 }), fc.array(anyId), anyId, (count, finished, from) => {
      const next = nextUnfinished(
        ids(count).map(id => ({ id })),
        finished,
        from,
      );
      const { allDone, progressPct } = progressOf(ids(count), finished);
      expect(next === undefined).toBe(allDone);
      expect(finished).not.toContain(next?.id);
      expect(progressPct).toBeLessThanOrEqual(100);
    }),
  );
});

test.each([
  ['a pass at the mark', true, [attempt(60)], 'completed'],
  ['a pass with a module added since', false, [attempt(90), attempt(0)], 'active'],
  ['an attempt left', true, [attempt(59)], 'active'],
  ['attempts used up', true, [attempt(59), attempt(0)], 'failed'],
  ['marking pending', true, [attempt(0), attempt(100, { graded: false })], 'active'],
  [
    'failures from an earlier round',
    true,
    [attempt(0, { round: 0 }), attempt(0, { round: 0 })],
    'active',
  ],
])('outcome with %s', (_name, allDone, attempts, outcome) => {
  expect(outcomeOf(allDone, { attempts, round: 1, allowed: 2 })).toBe(outcome);
});

test('a format applied twice gives the text back', () => {
  const words = fc.array(fc.constantFrom('one', 'two', 'три'), { minLength: 1, maxLength: 4 });
  const format = fc.constantFrom('bold', 'italic', 'heading', 'bullets', 'numbers', 'quote');
  fc.assert(
    fc.property(words, fc.constantFrom(' ', '\n'), format, (parts, gap, kind) => {
      const text = parts.join(gap);
      const once = applyFormat({ text, start: 0, end: text.length }, kind);
      expect(once.text).not.toBe(text);
      expect(applyFormat(once, kind).text).toBe(text);
    }),
  );
});

test('formats render, also around a selection that ends in a space', () => {
  const bold = applyFormat({ text: 'a big cat', start: 2, end: 6 }, 'bold');
  const both = applyFormat(bold, 'italic');
  expect(renderLesson(applyFormat(both, 'heading').text)).toBe(
    '<h2>a <em><strong>big</strong></em> cat</h2>\n',
  );
});
