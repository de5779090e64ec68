import { id, instant, wholeNumber } from '@learning/core/contract/fields';
import type { Leaderboard, LeaderboardQuery, Standing } from '@learning/core/contract/recognition';
import { companyDay } from '@learning/core/rules/recognition';
import { toInstant } from '@learning/core/rules/time';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { preparedSql } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import type { Scope } from '../../platform/scope';

const MAX_INTEGER = 2 ** 31 - 1;

const lastShown = z.object({
  points: wholeNumber(0, MAX_INTEGER),
  reachedAt: instant,
  userId: id,
  rank: wholeNumber(0, MAX_INTEGER),
});

const TOP = { points: MAX_INTEGER, reachedAt: null, userId: null, rank: 0 };

/** The statements of one board. `points` and `entrants` match one of the `users_board` indexes. */
function board(points: SQL, ...conditions: SQL[]) {
  const entrants = sql.join(
    [sql`active and last_earned_at is not null`, ...conditions],
    sql` and `,
  );
  const columns = sql`id as "userId", name, department, ${points} as points, last_earned_at as "reachedAt"`;
  const after = sql.placeholder('points');
  return {
    page: preparedSql<Omit<Standing, 'rank'> & { reachedAt: string }>(sql`
      select ${columns} from users
      where ${entrants} and ${points} <= ${after} and (
        ${points} < ${after} or
        (last_earned_at, id) > (${sql.placeholder('reachedAt')}::timestamptz, ${sql.placeholder('userId')}::uuid))
      order by ${points} desc nulls last, last_earned_at, id
      limit ${sql.placeholder('limit')}`),
    place: preparedSql<Standing>(sql`
      select me.*, 1
        + (select count(*) from users where ${entrants} and ${points} > me.points)
        + (select count(*) from users where ${entrants} and ${points} = me.points
            and (last_earned_at, id) < (me."reachedAt", me."userId")) as rank
      from (select ${columns} from users where ${entrants} and id = ${sql.placeholder('me')}) as me`),
  };
}

const inDepartment = sql`department = ${sql.placeholder('department')}`;
const thisWeek = sql`points_week = ${sql.placeholder('monday')}::date`;

const BOARDS = {
  company: {
    all: board(sql`earned_points`),
    weekly: board(sql`week_points`, thisWeek),
  },
  department: {
    all: board(sql`earned_points`, inDepartment),
    weekly: board(sql`week_points`, inDepartment, thisWeek),
  },
};

export async function readLeaderboard(
  scope: Scope,
  user: Member,
  { cursor, limit, ...query }: LeaderboardQuery,
): Promise<Leaderboard> {
  const { page, place } = BOARDS[query.scope][query.window];
  const after = readCursor(cursor, lastShown) ?? TOP;
  const values = {
    ...after,
    ...companyDay(scope.now, scope.settings.TIME_ZONE),
    department: user.department,
    me: user.id,
    limit: limit + 1,
  };
  const rows = (await page(scope, values)).map((row, index) => ({
    ...row,
    rank: after.rank + index + 1,
  }));
  const me = cursor
    ? undefined
    : (rows.find(row => row.userId === user.id) ?? (await place(scope, values))[0]);
  return {
    ...toPage(rows, limit, ({ points, reachedAt, userId, rank }) => ({
      points,
      reachedAt: toInstant(reachedAt),
      userId,
      rank,
    })),
    me: me ?? null,
  };
}
