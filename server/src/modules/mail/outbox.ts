import { DAY, MINUTE, shift } from '@learning/core/rules/time';
import { and, inArray, lte, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { notifications } from '../notifications/tables';

/** How long a claim lasts, and so how long a failed email waits for its next try. */
export const LEASE = 5 * MINUTE;
export const GIVE_UP_AFTER = 3 * DAY;

/** All that is due for one person, oldest first. */
export interface Batch {
  email: string;
  wanted: boolean;
  notices: { id: string; title: string; body: string; link: string }[];
}

const isDue = sql`mail_due_at <= ${sql.placeholder('now')}::timestamptz`;

// A second server waits for the locks and then finds nothing due, so a digest is never split.
const claim = preparedSql<Batch>(sql`
  with due as materialized (
    select id from notifications
    where ${isDue}
      and user_id = (select user_id from notifications where ${isDue} order by mail_due_at limit 1)
    order by seq for no key update
  ), claimed as (
    update notifications n set mail_due_at = ${sql.placeholder('until')}::timestamptz
    from due where n.id = due.id returning n.*
  )
  select users.email, users.active and users.wants_mail as wanted,
    json_agg(json_build_object('id', c.id, 'title', c.title, 'body', c.body, 'link', c.link)
      order by c.seq) as notices
  from claimed c join users on users.id = c.user_id
  group by users.id`);

export async function claimNextBatch(scope: Scope): Promise<Batch | undefined> {
  const [batch] = await claim(scope, { now: scope.now, until: shift(scope.now, LEASE) });
  return batch;
}

export async function closeBatch({ db }: Scope, { notices }: Batch): Promise<void> {
  const ids = notices.map(notice => notice.id);
  await db.update(notifications).set({ mailDueAt: null }).where(inArray(notifications.id, ids));
}

/** Gives up on emailing the notices that are at least `age` old. They stay in the app. */
export async function dropOlderThan({ db, now }: Scope, age: number): Promise<void> {
  await db
    .update(notifications)
    .set({ mailDueAt: null })
    .where(and(lte(notifications.mailDueAt, now), lte(notifications.at, shift(now, -age))));
}
