import { isExpired } from '@learning/core/rules/attempts';
import { grade } from '@learning/core/rules/scoring';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { notify } from '../notifications/notify';
import { settleEnrollment } from '../progress/settleEnrollment';
import { tellReviewers, timedOutNotice } from './notices';
import { type AttemptRecord, writeAttempt } from './records';

type Gradable = Pick<AttemptRecord, 'questions' | 'answers' | 'marks' | 'lateState'>;

export function verdictOf(attempt: Gradable): Pick<AttemptRecord, 'status' | 'score'> {
  const { score, unmarkedIds } = grade(attempt.questions, attempt.answers, attempt.marks);
  const waits = unmarkedIds.length > 0 || attempt.lateState === 'pending';
  return { score, status: waits ? 'pending_review' : 'graded' };
}

/** Scores an ended attempt as it now stands, stores it, and settles the enrollment. */
export async function gradeAndSettle(tx: Scope, ended: AttemptRecord): Promise<AttemptRecord> {
  const attempt = await writeAttempt(tx, { ...ended, ...verdictOf(ended) });
  if (attempt.status === 'pending_review') {
    await tellReviewers(tx, attempt);
  }
  const { awards } = await settleEnrollment(tx, attempt.userId, attempt.courseId);
  return awards.length > 0
    ? writeAttempt(tx, { ...attempt, awards: [...attempt.awards, ...awards] })
    : attempt;
}

export async function endAttempt(tx: Scope, open: AttemptRecord): Promise<AttemptRecord> {
  const { id, userId, courseTitle, deadlineAt } = open;
  await recordActivity(tx, [
    { userId, type: 'assessment_submitted', refId: id, title: courseTitle },
  ]);
  const submittedAt = deadlineAt !== null && deadlineAt < tx.now ? deadlineAt : tx.now;
  return gradeAndSettle(tx, { ...open, submittedAt });
}

/** Every route does this first, so that nothing depends on when the timed sweep last ran. */
export async function endIfExpired(tx: Scope, attempt: AttemptRecord): Promise<AttemptRecord> {
  if (!isExpired(attempt, tx.now)) {
    return attempt;
  }
  await notify(tx, [timedOutNotice(attempt)]);
  return endAttempt(tx, attempt);
}
