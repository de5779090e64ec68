import * as z from 'zod';

/** Building blocks of responses. They check no formats, since the server made the values. */

export const idView = z.string().meta({ format: 'uuid' });
export const instantView = z.string().meta({ format: 'date-time' });
export const okView = z.object({ ok: z.literal(true) });

/** How a colleague appears in anyone's screens. */
export const personView = z.object({
  id: idView,
  name: z.string(),
  department: z.string(),
  jobRole: z.string(),
});
export type Person = z.output<typeof personView>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageView = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
