import type { CalendarItem, CalendarQuery } from '@learning/core/contract/calendar';
import { id, instant } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import { appLink } from '@learning/core/rules/links';
import { addDays, startOfDay } from '@learning/core/rules/month';
import { DAY, HOUR, type Instant, msBetween, shift } from '@learning/core/rules/time';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assertMaySee } from '../people/members';
import { findBookable, findMine, findTeam, type ItemRow } from './itemQueries';

/** A leap year, and the hour by which daylight saving can stretch it. */
const YEAR = 366 * DAY + HOUR;
const FROM_THE_START = { afterAt: '-infinity', afterId: '00000000-0000-0000-0000-000000000000' };
const VIEWS = { mine: findMine, bookable: findBookable, team: findTeam };

const withLink = (row: ItemRow): CalendarItem => ({
  ...row,
  link:
    row.kind === 'session' || row.kind === 'survey'
      ? appLink(row.kind, row.id)
      : appLink('course', row.courseId ?? row.id),
});

/** The first of a person's own items in the year from a moment on. One statement. */
export async function calendarItemsFrom(
  scope: Scope,
  userId: string,
  from: Instant,
  limit: number,
): Promise<CalendarItem[]> {
  const values = {
    ...FROM_THE_START,
    userId,
    from,
    dueFrom: from,
    to: shift(scope.now, YEAR),
    limit,
  };
  return (await findMine(scope, values)).map(withLink);
}

/** What is under way or still to come, soonest first. */
export const nextCalendarItems = (
  scope: Scope,
  user: Member,
  count: number,
): Promise<CalendarItem[]> => calendarItemsFrom(scope, user.id, scope.now, count);

function rangeOf(scope: Scope, user: Member, query: CalendarQuery): { from: Instant; to: Instant } {
  const zone = user.timeZone ?? scope.settings.TIME_ZONE;
  const read = (bound: string, daysLater: number) =>
    bound.includes('T') ? bound : startOfDay(addDays(bound, daysLater), zone);
  const from = query.from ? read(query.from, 0) : shift(scope.now, -DAY);
  const to = query.to ? read(query.to, 1) : shift(from, YEAR);
  if (to <= from) {
    throw invalid('to', 'The end of the range must be after its start.');
  }
  if (msBetween(from, to) > YEAR) {
    throw invalid('to', 'Ask for a year or less at a time.');
  }
  return { from, to };
}

const cursorKey = z.tuple([instant, id]);

export async function listCalendar(
  scope: Scope,
  user: Member,
  query: CalendarQuery,
): Promise<Page<CalendarItem>> {
  if (query.view === 'team' && user.role === 'learner') {
    throw forbidden();
  }
  if (query.userId) {
    if (query.view !== 'team') {
      throw invalid('userId', 'Choose a person only in the team view.');
    }
    await assertMaySee(scope, user, query.userId);
  }
  const { from, to } = rangeOf(scope, user, query);
  const after = readCursor(query.cursor, cursorKey);
  const rows = await VIEWS[query.view](scope, {
    ...(after ? { afterAt: after[0], afterId: after[1] } : FROM_THE_START),
    userId: user.id,
    onlyId: query.userId ?? null,
    now: scope.now,
    from,
    to,
    dueFrom: query.from ? from : '-infinity',
    limit: query.limit + 1,
  });
  return toPage(rows.map(withLink), query.limit, item => [item.startAt, item.id]);
}
