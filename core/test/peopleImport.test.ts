import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameWords, queryWords } from '../src/rules/people';
import { planImport } from '../src/rules/peopleImport';

const address = n => `p${n}@example.com`;
const open = { values: [], closed: false };
const plan = (rows, people) =>
  planImport(rows, {
    people,
    lists: { departments: open, jobRoles: open },
    domains: ['example.com'],
  });

const anyone = fc.nat(9).map(address);
const files = fc
  .uniqueArray(
    fc.record({
      email: anyone,
      name: fc.constantFrom('Ann', 'Bo', 'Cy', ''),
      department: fc.constantFrom('Sales', 'Legal', ''),
      managerEmail: fc.option(anyone, { nil: '' }),
    }),
    { selector: row => row.email, maxLength: 10 },
  )
  .map(rows =>
    rows.map((row, index) => ({ ...row, row: index + 2, jobRole: '', disabled: false })),
  );

function apply(people, { items, newManagers }) {
  const next = new Map(people);
  for (const item of items) {
    const filled = Object.entries(item).filter(([, value]) => value);
    const blank = { department: '', jobRole: '', managerEmail: '', role: 'learner', active: true };
    next.set(item.email, { ...blank, ...people.get(item.email), ...Object.fromEntries(filled) });
  }
  newManagers.forEach(email => next.set(email, { ...next.get(email), role: 'manager' }));
  return next;
}

const companies = fc
  .array(files, { maxLength: 3 })
  .map(history => history.reduce((people, rows) => apply(people, plan(rows, people)), new Map()));

test('after any import, every line ends at a top and every manager is one', () => {
  fc.assert(
    fc.property(companies, files, (before, rows) => {
      const people = apply(before, plan(rows, before));
      for (let person of people.values()) {
        for (let steps = 0; person.managerEmail; steps++) {
          person = people.get(person.managerEmail);
          expect(person.role).toBe('manager');
          expect(steps).toBeLessThan(people.size);
        }
      }
    }),
    { numRuns: 500 },
  );
});

test('each row is an item or a problem, whatever the order of rows', () => {
  fc.assert(
    fc.property(companies, files, (people, rows) => {
      const numbers = list => list.map(({ row }) => row).sort((a, b) => a - b);
      const { items, problems } = plan(rows, people);
      expect(numbers([...items, ...problems])).toEqual(numbers(rows));
      expect(numbers(plan([...rows].reverse(), people).items)).toEqual(numbers(items));
    }),
  );
});

test('the sound rows of a file change nothing the second time', () => {
  fc.assert(
    fc.property(companies, files, (people, rows) => {
      const first = plan(rows, people);
      const sound = rows.filter(row => first.items.some(item => item.row === row.row));
      expect(plan(sound, people)).toEqual({ ...first, problems: [] });
      expect(plan(sound, apply(people, first)).items.map(item => item.action)).toEqual(
        sound.map(() => 'keep'),
      );
    }),
  );
});

test('a name is found by typing it, with words that are safe in a text search query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(nameWords(name)).toEqual(expect.arrayContaining(queryWords(name)));
      expect(queryWords(name).join('')).not.toMatch(/['\\\s]/);
    }),
  );
});
