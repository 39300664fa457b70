import { z } from 'zod';
import { labelSchema } from '../fields';
import { linePlanSchema } from '../voyages';

/** Each list in a revision shows this many entries; the counts cover them all. */
export const REVISION_SAMPLE_SIZE = 200;

const rowMessageSchema = z.object({ row: z.number(), message: z.string() });
const lineContentSchema = linePlanSchema.omit({ id: true, voyageId: true, withdrawn: true });
export type LineContent = z.infer<typeof lineContentSchema>;

/** What a file would do, or did, to a voyage's manifest. */
export const manifestRevisionSchema = z.object({
  /** Only `imported` has stored anything. A refused file has errors and no changes. */
  outcome: z.enum(['previewed', 'imported', 'refused']),
  /** Give a preview's version to the import, which is then refused if the manifest has changed since. */
  manifestVersion: z.string(),
  counts: z.object({
    added: z.number(),
    changed: z.number(),
    removed: z.number(),
    unchanged: z.number(),
    warnings: z.number(),
    errors: z.number(),
  }),
  added: z.array(lineContentSchema),
  /** Lines paired by nothing but their line number come first, for the manager to confirm. */
  changed: z.array(
    z.object({ before: lineContentSchema, after: lineContentSchema, byLineNumber: z.boolean() }),
  ),
  /** Lines with a tally come first: they keep it, and it shows as excess. */
  removed: z.array(lineContentSchema.extend({ tallied: z.number() })),
  warnings: z.array(rowMessageSchema),
  errors: z.array(rowMessageSchema),
});
export type ManifestRevision = z.infer<typeof manifestRevisionSchema>;

export const importQuerySchema = z.object({ manifestVersion: labelSchema.optional() });
