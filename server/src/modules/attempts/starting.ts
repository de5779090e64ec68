import type { AssessmentOverview, Attempt, Standing } from '@learning/core/contract/attempts';
import { deadlineOf, GRACE_MS, isExpired } from '@learning/core/rules/attempts';
import { shift } from '@learning/core/rules/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { conflict, forbidden, found, notFound, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { lockLearner } from '../people/members';
import { endIfExpired } from './grading';
import { toAttemptView } from './present';
import { lockAttempt, readAttempt } from './records';
import { findContext, type LearnerContext, standingOf, toSummary } from './standing';
import { attempts } from './tables';

type Target = Parameters<typeof findContext>[2];

const expire = (scope: Scope, userId: string, id: string): Promise<unknown> =>
  scope.transact(async tx => endIfExpired(tx, await lockAttempt(tx, userId, id)));

export async function expireAttempts(scope: Scope): Promise<void> {
  const due = await scope.db
    .select({ id: attempts.id, userId: attempts.userId })
    .from(attempts)
    .where(
      and(
        eq(attempts.status, 'in_progress'),
        lte(attempts.deadlineAt, shift(scope.now, -GRACE_MS)),
      ),
    );
  for (const { id, userId } of due) {
    await expire(scope, userId, id);
  }
}

async function currentContext(scope: Scope, user: Member, target: Target): Promise<LearnerContext> {
  const context = found(await findContext(scope, user.id, target));
  if (!context.course.published && !context.enrollment && user.role !== 'admin') {
    throw notFound();
  }
  const expired = context.attempts.find(each => isExpired(each, scope.now));
  if (!expired) {
    return context;
  }
  await expire(scope, user.id, expired.id);
  return found(await findContext(scope, user.id, target));
}

export async function readOverview(
  scope: Scope,
  user: Member,
  courseId: string,
): Promise<AssessmentOverview> {
  const context = await currentContext(scope, user, { courseId });
  const { course, enrollment } = context;
  const { id, questionCount, timeLimitMin, showKeys } = found(context.assessment);
  const extraMinutes = timeLimitMin === null ? 0 : (enrollment?.extraMinutes ?? 0);
  return {
    assessmentId: id,
    courseId,
    courseTitle: course.title,
    passMark: course.passMark,
    questionCount,
    showKeys,
    extraMinutes,
    timeLimitMin: timeLimitMin && timeLimitMin + extraMinutes,
    dueAt: context.dueAt,
    standing: standingOf(context),
    attempts: context.attempts.map(toSummary),
  };
}

function refusalAt({ stage, modulesLeft }: Standing): Refusal {
  switch (stage) {
    case 'locked':
      return conflict(
        'assessment_locked',
        `Finish ${modulesLeft === 1 ? 'the last module' : `${modulesLeft} more modules`} to unlock the assessment.`,
      );
    case 'marking':
      return conflict('marking_pending', 'Your last attempt is still being marked.');
    case 'passed':
      return conflict('already_passed', 'You have already passed this assessment.');
    case 'completed':
      return conflict('already_completed', 'You have already completed this course.');
    case 'exhausted':
      return conflict('no_attempts_left', 'You have no attempts left.');
    default:
      return forbidden('Join the course to take its assessment.', 'not_enrolled');
  }
}

const insertAttempt = prepared(db =>
  db
    .insert(attempts)
    .values({
      assessmentId: sql.placeholder('assessmentId'),
      edition: sql.placeholder('edition'),
      courseId: sql.placeholder('courseId'),
      userId: sql.placeholder('userId'),
      round: sql.placeholder('round'),
      number: sql.placeholder('number'),
      status: 'in_progress',
      passMark: sql.placeholder('passMark'),
      shuffle: sql.placeholder('shuffle'),
      shuffleOptions: sql.placeholder('shuffleOptions'),
      startedAt: sql.placeholder('startedAt'),
      deadlineAt: sql.placeholder('deadlineAt'),
    })
    .returning({ id: attempts.id }),
);

async function openAttempt(tx: Scope, userId: string, context: LearnerContext): Promise<Attempt> {
  const assessment = found(context.assessment);
  const enrollment = found(context.enrollment);
  const [created] = await insertAttempt(tx, {
    ...assessment,
    assessmentId: assessment.id,
    courseId: context.course.id,
    userId,
    round: enrollment.attemptRound,
    number: context.attempts.length + 1,
    passMark: context.course.passMark,
    startedAt: tx.now,
    deadlineAt: deadlineOf(tx.now, assessment.timeLimitMin, enrollment.extraMinutes),
  });
  const attempt = await readAttempt(tx, found(created).id);
  return toAttemptView(
    attempt,
    { ...context, attempts: [...context.attempts, attempt] },
    'learner',
  );
}

export async function startAttempt(
  scope: Scope,
  user: Member,
  assessmentId: string,
): Promise<Attempt> {
  // A refusal is thrown outside the transaction, which may have ended an expired attempt.
  const outcome = await scope.transact(async tx => {
    await lockLearner(tx, user.id);
    const context = await currentContext(tx, user, { assessmentId });
    const standing = standingOf(context);
    if (standing.openAttemptId) {
      return toAttemptView(await readAttempt(tx, standing.openAttemptId), context, 'learner');
    }
    return standing.stage === 'ready' ? openAttempt(tx, user.id, context) : refusalAt(standing);
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
