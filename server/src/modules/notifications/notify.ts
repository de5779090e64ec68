import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';

export interface Notice {
  userId: string;
  kind: string;
  title: string;
  body: string;
  /** From `appLink`. */
  link: string;
  /** A person gets at most one notice with this key, however often it is sent. */
  onceKey?: string;
  /** Also send it by email, where the company has a mail server and the person wants that. */
  mail?: boolean;
}

const insertNotices = preparedSql(sql`
  insert into notifications (user_id, kind, title, body, link, once_key, at, mail_due_at)
  select "userId", kind, title, body, link, "onceKey", now.at, case when mail then now.at end
  from json_to_recordset(${sql.placeholder('notices')}::json)
    as notice("userId" uuid, kind text, title text, body text, link text, "onceKey" text, mail boolean),
    (select ${sql.placeholder('now')}::timestamptz) as now(at)
  on conflict do nothing`);

/** Writes any number of notices in one statement. */
export async function notify(scope: Scope, notices: Notice[]): Promise<void> {
  if (notices.length > 0) {
    await insertNotices(scope, { notices: JSON.stringify(notices), now: scope.now });
  }
}
