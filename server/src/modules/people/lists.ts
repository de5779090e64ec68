import type { ListKind, Lists } from '@learning/core/contract/lists';
import { listKey, notInList, singleSpaced } from '@learning/core/rules/people';
import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import { invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';

const selectLists = preparedSql<{ kind: ListKind; names: string[] | null }>(sql`
  select kind, json_agg(name order by key) as names from list_values group by kind
  union all select kind, null from closed_lists`);

export async function readLists(scope: Scope): Promise<Lists> {
  const rows = await selectLists(scope);
  const list = (kind: ListKind): Lists[ListKind] => ({
    values: rows.find(row => row.kind === kind && row.names)?.names ?? [],
    closed: rows.some(row => row.kind === kind && !row.names),
  });
  return { departments: list('departments'), jobRoles: list('jobRoles'), kpiTags: list('kpiTags') };
}

// Updating a value to itself returns its stored spelling, also where another request just added it.
const upsertValues = preparedSql<{ key: string; name: string }>(sql`
  insert into list_values (kind, key, name)
  select given.kind, given.key, given.name
  from json_to_recordset(${sql.placeholder('values')}::json) as given(kind text, key text, name text)
  where not exists (select from closed_lists where kind = given.kind)
    or exists (select from list_values where kind = given.kind and key = given.key)
  order by given.key
  on conflict (kind, key) do update set name = list_values.name
  returning key, name`);

/**
 * The list's own spelling of each name, without repeats. An open list gains the names it lacks; a
 * closed one refuses them at `field`.
 */
export async function resolveListValues(
  tx: Scope,
  kind: ListKind,
  names: readonly string[],
  field: string,
): Promise<string[]> {
  const wanted = new Map<string, string>();
  for (const name of names) {
    wanted.set(listKey(name), wanted.get(listKey(name)) ?? singleSpaced(name));
  }
  if (wanted.size === 0) {
    return [];
  }
  const values = JSON.stringify(Array.from(wanted, ([key, name]) => ({ kind, key, name })));
  const stored = new Map((await upsertValues(tx, { values })).map(row => [row.key, row.name]));
  return Array.from(wanted, ([key, name]) => {
    const spelling = stored.get(key);
    if (spelling === undefined) {
      throw invalid(field, notInList(kind, name));
    }
    return spelling;
  });
}

export async function resolveListValue(
  tx: Scope,
  kind: ListKind,
  name: string,
  field: string,
): Promise<string> {
  const [spelling = name] = await resolveListValues(tx, kind, [name], field);
  return spelling;
}
