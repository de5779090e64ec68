import {
  assessmentInput,
  assessmentRoutes,
  MAX_QUESTIONS,
  type QuestionInput,
} from '@learning/core/contract/assessments';
import { markingRoutes } from '@learning/core/contract/marking';
import { sql } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import { found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import {
  type AssessmentRow,
  deleteAssessment,
  lockAssessment,
  writeAssessment,
} from '../assessments/authoring';
import type { QuestionPreview } from '../assessments/import/preview';
import { regrade } from '../attempts/regrading';
import type { Committer } from '../imports/previews';
import { recomputeCourse, settleListed } from '../progress/recomputeCourse';

/** Lists those whom a new limit fails or gives another attempt. Null is no assessment at all. */
async function listByAttemptLimit(
  tx: Scope,
  courseId: string,
  maxAttempts: number | null,
): Promise<void> {
  await tx.db.execute(sql`
    insert into unsettled (course_id, user_id)
    select course_id, user_id from enrollments
    where course_id = ${courseId} and latest and status in ('active', 'failed')
      and (status = 'failed') <> coalesce(${maxAttempts}::int + extra_attempts <= (
        select count(*) from attempts
        where user_id = enrollments.user_id and course_id = enrollments.course_id
          and round = enrollments.attempt_round), false)
    on conflict do nothing`);
}

/** Makes a change under the assessment's lock, then settles the learners whom it listed. */
async function changeLive<Result>(
  scope: Scope,
  courseId: string,
  change: (tx: Scope, before: AssessmentRow | undefined) => Promise<Result>,
): Promise<Result> {
  const result = await scope.transact(async tx => change(tx, await lockAssessment(tx, courseId)));
  await settleListed(scope, courseId);
  return result;
}

const wording = ({ type, text, options }: QuestionInput): string =>
  JSON.stringify([type, text, options]);

/** Adds the previewed questions that the assessment does not have yet. */
export const commitQuestions: Committer<QuestionPreview> = async (tx, preview, _by, options) => {
  const courseId = options.courseId ?? preview.courseId;
  if (!courseId) {
    throw invalid('courseId', 'Name the course whose assessment gets these questions.');
  }
  const before = await lockAssessment(tx, courseId);
  const existing = before?.questions ?? [];
  const known = new Set(existing.map(wording));
  const added = preview.questions.filter(question => !known.has(wording(question)));
  if (existing.length + added.length > MAX_QUESTIONS) {
    throw invalid('courseId', `An assessment holds at most ${MAX_QUESTIONS} questions.`);
  }
  if (added.length > 0) {
    const input = assessmentInput.parse({ ...before, questions: [...existing, ...added] });
    await writeAssessment(tx, courseId, before, input);
  }
  return { added: added.length, changed: 0, unchanged: preview.questions.length - added.length };
};

export const assessmentAdministrationModule: ServerModule = {
  endpoints: [
    handle(assessmentRoutes.save, ({ scope, params: { id }, body }) =>
      changeLive(scope, id, async (tx, before) => {
        const saved = await writeAssessment(tx, id, before, body);
        if (saved.maxAttempts !== before?.maxAttempts) {
          await listByAttemptLimit(tx, id, saved.maxAttempts);
        }
        return saved;
      }),
    ),
    handle(assessmentRoutes.remove, ({ scope, params: { id } }) =>
      changeLive(scope, id, async (tx, before) => {
        if (before) {
          await deleteAssessment(tx, before);
          await recomputeCourse(tx, id);
          await listByAttemptLimit(tx, id, null);
        }
        return { ok: true as const };
      }),
    ),
    handle(markingRoutes.regrade, ({ scope, params: { id }, body }) =>
      changeLive(scope, id, (tx, before) =>
        regrade(tx, found(before), body.questionId, body.correct),
      ),
    ),
  ],
};
