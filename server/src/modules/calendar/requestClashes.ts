import type { RequestClash } from '@learning/core/contract/calendar';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { enrollmentDetail } from '../approvals/enrollmentDetail';
import { crowdJson, heldDuring, sessionsOf } from '../sessions/audience';
import { clashColumns, selectClashes } from '../sessions/findSessions';

const SESSIONS_SHOWN = sql`10`;
const nomineeId = sql`${sql.placeholder('userId')}::uuid`;
const [from, to] = [sql`wanted.start_at`, sql`wanted.end_at`];

// A session for the whole company takes everyone, and shows once, as the nominee's own.
const keepsTeammateAway = sql`${heldDuring(from, to)} and (s.course_id is not null or s.booking_required)`;

const findClashes = preparedSql<RequestClash>(sql`
  select wanted.*,
    (select coalesce(json_agg(clash), '[]')
      from (${selectClashes(nomineeId, sql`wanted.id`, from, to)}) clash) as own,
    (select ${crowdJson(sql`teammate.name`)} from users teammate
      where teammate.manager_id = (select manager_id from users where id = ${nomineeId})
        and teammate.active and teammate.id <> ${nomineeId}
        and exists (${sessionsOf(sql`teammate.id`, keepsTeammateAway, sql`1`)})) as teammates
  from (
    select ${clashColumns}, s.start_at, s.end_at from sessions s
    where s.course_id = ${sql.placeholder('courseId')} and s.cancelled_at is null
      and s.end_at > ${sql.placeholder('now')}
    order by s.start_at limit ${SESSIONS_SHOWN}) wanted
  order by wanted.start_at`);

/** For whoever may see the request, except the nominee, who may not see colleagues' calendars. */
export async function requestClashes(
  scope: Scope,
  viewer: Member,
  enrollmentId: string,
): Promise<RequestClash[]> {
  const { userId, courseId } = await enrollmentDetail(scope, viewer, enrollmentId);
  if (userId === viewer.id && viewer.role !== 'admin') {
    throw notFound();
  }
  return findClashes(scope, { userId, courseId, now: scope.now });
}
