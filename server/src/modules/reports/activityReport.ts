import { instant } from '@learning/core/contract/fields';
import type { activityQuery, ActivityReport } from '@learning/core/contract/reports';
import type { Person } from '@learning/core/contract/views';
import { count, desc, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { activityEvents as events } from '../activity/tables';

const inPeriod = sql`${events.userId} = ${sql.placeholder('userId')}
  and ${events.at} >= ${sql.placeholder('from')}
  and (${events.at}, ${events.seq}) < (${sql.placeholder('at')}, ${sql.placeholder('seq')})`;

const findEvents = prepared(db =>
  db
    .select()
    .from(events)
    .where(inPeriod)
    .orderBy(desc(events.at), desc(events.seq))
    .limit(sql.placeholder('limit')),
);

const countEvents = prepared(db =>
  db
    .select({ type: events.type, count: count() })
    .from(events)
    .where(inPeriod)
    .groupBy(events.type),
);

export async function readActivityReport(
  scope: Scope,
  person: Person,
  { from, to, cursor, limit }: z.output<typeof activityQuery>,
): Promise<ActivityReport> {
  if (from && to && to < from) {
    throw invalid('to', 'End the period after it starts.');
  }
  const [at, seq] = readCursor(cursor, z.tuple([instant, z.int()])) ?? [to ?? 'infinity', 0];
  const values = { userId: person.id, from: from ?? '-infinity', at, seq, limit: limit + 1 };
  return {
    ...toPage(await findEvents(scope, values), limit, event => [event.at, event.seq]),
    person,
    totals: cursor ? [] : await countEvents(scope, values),
  };
}
