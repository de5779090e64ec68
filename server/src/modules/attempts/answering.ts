import type { AnswersInput } from '@learning/core/contract/attempts';
import {
  answerProblem,
  type AnswerSheet,
  changedAnswers,
  mergeSheets,
  nextRevision,
} from '@learning/core/rules/answers';
import { couldRaiseScore } from '@learning/core/rules/scoring';
import { conflict, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { endAttempt, endIfExpired, gradeAndSettle } from './grading';
import { lateNotice } from './notices';
import { type AttemptRecord, lockAttempt, writeAttempt } from './records';

/** The newest answer to each question, whether or not it came in time. */
export const latestSheet = ({ answers, lateAnswers, revisions }: AttemptRecord): AnswerSheet => ({
  answers: { ...answers, ...lateAnswers },
  revisions,
});

function mergeSent(tx: Scope, attempt: AttemptRecord, sent: AnswersInput): AnswerSheet {
  const questions = new Map(attempt.questions.map(question => [question.id, question]));
  const revisions = { ...sent.revisions };
  for (const [id, answer] of Object.entries(sent.answers)) {
    const problem = answerProblem(questions.get(id), answer);
    if (problem) {
      throw invalid(`answers.${id}`, problem);
    }
    revisions[id] ??= nextRevision(attempt.revisions[id], Date.parse(tx.now));
  }
  return mergeSheets(latestSheet(attempt), { answers: sent.answers, revisions });
}

const addsTo = (attempt: AttemptRecord, sheet: AnswerSheet): boolean =>
  Object.keys(changedAnswers(latestSheet(attempt).answers, sheet.answers)).length > 0;

async function keepLateAnswers(
  tx: Scope,
  attempt: AttemptRecord,
  sheet: AnswerSheet,
): Promise<AttemptRecord> {
  const { questions, answers, marks } = attempt;
  const lateAnswers = changedAnswers(answers, sheet.answers);
  const lateState = couldRaiseScore(questions, answers, lateAnswers, marks) ? 'pending' : 'no_gain';
  await notify(tx, [lateNotice(attempt, lateState)]);
  return gradeAndSettle(tx, { ...attempt, lateAnswers, lateState, revisions: sheet.revisions });
}

export async function saveAnswers(
  tx: Scope,
  userId: string,
  id: string,
  sent: AnswersInput,
): Promise<AttemptRecord> {
  const attempt = await endIfExpired(tx, await lockAttempt(tx, userId, id));
  const sheet = mergeSent(tx, attempt, sent);
  if (attempt.status === 'in_progress') {
    return writeAttempt(tx, { ...attempt, ...sheet });
  }
  if (!addsTo(attempt, sheet)) {
    return attempt;
  }
  if (attempt.resultSentAt) {
    throw conflict('attempt_ended', 'This attempt has ended, so these answers were not counted.');
  }
  return keepLateAnswers(tx, attempt, sheet);
}

/** From here on the learner may know the key, so no later answer is taken. */
export async function markResultSent(tx: Scope, attempt: AttemptRecord): Promise<AttemptRecord> {
  return attempt.status === 'in_progress' || attempt.resultSentAt
    ? attempt
    : writeAttempt(tx, { ...attempt, resultSentAt: tx.now });
}

export async function submitAttempt(
  tx: Scope,
  userId: string,
  id: string,
  sent: AnswersInput,
): Promise<AttemptRecord> {
  const attempt = await endIfExpired(tx, await lockAttempt(tx, userId, id));
  if (attempt.resultSentAt) {
    return attempt;
  }
  const sheet = mergeSent(tx, attempt, sent);
  if (attempt.status === 'in_progress') {
    return endAttempt(tx, { ...attempt, ...sheet, resultSentAt: tx.now });
  }
  return markResultSent(
    tx,
    addsTo(attempt, sheet) ? await keepLateAnswers(tx, attempt, sheet) : attempt,
  );
}
