import { z } from 'zod';
import { isVin } from '../../codes';
import {
  idSchema,
  labelSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  plateSchema,
  weightKgSchema,
} from '../fields';
import { LIMITS } from '../limits';
import { shiftSchema } from '../records';
import { cargoTypeSchema, directionSchema, storedVoyageSchema, voyageStatusSchema } from '../voyages';

// What a manager or a terminal system may say about voyages, lines and trucks. Forms use the same rules.

/** Left out, it means every site that the caller may read. */
export const siteFilterSchema = z.object({ siteId: idSchema.optional() });

export const voyageQuerySchema = pageQuerySchema.extend({
  ...siteFilterSchema.shape,
  status: voyageStatusSchema.optional(),
});
export type VoyageQuery = z.infer<typeof voyageQuerySchema>;

const MAX_TYPED_TOTAL = 1_000_000_000;
const typedCount = z.int().min(0).max(MAX_TYPED_TOTAL).nullable().default(null);

/** An expected total that is left out, or null, follows the manifest. */
export const voyageInputSchema = z.object({
  siteId: idSchema,
  voyageNo: nameSchema,
  vesselName: nameSchema,
  direction: directionSchema.default('load'),
  expectedUnits: typedCount,
  expectedPieces: typedCount,
  expectedTonnes: z.number().min(0).max(MAX_TYPED_TOTAL).nullable().default(null),
});
export type VoyageInput = z.infer<typeof voyageInputSchema>;

export const voyageDetailSchema = storedVoyageSchema.extend({
  openShifts: z.array(shiftSchema.pick({ id: true, userId: true, userName: true, startedAt: true })),
});
export type VoyageDetail = z.infer<typeof voyageDetailSchema>;

/** With shifts still open, closing is a `conflict` until the caller says that they know. */
export const voyageClosingSchema = z.object({ despiteOpenShifts: z.boolean().default(false) }).prefault({});

/** Blank and absent both mean that the line has none. */
const optionalLabel = labelSchema.nullish().transform((text) => text || null);

const lineFields = z.object({
  lineNo: nameSchema,
  cargoType: cargoTypeSchema,
  vin: labelSchema
    .toUpperCase()
    .refine((vin) => vin === '' || isVin(vin), 'A VIN has 17 letters and digits, without I, O or Q.')
    .nullish()
    .transform((vin) => vin || null),
  chassisNo: optionalLabel,
  containerNo: optionalLabel,
  mark: optionalLabel,
  billOfLading: optionalLabel,
  port: optionalLabel,
  description: noteSchema.default(''),
  /** Units or pieces; tonnes for bulk. */
  expectedQty: z.number().positive().max(LIMITS.quantity).default(1),
});
type LineFields = z.infer<typeof lineFields>;

function checkLine({ cargoType, vin, chassisNo, expectedQty }: LineFields, problems: z.RefinementCtx): void {
  const refuse = (field: keyof LineFields, message: string): void =>
    problems.addIssue({ code: 'custom', path: [field], message });
  const oneVehicle = Boolean(vin ?? chassisNo);
  if (oneVehicle && cargoType !== 'vehicle')
    refuse('cargoType', 'A line with a VIN or chassis number is a vehicle.');
  else if (oneVehicle && expectedQty !== 1)
    refuse('expectedQty', 'A VIN or chassis number names one vehicle.');
  else if (cargoType !== 'bulk' && !Number.isInteger(expectedQty))
    refuse('expectedQty', 'Units and pieces are whole numbers.');
}

export const lineInputSchema = lineFields
  .extend({ voyageId: idSchema, withdrawn: z.boolean().default(false) })
  .superRefine(checkLine);
export type LineInput = z.infer<typeof lineInputSchema>;

/** A whole manifest as data, applied like an imported file. */
export const manifestInputSchema = z.object({
  lines: z.array(lineFields.superRefine(checkLine)).min(1).max(LIMITS.pageSize),
});

export const lineQuerySchema = pageQuerySchema.extend({
  voyageId: idSchema,
  /** Any part of a line's number, codes, bill of lading, port or description. */
  search: labelSchema.optional(),
});
export type LineQuery = z.infer<typeof lineQuerySchema>;

export const truckInputSchema = z.object({
  plate: plateSchema,
  registryTareKg: weightKgSchema.min(1),
  retired: z.boolean().default(false),
});
export type TruckInput = z.infer<typeof truckInputSchema>;

export const truckQuerySchema = pageQuerySchema.extend({ plate: plateSchema.optional() });
export type TruckQuery = z.infer<typeof truckQuerySchema>;
