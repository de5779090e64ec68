import type {
  Decided,
  RequestList,
  RequestsQuery,
  Waiting,
} from '@learning/core/contract/approvals';
import type { Page } from '@learning/core/contract/views';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { likePatterns } from '../../platform/database/search';
import { opaque, preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { wordPrefixes } from '../people/search';
import { actingFor, inbox, principals, VIEWER } from './holding';
import { logEntryJson, readLogEntry } from './log';
import { named, readRequest, requestColumns, requestJoins } from './requestRows';

type Viewer = { id: string };
export type Sequenced<Row> = Row & { seq: number };

const PATTERNS = opaque('patterns', 'text[]');
const COURSE = opaque('courseId', 'uuid');
export const AFTER = opaque('after', 'bigint');
export const LIMIT = opaque('limit', 'integer');

/** A search finds a learner or a course's title, which is the first line of its `search_text`. */
export const matchesFilters = sql`
  (${COURSE} is null or r.course_id = ${COURSE})
  and (cardinality(${PATTERNS}) = 0
    or r.course_id in (
      select id from courses where split_part(search_text, chr(10), 1) like all(${PATTERNS}))
    or r.user_id in (
      select id from users
      where array_to_tsvector(search_words) @@ ${sql.placeholder('prefixes')}::tsquery))`;

export const filterValues = (scope: Scope, query: RequestsQuery): Record<string, unknown> => ({
  now: scope.now,
  patterns: likePatterns(query.q),
  prefixes: wordPrefixes(query.q ?? '') || null,
  courseId: query.courseId ?? null,
  after: readCursor(query.cursor, z.int()) ?? Number.MIN_SAFE_INTEGER,
  limit: query.limit + 1,
});

const selectWaiting = preparedSql<Sequenced<Waiting>>(sql`
  with recursive ${principals}
  select ${requestColumns}, r.seq, ${named('r.for_id')} as "onBehalfOf"
  from (
    select r.*, nullif(${actingFor}, ${VIEWER}) as for_id from (
      select * from ${inbox} r where r.seq > ${AFTER} and ${matchesFilters}
      order by r.seq limit ${LIMIT}) r
  ) r ${requestJoins} order by r.seq`);

export async function listWaiting(
  scope: Scope,
  viewer: Viewer,
  query: RequestsQuery,
): Promise<Page<Waiting>> {
  const rows = await selectWaiting(scope, { ...filterValues(scope, query), viewerId: viewer.id });
  return toPage(rows.map(readRequest), query.limit, row => row.seq);
}

const decisions = sql`(
  select * from approval_log
  where action in ('approved', 'rejected') and (by_id = ${VIEWER} or on_behalf_of_id = ${VIEWER}))`;

const selectDecided = preparedSql<Sequenced<Decided>>(sql`
  select ${requestColumns}, l.place as seq, ${logEntryJson} as decision
  from (
    select * from (select *, seq * ${sql.placeholder('direction')}::integer as place from ${decisions} d) l
    where place > ${AFTER} and ((${COURSE} is null and cardinality(${PATTERNS}) = 0) or exists (
      select from approval_requests r where r.id = l.enrollment_id and ${matchesFilters}))
    order by place limit ${LIMIT}
  ) l join approval_requests r on r.id = l.enrollment_id ${requestJoins} order by l.place`);

export async function listDecided(
  scope: Scope,
  viewer: Viewer,
  query: RequestsQuery & { newestFirst: boolean },
): Promise<Page<Decided>> {
  const rows = await selectDecided(scope, {
    ...filterValues(scope, query),
    viewerId: viewer.id,
    direction: query.newestFirst ? -1 : 1,
  });
  const items = rows.map(row => ({ ...readRequest(row), decision: readLogEntry(row.decision) }));
  return toPage(items, query.limit, row => row.seq);
}

/** How many requests the viewer can decide, as a subquery over the placeholders `viewerId` and `now`. */
export const toApproveCount = sql`(with recursive ${principals} select count(*) from ${inbox} r)`;

const selectCount = preparedSql<{ count: number }>(sql`select ${toApproveCount} as count`);

export async function countToApprove(scope: Scope, viewer: Viewer): Promise<number> {
  const [row] = await selectCount(scope, { viewerId: viewer.id, now: scope.now });
  return found(row).count;
}

type Summary = Record<'pending' | 'approved' | 'rejected', number>;

const selectSummary = preparedSql<Summary>(sql`
  select ${toApproveCount} as pending,
    count(*) filter (where action = 'approved') as approved,
    count(*) filter (where action = 'rejected') as rejected
  from ${decisions} d`);

export async function summarize(scope: Scope, viewer: Viewer): Promise<Summary> {
  const [row] = await selectSummary(scope, { viewerId: viewer.id, now: scope.now });
  return found(row);
}

const coursesAmong = (requests: SQL) =>
  preparedSql<{ id: string; title: string }>(sql`
    with recursive ${principals}
    select id, title from courses where id in (select course_id from ${requests} r) order by title`);

const SELECT_COURSES = {
  waiting: coursesAmong(inbox),
  decided: coursesAmong(sql`(
    select course_id from ${decisions} d join approval_requests on approval_requests.id = d.enrollment_id)`),
  open: coursesAmong(sql`(select course_id from approval_requests where open)`),
};

export const listCourses = (
  scope: Scope,
  viewer: Viewer,
  among: RequestList,
): Promise<{ id: string; title: string }[]> =>
  SELECT_COURSES[among](scope, { viewerId: viewer.id, now: scope.now });
