import type { Enrollment } from '@learning/core/contract/enrollmentView';
import { stepsInForce, type WorkflowStep } from '@learning/core/rules/approval';
import {
  type KeptWork,
  type NominationFacts,
  nominationObstacle,
  type Obstacle,
} from '@learning/core/rules/nomination';
import type { Instant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { opaque, preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { instantOrNull } from '../approvals/requestRows';

export type Latest = KeptWork & Pick<Enrollment, 'id' | 'status' | 'source' | 'endedAt' | 'dueAt'>;

/** Where one person stands with one course. */
export interface Standing extends NominationFacts {
  userId: string;
  courseId: string;
  title: string;
  steps: WorkflowStep[];
  missingPrerequisites: { id: string; title: string }[];
  latest: Latest | null;
}

/** The latest enrollment of `learner` in the course `c`, for `readLatest`. */
const latestJson = sql`(
  select json_build_object('id', e.id, 'status', e.status, 'source', e.source,
    'endedAt', e.ended_at, 'dueAt', e.due_at, 'progressPct', e.progress_pct,
    'completedModuleIds', e.completed_module_ids, 'attemptRound', e.attempt_round,
    'extraAttempts', e.extra_attempts, 'extraMinutes', e.extra_minutes)
  from enrollments e where e.user_id = learner.id and e.course_id = c.id and e.latest)`;

const readLatest = (latest: Latest | null): Latest | null =>
  latest && {
    ...latest,
    endedAt: instantOrNull(latest.endedAt),
    dueAt: instantOrNull(latest.dueAt),
  };

// A prerequisite that is no longer published cannot be taken, so it does not block.
const selectStandings = preparedSql<Standing & { requiresApproval: boolean }>(sql`
  select learner.id as "userId", c.id as "courseId", c.title, c.published,
    c.requires_approval as "requiresApproval",
    c.nomination_opens_at as "opensAt", c.nomination_closes_at as "closesAt",
    coalesce((select steps from workflows where course_id = c.id), '[]') as steps,
    case when cardinality(c.prerequisite_ids) = 0 then '[]' else (
      select coalesce(json_agg(json_build_object('id', needed.id, 'title', needed.title)
        order by needed.title), '[]')
      from courses needed
      where needed.id = any(c.prerequisite_ids) and needed.published and not exists (
        select from enrollments done
        where done.user_id = learner.id and done.course_id = needed.id and done.status = 'completed')
    ) end as "missingPrerequisites",
    ${latestJson} as latest
  from courses c, unnest(${opaque('userIds', 'uuid[]')}) learner(id)
  where c.id = ${sql.placeholder('courseId')}`);

/** One standing for each person, or none where there is no such course. */
export async function readStandings(
  scope: Scope,
  courseId: string,
  userIds: string[],
): Promise<Standing[]> {
  return (await selectStandings(scope, { courseId, userIds })).map(row => ({
    ...row,
    opensAt: instantOrNull(row.opensAt),
    closesAt: instantOrNull(row.closesAt),
    steps: stepsInForce(row.requiresApproval, row.steps),
    latest: readLatest(row.latest),
  }));
}

/** Drafts are hidden from all but admins and the people who joined while they were published. */
export async function visibleStanding(
  scope: Scope,
  courseId: string,
  viewer: Member,
  userId = viewer.id,
): Promise<Standing> {
  const [standing] = await readStandings(scope, courseId, [userId]);
  if (!standing || !(standing.published || standing.latest || viewer.role === 'admin')) {
    throw notFound();
  }
  return standing;
}

/** "13 January 2027 at 09:00 GMT", in the reader's zone or else the company's. */
export const showMoment = (scope: Scope, at: Instant, timeZone?: string | null): string =>
  moment.tz(at, timeZone ?? scope.settings.TIME_ZONE).format('D MMMM YYYY [at] HH:mm z');

export const obstacleFor = (scope: Scope, standing: Standing, reader: Member): Obstacle | null =>
  nominationObstacle(standing, scope.now, at => showMoment(scope, at, reader.timeZone));
