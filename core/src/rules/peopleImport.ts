import { email as emailField, text } from '../contract/fields';
import type { ImportProblem } from '../contract/imports';
import { type Lists, MAX_LIST_VALUE_LENGTH } from '../contract/lists';
import { MAX_NAME_LENGTH, type Role } from '../contract/people';
import { IMPORTED_FIELDS, type ImportedField, type ImportedPerson } from '../contract/peopleImport';
import { domainOf, listKey, notInList } from './people';

/** Blank where the file, or the person, has no value. Addresses are in lower case. */
export type PersonValues = Record<ImportedField | 'email', string>;

export interface PersonRow extends PersonValues {
  row: number;
  /** The file marks the account as disabled. */
  disabled: boolean;
}

export interface Directory {
  /** By address. */
  people: ReadonlyMap<string, PersonValues & { role: Role; active: boolean }>;
  lists: Pick<Lists, 'departments' | 'jobRoles'>;
  domains: readonly string[];
}

export interface ImportPlan {
  items: ImportedPerson[];
  problems: ImportProblem[];
  newManagers: string[];
}

type Reject = (row: PersonRow, message: string) => void;

const LISTED = [
  ['department', 'departments'],
  ['jobRole', 'jobRoles'],
] as const;

const TEXT_FIELDS = [
  ['name', 'Name', text(MAX_NAME_LENGTH)],
  ['department', 'Department', text(MAX_LIST_VALUE_LENGTH)],
  ['jobRole', 'Job role', text(MAX_LIST_VALUE_LENGTH)],
] as const;

const quoted = (value: string): string => `“${value.slice(0, 80)}”`;

function faultIn(row: PersonRow, { people, domains }: Directory): string | undefined {
  if (!row.email) {
    return 'The email address is missing.';
  }
  for (const address of [row.email, row.managerEmail]) {
    if (address && !emailField.safeParse(address).success) {
      return `${quoted(address)} is not an email address.`;
    }
  }
  if (!domains.includes(domainOf(row.email))) {
    return `${row.email} is not in a company domain (${domains.join(', ')}).`;
  }
  for (const [field, label, schema] of TEXT_FIELDS) {
    const issue = schema.safeParse(row[field]).error?.issues[0];
    if (issue) {
      return `${label}: ${issue.message}`;
    }
  }
  if (!people.has(row.email) && (row.disabled || !row.name)) {
    return row.disabled ? `The file marks ${row.email} as disabled.` : 'The name is missing.';
  }
  return row.managerEmail === row.email
    ? `${row.email} is their own manager, which is a reporting loop.`
    : undefined;
}

/** Rewrites departments and job roles as their list, or else their first row, spells them. */
function respell(rows: PersonRow[], { lists }: Directory, reject: Reject): void {
  for (const [field, kind] of LISTED) {
    const { values, closed } = lists[kind];
    const spellings = new Map(values.map(name => [listKey(name), name]));
    for (const row of rows.filter(each => each[field])) {
      const key = listKey(row[field]);
      if (closed && !spellings.has(key)) {
        reject(row, notInList(kind, row[field]));
      } else {
        row[field] = spellings.get(key) ?? row[field];
        spellings.set(key, row[field]);
      }
    }
  }
}

function groupBy(rows: Iterable<PersonRow>, field: keyof PersonValues): Map<string, PersonRow[]> {
  const groups = new Map<string, PersonRow[]>();
  for (const row of rows) {
    const group = groups.get(row[field]) ?? [];
    groups.set(row[field], group);
    group.push(row);
  }
  return groups;
}

/** An exact repeat costs only the repeat. Where rows disagree, none is believed. */
function rejectDuplicates(rows: PersonRow[], reject: Reject): void {
  for (const [first, ...repeats] of groupBy(rows, 'email').values()) {
    if (!first) continue;
    const rival = repeats.find(row => IMPORTED_FIELDS.some(field => row[field] !== first[field]));
    const duplicate = (other: PersonRow): string =>
      `${first.email} is a duplicate of row ${other.row}${rival ? ', with other details' : ''}.`;
    repeats.forEach(row => reject(row, duplicate(first)));
    if (rival) {
      reject(first, duplicate(rival));
    }
  }
}

