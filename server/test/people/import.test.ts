import { DAY } from '@learning/core/rules/time';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { imports } from '../../src/modules/imports/tables';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';
import { sheetRows, workbook } from '../support/workbook';

const company = await startCompany();
const { admin } = company;

const HEADER = 'name,email,department,job role,manager email';
const csv = (...rows) => [HEADER, ...rows].join('\n');
const send = (content, query = '') =>
  admin.tries.post(`/imports/people${query}`, fileForm('staff', content));
const preview = async (content, query?) => (await send(content, query)).body;
const commit = ({ id }) => admin.post(`/imports/${id}/commit`);
const find = async q => (await admin.get(`/users?q=${q}`)).items[0];

const ROWS = [
  ['Renée Größer', 'renee@example.com', 'Field, West', 'Engineer', 'andre@example.com'],
  ['André Núñez', 'andre@example.com', 'Field, West', 'Supervisor', ''],
];
const quoted = row => row.map(cell => `"${cell}"`).join();

test.each([
  ['plain CSV', csv(...ROWS.map(quoted))],
  [
    'Windows-1252 with a title, semicolons and empty rows',
    iconv.encode(
      [
        'Staff, as of today',
        ';;;;',
        'Employee Name;E-Mail;DEPT;Position;Reports to',
        ...ROWS.map(row => row.join(';').replace('renee@', 'Renee@')),
        ';;;;',
      ].join('\r\n'),
      'win1252',
    ),
  ],
  [
    'UTF-16 with tabs',
    iconv.encode([HEADER.split(','), ...ROWS].map(row => row.join('\t')).join('\r\n'), 'utf16'),
  ],
  [
    'a workbook with a cover sheet',
    workbook(sheetRows([['Read me']]), sheetRows([HEADER.split(','), ...ROWS])),
  ],
  [
    "Google's columns",
    [
      'First Name [Required],Last Name [Required],Email Address [Required],Department,Employee Title,Manager Email,Password [Required]',
      ...ROWS.map(([name, ...rest]) => quoted([...name.split(' '), ...rest, 'hunter2'])),
    ].join('\n'),
  ],
])('reads %s', async (_name, content) => {
  const answer = await preview(content);
  expect(answer.problems).toEqual([]);
  expect(
    answer.items.map(item => [
      item.name,
      item.email,
      item.department,
      item.jobRole,
      item.managerEmail ?? '',
    ]),
  ).toEqual(ROWS);
  const stored = await company.services.database.db.select().from(imports);
  expect(JSON.stringify([answer, stored])).not.toContain('hunter2');
});

test('a preview changes nothing, a commit applies it once, and a second import changes nothing', async () => {
  const file = csv(...ROWS.map(quoted));
  const first = await preview(file);
  expect(await find('renee')).toBeUndefined();
  expect(await commit(first)).toMatchObject({ added: 2, changed: 0 });
  expect(await commit(first)).toMatchObject({ added: 2 });
  const andre = await find('nunez');
  expect(andre).toMatchObject({ role: 'manager', registered: false });
  expect(await find('renee')).toMatchObject({ role: 'learner', managerId: andre.id });
  expect(await commit(await preview(file))).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
});

test('blank cells and absent columns keep what is there; imported values are locked at registration', async () => {
  const update = await preview(
    'userPrincipalName,mail,jobTitle,department\nrg@example.com,renee@example.com,Senior engineer,',
  );
  expect(update.items[0].changes).toEqual([
    { field: 'jobRole', from: 'Engineer', to: 'Senior engineer' },
  ]);
  await commit(update);

  const renee = await company.signIn('renee@example.com');
  expect(await renee.get('/registration')).toMatchObject({
    manager: { name: 'André Núñez' },
    locked: ['name', 'department', 'jobRole', 'managerId'],
  });
  const user = await renee.post('/users', {
    name: 'X',
    department: 'X',
    jobRole: 'X',
    managerId: admin.id,
  });
  expect(user).toMatchObject({
    name: 'Renée Größer',
    department: 'Field, West',
    jobRole: 'Senior engineer',
    managerId: (await find('nunez')).id,
  });
  expect((await renee.tries.patch(`/users/${user.id}`, { name: 'X' })).status).toBe(403);
});

