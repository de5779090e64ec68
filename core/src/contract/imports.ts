import * as z from 'zod';
import { id } from './fields';
import { route } from './route';
import { idView } from './views';

export const IMPORT_KINDS = ['people', 'questions'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;

/** `row` counts from 1, as a spreadsheet shows it. */
export const importProblemView = z.object({ row: z.number(), message: z.string() });
export type ImportProblem = z.output<typeof importProblemView>;

const importCountsView = z.object({
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
});
export type ImportCounts = z.output<typeof importCountsView>;

const commitInput = z.object({
  /** For questions: the course whose assessment gets them. */
  courseId: id.optional(),
});
export type CommitInput = z.output<typeof commitInput>;

export const importRoutes = {
  commit: route({
    method: 'POST',
    path: '/imports/:id/commit',
    summary: 'Apply the previewed rows that have no problem. Repeating it changes nothing.',
    access: 'admin',
    body: commitInput,
    response: importCountsView.extend({ id: idView, kind: z.enum(IMPORT_KINDS) }),
  }),
};
