export const QUESTION_TYPES = ['single', 'multi', 'truefalse', 'short'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** Option indexes in rising order, or the text of a short answer. */
export type Answer = number[] | string;
export type Answers = Record<string, Answer>;

export interface Mark {
  correct: boolean;
  comment: string;
}
export type Marks = Record<string, Mark>;

export interface Keyed {
  id: string;
  type: QuestionType;
  correct: number[];
}

export interface Grade {
  /** Null while only short answers exist and they wait for marking. */
  score: number | null;
  correctCount: number;
  /** How many questions the score is out of. */
  scoredCount: number;
  /** Short answers that wait for a mark. While there are any, the score is provisional. */
  unmarkedIds: string[];
}

export const isBlank = (answer: Answer | undefined): boolean =>
  (typeof answer === 'string' ? answer.trim() : (answer ?? [])).length === 0;

export function sameAnswer(one: Answer | undefined, other: Answer | undefined): boolean {
  if (Array.isArray(one) && Array.isArray(other)) {
    return one.length === other.length && one.every(index => other.includes(index));
  }
  return one === other || (isBlank(one) && isBlank(other));
}

/** Null for a short answer that nobody has marked. A blank is wrong and needs no marker. */
export function isCorrect(
  question: Keyed,
  answer: Answer | undefined,
  mark?: Pick<Mark, 'correct'>,
): boolean | null {
  if (isBlank(answer)) {
    return false;
  }
  return question.type === 'short' ? (mark?.correct ?? null) : sameAnswer(answer, question.correct);
}

export function grade(questions: Keyed[], answers: Answers, marks: Marks = {}): Grade {
  const verdict = (question: Keyed) =>
    isCorrect(question, answers[question.id], marks[question.id]);
  const unmarkedIds = questions.filter(each => verdict(each) === null).map(each => each.id);
  const scored =
    unmarkedIds.length > 0 ? questions.filter(each => each.type !== 'short') : questions;
  const correctCount = scored.filter(verdict).length;
  return {
    score: scored.length > 0 ? Math.round((100 * correctCount) / scored.length) : null,
    correctCount,
    scoredCount: scored.length,
    unmarkedIds,
  };
}

/** Whether `late` answers could beat the `held` ones. A changed short answer may prove right. */
export function couldRaiseScore(
  questions: Keyed[],
  held: Answers,
  late: Answers,
  marks: Marks,
): boolean {
  const scoreOf = (answers: Answers) => {
    const assumed = questions.map(({ id }): [string, Mark] => [
      id,
      { correct: !sameAnswer(answers[id], held[id]) || marks[id]?.correct === true, comment: '' },
    ]);
    return grade(questions, answers, Object.fromEntries(assumed)).score ?? 0;
  };
  return scoreOf({ ...held, ...late }) > scoreOf(held);
}
