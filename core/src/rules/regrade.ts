import type { QuestionType } from './scoring';

interface Choices {
  type: QuestionType;
  options: string[];
  correct: number[];
}

/**
 * A question's key, as indexes into the options of an earlier wording of it. Options are matched by
 * their text, since they may have been moved. Null where that wording could not be answered so.
 */
export function keyForEdition(current: Choices, earlier: Choices): number[] | null {
  const key = current.correct.map(index => earlier.options.indexOf(current.options[index] ?? ''));
  const fits = !key.includes(-1) && (key.length === 1 || earlier.type === 'multi');
  return fits ? key.sort((a, b) => a - b) : null;
}
