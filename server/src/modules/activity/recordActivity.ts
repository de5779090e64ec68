import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import type { activityEvents } from './tables';

export type Activity = Pick<
  typeof activityEvents.$inferSelect,
  'userId' | 'type' | 'refId' | 'title'
>;

const insertEvents = preparedSql(sql`
  insert into activity_events (user_id, type, ref_id, title, at)
  select "userId", type, "refId", title, ${sql.placeholder('now')}::timestamptz
  from json_to_recordset(${sql.placeholder('events')}::json)
    as event("userId" uuid, type text, "refId" uuid, title text)`);

/** Adds any number of events to people's timelines in one statement. */
export async function recordActivity(scope: Scope, events: Activity[]): Promise<void> {
  if (events.length > 0) {
    await insertEvents(scope, { events: JSON.stringify(events), now: scope.now });
  }
}
