import type { ApprovalDetail } from '@learning/core/contract/approvals';
import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { enrollmentDetail } from './enrollmentDetail';

type Background = Omit<ApprovalDetail, keyof EnrollmentDetail>;

const selectBackground = preparedSql<Background>(sql`
  with asked as (select * from enrollments where id = ${sql.placeholder('id')}),
  teammates as (
    select mate.id, mate.name, e.status from asked
    join users learner on learner.id = asked.user_id
    join users mate on mate.manager_id = learner.manager_id and mate.id <> learner.id and mate.active
    join enrollments e on e.user_id = mate.id and e.course_id = asked.course_id and e.latest
    where e.status in ('active', 'completed'))
  select
    (select coalesce(json_agg(other order by other.status, other.title), '[]') from (
      select c.id, c.title, e.status, e.progress_pct as "progressPct", c.duration_min as "durationMin"
      from enrollments e join courses c on c.id = e.course_id
      where e.user_id = asked.user_id and e.latest and e.course_id <> asked.course_id
        and e.status in ('active', 'pending_approval')) other) as load,
    (select coalesce(json_agg(earlier), '[]') from (
      select e.id, e.status, e.nominated_at as "nominatedAt", e.reject_reason as "rejectReason"
      from enrollments e
      where e.user_id = asked.user_id and e.course_id = asked.course_id and not e.latest
        and e.id <> asked.id and e.nominated_at <= asked.nominated_at
      order by e.nominated_at desc limit 20) earlier) as "earlierTries",
    (select coalesce(json_agg(mate), '[]')
      from (select * from teammates order by status, name limit 20) mate) as teammates,
    (select count(*) from teammates) as "teammateCount"
  from asked`);

export async function approvalDetail(
  scope: Scope,
  viewer: Member,
  id: string,
): Promise<ApprovalDetail> {
  const request = await enrollmentDetail(scope, viewer, id);
  const background = found((await selectBackground(scope, { id }))[0]);
  return {
    ...request,
    ...background,
    earlierTries: background.earlierTries.map(earlier => ({
      ...earlier,
      nominatedAt: toInstant(earlier.nominatedAt),
    })),
    // Colleagues' courses are for the approver to weigh, not for the learner to browse.
    ...(viewer.id === request.userId && { teammates: [], teammateCount: 0 }),
  };
}
