import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  labelSchema,
  nameSchema,
  noteSchema,
  plateSchema,
  quantitySchema,
  reasonSchema,
  weightKgSchema,
} from './fields';
import { LIMITS } from './limits';
import {
  codeTypeSchema,
  correctionActionSchema,
  incidentCategorySchema,
  passKindSchema,
  photoParentSchema,
  scanEntrySchema,
  shiftCountsSchema,
  weightSourceSchema,
} from './records';

// What a handheld may write. The server drops any other field it is sent: it takes the author and
// device from the credential, and works out lines, net weights, statuses and witnesses for itself.

/** The version of these shapes. A write keeps the version it was queued under. */
export const WRITE_FORMAT = 1;

const link = idSchema.nullable().default(null);
const photoIds = z.array(idSchema).max(LIMITS.photosPerRecord);
const rawFrame = z.hex().max(LIMITS.nameLength).nullable().default(null);
const change = { id: idSchema, capturedAt: instantSchema };
const capture = { ...change, siteId: idSchema, voyageId: idSchema };

/** Each kind of write and its record. In the kinds that change a record, `id` is that record's. */
export const WRITE_RECORDS = {
  shift: z.object({
    id: idSchema,
    siteId: idSchema,
    voyageId: idSchema,
    startedAt: instantSchema,
    endedAt: instantSchema.nullable().default(null),
    handoverNote: noteSchema.default(''),
  }),
  'shift-close': z.object({
    id: idSchema,
    endedAt: instantSchema,
    handoverNote: noteSchema.default(''),
    counts: shiftCountsSchema.nullable().default(null),
  }),
  scan: z.object({
    ...capture,
    shiftId: idSchema,
    codeType: codeTypeSchema,
    value: z.string().max(LIMITS.codeLength),
    entry: scanEntrySchema.default('hardware'),
    /** Heeded only where the code does not settle the line: see `settleLine`. */
    manifestLineId: link.catch(null),
    holdPosition: labelSchema.default(''),
    quantity: quantitySchema.default(1),
    driverId: link,
    photoIds: photoIds.default([]),
    /** The prompt that the clerk answered to record this scan. */
    confirmed: z.enum(['rescan', 'hold']).optional(),
  }),
  'scan-driver': z.object({ ...change, driverId: idSchema.nullable() }),
  correction: z.object({
    ...change,
    scanId: idSchema,
    action: correctionActionSchema,
    reason: reasonSchema,
    holdPosition: labelSchema.nullable().default(null),
    quantity: quantitySchema.nullable().default(null),
  }),
  driver: z.object({ ...capture, licenceIdHash: z.hex().length(64), name: nameSchema }),
  /** A photo added after its parent was written. The bytes follow by `PUT /photos/{id}`. */
  photo: z.object({
    id: idSchema,
    parentType: photoParentSchema,
    parentId: idSchema,
    takenAt: instantSchema,
  }),
  weighing: z.object({
    ...capture,
    shiftId: link,
    truckPlate: plateSchema,
    pass: passKindSchema,
    kg: weightKgSchema.min(1),
    source: weightSourceSchema,
    rawFrame,
  }),
  'weighing-void': z.object({ ...change, reason: reasonSchema }),
  ticket: z.object({
    ...capture,
    shiftId: link,
    ticketNo: nameSchema.optional(),
    truckPlate: plateSchema,
    grossKg: weightKgSchema,
    tareKg: weightKgSchema,
    source: weightSourceSchema,
    grossFrame: rawFrame,
    tareFrame: rawFrame,
    weighingId: link,
    /** A second open weighing that this ticket closes, when a supervisor pairs two. */
    pairedWeighingId: link,
    witnessId: link,
    scanId: link,
    manifestLineId: link,
    photoIds: photoIds.default([]),
  }),
  'ticket-witness': z.object({ ...change, witnessId: idSchema }),
  'ticket-void': z.object({ ...change, reason: reasonSchema }),
  incident: z.object({
    id: idSchema,
    siteId: idSchema,
    voyageId: link,
    shiftId: link,
    capturedAt: instantSchema.optional(),
    category: incidentCategorySchema,
    scanId: link,
    manifestLineId: link,
    quantity: quantitySchema.default(1),
    note: noteSchema.default(''),
    photoIds: photoIds.min(1),
  }),
  'incident-release': z.object({ ...change, witnessId: idSchema }),
  'incident-close': z.object({ ...change, note: reasonSchema }),
} as const;

export type WriteKind = keyof typeof WRITE_RECORDS;
/** A record as it is sent, where fields with defaults may be left out. */
export type WriteInput<Kind extends WriteKind> = z.input<(typeof WRITE_RECORDS)[Kind]>;
export type WriteRecord<Kind extends WriteKind> = z.output<(typeof WRITE_RECORDS)[Kind]>;

/** A write's wrapper. Its record is checked afterwards, against the schema for its kind. */
export const writeEnvelopeSchema = z.object({
  writeId: idSchema,
  kind: z.string(),
  format: z.int().default(WRITE_FORMAT),
  /** The app launch that made the write and that launch's monotonic time, to correct a wrong clock. */
  launchId: labelSchema.optional(),
  monotonicMs: z.number().min(0).optional(),
  /** Counts up from one launch to the next, which keeps their writes in order whatever the clock says. */
  launchNo: z.int().min(0).default(0),
  /** The handheld's own copy has another time than this, so it needs the server's copy back. */
  clockJumped: z.boolean().optional(),
  record: z.unknown(),
});
export type WriteEnvelope = z.infer<typeof writeEnvelopeSchema>;

/** A write whose record has passed the schema for its kind. */
export type Write = {
  [Kind in WriteKind]: { writeId: string; kind: Kind; record: WriteRecord<Kind> };
}[WriteKind];
