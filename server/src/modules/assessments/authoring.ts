import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AssessmentInput, Question, QuestionInput } from '@learning/core/contract/assessments';
import { and, eq, inArray } from 'drizzle-orm';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { attempts } from '../attempts/tables';
import { assertUnchanged, lockCourse } from '../catalog/editCourse';
import { assessments, pastEditions } from './tables';

export type AssessmentRow = typeof assessments.$inferSelect;

export async function findAssessment(
  scope: Scope,
  courseId: string,
): Promise<AssessmentRow | undefined> {
  const [row] = await scope.db.select().from(assessments).where(eq(assessments.courseId, courseId));
  return row;
}

/** Locks the course, since a first assessment has no row of its own for two editors to queue at. */
export async function lockAssessment(
  tx: Scope,
  courseId: string,
): Promise<AssessmentRow | undefined> {
  await lockCourse(tx, courseId);
  return findAssessment(tx, courseId);
}

function withIds(sent: QuestionInput[], existing: Question[] = []): Question[] {
  const unclaimed = new Set(existing.map(question => question.id));
  return sent.map(({ id = '', ...question }) => ({
    ...question,
    id: unclaimed.delete(id) ? id : randomUUID(),
  }));
}

async function retireEdition(tx: Scope, { id, edition, questions }: AssessmentRow): Promise<void> {
  await tx.db.insert(pastEditions).values({ assessmentId: id, edition, questions });
}

/** `before` comes from `lockAssessment`. */
export async function writeAssessment(
  tx: Scope,
  courseId: string,
  before: AssessmentRow | undefined,
  { version, ...input }: AssessmentInput,
): Promise<AssessmentRow> {
  assertUnchanged('assessment', { version: before?.version ?? 0 }, version);
  const questions = withIds(input.questions, before?.questions);
  const values = { ...input, questions, questionCount: questions.length };
  if (!before) {
    const [created] = await tx.db
      .insert(assessments)
      .values({ ...values, courseId })
      .returning();
    return found(created);
  }
  const isNewEdition = !isDeepStrictEqual(questions, before.questions);
  if (isNewEdition) {
    await retireEdition(tx, before);
  }
  const [saved] = await tx.db
    .update(assessments)
    .set({ ...values, version: before.version + 1, edition: before.edition + Number(isNewEdition) })
    .where(eq(assessments.id, before.id))
    .returning();
  return found(saved);
}

export async function deleteAssessment(tx: Scope, assessment: AssessmentRow): Promise<void> {
  await retireEdition(tx, assessment);
  await tx.db.delete(assessments).where(eq(assessments.id, assessment.id));
}

export type Edition = Pick<AssessmentRow, 'edition' | 'questions'>;

/** The present questions, and the earlier ones that somebody was asked. */
export async function readEditions(scope: Scope, assessment: AssessmentRow): Promise<Edition[]> {
  const asked = scope.db
    .select({ edition: attempts.edition })
    .from(attempts)
    .where(eq(attempts.assessmentId, assessment.id));
  const past = await scope.db
    .select()
    .from(pastEditions)
    .where(and(eq(pastEditions.assessmentId, assessment.id), inArray(pastEditions.edition, asked)));
  return [assessment, ...past];
}
