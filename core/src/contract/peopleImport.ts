import * as z from 'zod';
import { importProblemView, MAX_IMPORT_BYTES } from './imports';
import { route } from './route';
import { idView } from './views';

export const PEOPLE_COLUMNS = [
  'email',
  'name',
  'firstName',
  'lastName',
  'department',
  'jobRole',
  'managerEmail',
  'status',
] as const;
export type PeopleColumn = (typeof PEOPLE_COLUMNS)[number];

export const IMPORTED_FIELDS = ['name', 'department', 'jobRole', 'managerEmail'] as const;
export type ImportedField = (typeof IMPORTED_FIELDS)[number];

export const NO_COLUMN = -1;

const column = z.enum(PEOPLE_COLUMNS);

/** A blank value keeps what the person has. */
const importedPersonView = z.object({
  row: z.number(),
  name: z.string(),
  email: z.string(),
  department: z.string(),
  jobRole: z.string(),
  managerEmail: z.string().nullable(),
  action: z.enum(['add', 'change', 'keep']),
  changes: z.array(z.object({ field: z.enum(IMPORTED_FIELDS), from: z.string(), to: z.string() })),
  becomesManager: z.boolean(),
});
export type ImportedPerson = z.output<typeof importedPersonView>;

const peoplePreviewView = z.object({
  id: idView,
  items: z.array(importedPersonView),
  problems: z.array(importProblemView),
  /** The addresses of everyone who becomes a manager, whether or not they have a row. */
  newManagers: z.array(z.string()),
  /** The file's columns, each with its first value. Password columns are left out. */
  headers: z.array(z.object({ index: z.number(), title: z.string(), example: z.string() })),
  columns: z.record(column, z.number()),
});
export type PeoplePreview = z.output<typeof peoplePreviewView>;

export const peopleImportRoutes = {
  preview: route({
    method: 'POST',
    path: '/imports/people',
    summary:
      'Preview a CSV or xlsx file of people. The query overrides which column, from 0, holds a field; -1 is none.',
    access: 'admin',
    upload: { maxBytes: MAX_IMPORT_BYTES },
    query: z
      .object(
        Object.fromEntries(
          PEOPLE_COLUMNS.map(name => [name, z.coerce.number<number>().int().min(NO_COLUMN)]),
        ) as Record<PeopleColumn, z.ZodCoercedNumber<number>>,
      )
      .partial(),
    response: peoplePreviewView,
  }),
};
