import type { AttemptSummary, Standing } from '@learning/core/contract/attempts';
import { hasPassed, stageOf } from '@learning/core/rules/attempts';
import { retryAt } from '@learning/core/rules/nomination';
import { type Instant, toInstant } from '@learning/core/rules/time';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { effectiveDueAt } from '../assessments/dueDate';
import { assessments } from '../assessments/tables';
import { courses } from '../catalog/tables';
import { certificates } from '../certificates/tables';
import { enrollments } from '../enrollments/tables';

export type StoredSummary = Omit<AttemptSummary, 'passed'>;

/** The attempts of the joined enrollment's round, oldest first. */
export const attemptsOfRound = sql<StoredSummary[]>`(
  select coalesce(json_agg(json_build_object(
    'id', made.id, 'number', made.number, 'status', made.status, 'score', made.score,
    'passMark', made.pass_mark, 'startedAt', made.started_at, 'deadlineAt', made.deadline_at,
    'submittedAt', made.submitted_at) order by made.seq), '[]')
  from attempts made
  where made.user_id = ${enrollments.userId} and made.course_id = ${enrollments.courseId}
    and made.round = ${enrollments.attemptRound})`;

const instantOrNull = (value: string | null): Instant | null => value && toInstant(value);

export const toSummary = (stored: StoredSummary): AttemptSummary => ({
  ...stored,
  passed: hasPassed(stored),
  startedAt: toInstant(stored.startedAt),
  deadlineAt: instantOrNull(stored.deadlineAt),
  submittedAt: instantOrNull(stored.submittedAt),
});

const selectContext = (where: SQL) =>
  prepared(db =>
    db
      .select({
        course: {
          id: courses.id,
          title: courses.title,
          passMark: courses.passMark,
          published: courses.published,
        },
        assessment: {
          id: assessments.id,
          edition: assessments.edition,
          questionCount: assessments.questionCount,
          timeLimitMin: assessments.timeLimitMin,
          maxAttempts: assessments.maxAttempts,
          shuffle: assessments.shuffle,
          shuffleOptions: assessments.shuffleOptions,
          showKeys: assessments.showKeys,
        },
        enrollment: {
          status: enrollments.status,
          attemptRound: enrollments.attemptRound,
          extraAttempts: enrollments.extraAttempts,
          extraMinutes: enrollments.extraMinutes,
          endedAt: enrollments.endedAt,
        },
        dueAt: sql<Instant | null>`${effectiveDueAt}`.mapWith(instantOrNull),
        certificateId: certificates.id,
        modulesLeft: sql<number>`(
          select count(*)::int from modules
          where modules.course_id = ${courses.id}
            and modules.id <> all(coalesce(${enrollments.completedModuleIds}, '{}')))`,
        attempts: attemptsOfRound,
      })
      .from(courses)
      .leftJoin(assessments, eq(assessments.courseId, courses.id))
      .leftJoin(
        enrollments,
        and(
          eq(enrollments.courseId, courses.id),
          eq(enrollments.userId, sql.placeholder('userId')),
          enrollments.latest,
        ),
      )
      .leftJoin(
        certificates,
        and(
          eq(certificates.courseId, courses.id),
          eq(certificates.userId, sql.placeholder('userId')),
        ),
      )
      .where(where),
  );

const byCourse = selectContext(eq(courses.id, sql.placeholder('courseId')));
const byAssessment = selectContext(eq(assessments.id, sql.placeholder('assessmentId')));

/** All that decides what one person may do with one course's assessment. */
export type LearnerContext = Awaited<ReturnType<typeof byCourse>>[number];

export async function findContext(
  scope: Scope,
  userId: string,
  target: { courseId: string } | { assessmentId: string },
): Promise<LearnerContext | undefined> {
  const find = 'courseId' in target ? byCourse : byAssessment;
  const [context] = await find(scope, { ...target, userId });
  return context && { ...context, attempts: context.attempts.map(toSummary) };
}

export function standingOf(context: LearnerContext): Standing {
  const { assessment, enrollment, attempts, modulesLeft, certificateId } = context;
  const attemptsAllowed = assessment
    ? assessment.maxAttempts + (enrollment?.extraAttempts ?? 0)
    : attempts.length;
  const enrollmentStatus = enrollment?.status ?? null;
  return {
    stage: stageOf({ enrollmentStatus, modulesLeft, attemptsAllowed, attempts }),
    attemptsAllowed: Math.max(attemptsAllowed, attempts.length),
    attemptsLeft: Math.max(0, attemptsAllowed - attempts.length),
    modulesLeft,
    certificateId,
    openAttemptId: attempts.find(each => each.status === 'in_progress')?.id ?? null,
    renominateAt: enrollment && retryAt(enrollment),
  };
}
