import * as z from 'zod';

export const NOT_FOUND = 'Content not found';

export const refusalView = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, keyed by its dotted path, such as `questions.2.text`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.output<typeof refusalView>;
