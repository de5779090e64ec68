import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@learning/core/contract/imports';
import { fold } from '@learning/core/rules/search';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid, Refusal } from './refusals';
import { readSheets } from './workbook';

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Table<Field extends string> {
  header: SheetRow;
  /** The index of each recognised field's column. */
  columns: Partial<Record<Field, number>>;
  /** The rows below the header that hold anything, trimmed. */
  rows: SheetRow[];
}

/** The headings that mean each field, best first. Case, accents, spaces and `[notes]` are ignored. */
export type Headings<Field extends string> = Record<Field, readonly string[]>;

const HEADER_WITHIN_ROWS = 30;
const SEPARATORS = [',', ';', '\t', '|'];
const NOT_A_TABLE =
  'This file holds binary data, not text. Choose a CSV file or an .xlsx workbook without a password.';

/** A text file's content, in whichever encoding it was saved. */
export function decodeText(bytes: Buffer): string {
  const encoding = isUtf8(bytes) && !bytes.includes(0) ? 'utf8' : chardet.detect(bytes);
  const text = encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : '\0';
  if (text.includes('\0')) {
    throw invalid('file', NOT_A_TABLE);
  }
  return text;
}

const headingKey = (heading: string): string =>
  fold(heading.slice(0, 200)).replace(/\[.*?\]|\(.*?\)|[^\p{L}\p{N}]/gu, '');

/** The first row that names the most fields. */
function findHeader<Field extends string>(
  grid: string[][],
  headings: Headings<Field>,
): { index: number; columns: Table<Field>['columns']; score: number } {
  const candidates = grid.slice(0, HEADER_WITHIN_ROWS).map((cells, index) => {
    const keys = cells.map(headingKey);
    const recognised = Object.entries<readonly string[]>(headings).flatMap(([field, names]) => {
      const column = names.map(name => keys.indexOf(headingKey(name))).find(at => at >= 0);
      return column === undefined ? [] : [[field, column] as const];
    });
    // Where nothing is recognised, the fullest row is the likeliest header.
    const fullness = 1 - 1 / (1 + keys.filter(Boolean).length);
    const columns = Object.fromEntries(recognised) as Table<Field>['columns'];
    return { index, columns, score: recognised.length + fullness };
  });
  return bestOf(candidates, ({ score }) => score) ?? { index: 0, columns: {}, score: 0 };
}

const bestOf = <Item>(items: Item[], score: (item: Item) => number): Item | undefined =>
  items.map(item => ({ item, score: score(item) })).sort((a, b) => b.score - a.score)[0]?.item;

function readCsv<Field extends string>(text: string, headings: Headings<Field>): string[][] {
  // Papa's own guess is misled by a title above the header, so the header decides.
  const delimiter = bestOf(SEPARATORS, separator => {
    const top = Papa.parse<string[]>(text.slice(0, 100_000), { delimiter: separator });
    return findHeader(top.data, headings).score;
  });
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    preview: 2 * MAX_IMPORT_ROWS + HEADER_WITHIN_ROWS,
  });
  const [broken] = errors;
  if (broken) {
    throw invalid('file', `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`);
  }
  if (data.length >= 2 * MAX_IMPORT_ROWS + HEADER_WITHIN_ROWS) {
    throw tooManyRows();
  }
  return data;
}

function tooManyRows(): Refusal {
  const message = `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it and import each part.`;
  return new Refusal(413, 'too_large', message, { file: message });
}

/** Reads a CSV file, or the sheet of a workbook whose header fits best. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  headings: Headings<Field>,
): Promise<Table<Field>> {
  const isZip = bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));
  const grids = isZip ? await readSheets(bytes) : [readCsv(decodeText(bytes), headings)];
  const grid = bestOf(grids, sheet => findHeader(sheet, headings).score) ?? [];
  const { index, columns } = findHeader(grid, headings);
  const [header, ...rows] = grid
    .map((cells, at) => ({ number: at + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(({ number, cells }) => number > index && cells.some(Boolean));
  if (!header || rows.length === 0) {
    throw invalid('file', 'This file has no rows below its header.');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  return { header, columns, rows };
}
