import { z } from 'zod';
import { deviceStandingSchema } from './accounts';
import { erasedPeopleSchema } from './erasure';
import { cursorSchema, idSchema, instantSchema, labelSchema } from './fields';
import { LIMITS } from './limits';
import {
  correctionSchema,
  driverSchema,
  incidentSchema,
  scanSchema,
  shiftSchema,
  weighingSchema,
  weighTicketSchema,
} from './records';
import { linePlanSchema, truckSchema, voyagePlanSchema } from './voyages';

const queueCount = z.int().min(0).max(1_000_000_000);

/** `POST /sync`. With an access token it may also pull; with an upload credential it only writes. */
export const syncRequestSchema = z.object({
  /** Checked one by one, so that a bad write never fails its batch. */
  writes: z.array(z.unknown()).max(LIMITS.writesPerSync),
  /** The handheld's clocks as it sends, and what the manager sees of it. */
  report: z
    .object({
      sentAt: instantSchema,
      launchId: labelSchema,
      monotonicMs: z.number().min(0),
      batteryLevel: z.number().min(0).max(1).nullable(),
      /** Captures that will still wait once this batch is acknowledged. */
      queueLength: queueCount,
      refusedCount: queueCount,
    })
    .optional(),
  /** Asks what changed on a voyage. With no cursor, everything a shift there needs. */
  pull: z.object({ voyageId: idSchema, cursor: cursorSchema.optional() }).optional(),
  /** These writes were acknowledged before a restore, so a missing reference holds them for a manager. */
  resent: z.boolean().optional(),
  /** The cursor that came with the last news of erasures. */
  erasedSince: cursorSchema.optional(),
  /** The last epoch heard. Under another, no write is entered, since what the restore lost must go first. */
  epoch: labelSchema.optional(),
  /** Asks after this device's held writes. It is the length of the last `held` list, or null for none. */
  heldCount: queueCount.nullable().optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const writeResultSchema = z.object({
  writeId: z.string(),
  status: z.enum(['accepted', 'duplicate', 'held', 'refused']),
  /** Why it was held or refused: a `HeldCode` or a `RefusedCode`. */
  code: z.string().optional(),
  /** For a developer: the field at fault, or the record that is missing. */
  message: z.string().optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

/** Stored, uncounted, until a manager accepts or declines it. */
export type HeldCode =
  | 'voyage_closed'
  | 'shift_closed'
  | 'licence_inactive'
  | 'account_disabled'
  | 'site_removed'
  | 'device_revoked'
  | 'unknown_reference'
  | 'depends_on_held';

/** Not stored. The handheld keeps it, and may send it again. */
export type RefusedCode =
  | 'invalid_write'
  | 'newer_format'
  | 'forbidden'
  | 'unknown_reference'
  | 'needs_supervisor'
  | 'bad_witness'
  | 'too_many_photos';

/** Records that changed since the cursor, each in its latest state. An empty list is left out. */
export const changesSchema = z
  .object({
    /** The site's voyages, so that the next shift can start on another one offline. */
    voyages: z.array(voyagePlanSchema),
    lines: z.array(linePlanSchema),
    trucks: z.array(truckSchema),
    drivers: z.array(driverSchema),
    shifts: z.array(shiftSchema),
    scans: z.array(scanSchema),
    corrections: z.array(correctionSchema),
    weighings: z.array(weighingSchema),
    tickets: z.array(weighTicketSchema),
    /** Another voyage's incident comes with its cargo's `label`, since its scan and line are not sent. */
    incidents: z.array(incidentSchema.extend({ label: z.string().optional() })),
  })
  .partial();
export type Changes = z.infer<typeof changesSchema>;

export const syncReplySchema = z.object({
  results: z.array(writeResultSchema),
  /** Changes when the server is restored from a backup: handhelds then send again what they kept. */
  epoch: z.string(),
  standing: deviceStandingSchema,
  erased: erasedPeopleSchema.optional(),
  /** The device's clock is over a day out, so it cannot tell which of its synced work is old enough to drop. */
  wrongDate: z.boolean().optional(),
  /** The ids of this device's writes that no manager has accepted, unless there are still `heldCount`. */
  held: z.array(z.string()).optional(),
  pulled: z
    .object({
      changes: changesSchema,
      cursor: z.string(),
      /** Ask again at once with the new cursor. */
      more: z.boolean(),
      /** The cursor was from another epoch, so this page starts from nothing. */
      restarted: z.boolean().optional(),
    })
    .optional(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
