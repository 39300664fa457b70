import { z } from 'zod';
import { instantSchema, labelSchema, pageQuerySchema } from '../fields';
import { LIMITS } from '../limits';
import { incidentSchema, scanSchema } from '../records';
import { manifestLineSchema, storedVoyageSchema, truckSchema, voyageSchema } from '../voyages';
import { describedEventSchema } from './events';
import { siteFilterSchema } from './planning';

/** `held` is cargo under a hold that has not been released. */
export const cargoListKindSchema = z.enum(['missing', 'excess', 'unmanifested', 'held', 'damaged']);
export type CargoListKind = z.infer<typeof cargoListKindSchema>;

export const cargoListQuerySchema = pageQuerySchema.extend({ list: cargoListKindSchema });
export type CargoListQuery = z.infer<typeof cargoListQuerySchema>;

/** A line that is short or over, an unmanifested scan, or an incident with its scan and line. */
const listedCargoSchema = z.object({
  id: z.string(),
  /** How much is missing, over, unmanifested, held or damaged: tonnes where a bulk line is short or over. */
  quantity: z.number(),
  line: manifestLineSchema.nullable(),
  scan: scanSchema.nullable(),
  incident: incidentSchema.nullable(),
});
export type ListedCargo = z.infer<typeof listedCargoSchema>;

export const cargoListSchema = z.object({
  items: z.array(listedCargoSchema),
  next: z.string().nullable(),
  /** The number of entries in each of the voyage's lists. */
  counts: z.record(cargoListKindSchema, z.number()),
});
export type CargoList = z.infer<typeof cargoListSchema>;

export const traceQuerySchema = z.object({
  /** A VIN or its last six characters, another cargo code, a plate or a ticket number. */
  query: z.string().trim().min(1).max(LIMITS.codeLength),
  /** Only records captured before this, to go further back in a trace that was truncated. */
  before: instantSchema.optional(),
});
export type TraceQuery = z.infer<typeof traceQuerySchema>;

export const traceSchema = z.object({
  /** Manifest lines that the query names, whether or not they were ever scanned. */
  lines: z.array(z.object({ line: manifestLineSchema, voyage: storedVoyageSchema })),
  truck: truckSchema.nullable(),
  /** Oldest first, by when each happened. */
  events: z.array(describedEventSchema),
  /** More records matched than one trace holds, as for a shuttle truck. The newest are given. */
  truncated: z.boolean(),
});
export type Trace = z.infer<typeof traceSchema>;

/** A voyage belongs to the day on which it was closed, in its site's time zone. Both ends are included. */
const archiveFilterSchema = siteFilterSchema.extend({
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});
export type ArchiveFilter = z.infer<typeof archiveFilterSchema>;

export const archiveQuerySchema = pageQuerySchema.extend({
  ...archiveFilterSchema.shape,
  /** Any part of the vessel's name or the voyage number. */
  search: labelSchema.optional(),
});
export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;

export const archiveTotalsQuerySchema = archiveFilterSchema.extend({
  period: z.enum(['day', 'month', 'year']).default('month'),
});
export type ArchiveTotalsQuery = z.infer<typeof archiveTotalsQuerySchema>;

const periodTotalSchema = voyageSchema
  .pick({ siteId: true, talliedUnits: true, talliedPieces: true, talliedKg: true, unmanifestedCount: true })
  .extend({
    siteName: z.string(),
    /** 2027, 2027-01 or 2027-01-31. */
    period: z.string(),
    voyages: z.number(),
  });
export type PeriodTotal = z.infer<typeof periodTotalSchema>;

/** Newest period first. */
export const archiveTotalsSchema = z.object({ items: z.array(periodTotalSchema) });
