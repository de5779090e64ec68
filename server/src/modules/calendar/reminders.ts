import type { CalendarKind } from '@learning/core/contract/calendar';
import { appLink } from '@learning/core/rules/links';
import {
  currentSessionReminder,
  DUE_LEAD,
  isLastCall,
  nextSessionReminder,
  reminderWords,
} from '@learning/core/rules/reminders';
import { shift } from '@learning/core/rules/time';
import { eq, lte, sql } from 'drizzle-orm';
import { isoText, preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { effectiveDueAt } from '../assessments/dueDate';
import { notify } from '../notifications/notify';
import { participantsOf } from '../sessions/audience';
import { momentSpeller } from '../sessions/momentSpeller';
import { sessions } from '../sessions/tables';
import { dueDates } from './itemQueries';

/** Sends one session's reminder and moves it on to its next. Answers whether one was due. */
async function remindOfNextSession(tx: Scope): Promise<boolean> {
  const [session] = await tx.db
    .select()
    .from(sessions)
    .where(lte(sessions.nextReminderAt, tx.now))
    .orderBy(sessions.nextReminderAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!session) {
    return false;
  }
  const { id, startAt } = session;
  const moment = currentSessionReminder(startAt, tx.now);
  if (moment) {
    const subject = { ...session, kind: 'session' as const };
    const spell = momentSpeller();
    await notify(
      tx,
      (await participantsOf(tx, [id], moment)).map(person => ({
        userId: person.id,
        kind: 'session_reminder',
        ...reminderWords(subject, moment, spell(startAt, person.timeZone ?? session.timeZone)),
        link: appLink('session', id),
        onceKey: `reminder:${id}:${startAt}:${moment}`,
        mail: !isLastCall(startAt, moment),
      })),
    );
  }
  await tx.db
    .update(sessions)
    .set({ nextReminderAt: nextSessionReminder(startAt, shift(tx.now, 1)) })
    .where(eq(sessions.id, id));
  return true;
}

export async function remindOfSessions(scope: Scope): Promise<void> {
  while (await scope.transact(remindOfNextSession)) {
    // Each in a transaction of its own, so that bookings wait for one session's notices at most.
  }
}

interface Due {
  userId: string;
  timeZone: string | null;
  kind: CalendarKind;
  courseId: string;
  title: string;
  startAt: string;
  onceKey: string;
}

const now = sql`${sql.placeholder('now')}::timestamptz`;
const horizon = sql`${sql.placeholder('horizon')}::timestamptz`;

// Someone who began the course after the reminder's moment does not get it.
const findUnreminded = preparedSql<Due>(sql`
  select users.id as "userId", users.time_zone as "timeZone", due.kind, due.course_id as "courseId",
    courses.title, ${isoText(sql`due.due_at`)} as "startAt", once.key as "onceKey"
  from (${dueDates(sql`${effectiveDueAt} > ${now} and ${effectiveDueAt} <= ${horizon}`)}) due
  join users on users.id = due.user_id and users.active
  join courses on courses.id = due.course_id,
  lateral (select 'due:' || due.course_id || ':' || ${isoText(sql`due.due_at`)} as key) once
  where due.due_at - due.activated_at >= ${horizon} - ${now}
    and (select true from notifications where user_id = due.user_id and once_key = once.key) is null`);

export async function remindOfDueDates(scope: Scope): Promise<void> {
  const dues = await findUnreminded(scope, { now: scope.now, horizon: shift(scope.now, DUE_LEAD) });
  const spell = momentSpeller();
  await notify(
    scope,
    dues.map(due => ({
      userId: due.userId,
      kind: 'due_reminder',
      ...reminderWords(
        { ...due, type: null, roomName: null },
        scope.now,
        spell(due.startAt, due.timeZone ?? scope.settings.TIME_ZONE),
      ),
      link: appLink('course', due.courseId),
      onceKey: due.onceKey,
      mail: true,
    })),
  );
}
