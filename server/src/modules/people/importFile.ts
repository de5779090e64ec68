import type { ImportProblem } from '@learning/core/contract/imports';
import {
  NO_COLUMN,
  PEOPLE_COLUMNS,
  type PeopleColumn,
  type PeoplePreview,
} from '@learning/core/contract/peopleImport';
import { singleSpaced } from '@learning/core/rules/people';
import type { PersonRow } from '@learning/core/rules/peopleImport';
import { invalid } from '../../platform/refusals';
import { type Headings, readTable, type SheetRow } from '../../platform/spreadsheet';

const HEADINGS: Headings<PeopleColumn> = {
  email: [
    'email',
    'email address',
    'work email',
    'primary email',
    'employee email',
    'mail',
    'userPrincipalName',
  ],
  name: ['full name', 'display name', 'employee name', 'name'],
  firstName: ['first name', 'given name', 'forename'],
  lastName: ['last name', 'surname', 'family name'],
  department: ['department', 'department name', 'dept'],
  jobRole: ['job role', 'job title', 'employee title', 'position', 'job', 'title', 'role'],
  managerEmail: [
    "manager's email",
    'manager email',
    'manager email address',
    'line manager email',
    'supervisor email',
    'manager',
    'line manager',
    'supervisor',
    'reports to',
  ],
  status: ['account enabled', 'status'],
};

const SECRET_HEADING = /passw|passcode|secret/i;
const DISABLED = /^(false|disabled|suspended|archived|deactivated|inactive|terminated)$/i;
const MAX_COLUMNS_OFFERED = 200;
const NO_EMAIL_COLUMN = 'No column of email addresses was recognised.';

type Columns = PeoplePreview['columns'];

interface PeopleFile extends Pick<PeoplePreview, 'headers' | 'columns'> {
  rows: PersonRow[];
  /** Those of the file as a whole. */
  problems: ImportProblem[];
}

function readRow({ number, cells }: SheetRow, columns: Columns): PersonRow {
  // An export puts an apostrophe before what a spreadsheet would run as a formula.
  const cell = (field: PeopleColumn): string =>
    singleSpaced(cells[columns[field]] ?? '')
      .replace(/^'(?=[=+\-@])/, '')
      .normalize();
  return {
    row: number,
    name: cell('name') || `${cell('firstName')} ${cell('lastName')}`.trim(),
    email: cell('email').toLowerCase(),
    department: cell('department'),
    jobRole: cell('jobRole'),
    managerEmail: cell('managerEmail').toLowerCase(),
    disabled: DISABLED.test(cell('status')),
  };
}

/** Only the chosen columns leave this function, so nothing else in the file is ever stored. */
export async function readPeopleFile(bytes: Buffer, chosen: Partial<Columns>): Promise<PeopleFile> {
  const table = await readTable(bytes, HEADINGS);
  const { header, rows } = table;
  const headers = header.cells
    .slice(0, MAX_COLUMNS_OFFERED)
    .map((title, index) => ({
      index,
      title: title.slice(0, 80),
      example: rows.find(row => row.cells[index])?.cells[index]?.slice(0, 80) ?? '',
    }))
    .filter(({ title }) => title && !SECRET_HEADING.test(title));

  const columns = Object.fromEntries(
    PEOPLE_COLUMNS.map(field => {
      const index = chosen[field];
      if (index !== undefined && index !== NO_COLUMN && !headers.some(one => one.index === index)) {
        throw invalid(field, 'Choose one of the columns that the preview lists.');
      }
      return [field, index ?? table.columns[field] ?? NO_COLUMN];
    }),
  ) as Columns;

  if (columns.email === NO_COLUMN) {
    if (!rows.some(row => row.cells.some(cell => cell.includes('@')))) {
      throw invalid('file', `${NO_EMAIL_COLUMN} Each person needs one, under the heading “email”.`);
    }
    const message = `${NO_EMAIL_COLUMN} Choose it, or give the file a heading row.`;
    return { headers, columns, rows: [], problems: [{ row: header.number, message }] };
  }

  // An unquoted separator moves every later value of its row into the wrong column.
  const overflows = ({ cells }: SheetRow): boolean =>
    cells.slice(header.cells.length).some(Boolean);
  return {
    headers,
    columns,
    rows: rows.filter(row => !overflows(row)).map(row => readRow(row, columns)),
    problems: rows.filter(overflows).map(({ number }) => ({
      row: number,
      message: 'This row has more cells than the header. Put quotes around a value with a comma.',
    })),
  };
}
