import { isDeepStrictEqual } from 'node:util';
import type { Attempt } from '@learning/core/contract/attempts';
import type { PageQuery } from '@learning/core/contract/fields';
import type { WaitingAttempt } from '@learning/core/contract/marking';
import type { Page, Person } from '@learning/core/contract/views';
import { isBlank, type Marks } from '@learning/core/rules/scoring';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { conflict, forbidden, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { courses } from '../catalog/tables';
import { notify } from '../notifications/notify';
import { personColumns } from '../people/members';
import { users } from '../people/tables';
import { gradeAndSettle } from './grading';
import { lateNotice, markedNotice } from './notices';
import { presentAttempt } from './present';
import { type AttemptRecord, lockAttempt } from './records';
import { attempts } from './tables';

export async function findLearner(scope: Scope, attemptId: string): Promise<Person> {
  const [learner] = await scope.db
    .select(personColumns)
    .from(attempts)
    .innerJoin(users, eq(users.id, attempts.userId))
    .where(eq(attempts.id, attemptId));
  return found(learner);
}

export async function listWaiting(
  scope: Scope,
  adminId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WaitingAttempt>> {
  const rows = await scope.db
    .select({
      id: attempts.id,
      seq: attempts.seq,
      learner: personColumns,
      courseTitle: courses.title,
      number: attempts.number,
      score: attempts.score,
      submittedAt: attempts.submittedAt,
      hasLateAnswers: sql<boolean>`${attempts.lateState} is not distinct from 'pending'`,
    })
    .from(attempts)
    .innerJoin(users, eq(users.id, attempts.userId))
    .innerJoin(courses, eq(courses.id, attempts.courseId))
    .where(
      and(
        eq(attempts.status, 'pending_review'),
        ne(attempts.userId, adminId),
        gt(attempts.seq, readCursor(cursor, z.int()) ?? 0),
      ),
    )
    .orderBy(attempts.seq)
    .limit(limit + 1);
  return toPage(rows, limit, row => row.seq);
}

function review(
  scope: Scope,
  adminId: string,
  id: string,
  change: (tx: Scope, attempt: AttemptRecord) => Promise<AttemptRecord>,
): Promise<Attempt> {
  return scope.transact(async tx => {
    const learner = await findLearner(tx, id);
    if (learner.id === adminId) {
      throw forbidden('Another admin must review your own attempt.', 'own_attempt');
    }
    const attempt = await change(tx, await lockAttempt(tx, learner.id, id));
    return { ...(await presentAttempt(tx, attempt, 'reviewer')), learner };
  });
}

function assertMarkable({ status, questions, answers, marks }: AttemptRecord, sent: Marks): void {
  if (status === 'in_progress') {
    throw conflict('not_submitted', 'This attempt has not been submitted yet.');
  }
  for (const [id, mark] of Object.entries(sent)) {
    if (!questions.some(each => each.id === id && each.type === 'short') || isBlank(answers[id])) {
      throw invalid(`marks.${id}`, 'Only a written answer of this attempt can be marked.');
    }
    if (marks[id] && !isDeepStrictEqual(marks[id], mark)) {
      throw conflict('already_marked', 'This attempt has already been marked.');
    }
  }
}

export const markAttempt = (
  scope: Scope,
  adminId: string,
  id: string,
  sent: Marks,
): Promise<Attempt> =>
  review(scope, adminId, id, async (tx, before) => {
    assertMarkable(before, sent);
    const marks = { ...before.marks, ...sent };
    if (isDeepStrictEqual(marks, before.marks)) {
      return before;
    }
    const attempt = await gradeAndSettle(tx, { ...before, marks, reviewedBy: adminId });
    await notify(tx, attempt.status === 'graded' ? [markedNotice(attempt)] : []);
    return attempt;
  });

function withLateAnswers(attempt: AttemptRecord): AttemptRecord {
  const { answers, lateAnswers, marks } = attempt;
  return {
    ...attempt,
    answers: { ...answers, ...lateAnswers },
    // A mark belongs to the text that it was given for.
    marks: Object.fromEntries(Object.entries(marks).filter(([id]) => !(id in lateAnswers))),
  };
}

export const decideLateAnswers = (
  scope: Scope,
  adminId: string,
  id: string,
  decision: 'accept' | 'decline',
): Promise<Attempt> =>
  review(scope, adminId, id, async (tx, before) => {
    const lateState = decision === 'accept' ? 'accepted' : 'declined';
    if (before.lateState === lateState) {
      return before;
    }
    if (before.lateState === 'accepted' || before.lateState === 'declined') {
      throw conflict('already_decided', `These late answers were already ${before.lateState}.`);
    }
    if (before.lateState !== 'pending') {
      throw conflict('nothing_to_decide', 'This attempt has no late answers to decide on.');
    }
    const attempt = await gradeAndSettle(tx, {
      ...(decision === 'accept' ? withLateAnswers(before) : before),
      lateState,
      reviewedBy: adminId,
    });
    await notify(tx, [{ ...lateNotice(attempt, lateState), mail: true }]);
    return attempt;
  });
