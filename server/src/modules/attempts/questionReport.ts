import type { Question } from '@learning/core/contract/assessments';
import type { QuestionReport } from '@learning/core/contract/marking';
import { keyForEdition } from '@learning/core/rules/regrade';
import { type Answer, isCorrect, sameAnswer } from '@learning/core/rules/scoring';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { type AssessmentRow, readEditions } from '../assessments/authoring';

/** How many ended attempts of an edition gave one answer to one question. */
interface Tally {
  edition: number;
  questionId: string;
  answer: Answer;
  marked: boolean | null;
  count: number;
}

const ENDED = sql`assessment_id = ${sql.placeholder('id')} and status <> 'in_progress'`;

const countByEdition = preparedSql<{ edition: number; count: number }>(
  sql`select edition, count(*)::int from attempts where ${ENDED} group by edition`,
);

// Every written answer stands in as the same text, so that they group by their mark alone.
const tallyAnswers = preparedSql<Tally>(sql`
  select edition, given.key as "questionId", count(*)::int,
    case when jsonb_typeof(given.value) = 'string' and given.value <> '""'
      then '"written"' else given.value end as answer,
    (marks -> given.key ->> 'correct')::boolean as marked
  from attempts, jsonb_each(answers) given
  where ${ENDED}
  group by edition, "questionId", answer, marked`);

function addTally(report: QuestionReport, asked: Question, { answer, marked, count }: Tally): void {
  const verdict = isCorrect(asked, answer, marked === null ? undefined : { correct: marked });
  report.correctCount += verdict ? count : 0;
  report.answeredCount -= verdict === null ? count : 0;
  const chosen = Array.isArray(answer) ? answer.map(index => asked.options[index]) : [];
  report.optionCounts = report.options.map(
    (option, index) => (report.optionCounts[index] ?? 0) + (chosen.includes(option) ? count : 0),
  );
}

/** Follows each of today's questions through the editions that had it. */
export async function reportQuestions(
  scope: Scope,
  assessment: AssessmentRow,
): Promise<QuestionReport[]> {
  const { id } = assessment;
  const reports = new Map(
    assessment.questions.map((question): [string, QuestionReport] => [
      question.id,
      {
        ...question,
        answeredCount: 0,
        correctCount: 0,
        otherKeyCount: 0,
        optionCounts: question.options.map(() => 0),
      },
    ]),
  );
  const sizes = await countByEdition(scope, { id });
  const asked = new Map<string, Question>();
  for (const { edition, questions } of await readEditions(scope, assessment)) {
    const size = sizes.find(each => each.edition === edition)?.count ?? 0;
    for (const question of questions) {
      const report = reports.get(question.id);
      if (report) {
        const key = report.type === 'short' ? null : keyForEdition(report, question);
        report.answeredCount += size;
        report.otherKeyCount += key && !sameAnswer(key, question.correct) ? size : 0;
        asked.set(`${edition}/${question.id}`, question);
      }
    }
  }
  for (const tally of await tallyAnswers(scope, { id })) {
    const report = reports.get(tally.questionId);
    const question = asked.get(`${tally.edition}/${tally.questionId}`);
    if (report && question) {
      addTally(report, question, tally);
    }
  }
  return [...reports.values()];
}