test('each problem is reported with its row, and only sound rows are applied', async () => {
  const answer = await preview(
    csv(
      'A,a@example.com,,,b@example.com',
      'B,b@example.com,,,a@example.com',
      'Under A,c@example.com,,,a@example.com',
      '',
      'No address,,,,',
      'Outsider,d@example.org,,,',
      'Twin,twin@example.com,One,,',
      'Twin,TWIN@example.com,Two,,',
      'Lost,lost@example.com,,,nobody@example.com',
      ',nameless@example.com,,,',
      ',andre@example.com,,,renee@example.com',
      'Shifted,shifted@example.com,Field, West,Engineer,andre@example.com',
      '=2+2,formula@example.com,,,',
    ),
  );
  const expected = {
    2: /loop/,
    3: /loop/,
    4: /row of the manager/,
    6: /missing/,
    7: /domain/,
    8: /duplicate of row 9/,
    9: /duplicate of row 8/,
    10: /unknown/,
    11: /name is missing/,
    12: /loop/,
    13: /more cells/,
  };
  expect(answer.problems).toEqual(
    Object.entries(expected).map(([row, message]) => ({
      row: Number(row),
      message: expect.stringMatching(message),
    })),
  );
  expect(await commit(answer)).toMatchObject({ added: 1, changed: 0 });
});

test('an export keeps formulas as text, and imports back unchanged', async () => {
  const exported = await admin.get('/exports/people');
  expect(exported.toString()).toContain(`"'=2+2",formula@example.com`);
  const again = await preview(exported);
  expect(again.problems).toEqual([]);
  expect(again.items.map(item => item.action)).toEqual(['keep', 'keep', 'keep', 'keep']);
});

test('columns can be corrected, but never to a password', async () => {
  const file = 'Wer,Adresse,Passwort\nUte Berg,ute@example.com,hunter2';
  expect(await preview(file)).toMatchObject({
    items: [],
    problems: [{ row: 1 }],
    headers: [{ title: 'Wer' }, { title: 'Adresse' }],
  });
  expect((await preview(file, '?name=0&email=1')).items).toMatchObject([{ name: 'Ute Berg' }]);
  expect((await send(file, '?name=2&email=1')).status).toBe(400);
});

test("an import's change of manager promotes them and moves the open request", async () => {
  const [old, next] = [await company.hire({ role: 'manager' }), await company.hire()];
  const learner = await company.hire({ manager: old });
  const { id } = await enroll(learner, await givenCourse(company, { requiresApproval: true }));
  const answer = await preview(csv(`,${learner.email},,,${next.email}`));
  expect(answer.newManagers).toEqual([next.email]);
  await commit(answer);
  expect((await next.get('/me')).role).toBe('manager');
  expect(
    (await next.post(`/enrollments/${id}/decision`, { step: 1, decision: 'approve' })).status,
  ).toBe('active');
});

test('a preview that has gone stale or old applies nothing', async () => {
  const [one, two] = [
    await company.hire({ role: 'manager' }),
    await company.hire({ role: 'manager' }),
  ];
  const stale = await preview(csv('Fresh,fresh@example.com,,,', `,${one.email},,,${two.email}`));
  await admin.patch(`/users/${two.id}`, { managerId: one.id });
  expect((await admin.tries.post(`/imports/${stale.id}/commit`)).body.code).toBe('stale_preview');
  const old = await preview(csv('Fresh,fresh@example.com,,,'));
  company.clock.advance(DAY);
  expect((await admin.tries.post(`/imports/${old.id}/commit`)).status).toBe(404);
  expect(await find('fresh')).toBeUndefined();
});

test.each([
  ['too many rows', () => `email\n${'a@example.com\n'.repeat(100_001)}`, /100,000 rows/],
  ['too many bytes', () => 'x'.repeat(20 * 1024 * 1024 + 1), /20 MB/],
  ['a workbook that unpacks huge', () => workbook(' '.repeat(101 * 1024 * 1024)), /unpacks/],
  [
    'a workbook with a far-off cell',
    () => workbook('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'),
    /cells/,
  ],
  ['half a workbook', () => workbook(sheetRows(ROWS)).slice(0, 300), /cannot be read/],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /CSV|no rows/],
  ['an unclosed quote', () => csv('"A,a@example.com', 'B,b@example.com'), /Row 2.*quotation/],
  ['only a header', () => csv(), /no rows/],
])('refuses %s', async (_name, content, message) => {
  const { status, body } = await send(content());
  expect(body.message).toMatch(message);
  expect([400, 413]).toContain(status);
});
