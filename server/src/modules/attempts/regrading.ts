import { keyProblem, type Question } from '@learning/core/contract/assessments';
import { keyForEdition } from '@learning/core/rules/regrade';
import { sameAnswer } from '@learning/core/rules/scoring';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { type AssessmentRow, type Edition, readEditions } from '../assessments/authoring';
import { assessments, pastEditions } from '../assessments/tables';
import { courses } from '../catalog/tables';
import { notify } from '../notifications/notify';
import { verdictOf } from './grading';
import { attemptNotice } from './notices';
import { attempts } from './tables';

export interface Regrade {
  raised: number;
  lowered: number;
  skipped: number;
}

/** In id order, so that two bulk changes cannot deadlock. */
async function lockLearners(tx: Scope, courseId: string): Promise<void> {
  await tx.db.execute(sql`
    select count(*) from (
      select from users where id in (select user_id from enrollments where course_id = ${courseId})
      order by id for no key update) locked`);
}

async function storeEdition(
  tx: Scope,
  { id, edition: current, version }: AssessmentRow,
  { edition, questions }: Edition,
): Promise<void> {
  await (edition === current
    ? tx.db
        .update(assessments)
        .set({ questions, version: version + 1 })
        .where(eq(assessments.id, id))
    : tx.db
        .update(pastEditions)
        .set({ questions })
        .where(and(eq(pastEditions.assessmentId, id), eq(pastEditions.edition, edition))));
}

/** Writes the key wherever it fits. `unfit` editions had the question with other options. */
async function correctEditions(
  tx: Scope,
  assessment: AssessmentRow,
  corrected: Question,
): Promise<{ changed: Map<number, Question[]>; unfit: number[] }> {
  const changed = new Map<number, Question[]>();
  const unfit: number[] = [];
  for (const { edition, questions } of await readEditions(tx, assessment)) {
    const asked = questions.find(each => each.id === corrected.id);
    const correct = asked && keyForEdition(corrected, asked);
    if (correct === null) {
      unfit.push(edition);
    } else if (correct && !sameAnswer(correct, asked?.correct)) {
      const next = questions.map(each => (each === asked ? { ...each, correct } : each));
      await storeEdition(tx, assessment, { edition, questions: next });
      changed.set(edition, next);
    }
  }
  return { changed, unfit };
}

/** Rescores the attempts, and lists as unsettled the learners whose score moved. */
export async function regrade(
  tx: Scope,
  assessment: AssessmentRow,
  questionId: string,
  correct: number[],
): Promise<Regrade> {
  const { courseId } = assessment;
  const question = found(assessment.questions.find(each => each.id === questionId));
  const problem =
    question.type === 'short'
      ? 'A short answer has no key to correct.'
      : keyProblem(question.type, question.options.length, correct);
  if (problem) {
    throw invalid('correct', problem);
  }
  await lockLearners(tx, courseId);
  const { changed, unfit } = await correctEditions(tx, assessment, { ...question, correct });
  const endedIn = (editions: number[]) =>
    and(
      eq(attempts.assessmentId, assessment.id),
      inArray(attempts.edition, editions),
      ne(attempts.status, 'in_progress'),
    );

  const { id, userId, edition, answers, marks, lateState, score } = attempts;
  const ended = await tx.db
    .select({ id, userId, edition, answers, marks, lateState, score, title: courses.title })
    .from(attempts)
    .innerJoin(courses, eq(courses.id, attempts.courseId))
    .where(endedIn([...changed.keys()]));
  const moved = ended
    .map(attempt => ({
      id: attempt.id,
      userId: attempt.userId,
      title: attempt.title,
      was: attempt.score ?? 0,
      score: verdictOf({ ...attempt, questions: changed.get(attempt.edition) ?? [] }).score ?? 0,
    }))
    .filter(attempt => attempt.score !== attempt.was);

  await tx.db.execute(sql`
    with rescored as (
      update attempts set score = moved.score, regraded_at = ${tx.now}
      from json_to_recordset(${JSON.stringify(moved)}::json) as moved(id uuid, score integer)
      where attempts.id = moved.id
      returning course_id, user_id
    )
    insert into unsettled (course_id, user_id) select distinct course_id, user_id from rescored
    on conflict do nothing`);
  await notify(
    tx,
    moved.map(attempt =>
      attemptNotice(
        attempt,
        'attempt_regraded',
        'Your assessment was regraded',
        `${attempt.title}: an answer key was corrected, and your score went from ${attempt.was}% to ${attempt.score}%. A course that you have completed stays completed.`,
      ),
    ),
  );
  const raised = moved.filter(attempt => attempt.score > attempt.was).length;
  return {
    raised,
    lowered: moved.length - raised,
    skipped: await tx.db.$count(attempts, endedIn(unfit)),
  };
}
