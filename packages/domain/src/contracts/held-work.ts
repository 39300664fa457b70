import { z } from 'zod';
import { idSchema, pageQuerySchema } from './fields';
import { LIMITS } from './limits';

/** `GET /held-work`. Its `limit` counts writes, so a long group goes on in the next page. */
export const heldWorkQuerySchema = pageQuerySchema.extend({
  siteId: idSchema.optional(),
  status: z.enum(['waiting', 'declined']).default('waiting'),
});
export type HeldWorkQuery = z.infer<typeof heldWorkQuerySchema>;

/** One person's held writes from one device on one voyage, oldest first. */
export const heldWorkSchema = z.object({
  siteId: z.string(),
  voyageId: z.string().nullable(),
  /** Null, like the vessel, for a voyage that the server does not know. */
  voyageNo: z.string().nullable(),
  vesselName: z.string().nullable(),
  userId: z.string(),
  userName: z.string(),
  deviceId: z.string(),
  /** Each a `HeldCode`. `depends_on_held` is given only when there is no other. */
  reasons: z.array(z.string()),
  writes: z.array(
    z.object({
      writeId: z.string(),
      kind: z.string(),
      capturedAt: z.string(),
      /** The code, plate, incident category or reason; empty when the kind says it all. */
      subject: z.string(),
    }),
  ),
});
export type HeldWork = z.infer<typeof heldWorkSchema>;

/** `POST /held-work/accept` and `/decline`. Naming the writes means nothing is decided unseen. */
export const heldDecisionSchema = z.object({ writeIds: z.array(idSchema).min(1).max(LIMITS.pageSize) });
export type HeldDecision = z.infer<typeof heldDecisionSchema>;

export const heldOutcomeSchema = z.object({
  decided: z.number(),
  /** Writes that could not be accepted, each with a `RefusedCode`. They stay held. */
  stillHeld: z.array(z.object({ writeId: z.string(), code: z.string() })),
});
export type HeldOutcome = z.infer<typeof heldOutcomeSchema>;
