import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenAssessment } from '../assessments/given';
import { givenSession } from '../sessions/support';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { someQuestions } from '../support/given';
import { nameOf, ROUTES } from './routes';
import { realIds, sampleOf } from './samples';

/** Set MALFORMED_CASES to 5000 to try every bad value in every field. */
const CASES_PER_ROUTE = Number(process.env.MALFORMED_CASES ?? 20);
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const BAD_VALUES = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', 'a\0b', '\ud800', `'"\\%_&|!:*(`, 'x'.repeat(5000), 'constructor', '😀'],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...[UNKNOWN_ID, [], [null], [UNKNOWN_ID, UNKNOWN_ID], {}, { 'a\0b': 1 }],
  JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

// Well-formed cursors of the shapes that lists use, holding what no column can.
const BAD_CURSORS = [
  'a\0b',
  'text',
  1e308,
  1.5,
  Number.MAX_SAFE_INTEGER,
  '0000-01-01T00:00:00.000Z',
]
  .flatMap(key => [
    key,
    [key, UNKNOWN_ID],
    [key, key],
    [key, key, UNKNOWN_ID],
    [1, key, UNKNOWN_ID],
  ])
  .map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));

const BAD_FILES = [
  ['empty.csv', ''],
  ['nul.csv', 'email,name\na\0@example.com,b\0'],
  ['cut.xlsx', 'PK\x03\x04'],
  ['cut.gif', 'GIF89a'],
  ['cut.pdf', '%PDF-1.7'],
  [`${'n'.repeat(500)}.txt`, 'text'],
];

const company = await startCompany({ demo: true });
const { learner, course, start, right } = await givenAssessment(company);
const session = await givenSession(company);
const idFor = await realIds(company.services, (await company.hire()).id, {
  courses: course.id,
  modules: course.modules[0].id,
  assessments: course.assessment.id,
  attempts: (await start()).id,
  sessions: session.id,
  documents: (await learner.post('/documents', fileForm('notes.pdf', '%PDF-1.7\n%%EOF\n'))).id,
  posts: (await learner.post('/posts', { title: 'A question', body: 'Any tips?' })).id,
});

// What a schema alone does not tell, and a request needs to get past validation.
const newSession = {
  title: 'Lab',
  type: 'in_person',
  capacity: 5,
  startAt: session.startAt,
  endAt: session.endAt,
};
const VALID_FIELDS = {
  'POST /sessions': newSession,
  'POST /sessions/preview': newSession,
  'PUT /courses/:id/assessment': { questions: someQuestions(2) },
  'PUT /attempts/:id/answers': { answers: right(1) },
  'POST /attempts/:id/submit': { answers: right(1) },
  'POST /surveys': { closesAt: session.endAt },
};

const isBranch = value => typeof value === 'object' && value !== null;
const placesIn = value =>
  Object.entries(isBranch(value) ? value : {}).flatMap(([key, child]) => [
    [key],
    ...placesIn(child).map(place => [key, ...place]),
  ]);

/** `base` with `value` at `place`. Whatever `base` lacks on the way there comes from `full`. */
function withValue(base, full, [key, ...rest], value) {
  const copy = structuredClone(base ?? full);
  copy[key] = rest.length > 0 ? withValue(copy[key], full[key], rest, value) : value;
  return copy;
}

function inputsOf(route) {
  const params = Object.fromEntries(
    Array.from(route.path.matchAll(/([\w-]+)\/:(\w+)/g), ([, word, name]) => [
      name,
      name === 'kind' ? 'departments' : idFor(word),
    ]),
  );
  const [least, full] = [false, true].map(everyField => ({
    params,
    query: sampleOf(route.query, { everyField, idFor }) ?? {},
    ...(route.body && {
      body: { ...sampleOf(route.body, { everyField, idFor }), ...VALID_FIELDS[nameOf(route)] },
    }),
  }));
  const spoil = (place, values) => values.map(value => withValue(least, full, place, value));
  const spoiled = placesIn(full)
    .filter(place => place.length > 1 || place[0] === 'body')
    .flatMap(place => spoil(place, place[1] === 'cursor' ? BAD_CURSORS : BAD_VALUES));
  const files = route.upload ? BAD_FILES.map(file => ({ ...least, file })) : [];
  const chosen = fc.shuffledSubarray(spoiled, {
    minLength: Math.min(spoiled.length, CASES_PER_ROUTE),
    maxLength: Math.min(spoiled.length, CASES_PER_ROUTE),
  });
  return [...fc.sample(chosen, { seed: 1, numRuns: 1 })[0], ...files, full, least];
}

const inUrl = value =>
  encodeURIComponent((isBranch(value) ? JSON.stringify(value) : String(value)).toWellFormed());

function send(caller, { method, path }, { params, query, body, file }) {
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const url = `${path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`;
  const call = caller.tries[method.toLowerCase()];
  return body === undefined
    ? call(url, file && fileForm(...file))
    : call(url, JSON.stringify(body), { 'content-type': 'application/json' });
}

// Reads first and deletions last, so that the ids stay real for as long as they can.
const ORDER = ['GET', 'PATCH', 'PUT', 'POST', 'DELETE'];
const ordered = ROUTES.toSorted((a, b) => ORDER.indexOf(a.method) - ORDER.indexOf(b.method));

test.each(ordered.map(route => [nameOf(route), route]))(
  'malformed input does not break %s',
  async (_name, route) => {
    const callers = [await company.signIn('admin@example.com')];
    if (route.access === 'member') {
      callers.push(await company.signIn(learner.email));
    }
    const broken = [];
    for (const [index, input] of inputsOf(route).entries()) {
      const { status } = await send(callers[index % callers.length], route, input);
      if (status >= 500) {
        broken.push(`${status} ${JSON.stringify(input).slice(0, 300)}`);
      }
    }
    expect(broken).toEqual([]);
  },
);
