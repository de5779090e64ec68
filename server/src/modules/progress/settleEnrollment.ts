import { appLink } from '@learning/core/rules/links';
import type { PointReason } from '@learning/core/rules/points';
import { isPass, type Outcome, outcomeOf, progressOf } from '@learning/core/rules/progress';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { type Activity, recordActivity } from '../activity/recordActivity';
import { issueCertificate } from '../certificates/issueCertificate';
import { enrollments } from '../enrollments/tables';
import { notify } from '../notifications/notify';
import { type Award, awardPoints, type PaidAward } from '../recognition/awardPoints';
import { readStanding, type Standing } from './standing';

type EnrollmentRow = Standing['enrollment'];

export interface Settlement {
  enrollment: EnrollmentRow;
  /** Those paid just now. */
  awards: PaidAward[];
  certificateId: string | null;
}

export interface FinishedModule {
  id: string;
  title: string;
}

const value = (name: keyof EnrollmentRow): ReturnType<typeof sql> => sql`${sql.placeholder(name)}`;

const saveOutcome = prepared(db =>
  db
    .update(enrollments)
    .set({
      status: value('status'),
      progressPct: value('progressPct'),
      completedModuleIds: value('completedModuleIds'),
      completedAt: value('completedAt'),
      endedAt: value('endedAt'),
    })
    .where(eq(enrollments.id, value('id'))),
);

/** The enrollment as its modules and attempts say it should be. Only an active or failed one moves. */
function advance(
  { enrollment, moduleIds, maxAttempts, attempts }: Standing,
  now: string,
  finished?: FinishedModule,
): EnrollmentRow {
  if (enrollment.status !== 'active' && enrollment.status !== 'failed') {
    return enrollment;
  }
  const { allDone, ...progress } = progressOf(
    moduleIds,
    enrollment.completedModuleIds.concat(finished?.id ?? []),
  );
  const status: Outcome = outcomeOf(
    allDone,
    maxAttempts === null
      ? null
      : {
          attempts,
          round: enrollment.attemptRound,
          allowed: maxAttempts + enrollment.extraAttempts,
        },
  );
  return {
    ...enrollment,
    ...progress,
    status,
    completedAt: status === 'completed' ? now : null,
    endedAt: status === 'failed' ? (enrollment.endedAt ?? now) : null,
  };
}

function earned({ enrollment, courseTitle, attempts }: Standing, completed: boolean): Award[] {
  const reasons: (PointReason | false)[] = [
    attempts.some(isPass) && 'assessment_passed',
    attempts.some(({ graded, score }) => graded && score === 100) && 'perfect_score',
    completed && 'course_completed',
  ];
  return reasons
    .filter(reason => reason !== false)
    .map(reason => ({ reason, sourceId: enrollment.courseId, title: courseTitle }));
}

/** Writes all that follows from a standing and, where given, a module finished just now. */
export async function settle(
  tx: Scope,
  standing: Standing,
  finished?: FinishedModule,
): Promise<Settlement> {
  const { enrollment: before, courseTitle: title } = standing;
  const { userId, courseId } = before;
  const enrollment = advance(standing, tx.now, finished);
  const became = enrollment.status === before.status ? undefined : enrollment.status;
  if (became || finished || enrollment.progressPct !== before.progressPct) {
    await saveOutcome(tx, enrollment);
  }

  const awards = earned(standing, became === 'completed');
  const events: Activity[] = [];
  let { certificateId } = standing;
  if (finished) {
    awards.unshift({ reason: 'module_completed', sourceId: finished.id, title: finished.title });
    events.push({ userId, type: 'module_completed', refId: finished.id, title: finished.title });
  }
  if (became === 'completed') {
    certificateId = await issueCertificate(tx, { userId, courseId });
    events.push({ userId, type: 'course_completed', refId: courseId, title });
    await notify(tx, [
      {
        userId,
        kind: 'course_completed',
        title: `You completed ${title}`,
        body: 'Your certificate is ready.',
        link: appLink('certificate', certificateId),
      },
    ]);
  }
  if (became === 'failed') {
    events.push({ userId, type: 'course_failed', refId: courseId, title });
    await notify(tx, [
      {
        userId,
        kind: 'course_failed',
        title: `You did not pass ${title}`,
        body: 'You have used all your attempts. You can nominate yourself again in 7 days, and your finished modules are kept.',
        link: appLink('course', courseId),
      },
    ]);
  }
  await recordActivity(tx, events);
  return { enrollment, awards: await awardPoints(tx, userId, awards), certificateId };
}

/**
 * Brings a person's latest enrollment in a course into line with their modules and attempts: progress,
 * points, completion, failure or the lifting of one, certificate, activity and notification. Repeating
 * it changes nothing. The caller holds `lockLearner`.
 */
export const settleEnrollment = async (
  tx: Scope,
  userId: string,
  courseId: string,
): Promise<Settlement> => settle(tx, found(await readStanding(tx, userId, courseId)));