/** The loops that following `next` from any of `starts` runs into. Each node is visited once. */
function findLoops(
  starts: Iterable<string>,
  next: (node: string) => string | undefined,
): string[][] {
  const seen = new Set<string>();
  const loops: string[][] = [];
  for (const start of starts) {
    const path: string[] = [];
    let node: string | undefined = start;
    for (; node && !seen.has(node); node = next(node)) {
      seen.add(node);
      path.push(node);
    }
    if (node && path.includes(node)) {
      loops.push(path.slice(path.indexOf(node)));
    }
  }
  return loops;
}

/** Drops rows from `kept` until every manager exists and no line loops. Each drop can cause more. */
function settleManagers(
  kept: Map<string, PersonRow>,
  inFile: ReadonlySet<string>,
  { people }: Directory,
  reject: Reject,
): void {
  const moves = (row: PersonRow): boolean =>
    !!row.managerEmail && row.managerEmail !== people.get(row.email)?.managerEmail;
  const reportsOf = groupBy([...kept.values()].filter(moves), 'managerEmail');
  const lost = (manager: string): string =>
    inFile.has(manager)
      ? `The row of the manager, ${manager}, has a problem.`
      : `The manager, ${manager}, is unknown: not in this file and not in the company.`;

  const drop = (faults: [PersonRow, string][]): void => {
    for (const [row, message] of faults) {
      if (kept.delete(row.email)) {
        reject(row, message);
        const orphans = people.has(row.email) ? [] : (reportsOf.get(row.email) ?? []);
        orphans.forEach(orphan => faults.push([orphan, lost(row.email)]));
      }
    }
  };

  for (const [manager, reports] of reportsOf) {
    const known = people.get(manager);
    if (known ? !known.active : !kept.has(manager)) {
      const message = known ? `The manager, ${manager}, is deactivated.` : lost(manager);
      drop(reports.map(row => [row, message]));
    }
  }
  for (let before = Infinity; kept.size < before;) {
    before = kept.size;
    const looping = findLoops(
      kept.keys(),
      email => kept.get(email)?.managerEmail || people.get(email)?.managerEmail,
    ).flatMap(loop => loop.flatMap(email => kept.get(email) ?? []).filter(moves));
    drop(
      looping.map(row => [row, `Reporting to ${row.managerEmail} would make a reporting loop.`]),
    );
  }
}

/** What importing `given` would do. The rows in `items` can be applied together, in any order. */
export function planImport(given: readonly PersonRow[], directory: Directory): ImportPlan {
  const { people } = directory;
  const rows = given.map(row => ({ ...row }));
  const faults = new Map<number, string>();
  const reject: Reject = ({ row }, message) => faults.set(row, faults.get(row) ?? message);
  const sound = (): PersonRow[] => rows.filter(({ row }) => !faults.has(row));

  for (const row of rows) {
    const fault = faultIn(row, directory);
    if (fault) reject(row, fault);
  }
  respell(sound(), directory, reject);
  rejectDuplicates(sound(), reject);
  const kept = new Map(sound().map(row => [row.email, row]));
  settleManagers(kept, new Set(rows.map(row => row.email)), directory, reject);

  const newManagers = new Set(
    [...kept.values()]
      .filter(row => row.managerEmail && row.managerEmail !== people.get(row.email)?.managerEmail)
      .map(row => row.managerEmail)
      .filter(manager => (people.get(manager)?.role ?? 'learner') === 'learner'),
  );
  const items = Array.from(kept.values(), (row): ImportedPerson => {
    const known = people.get(row.email);
    const changes = IMPORTED_FIELDS.flatMap(field =>
      known && row[field] && row[field] !== known[field]
        ? { field, from: known[field], to: row[field] }
        : [],
    );
    const becomesManager = newManagers.has(row.email);
    const action = !known ? 'add' : changes.length > 0 || becomesManager ? 'change' : 'keep';
    return { ...row, managerEmail: row.managerEmail || null, action, changes, becomesManager };
  });
  const problems = Array.from(faults, ([row, message]) => ({ row, message }));
  return { items, problems: problems.sort((a, b) => a.row - b.row), newManagers: [...newManagers] };
}
