import { z } from 'zod';

export const voyageStatusSchema = z.enum(['planned', 'open', 'closed']);
export const directionSchema = z.enum(['load', 'discharge']);
export const cargoTypeSchema = z.enum(['vehicle', 'bulk', 'breakbulk', 'project']);
export type CargoType = z.infer<typeof cargoTypeSchema>;

/** A voyage without its tally. Handhelds hold these, and count for themselves. */
export const voyagePlanSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  voyageNo: z.string(),
  vesselName: z.string(),
  direction: directionSchema,
  status: voyageStatusSchema,
  /** Vehicles. */
  expectedUnits: z.number(),
  /** Break-bulk and project cargo. */
  expectedPieces: z.number(),
  /** Bulk. */
  expectedTonnes: z.number(),
});
export type VoyagePlan = z.infer<typeof voyagePlanSchema>;

const voyageTotalsSchema = z.object({
  talliedUnits: z.number(),
  talliedPieces: z.number(),
  talliedKg: z.number(),
  /** Shown beside progress, never in it. */
  unmanifestedCount: z.number(),
});
export type VoyageTotals = z.infer<typeof voyageTotalsSchema>;

export const voyageSchema = voyagePlanSchema.extend(voyageTotalsSchema.shape);
/** A plan with its tally, whoever counted it. */
export type Voyage = z.infer<typeof voyageSchema>;

/** A voyage as the server keeps and reports it. */
export const storedVoyageSchema = voyageSchema.extend({
  /** Null where the figure follows the manifest. */
  typedTotals: z.object({
    expectedUnits: z.number().nullable(),
    expectedPieces: z.number().nullable(),
    expectedTonnes: z.number().nullable(),
  }),
  /** Changes whenever one of its lines is added, edited or withdrawn. */
  manifestVersion: z.string(),
  closedAt: z.string().nullable(),
});
export type StoredVoyage = z.infer<typeof storedVoyageSchema>;

/** A manifest line without its tally. */
export const linePlanSchema = z.object({
  id: z.string(),
  voyageId: z.string(),
  lineNo: z.string(),
  cargoType: cargoTypeSchema,
  vin: z.string().nullable(),
  chassisNo: z.string().nullable(),
  containerNo: z.string().nullable(),
  mark: z.string().nullable(),
  billOfLading: z.string().nullable(),
  port: z.string().nullable(),
  description: z.string(),
  /** Units or pieces; tonnes for bulk. */
  expectedQty: z.number(),
  /** Dropped by a later revision of the manifest. It keeps its tally, which shows as excess. */
  withdrawn: z.boolean(),
});
export type LinePlan = z.infer<typeof linePlanSchema>;

export const manifestLineSchema = linePlanSchema.extend({ tallied: z.number() });
export type ManifestLine = z.infer<typeof manifestLineSchema>;

export const truckSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  plate: z.string(),
  registryTareKg: z.number(),
  /** Taken out of the registry. The row stays so that handhelds hear of it. */
  retired: z.boolean(),
});
export type Truck = z.infer<typeof truckSchema>;
