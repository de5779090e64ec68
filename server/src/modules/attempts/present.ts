import type { Attempt, AttemptQuestion } from '@learning/core/contract/attempts';
import { hasPassed, showsKeys } from '@learning/core/rules/attempts';
import { grade, isCorrect } from '@learning/core/rules/scoring';
import { shuffled } from '@learning/core/rules/shuffle';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { AttemptRecord } from './records';
import { findContext, type LearnerContext, standingOf } from './standing';

function presentQuestions(attempt: AttemptRecord, withKeys: boolean): AttemptQuestion[] {
  const { id: seed, questions, answers, marks, status } = attempt;
  return (attempt.shuffle ? shuffled(questions, seed) : questions).map(question => {
    const { id, type, text, options } = question;
    const comment = marks[id]?.comment || undefined;
    // Saying which answers were right would give away the key of a two-option question.
    return withKeys
      ? { ...question, comment, isCorrect: isCorrect(question, answers[id], marks[id]) }
      : { id, type, text, options, comment: status === 'graded' ? comment : undefined };
  });
}

const withoutUnsentResult = (attempt: AttemptRecord): AttemptRecord =>
  attempt.status === 'in_progress' || attempt.resultSentAt
    ? attempt
    : { ...attempt, status: 'submitted', score: null, awards: [], lateState: null };

/** The one place where an attempt's keys can leave the server. */
export function toAttemptView(
  stored: AttemptRecord,
  context: LearnerContext,
  viewer: 'learner' | 'reviewer',
): Attempt {
  const attempt = viewer === 'learner' ? withoutUnsentResult(stored) : stored;
  const standing = standingOf(context);
  const showKeys = context.assessment?.showKeys ?? 'after_pass';
  const ended = attempt.status === 'graded' || attempt.status === 'pending_review';
  const keysShown = viewer === 'reviewer' || (ended && showsKeys(showKeys, standing.stage));
  const tally = ended ? grade(attempt.questions, attempt.answers, attempt.marks) : undefined;
  return {
    ...attempt,
    questions: presentQuestions(attempt, keysShown),
    passed: hasPassed(attempt),
    correctCount: tally?.correctCount ?? null,
    scoredCount: tally?.scoredCount ?? null,
    timedOut: ended && attempt.submittedAt === attempt.deadlineAt,
    showKeys,
    keysShown,
    standing,
  };
}

export async function presentAttempt(
  scope: Scope,
  attempt: AttemptRecord,
  viewer: 'learner' | 'reviewer',
): Promise<Attempt> {
  const context = await findContext(scope, attempt.userId, { courseId: attempt.courseId });
  return toAttemptView(attempt, found(context), viewer);
}
