import type { PageQuery } from '@learning/core/contract/fields';
import type { Badge, badgeInput } from '@learning/core/contract/recognition';
import type { Page } from '@learning/core/contract/views';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { assertOwnImage, imageLink } from '../files/images';
import { badges, userBadges } from './tables';

type BadgeInput = z.output<typeof badgeInput>;

/** Their ids are fixed, so that starting again neither repeats them nor undoes an admin's edits. */
const STARTER_BADGES: (typeof badges.$inferInsert)[] = [
  { id: 'bad9e000-0000-4000-8000-000000000001', name: 'First course', rule: 'first_course' },
  { id: 'bad9e000-0000-4000-8000-000000000002', name: 'Five courses', rule: 'five_courses' },
  { id: 'bad9e000-0000-4000-8000-000000000003', name: 'Perfect score', rule: 'perfect_score' },
  { id: 'bad9e000-0000-4000-8000-000000000004', name: 'Seven-day streak', rule: 'streak_7' },
];

export async function addStarterBadges(scope: Scope): Promise<void> {
  await scope.db.insert(badges).values(STARTER_BADGES).onConflictDoNothing();
}

async function findBadges(scope: Scope, userId: string, where: SQL, limit: number) {
  const rows = await scope.db
    .select({ badge: badges, earnedAt: userBadges.earnedAt })
    .from(badges)
    .leftJoin(userBadges, and(eq(userBadges.badgeId, badges.id), eq(userBadges.userId, userId)))
    .where(where)
    .orderBy(badges.seq)
    .limit(limit);
  return rows.map(({ badge, earnedAt }) => ({
    ...badge,
    iconUrl: imageLink(scope, badge.iconId),
    earnedAt,
  }));
}

export async function listBadges(
  scope: Scope,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Badge>> {
  const after = gt(badges.seq, readCursor(cursor, z.int()) ?? 0);
  return toPage(await findBadges(scope, userId, after, limit + 1), limit, badge => badge.seq);
}

const readBadge = async (scope: Scope, userId: string, id: string): Promise<Badge> =>
  found((await findBadges(scope, userId, eq(badges.id, id), 1))[0]);

export async function createBadge(scope: Scope, userId: string, input: BadgeInput): Promise<Badge> {
  await assertOwnImage(scope, userId, 'iconId', input.iconId);
  const [badge] = await scope.db.insert(badges).values(input).returning();
  return readBadge(scope, userId, found(badge).id);
}

export async function updateBadge(
  scope: Scope,
  userId: string,
  id: string,
  changes: Partial<BadgeInput>,
): Promise<Badge> {
  await assertOwnImage(scope, userId, 'iconId', changes.iconId);
  await scope.db
    .update(badges)
    .set({ ...changes, id })
    .where(eq(badges.id, id));
  return readBadge(scope, userId, id);
}
