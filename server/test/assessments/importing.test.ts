import { expect, test } from 'vitest';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { givenCourse } from '../support/given';
import { sheetRows, workbook } from '../support/workbook';

const company = await startCompany();
const { admin } = company;
const preview = (name, content) => admin.post('/imports/questions', fileForm(name, content));

test('the template imports whole, and committing it twice adds its questions once', async () => {
  const template = await admin.get('/imports/questions/template');
  const { id: courseId } = await givenCourse(company);
  const { id, items, problems } = await preview('questions.csv', template);
  expect(problems).toEqual([]);
  expect(items.map(({ type, correct }) => [type, correct])).toEqual([
    ['single', [0]],
    ['multi', [0, 2]],
    ['truefalse', [1]],
    ['short', []],
  ]);
  expect((await admin.tries.get(`/courses/${courseId}/assessment`)).status).toBe(404);
  expect((await admin.tries.post(`/imports/${id}/commit`)).body.fields).toHaveProperty('courseId');
  expect((await admin.post(`/imports/${id}/commit`, { courseId })).added).toBe(4);
  const again = await preview('questions.csv', template);
  expect((await admin.post(`/imports/${again.id}/commit`, { courseId })).unchanged).toBe(4);
  expect((await admin.get(`/courses/${courseId}/assessment`)).questions).toHaveLength(4);
});

test('a sheet names keys by letter, number or text, and an unclear one is reported', async () => {
  const rows = [
    'Safety quiz',
    'QUESTION;Option 1;Option 2;Option 3;Correct answer',
    'By text;Red;Green;;green',
    'By number, past a gap;Red;;Blue;3',
    'Two plus nothing?;2;4;1;2',
    'Out of range;Red;Green;;C',
    'No key;Red;Green;;',
  ];
  const { items, problems } = await preview('quiz.csv', rows.join('\r\n'));
  expect(items).toMatchObject([
    { row: 3, options: ['Red', 'Green'], correct: [1] },
    { row: 4, options: ['Red', 'Blue'], correct: [1] },
  ]);
  expect(problems.map(({ row }) => row)).toEqual([5, 6, 7]);
  expect(problems[0].message).toContain("Use the option's letter");
});

test('a workbook is read from the sheet that holds the questions', async () => {
  const questions = sheetRows([
    ['Question', 'Options', 'Correct'],
    ['Which are exits?', 'Door | Lift | Stairs', 'A, C'],
  ]);
  const { items } = await preview('quiz.xlsx', workbook(sheetRows([['Read me']]), questions));
  expect(items).toMatchObject([
    { type: 'multi', options: ['Door', 'Lift', 'Stairs'], correct: [0, 2] },
  ]);
});

test('GIFT keeps feedback, undoes escapes and names what does not fit', async () => {
  const blocks = [
    '// A comment\n$CATEGORY: safety',
    'Note: which is 1 \\= 1?{=This#Well done ~That}',
    'Pick two{~%50%A ~%-100%B ~%50%C}',
    '[html]<p>Fire &amp; smoke <b>rise</b></p>{T}',
    'Name the exit{=North door}',
    '::Pairs::Match{=a -> 1 =b -> 2 =c -> 3}',
    'How many?{#4:1}',
    'Unclosed {=a ~b',
  ];
  const { items, problems } = await preview('export.txt', blocks.join('\n\n'));
  expect(items).toMatchObject([
    {
      type: 'single',
      text: 'Note: which is 1 = 1?',
      correct: [0],
      explanation: 'This — Well done',
    },
    { type: 'multi', correct: [0, 2] },
    { type: 'truefalse', text: 'Fire & smoke rise', correct: [0] },
    { type: 'short', explanation: 'Accepted answers: North door' },
  ]);
  expect(problems).toEqual([
    { row: 12, message: expect.stringContaining('“Pairs” is a matching question') },
    { row: 14, message: expect.stringContaining('“How many?” is a numerical question') },
    { row: 16, message: expect.stringContaining('not valid GIFT') },
  ]);
});

test.each([
  ['empty.csv', '', 'empty'],
  ['people.csv', 'Name,Email\nAda,ada@example.com', 'No column is headed Question'],
  ['long.gift', 'Really?{T}\n\n'.repeat(501), 'at most 500'],
])('%s is refused with its cause', async (name, content, cause) => {
  await expect(preview(name, content)).rejects.toThrow(cause);
});
