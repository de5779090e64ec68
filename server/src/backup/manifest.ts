import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { StartupError } from '../platform/StartupError';

const identifier = z.string().regex(/^\w+$/);

const manifestFormat = z.object({
  version: z.string(),
  schemaVersion: z.int(),
  tables: z.array(z.object({ name: identifier, rows: z.int() })),
  sequences: z.array(z.object({ name: identifier, value: z.int() })),
  files: z.array(z.object({ id: z.uuid(), sizeBytes: z.int() })),
});

/** What a backup holds. It is written last, so a folder without one is unfinished. */
export type Manifest = z.output<typeof manifestFormat>;

/** Rows are kept in PostgreSQL's text form, which both databases read back exactly. */
export const batchFormat = z.array(z.string());

export const manifestPath = (folder: string): string => join(folder, 'manifest.json');

/** The file of a table's rows that follow the first `offset`. */
export const batchPath = (folder: string, table: string, offset: number): string =>
  join(folder, 'tables', `${table}.${offset}.json`);

export const filesPath = (folder: string): string => join(folder, 'files');

export const damaged = (path: string): StartupError =>
  new StartupError(`This is not a whole backup: ${path} is missing or damaged.`);

export async function readPart<Part>(path: string, format: z.ZodType<Part>): Promise<Part> {
  try {
    return format.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch {
    throw damaged(path);
  }
}

export const readManifest = (folder: string): Promise<Manifest> =>
  readPart(manifestPath(folder), manifestFormat);
