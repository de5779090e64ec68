import type { PageQuery } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import * as z from 'zod';
import { invalid } from '../refusals';

/** Makes a page of rows that were fetched with `limit + 1`. `keyOf` is where the next one resumes. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor:
      last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** A list that is always short enough to send whole. */
export const wholePage = <Row>(items: Row[]): Page<Row> => ({ items, nextCursor: null });

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This cursor is not one of ours. Start from the first page.');
  }
}

/** A page of a list in falling `seq` order. `find` fetches up to `limit` rows below `before`. */
export async function newestFirst<Row extends { seq: number }>(
  { cursor, limit }: PageQuery,
  find: (range: { before: number; limit: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  return toPage(await find({ before, limit: limit + 1 }), limit, row => row.seq);
}
