import { appLink } from '@learning/core/rules/links';
import { type SQL, sql } from 'drizzle-orm';
import type { Notice } from '../notifications/notify';
import { holders } from './holding';

/** A request that has just reached, or is still with, the people in `holderIds`. */
export interface Held {
  id: string;
  userId: string;
  step: number;
  approverId: string | null;
  approverName: string | null;
  learnerName: string;
  courseTitle: string;
  holderIds: string[];
}

/** Runs `change`, which returns whole request rows, and answers them as `Held`. */
export const heldAfter = (change: SQL): SQL => sql`
  with changed as (${change})
  select r.id, r.user_id as "userId", r.step, r.approver_id as "approverId",
    (select name from users where id = r.approver_id) as "approverName",
    (select name from users where id = r.user_id) as "learnerName",
    (select title from courses where id = r.course_id) as "courseTitle",
    array(select distinct h.id from ${holders} h) as "holderIds"
  from changed r order by r.seq`;

const TITLES = {
  approval_requested: ['A nomination needs your decision', 'need your decision'],
  approval_reminder: ['Reminder: a nomination is waiting', 'are still waiting for you'],
  approval_escalated: ['A nomination is overdue', 'are overdue'],
} as const;

const MAX_SEPARATE = 3;

/** Tells each holder. Someone who gets many requests at once gets one notice for them all. */
export function holderNotices(kind: keyof typeof TITLES, requests: Held[]): Notice[] {
  const byHolder = new Map<string, Held[]>();
  for (const request of requests) {
    for (const userId of request.holderIds) {
      const theirs = byHolder.get(userId) ?? [];
      theirs.push(request);
      byHolder.set(userId, theirs);
    }
  }
  const [titleOfOne, titleOfMany] = TITLES[kind];
  const describe = (request: Held) => `${request.learnerName} · ${request.courseTitle}`;
  return [...byHolder].flatMap(([userId, theirs]) => {
    const common = { userId, kind, mail: true };
    if (theirs.length <= MAX_SEPARATE) {
      return theirs.map(request => ({
        ...common,
        title: titleOfOne,
        body: describe(request),
        link: appLink('approval', request.id),
      }));
    }
    const first = theirs.slice(0, MAX_SEPARATE).map(describe).join('; ');
    return {
      ...common,
      title: `${theirs.length} nominations ${titleOfMany}`,
      body: `${first}; and ${theirs.length - MAX_SEPARATE} more.`,
      link: appLink('approvals'),
    };
  });
}

export const learnerNotice = (
  enrollment: { id: string; userId: string },
  kind: string,
  title: string,
  body: string,
): Notice => ({
  userId: enrollment.userId,
  kind,
  title,
  body,
  link: appLink('enrollment', enrollment.id),
  mail: true,
});

export const nowWith = (request: Held): string =>
  `“${request.courseTitle}” is now with ${request.approverName ?? 'the admins'}.`;
