import {
  type Assignee,
  type Assignment,
  ASSIGNMENT_EFFECTS,
  type AssignmentEffect,
  type AssignmentInput,
} from '@learning/core/contract/enrollments';
import type { Page } from '@learning/core/contract/views';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import { toPage } from '../../platform/database/paging';
import type { Member } from '../../platform/http/endpoint';
import type { Scope } from '../../platform/scope';
import { personColumns } from '../people/members';
import { cursorOf, matching, pastCursor, type Search } from '../people/search';
import { users } from '../people/tables';
import { obstacleFor, visibleStanding } from './standings';
import { enrollments } from './tables';

/** An assignment as pieces of a query over `users` and their latest `enrollments`. */
export interface Audience {
  isChosen: SQL;
  isLatest: SQL;
  effect: SQL<AssignmentEffect>;
}

const lowered = (names: string[]): SQL =>
  sql`array(select lower(name) from unnest(${sql.param(names)}::text[]) name where name <> '')`;

export async function audienceOf(
  scope: Scope,
  admin: Member,
  courseId: string,
  { userIds, departments, jobRoles, dueAt = null }: AssignmentInput,
): Promise<Audience> {
  const own = await visibleStanding(scope, courseId, admin);
  const ownEffect: AssignmentEffect = obstacleFor(scope, own, admin) ? 'unchanged' : 'nominated';
  const { status, source } = enrollments;
  return {
    isChosen: sql`${users.active} and (${users.id} = any(${sql.param(userIds)}::uuid[])
      or lower(${users.department}) = any(${lowered(departments)})
      or lower(${users.jobRole}) = any(${lowered(jobRoles)}))`,
    isLatest: sql`${enrollments.userId} = ${users.id} and ${eq(enrollments.courseId, courseId)} and ${enrollments.latest}`,
    effect: sql`case
      when ${status} = 'completed' then 'completed'
      when ${users.id} = ${admin.id} then ${ownEffect}::text
      when ${status} = 'pending_approval' then 'admitted'
      when ${status} is distinct from 'active' then 'enrolled'
      when ${source} <> 'admin' then 'updated'
      when coalesce(${dueAt}::timestamptz, ${enrollments.dueAt}) is distinct from ${enrollments.dueAt} then 'updated'
      else 'unchanged' end`,
  };
}

export function tally(groups: { effect: AssignmentEffect; people: number }[]): Assignment {
  const counts = Object.fromEntries(
    ASSIGNMENT_EFFECTS.map(effect => [effect, 0]),
  ) as Assignment['counts'];
  for (const { effect, people } of groups) {
    counts[effect] += people;
  }
  return {
    counts,
    affected: counts.enrolled + counts.admitted + counts.updated + counts.nominated,
  };
}

export async function previewAssignment(
  scope: Scope,
  { isChosen, isLatest, effect }: Audience,
  { q, cursor, limit }: Search,
): Promise<Page<Assignee> & Assignment> {
  const groups = await scope.db
    .select({ effect, people: count() })
    .from(users)
    .leftJoin(enrollments, isLatest)
    .where(isChosen)
    .groupBy(sql`1`);
  const rows = await scope.db
    .select({ ...personColumns, searchText: users.searchText, effect })
    .from(users)
    .leftJoin(enrollments, isLatest)
    .where(and(isChosen, matching(q), pastCursor(cursor)))
    .orderBy(users.searchText, users.id)
    .limit(limit + 1);
  return { ...toPage(rows, limit, cursorOf), ...tally(groups) };
}
