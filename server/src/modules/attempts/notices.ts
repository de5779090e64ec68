import { hasPassed, type LateState } from '@learning/core/rules/attempts';
import { appLink } from '@learning/core/rules/links';
import { and, eq, ne } from 'drizzle-orm';
import type { Scope } from '../../platform/scope';
import { type Notice, notify } from '../notifications/notify';
import { users } from '../people/tables';
import type { AttemptRecord } from './records';

type About = Pick<AttemptRecord, 'id' | 'userId'>;

export const attemptNotice = (
  { id, userId }: About,
  kind: string,
  title: string,
  body: string,
): Notice => ({ userId, kind, title, body, link: appLink('attempt', id) });

const outcome = (attempt: AttemptRecord): string =>
  attempt.status === 'graded'
    ? `You scored ${attempt.score}% and ${hasPassed(attempt) ? 'passed' : 'did not pass'}.`
    : 'Your written answers still need marking.';

export const markedNotice = (attempt: AttemptRecord): Notice => ({
  ...attemptNotice(
    attempt,
    'attempt_marked',
    'Your assessment was marked',
    `${attempt.courseTitle}: ${outcome(attempt)}`,
  ),
  mail: true,
});

/** It holds no score: answers from an offline phone count only until the result has been sent. */
export const timedOutNotice = (attempt: AttemptRecord): Notice =>
  attemptNotice(
    attempt,
    'attempt_timed_out',
    'Time ran out on your assessment',
    `${attempt.courseTitle}: your saved answers were submitted. If you were offline, connect the device that you used before you open the result.`,
  );

const LATE_TITLES: Record<LateState, string> = {
  no_gain: 'Your late answers would not raise your score',
  pending: 'An admin will review your late answers',
  accepted: 'Your late answers were accepted',
  declined: 'Your late answers were declined',
};

export const lateNotice = (attempt: AttemptRecord, state: LateState): Notice => ({
  ...attemptNotice(
    attempt,
    'late_answers',
    LATE_TITLES[state],
    state === 'accepted' || state === 'declined'
      ? `${attempt.courseTitle}: ${outcome(attempt)}`
      : `${attempt.courseTitle}: some answers reached us after time ran out.`,
  ),
  onceKey: `late:${attempt.id}:${state}`,
});

export async function tellReviewers(tx: Scope, attempt: AttemptRecord): Promise<void> {
  const admins = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), users.active, ne(users.id, attempt.userId)));
  const isLate = attempt.lateState === 'pending';
  await notify(
    tx,
    admins.map(admin => ({
      userId: admin.id,
      kind: 'marking_needed',
      title: isLate ? 'Late answers need a decision' : 'Answers need marking',
      body: `An attempt at ${attempt.courseTitle} is waiting.`,
      link: appLink('adminMarking'),
      onceKey: `review:${attempt.id}:${isLate}`,
    })),
  );
}
