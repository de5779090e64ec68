import type { OpenRequest, Overview, RequestsQuery } from '@learning/core/contract/approvals';
import type { Request } from '@learning/core/contract/requestViews';
import type { Page } from '@learning/core/contract/views';
import { DEFAULT_PERIODS } from '@learning/core/rules/approval';
import { type Instant, toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import type { CsvCell } from '../../platform/csv';
import { toPage } from '../../platform/database/paging';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import { found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { lockLearnersOf, staleStep } from './decide';
import { assertActive } from './delegations';
import { enrollmentDetail } from './enrollmentDetail';
import { isEscalated } from './holding';
import { AFTER, filterValues, LIMIT, matchesFilters, type Sequenced } from './inbox';
import { writeLog } from './log';
import {
  holderJson,
  named,
  readHolder,
  readRequest,
  requestColumns,
  requestJoins,
  type StoredHolder,
} from './requestRows';
import { movedNotices } from './reroute';
import { reassignRequest } from './routing';
import { approvalPeriods } from './tables';

const HOLDER = sql`${sql.placeholder('holder')}::text`;

const selectOpen = preparedSql<Sequenced<Request & { holder: StoredHolder }>>(sql`
  select ${requestColumns}, r.seq, ${holderJson} as holder
  from (
    select * from approval_requests r
    where r.open and r.seq > ${AFTER} and ${matchesFilters}
      and (${HOLDER} is null or coalesce(r.approver_id::text, 'admins') = ${HOLDER})
    order by r.seq limit ${LIMIT}
  ) r ${requestJoins} order by r.seq`);

export async function listOpen(
  scope: Scope,
  query: RequestsQuery & { holder?: string },
): Promise<Page<OpenRequest>> {
  const rows = await selectOpen(scope, {
    ...filterValues(scope, query),
    holder: query.holder ?? null,
  });
  const items = rows.map(row => ({
    ...readRequest(row),
    holder: readHolder(row.holder, row.steps[row.step - 1]?.approverType),
  }));
  return toPage(items, query.limit, row => row.seq);
}

const selectOverview = preparedSql<Omit<Overview, keyof typeof DEFAULT_PERIODS>>(sql`
  with held as (
    select approver_id, count(*) as count, min(held_since) as oldest,
      count(*) filter (where ${isEscalated}) as escalated
    from approval_requests r where open group by approver_id)
  select (select coalesce(sum(count), 0)::integer from held) as open,
    (select coalesce(sum(escalated), 0)::integer from held) as escalated,
    (select percentile_disc(0.5) within group (order by waited_minutes) from (
      select waited_minutes from approval_log where waited_minutes is not null
      order by seq desc limit 1000) recent) as "typicalMinutes",
    (select coalesce(json_agg(json_build_object(
      'approver', ${named('approver_id')}, 'count', count, 'oldestSince', oldest)), '[]')
      from (select * from held order by count desc, oldest limit 50) busiest) as holders`);

export async function readOverview(scope: Scope): Promise<Overview> {
  const overview = found((await selectOverview(scope, { now: scope.now }))[0]);
  const [periods = DEFAULT_PERIODS] = await scope.db.select().from(approvalPeriods);
  const holders = overview.holders.map(h => ({ ...h, oldestSince: toInstant(h.oldestSince) }));
  return { ...overview, ...periods, holders };
}

export const reassign = (
  scope: Scope,
  admin: Member,
  id: string,
  { step, approverId, reason }: { step: number; approverId: string; reason: string },
): Promise<void> =>
  scope.transact(async tx => {
    await lockLearnersOf(tx, [id]);
    const request = await enrollmentDetail(tx, admin, id);
    const stale = staleStep(request, step);
    if (stale) {
      throw stale;
    }
    if (approverId === request.userId) {
      throw invalid('approverId', 'Nobody can decide their own nomination. Choose someone else.');
    }
    const from = request.ahead[0]?.holder.approver;
    if (approverId === from?.id) {
      throw invalid('approverId', `It is already with ${from.name}.`);
    }
    await assertActive(tx, approverId, 'approverId');
    await writeLog(tx, [
      {
        enrollmentId: id,
        action: 'reassigned',
        step,
        byId: admin.id,
        onBehalfOfId: from?.id,
        toId: approverId,
        comment: reason,
      },
    ]);
    await notify(tx, movedNotices(await reassignRequest(tx, id, approverId)));
  });

const MAX_LOG_ROWS = 200_000;

export const LOG_HEADER = [
  'When',
  'Action',
  'Learner',
  'Learner email',
  'Course',
  'Step',
  'By',
  'For',
  'To',
  'Reason',
  'Minutes waited',
  'Enrollment',
];

const selectLog = preparedSql<{ at: string; cells: CsvCell[] }>(sql`
  select l.at, json_build_array(l.action, learner.name, learner.email, c.title, l.step,
    actor.name, principal.name, receiver.name, l.comment, l.waited_minutes, l.enrollment_id) as cells
  from approval_log l
  left join enrollments e on e.id = l.enrollment_id
  left join users learner on learner.id = e.user_id
  left join courses c on c.id = e.course_id
  left join users actor on actor.id = l.by_id
  left join users principal on principal.id = l.on_behalf_of_id
  left join users receiver on receiver.id = l.to_id
  where l.at >= ${sql.placeholder('from')}::timestamptz and l.at < ${sql.placeholder('to')}::timestamptz
  order by l.seq limit ${sql.raw(String(MAX_LOG_ROWS + 1))}`);

export async function logRows(
  scope: Scope,
  { from = '-infinity', to = 'infinity' }: { from?: Instant; to?: Instant },
): Promise<CsvCell[][]> {
  const rows = await selectLog(scope, { from, to });
  if (rows.length > MAX_LOG_ROWS) {
    throw invalid(
      'from',
      `That is over ${MAX_LOG_ROWS.toLocaleString('en')} rows. Choose a shorter period.`,
    );
  }
  return rows.map(({ at, cells }) => [toInstant(at), ...cells]);
}
