import { z } from 'zod';
import { idSchema, pageQuerySchema, reasonSchema } from '../fields';
import { LIMITS } from '../limits';
import { scanSchema, weighTicketSchema } from '../records';
import { storedVoyageSchema } from '../voyages';
import { siteFilterSchema } from './planning';

/** Throughput covers the longest shift: this clock hour and those before it. */
export const THROUGHPUT_HOURS = 12;

/** Cargo scans and weigh tickets by capture time. One voided later was still work done. */
const captures = { scans: z.number(), tickets: z.number() };

/** Someone with an open shift, or with captures in the hours covered. */
const operatorActivitySchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  onShift: z.boolean(),
  ...captures,
  /** Captures over the time from their first to their last, taken as at least an hour. */
  perHour: z.number(),
  lastScanAt: z.string().nullable(),
  /** From the handheld of their latest shift: offline work is missing from the figures until it reports. */
  lastContactAt: z.string().nullable(),
  /** From 0 to 1. */
  batteryLevel: z.number().nullable(),
  queueLength: z.number().nullable(),
  refusedCount: z.number().nullable(),
});
export type OperatorActivity = z.infer<typeof operatorActivitySchema>;

/** A ticket that did not reconcile, or the scan of a car that was on hold. Its flags say why. */
export const raisedExceptionSchema = z.object({
  ticket: weighTicketSchema.nullable(),
  scan: scanSchema.nullable(),
  resolution: z.object({ userId: z.string().nullable(), at: z.string(), note: z.string() }).nullable(),
});
export type RaisedException = z.infer<typeof raisedExceptionSchema>;

export const dashboardSchema = z.object({
  asOf: z.string(),
  /** The open ones, newest first. `voyageProgress` gives their bars. */
  voyages: z.array(storedVoyageSchema),
  operators: z.array(operatorActivitySchema),
  /** Oldest first, with no gaps. */
  hourly: z.array(z.object({ hour: z.string(), ...captures })),
  /** The newest unresolved tickets, by plate. `counts.exceptions` counts them all. */
  exceptions: z.array(z.object({ plate: z.string(), tickets: z.array(weighTicketSchema) })),
  /** The newest unresolved scans of cars that were on hold. They are exceptions too. */
  holdBreaches: z.array(scanSchema),
  counts: z.object({
    openShifts: z.number(),
    openIncidents: z.number(),
    awaitingWitness: z.number(),
    exceptions: z.number(),
    heldWrites: z.number(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const exceptionQuerySchema = pageQuerySchema.extend({
  ...siteFilterSchema.shape,
  status: z.enum(['open', 'resolved']).default('open'),
});
export type ExceptionQuery = z.infer<typeof exceptionQuerySchema>;

/** Names the tickets, not the plate, so that one which arrives meanwhile is not resolved unseen. */
export const resolutionSchema = z.object({
  ticketIds: z.array(idSchema).max(LIMITS.pageSize).optional(),
  scanIds: z.array(idSchema).max(LIMITS.pageSize).optional(),
  note: reasonSchema,
});
export type Resolution = z.infer<typeof resolutionSchema>;
