import { sql } from 'drizzle-orm';
import {
  check,
  type CheckBuilder,
  date,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
  type IndexBuilderOn,
  integer,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/**
 * Running totals that `awardPoints` keeps. They are on the person's own row so that each
 * leaderboard is one index, which follows a change of department or a deactivation by itself.
 */
export const standingColumns = {
  earnedPoints: integer().notNull().default(0),
  /** When both totals were reached. */
  lastEarnedAt: instant(),
  /** The Monday of the week that `weekPoints` were earned in. */
  pointsWeek: date(),
  weekPoints: integer().notNull().default(0),
  /** Days of learning in a row, ending on `lastLearnedOn`. */
  streakDays: integer().notNull().default(0),
  lastLearnedOn: date(),
};

type Columns = Record<
  keyof typeof standingColumns | 'id' | 'department' | 'active' | 'points',
  ExtraConfigColumn
>;

export function standingConstraints(table: Columns): (IndexBuilder | CheckBuilder)[] {
  const { department, pointsWeek, earnedPoints, weekPoints } = table;
  const board = (name: string, ...order: Parameters<IndexBuilderOn['on']>) =>
    index(name)
      .on(...order, table.lastEarnedAt, table.id)
      .where(sql`${table.active} and ${table.lastEarnedAt} is not null`);
  return [
    board('users_board_company', earnedPoints.desc()),
    board('users_board_department', department, earnedPoints.desc()),
    board('users_board_company_week', pointsWeek, weekPoints.desc()),
    board('users_board_department_week', department, pointsWeek, weekPoints.desc()),
    check('users_balance', sql`${table.points} >= 0`),
  ];
}
