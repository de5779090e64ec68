import type { questionInput } from '@learning/core/contract/assessments';
import type * as z from 'zod';

export type Draft = z.input<typeof questionInput>;

/** What a reader made of one row or block: a question still to be checked, or why there is none. */
export type Reading = { row: number } & ({ draft: Draft } | { problem: string });

/** Enough of a question to recognise it by. */
export const quote = (text: string): string =>
  `“${[...text.replace(/\s+/g, ' ')].slice(0, 80).join('')}${text.length > 80 ? '…' : ''}”`;
