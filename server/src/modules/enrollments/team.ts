import type { Candidate } from '@learning/core/contract/enrollments';
import type { Outcome } from '@learning/core/contract/requestViews';
import type { Page } from '@learning/core/contract/views';
import { and, inArray } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import type { Scope } from '../../platform/scope';
import { lockForRouting } from '../approvals/locks';
import { findColleagues, isBelow, type Search } from '../people/search';
import { users } from '../people/tables';
import { announce, assertDueLater, type Placed, placeNomination, type Wishes } from './nominate';
import { obstacleFor, visibleStanding, readStandings } from './standings';

export const NOT_IN_TEAM = 'You can nominate only yourself and people in your team.';

/** Those of `userIds` who are active and somewhere below the manager. */
export async function teamAmong(
  scope: Scope,
  manager: Member,
  userIds: string[],
): Promise<string[]> {
  const team = await scope.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), users.active, isBelow(manager.id)));
  return manager.role === 'learner' ? [] : team.map(({ id }) => id);
}

export async function listCandidates(
  scope: Scope,
  manager: Member,
  courseId: string,
  search: Search,
): Promise<Page<Candidate>> {
  await visibleStanding(scope, courseId, manager);
  const page = await findColleagues(scope, search, isBelow(manager.id));
  const standings = await readStandings(
    scope,
    courseId,
    page.items.map(({ id }) => id),
  );
  const obstacles = new Map(
    standings.map(s => [s.userId, obstacleFor(scope, s, manager)?.message]),
  );
  const items = page.items.map(person => ({
    ...person,
    obstacle: obstacles.get(person.id) ?? null,
  }));
  return { ...page, items };
}

export const nominateTeam = (
  scope: Scope,
  manager: Member,
  courseId: string,
  { userIds, ...wishes }: Wishes & { userIds: string[] },
): Promise<Outcome[]> =>
  scope.transact(async tx => {
    assertDueLater(tx, wishes.dueAt);
    await visibleStanding(tx, courseId, manager);
    const teamIds = await teamAmong(tx, manager, userIds);
    await lockForRouting(tx, teamIds);
    const outcomes = new Map(userIds.map(id => [id, { id, ok: false, message: NOT_IN_TEAM }]));
    const nominations: Placed[] = [];
    for (const standing of await readStandings(tx, courseId, teamIds)) {
      const id = standing.userId;
      const obstacle = obstacleFor(tx, standing, manager);
      if (obstacle) {
        outcomes.set(id, { id, ok: false, message: obstacle.message });
        continue;
      }
      const placed = await placeNomination(tx, manager, standing, wishes);
      const pending = placed.enrollment.status === 'pending_approval';
      outcomes.set(id, { id, ok: true, message: pending ? 'Waiting for approval' : 'Enrolled' });
      nominations.push(placed);
    }
    await announce(tx, nominations);
    return [...outcomes.values()];
  });
