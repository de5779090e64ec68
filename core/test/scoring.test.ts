import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSheets } from '../src/rules/answers';
import { couldRaiseScore, grade } from '../src/rules/scoring';
import { shuffled } from '../src/rules/shuffle';

const picks = fc.subarray([0, 1, 2], { minLength: 1 });
const paper = fc.array(fc.record({ key: picks, given: fc.subarray([0, 1, 2]), late: picks }), {
  minLength: 1,
  maxLength: 40,
});
const questionsOf = rows =>
  rows.map((row, n) => ({ id: `q${n}`, type: 'multi', correct: row.key }));
const answersOf = (rows, field) => Object.fromEntries(rows.map((row, n) => [`q${n}`, row[field]]));

test('the score is the rounded share of exact matches, in any order of questions', () => {
  fc.assert(
    fc.property(paper, fc.string(), (rows, seed) => {
      const exact = rows.filter(row => row.key.join() === row.given.join()).length;
      expect(grade(shuffled(questionsOf(rows), seed), answersOf(rows, 'given'))).toEqual({
        score: Math.round((100 * exact) / rows.length),
        correctCount: exact,
        scoredCount: rows.length,
        unmarkedIds: [],
      });
    }),
  );
});

test('a short answer is outside the score until marked, and then inside it', () => {
  fc.assert(
    fc.property(paper, fc.boolean(), (rows, correct) => {
      const objective = grade(questionsOf(rows), answersOf(rows, 'given'));
      const questions = [...questionsOf(rows), { id: 's', type: 'short', correct: [] }];
      const answers = { ...answersOf(rows, 'given'), s: 'text' };
      expect(grade(questions, answers)).toEqual({ ...objective, unmarkedIds: ['s'] });
      expect(grade(questions, answers, { s: { correct, comment: '' } }).score).toBe(
        Math.round((100 * (objective.correctCount + Number(correct))) / questions.length),
      );
    }),
  );
});

test('late choices go to review exactly when they score higher', () => {
  fc.assert(
    fc.property(paper, rows => {
      const [questions, held, late] = [
        questionsOf(rows),
        answersOf(rows, 'given'),
        answersOf(rows, 'late'),
      ];
      expect(couldRaiseScore(questions, held, late, {})).toBe(
        grade(questions, late).score > grade(questions, held).score,
      );
    }),
  );
});

test('saves end in the same answers, however they are reordered and repeated', () => {
  const saves = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), picks));
  fc.assert(
    fc.property(saves, fc.string(), (made, seed) => {
      const sheets = made.map(([id, answer], n) => ({
        answers: { [id]: answer },
        revisions: { [id]: n + 1 },
      }));
      const merged = shuffled([...sheets, ...sheets], seed).reduce(mergeSheets, {
        answers: {},
        revisions: {},
      });
      expect(merged.answers).toEqual(Object.fromEntries(made));
    }),
  );
});
