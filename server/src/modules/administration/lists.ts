import {
  LIST_KINDS,
  type ListKind,
  listRoutes,
  type ListUsage,
} from '@learning/core/contract/lists';
import { listKey, singleSpaced } from '@learning/core/rules/people';
import { and, arrayContains, eq, type SQL, sql } from 'drizzle-orm';
import { queryRows } from '../../platform/database/statements';
import { handle } from '../../platform/http/endpoint';
import { conflict, found, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { searchColumns as courseSearchColumns } from '../catalog/search';
import { courses } from '../catalog/tables';
import { lockDirectory } from '../people/reportingLines';
import { searchColumns } from '../people/search';
import { closedLists, listValues, users } from '../people/tables';

/** The fields of people and of courses that hold each list's values. */
const USES: Record<
  ListKind,
  { person?: 'department' | 'jobRole'; course?: 'targetRoles' | 'kpiTags' }
> = {
  departments: { person: 'department' },
  jobRoles: { person: 'jobRole', course: 'targetRoles' },
  kpiTags: { course: 'kpiTags' },
};

const kindOf = (name: string): ListKind => found(LIST_KINDS.find(kind => kind === name));

const isValue = (kind: ListKind, name: string): SQL | undefined =>
  and(eq(listValues.kind, kind), eq(listValues.key, listKey(name)));

const findValue = async (scope: Scope, kind: ListKind, name: string): Promise<string | undefined> =>
  (await scope.db.select().from(listValues).where(isValue(kind, name)).for('update'))[0]?.name;

function alreadyListed(field: string, name: string): Refusal {
  const message = `“${name}” is already in this list.`;
  return new Refusal(409, 'already_listed', message, { [field]: message });
}

async function readUsage(scope: Scope, kind: ListKind): Promise<ListUsage> {
  const { person, course } = USES[kind];
  const nothing = sql`select '' as name, 0 as count`;
  const items = await queryRows<ListUsage['items'][number]>(
    scope,
    sql`
      select name, coalesce(people.count, 0) as people, coalesce(tagged.count, 0) as courses
      from list_values
      left join (${person ? sql`select ${users[person]} as name, count(*) from users group by 1` : nothing}) people using (name)
      left join (${course ? sql`select unnest(${courses[course]}) as name, count(*) from courses group by 1` : nothing}) tagged using (name)
      where kind = ${kind} order by key`,
  );
  return { items, closed: (await scope.db.$count(closedLists, eq(closedLists.kind, kind))) > 0 };
}

async function renameOnPeople(
  tx: Scope,
  field: 'department' | 'jobRole',
  from: string,
  to: string,
): Promise<void> {
  const people = await tx.db
    .select({ id: users.id, name: users.name, email: users.email, department: users.department })
    .from(users)
    .where(eq(users[field], from))
    .orderBy(users.id)
    .for('no key update');
  const renamed = people.map(person => ({
    id: person.id,
    words: searchColumns({ ...person, [field]: to }).searchWords,
  }));
  await tx.db
    .update(users)
    .set({ [field]: to, searchWords: sql`renamed.words` })
    .from(
      sql`json_to_recordset(${JSON.stringify(renamed)}::json) as renamed(id uuid, words text[])`,
    )
    .where(eq(users.id, sql`renamed.id`));
}

async function renameOnCourses(
  tx: Scope,
  field: 'targetRoles' | 'kpiTags',
  from: string,
  to: string,
): Promise<void> {
  const tagged = await tx.db
    .select()
    .from(courses)
    .where(arrayContains(courses[field], [from]))
    .orderBy(courses.id)
    .for('no key update');
  const renamed = tagged.map(course => {
    const names = [...new Set(course[field].map(name => (name === from ? to : name)))];
    return {
      id: course.id,
      names,
      text: courseSearchColumns({ ...course, [field]: names }).searchText,
    };
  });
  await tx.db
    .update(courses)
    .set({
      [field]: sql`renamed.names`,
      searchText: sql`renamed.text`,
      version: sql`${courses.version} + 1`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(renamed)}::json) as renamed(id uuid, names text[], text text)`,
    )
    .where(eq(courses.id, sql`renamed.id`));
}

async function rename(
  tx: Scope,
  kind: ListKind,
  wanted: { from: string; to: string; merge: boolean },
): Promise<void> {
  const from = found(await findValue(tx, kind, wanted.from));
  const respelled = listKey(wanted.to) === listKey(from);
  const existing = respelled ? undefined : await findValue(tx, kind, wanted.to);
  if (existing && !wanted.merge) {
    throw alreadyListed('to', existing);
  }
  const to = existing ?? singleSpaced(wanted.to);
  await tx.db.delete(listValues).where(isValue(kind, from));
  await tx.db
    .insert(listValues)
    .values({ kind, key: listKey(to), name: to })
    .onConflictDoNothing();

  const { person, course } = USES[kind];
  if (person) {
    await renameOnPeople(tx, person, from, to);
  }
  if (course) {
    await renameOnCourses(tx, course, from, to);
  }
}

/** Runs a change to the list that a path names, and answers the list as it then is. */
const changeList = (
  scope: Scope,
  name: string,
  change: (tx: Scope, kind: ListKind) => Promise<unknown>,
): Promise<ListUsage> =>
  scope.transact(async tx => {
    await lockDirectory(tx);
    await change(tx, kindOf(name));
    return readUsage(tx, kindOf(name));
  });

export const listAdministrationModule: ServerModule = {
  endpoints: [
    handle(listRoutes.usage, ({ scope, params }) => readUsage(scope, kindOf(params.kind))),
    handle(listRoutes.update, ({ scope, params, body }) =>
      changeList(scope, params.kind, (tx, kind) =>
        body.closed
          ? tx.db.insert(closedLists).values({ kind }).onConflictDoNothing()
          : tx.db.delete(closedLists).where(eq(closedLists.kind, kind)),
      ),
    ),
    handle(listRoutes.add, ({ scope, params, body: { name } }) =>
      changeList(scope, params.kind, async (tx, kind) => {
        const added = await tx.db
          .insert(listValues)
          .values({ kind, key: listKey(name), name: singleSpaced(name) })
          .onConflictDoNothing()
          .returning();
        if (added.length === 0) {
          throw alreadyListed('name', name);
        }
      }),
    ),
    handle(listRoutes.remove, ({ scope, params, query }) =>
      changeList(scope, params.kind, async (tx, kind) => {
        const name = found(await findValue(tx, kind, query.name));
        const { items } = await readUsage(tx, kind);
        if (items.some(item => item.name === name && item.people + item.courses > 0)) {
          throw conflict('in_use', `“${name}” is in use. Merge it into another instead.`);
        }
        await tx.db.delete(listValues).where(isValue(kind, name));
      }),
    ),
    handle(listRoutes.rename, ({ scope, params, body }) =>
      changeList(scope, params.kind, (tx, kind) => rename(tx, kind, body)),
    ),
  ],
};
