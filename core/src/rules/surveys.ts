export const SURVEY_QUESTION_TYPES = ['single', 'multi', 'short'] as const;
export type SurveyQuestionType = (typeof SURVEY_QUESTION_TYPES)[number];

/** For each question's id, the indexes of the chosen options, or the text. */
export type SurveyAnswers = Record<string, number[] | string>;

/** For each choice question's id, how many people chose each option. */
export type Tallies = Record<string, number[]>;

interface Question {
  id: string;
  type: SurveyQuestionType;
  options: string[];
}

function problemWith(
  { type, options }: Question,
  answer: SurveyAnswers[string] | undefined,
): string | null {
  if (type === 'short') {
    return Array.isArray(answer) ? 'Write your answer.' : null;
  }
  const fits =
    Array.isArray(answer) &&
    answer.length >= 1 &&
    (type === 'multi' || answer.length === 1) &&
    new Set(answer).size === answer.length &&
    answer.every(index => options[index] !== undefined);
  if (fits) {
    return null;
  }
  return type === 'multi' ? 'Choose at least one answer.' : 'Choose one answer.';
}

/**
 * What is wrong with a response, by question id. Choices are required. Written answers are
 * optional, but a response must say something.
 */
export function answerProblems(
  questions: Question[],
  answers: SurveyAnswers,
): Record<string, string> {
  const saysNothing = questions.every(question => !answers[question.id]?.length);
  return Object.fromEntries(
    questions.flatMap(question => {
      const problem =
        problemWith(question, answers[question.id]) ??
        (saysNothing && questions.every(other => other.type === 'short')
          ? 'Answer at least one question.'
          : null);
      return problem ? [[question.id, problem]] : [];
    }),
  );
}

export const addToTallies = (
  questions: Question[],
  tallies: Tallies,
  answers: SurveyAnswers,
): Tallies =>
  Object.fromEntries(
    questions.map(({ id, options }) => {
      const chosen = answers[id];
      const counts = options.map(
        (_, index) =>
          (tallies[id]?.[index] ?? 0) + Number(Array.isArray(chosen) && chosen.includes(index)),
      );
      return [id, counts];
    }),
  );

export const isSurveyOpen = (survey: { closesAt: string }, now: string): boolean =>
  now < survey.closesAt;
