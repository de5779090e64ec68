import type { LogEntry } from '@learning/core/contract/requestViews';
import { toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { NOW } from './holding';
import { named } from './requestRows';
import type { approvalLog } from './tables';

export type NewLogEntry = Omit<typeof approvalLog.$inferInsert, 'id' | 'seq' | 'at'>;

const insertEntries = preparedSql(sql`
  insert into approval_log
    (enrollment_id, action, step, by_id, on_behalf_of_id, to_id, comment, waited_minutes, at)
  select entry.*, ${NOW} from json_to_recordset(${sql.placeholder('entries')}::json) as entry(
    "enrollmentId" uuid, action text, step integer, "byId" uuid, "onBehalfOfId" uuid, "toId" uuid,
    comment text, "waitedMinutes" integer)`);

export async function writeLog(tx: Scope, entries: NewLogEntry[]): Promise<void> {
  if (entries.length > 0) {
    await insertEntries(tx, { entries: JSON.stringify(entries), now: tx.now });
  }
}

/** The log row `l` as `logEntryView`, once `readLogEntry` has been over it. */
export const logEntryJson = sql`json_build_object(
  'id', l.id, 'action', l.action, 'step', l.step, 'comment', l.comment, 'at', l.at,
  'by', ${named('l.by_id')}, 'onBehalfOf', ${named('l.on_behalf_of_id')}, 'to', ${named('l.to_id')})`;

export const readLogEntry = (entry: LogEntry): LogEntry => ({ ...entry, at: toInstant(entry.at) });
