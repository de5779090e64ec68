import { type Answer, type Answers, type QuestionType, sameAnswer } from './scoring';

/** For each question, when its answer was chosen, in milliseconds on the server's clock. */
export type Revisions = Record<string, number>;

export interface AnswerSheet {
  answers: Answers;
  revisions: Revisions;
}

/** Always above the last one, even if the clock has stood still or gone back. */
export const nextRevision = (last: number | undefined, nowMs: number): number =>
  Math.max(nowMs, (last ?? 0) + 1);

/** Each question keeps the answer with the higher revision, so order and repeats do not matter. */
export function mergeSheets(held: AnswerSheet, sent: AnswerSheet): AnswerSheet {
  const merged = { answers: { ...held.answers }, revisions: { ...held.revisions } };
  for (const [id, answer] of Object.entries(sent.answers)) {
    const revision = sent.revisions[id] ?? 0;
    if (revision > (held.revisions[id] ?? -1)) {
      merged.answers[id] = answer;
      merged.revisions[id] = revision;
    }
  }
  return merged;
}

export const changedAnswers = (before: Answers, after: Answers): Answers =>
  Object.fromEntries(
    Object.entries(after).filter(([id, answer]) => !sameAnswer(before[id], answer)),
  );

/** Why a question cannot take an answer, if it cannot. */
export function answerProblem(
  question: { type: QuestionType; options: string[] } | undefined,
  answer: Answer,
): string | null {
  if (!question) {
    return 'This attempt has no such question.';
  }
  if (question.type === 'short') {
    return typeof answer === 'string' || answer.length === 0 ? null : 'Answer this one with text.';
  }
  if (typeof answer === 'string') {
    return 'Answer this one with a list of option indexes, such as [0].';
  }
  if (answer.some(index => index >= question.options.length)) {
    return `That option does not exist. This question has options 0 to ${question.options.length - 1}.`;
  }
  return question.type !== 'multi' && answer.length > 1 ? 'Choose only one option.' : null;
}

export function toggleOption(type: QuestionType, chosen: number[], index: number): number[] {
  if (type !== 'multi') {
    return [index];
  }
  return chosen.includes(index)
    ? chosen.filter(other => other !== index)
    : [...chosen, index].sort((a, b) => a - b);
}
