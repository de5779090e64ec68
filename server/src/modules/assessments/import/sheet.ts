import { MAX_OPTIONS, TRUE_FALSE } from '@learning/core/contract/assessments';
import type { QuestionType } from '@learning/core/rules/scoring';
import { fold } from '@learning/core/rules/search';
import { invalid } from '../../../platform/refusals';
import { readTable } from '../../../platform/spreadsheet';
import { quote, type Reading } from './draft';

/** More than a question may have, so that a surplus option is reported and not dropped. */
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const HEADINGS: Record<string, string[]> = {
  type: ['type', 'question type', 'kind'],
  text: ['question', 'question text', 'text', 'prompt'],
  options: ['options', 'choices'],
  correct: ['correct', 'correct answer', 'correct answers', 'right answer', 'key', 'answer'],
  explanation: ['explanation', 'feedback', 'rationale'],
  ...Object.fromEntries(
    LETTERS.map((letter, index) => [
      letter,
      ['option', 'choice', 'answer']
        .flatMap(word => [`${word} ${letter}`, `${word} ${index + 1}`])
        .concat(letter),
    ]),
  ),
};

const TYPE_NAMES: Record<QuestionType, string[]> = {
  single: ['single', 'singlechoice'],
  multi: ['multi', 'multichoice', 'multiple', 'multiselect', 'multipleanswers', 'checkbox'],
  truefalse: ['truefalse', 'trueorfalse', 'tf'],
  short: ['short', 'shortanswer', 'shorttext', 'text', 'essay'],
};
/** These name either kind of choice, so the key decides. */
const UNSPECIFIC_TYPES = ['', 'multiplechoice', 'mc', 'mcq', 'choice'];
const TRUTH_WORDS = [
  ['true', 't', 'yes'],
  ['false', 'f', 'no'],
];

export const TEMPLATE = {
  header: [
    'Type',
    'Question',
    ...LETTERS.slice(0, 4).map(l => `Option ${l}`),
    'Correct',
    'Explanation',
  ],
  rows: [
    [
      'single',
      'Who hears first of a lost laptop?',
      'IT',
      'Finance',
      'Nobody',
      '',
      'A',
      'IT can lock it.',
    ],
    ['multi', 'Which are personal data?', 'A name', 'A price', 'An address', 'A logo', 'A, C', ''],
    ['truefalse', 'A password may be shared within a team.', '', '', '', '', 'False', ''],
    [
      'short',
      'How do you check who a caller is?',
      '',
      '',
      '',
      '',
      '',
      'Ask for two account details.',
    ],
  ],
};

const placeOf = (token: string): number =>
  /^\d+$/.test(token) ? Number(token) - 1 : LETTERS.indexOf(token.toUpperCase());

/** The columns that a Correct cell names by letter, number or text, or why that is unclear. */
function readKey(cell: string, columns: string[]): number[] | string {
  const withText = (text: string) => {
    const exact = columns.indexOf(text);
    return exact >= 0 ? exact : columns.findIndex(option => fold(option) === fold(text));
  };
  const tokens = withText(cell) >= 0 ? [cell] : cell.split(/[,;|]/).map(token => token.trim());
  const key: number[] = [];
  for (const token of tokens.filter(Boolean)) {
    const byText = withText(token);
    const places = token.split(/\s+/).map(placeOf);
    const byPlace = places.every(place => columns[place]) ? places : [];
    if (byText >= 0 && /^\d+$/.test(token) && byPlace.some(place => place !== byText)) {
      return `Correct says ${quote(token)}, which is both an option's text and another's number. Use the option's letter.`;
    }
    if (byText < 0 && byPlace.length === 0) {
      return `Correct says ${quote(token)}, which is not one of the options. Use letters, such as A or A, C.`;
    }
    key.push(...(byPlace.length > 0 ? byPlace : [byText]));
  }
  return key;
}

function readRow(row: number, cell: (field: string) => string): Reading {
  const typeName = fold(cell('type')).replace(/[^\p{L}]/gu, '');
  const named = (Object.keys(TYPE_NAMES) as QuestionType[]).find(type =>
    TYPE_NAMES[type].includes(typeName),
  );
  if (!named && !UNSPECIFIC_TYPES.includes(typeName)) {
    const problem = `${quote(cell('type'))} is not a type. Use single, multi, truefalse or short.`;
    return { row, problem };
  }
  const [text, explanation, answer] = [cell('text'), cell('explanation'), cell('correct')];
  const listed = cell('options').split(/[|\n]/);
  const columns = cell('options') ? listed.map(option => option.trim()) : LETTERS.map(cell);
  const hasOptions = columns.some(Boolean);
  const truth = TRUTH_WORDS.findIndex(words => words.includes(fold(answer)));
  const type = named ?? (hasOptions || typeName ? undefined : truth >= 0 ? 'truefalse' : 'short');

  if (type === 'short') {
    const notes = [answer && `Accepted answers: ${answer}`, explanation];
    return { row, draft: { type, text, explanation: notes.filter(Boolean).join('\n') } };
  }
  if (type === 'truefalse' && !hasOptions) {
    return truth >= 0
      ? { row, draft: { type, text, explanation, options: TRUE_FALSE, correct: [truth] } }
      : { row, problem: 'Write True or False under Correct.' };
  }
  const key = readKey(answer, columns);
  if (typeof key === 'string') {
    return { row, problem: key };
  }
  const filled = columns.flatMap((option, column) => (option ? [column] : []));
  return {
    row,
    draft: {
      type: type ?? (key.length > 1 ? 'multi' : 'single'),
      text,
      explanation,
      options: columns.filter(Boolean).slice(0, MAX_OPTIONS + 1),
      correct: key.map(column => filled.indexOf(column)),
    },
  };
}

export async function readQuestionSheet(bytes: Buffer): Promise<(() => Reading)[]> {
  const { header, columns, rows } = await readTable(bytes, HEADINGS);
  if (columns.text === undefined) {
    throw invalid(
      'file',
      'No column is headed Question. Download the template to see the columns.',
    );
  }
  return rows.map(
    ({ number, cells }) =>
      () =>
        cells.slice(header.cells.length).some(Boolean)
          ? {
              row: number,
              problem:
                'This row has more cells than the header. Put quotes around text that holds the separator.',
            }
          : readRow(number, field => cells[columns[field] ?? -1] ?? ''),
  );
}
