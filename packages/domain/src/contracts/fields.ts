import { z } from 'zod';
import { LIMITS } from './limits';

/** Lower-cased, so that one id spelled two ways is never two records. */
export const idSchema = z.guid('Expected a UUID, with its hyphens').toLowerCase();

/** ISO 8601. Replies are always UTC with milliseconds, so they sort as text. */
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Expected a time with seconds and a zone, such as 2027-01-07T08:30:00Z',
});

export const labelSchema = z.string().trim().max(LIMITS.nameLength);
export const nameSchema = labelSchema.min(1);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1);
export const quantitySchema = z.int().min(1).max(LIMITS.quantity);
export const weightKgSchema = z.int().min(0).max(LIMITS.weightKg);
export const plateSchema = nameSchema.max(32).regex(/[\p{L}\p{N}]/u);
export const cursorSchema = z.string().max(LIMITS.nameLength);

export const pageQuerySchema = z.object({
  after: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(1_000),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
