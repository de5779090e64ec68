import { id, text } from '@learning/core/contract/fields';
import type { PeopleFilter, TeamMember } from '@learning/core/contract/people';
import type { Page } from '@learning/core/contract/views';
import { nameWords, queryWords } from '@learning/core/rules/people';
import { fold } from '@learning/core/rules/search';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Scope } from '../../platform/scope';
import { personColumns, withAvatar } from './members';
import { type UserRow, users } from './tables';

export type Search = Pick<PeopleFilter, 'q' | 'cursor' | 'limit'>;

const MAX_QUERY_WORDS = 8;
const cursorKey = z.tuple([text(10_000), id]);

/** Write these whenever a name, email or department changes. */
export const searchColumns = ({
  name,
  email,
  department,
}: Pick<UserRow, 'name' | 'email' | 'department'>): Pick<
  UserRow,
  'searchText' | 'searchWords'
> => ({
  searchText: fold(`${name} ${email}`),
  searchWords: nameWords(`${name} ${email} ${department}`).filter(word => word.length <= 200),
});

/** A `tsquery` for `search_words`. It is empty where the query holds no word. */
export const wordPrefixes = (query: string): string =>
  queryWords(query)
    .slice(0, MAX_QUERY_WORDS)
    .map(word => `'${word}':*`)
    .join(' & ');

/**
 * Queries that use this are not prepared: for a common word the planner walks the names in order,
 * for a rare one it takes the word index, and it can only choose when it sees the word.
 */
export function matching(query = ''): SQL | undefined {
  if (query === '') {
    return undefined;
  }
  const prefixes = wordPrefixes(query);
  return prefixes === ''
    ? sql`false`
    : sql`array_to_tsvector(${users.searchWords}) @@ ${prefixes}::tsquery`;
}

export function pastCursor(cursor: string | undefined): SQL | undefined {
  const key = readCursor(cursor, cursorKey);
  return key && sql`(${users.searchText}, ${users.id}) > (${key[0]}, ${key[1]}::uuid)`;
}

export const cursorOf = (row: Pick<UserRow, 'searchText' | 'id'>): string[] => [
  row.searchText,
  row.id,
];

export const isRegistered = sql<boolean>`${users.registeredAt} is not null`;

/** Spelled as the `users_managers` index is. */
export const managesPeople = sql`${users.role} <> 'learner'`;

export const isBelow = (managerId: string): SQL => sql`${users.id} in (
  with recursive below as (
    select id from users where manager_id = ${managerId}
    union select report.id from users report join below on report.manager_id = below.id
  ) select id from below)`;

export async function findColleagues(
  scope: Scope,
  { q, cursor, limit }: Search,
  among?: SQL,
): Promise<Page<TeamMember>> {
  const rows = await scope.db
    .select({
      ...personColumns,
      email: users.email,
      managerId: users.managerId,
      avatarFileId: users.avatarFileId,
      registered: isRegistered,
      searchText: users.searchText,
    })
    .from(users)
    .where(and(eq(users.active, true), among, matching(q), pastCursor(cursor)))
    .orderBy(users.searchText, users.id)
    .limit(limit + 1);
  return toPage(
    rows.map(row => withAvatar(scope, row)),
    limit,
    cursorOf,
  );
}
