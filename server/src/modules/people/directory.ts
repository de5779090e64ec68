import type { Account, PeopleFilter, User } from '@learning/core/contract/people';
import type { Page } from '@learning/core/contract/views';
import { canManage } from '@learning/core/rules/people';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { CsvCell } from '../../platform/csv';
import { toPage } from '../../platform/database/paging';
import { preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { memberColumns, withAvatar } from './members';
import { cursorOf, isRegistered, matching, pastCursor } from './search';
import { users } from './tables';

type Filter = Omit<PeopleFilter, 'cursor' | 'limit'>;
type Listed = User & { managerName: string | null; registered: boolean };

const managers = alias(users, 'manager');

const lacksManager = sql`${users.active} and (${users.managerId} is null or ${users.managerId} = any(
  array(select id from users where was_manager and (not active or role = 'learner'))))`;

const STATUSES = {
  active: eq(users.active, true),
  deactivated: eq(users.active, false),
  unregistered: and(eq(users.active, true), isNull(users.registeredAt)),
};

const filtered = (filter: Filter): SQL | undefined =>
  and(
    matching(filter.q),
    filter.role && eq(users.role, filter.role),
    filter.status && STATUSES[filter.status],
    filter.department ? eq(users.department, filter.department) : undefined,
    filter.jobRole ? eq(users.jobRole, filter.jobRole) : undefined,
    filter.managerId ? eq(users.managerId, filter.managerId) : undefined,
    filter.withoutManager ? lacksManager : undefined,
  );

export async function listPeople(scope: Scope, filter: PeopleFilter): Promise<Page<Listed>> {
  const rows = await scope.db
    .select({
      ...memberColumns,
      registered: isRegistered,
      searchText: users.searchText,
      managerName: sql<
        string | null
      >`case when ${managers.active} and ${managers.role} <> 'learner' then ${managers.name} end`,
    })
    .from(users)
    .leftJoin(managers, eq(managers.id, users.managerId))
    .where(and(filtered(filter), pastCursor(filter.cursor)))
    .orderBy(users.searchText, users.id)
    .limit(filter.limit + 1);
  return toPage(
    rows.map(row => withAvatar(scope, row)),
    filter.limit,
    cursorOf,
  );
}

interface PeopleCounts {
  active: number;
  unregistered: number;
  withoutManager: number;
}

const selectCounts = preparedSql<PeopleCounts>(sql`
  select count(*) as active, count(*) - count(registered_at) as unregistered,
    (select count(*) from users where ${lacksManager}) as "withoutManager"
  from users where active`);

export const countPeople = async (scope: Scope): Promise<PeopleCounts> =>
  found((await selectCounts(scope))[0]);

export const EXPORT_HEADER = [
  'name',
  'email',
  'department',
  'job role',
  'manager email',
  'app role',
  'status',
];

export async function exportPeople(scope: Scope, filter: Filter): Promise<CsvCell[][]> {
  const rows = await scope.db
    .select({
      name: users.name,
      email: users.email,
      department: users.department,
      jobRole: users.jobRole,
      managerEmail: managers.email,
      role: users.role,
      status: sql<string>`case when not ${users.active} then 'deactivated'
        when ${isRegistered} then 'active' else 'unregistered' end`,
    })
    .from(users)
    .leftJoin(managers, eq(managers.id, users.managerId))
    .where(filtered(filter))
    .orderBy(users.searchText, users.id);
  return rows.map(row => Object.values(row));
}

export async function readAccount(scope: Scope, id: string): Promise<Account> {
  const [row] = await scope.db
    .select({
      ...memberColumns,
      wantsMail: users.wantsMail,
      imported: users.imported,
      linked: sql<boolean>`${users.issuer} is not null`,
      registered: isRegistered,
      deviceCount: sql<number>`cardinality(${users.deviceIds})`,
      reportCount: sql<number>`(select count(*) from users report
        where report.manager_id = ${id} and report.active)`,
      manager: {
        id: managers.id,
        name: managers.name,
        department: managers.department,
        jobRole: managers.jobRole,
        role: managers.role,
        active: managers.active,
      },
    })
    .from(users)
    .leftJoin(managers, eq(managers.id, users.managerId))
    .where(eq(users.id, id));
  const { manager, ...account } = withAvatar(scope, found(row));
  return { ...account, manager: manager && { ...manager, active: canManage(manager) } };
}
