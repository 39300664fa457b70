import { z } from 'zod';

// Captured work as the server reports it, to handhelds, the desk and integrators alike.

export const codeTypeSchema = z.enum(['vin', 'qr', 'licence']);
/** How the code got in. `picked` is a line chosen from the list, for cargo with no label. */
export const scanEntrySchema = z.enum(['hardware', 'camera', 'typed', 'picked']);
export const correctionActionSchema = z.enum(['mistake', 'taken-off', 'amend']);
export const weightSourceSchema = z.enum(['indicator', 'manual']);
export const passKindSchema = z.enum(['gross', 'tare']);
export const incidentCategorySchema = z.enum(['damage', 'hold', 'refusal']);
export const photoParentSchema = z.enum(['scan', 'incident', 'ticket']);

/** Things a supervisor or manager should know about a record. None of them stops it being stored. */
export type Flag =
  | 'late'
  | 'clock-skew'
  | 'rescan'
  | 'recorded-despite-hold'
  | 'loaded-before-hold-arrived'
  | 'self-witnessed'
  | 'tare-mismatch'
  | 'unknown-plate'
  | 'net-not-positive';

// Open on the wire, so that a newer server's flag never stops an old handheld from syncing.
const flagsSchema = z.array(z.string());

const capture = {
  id: z.string(),
  siteId: z.string(),
  userId: z.string(),
  deviceId: z.string(),
  /** Corrected by the server when the device's clock was wrong. */
  capturedAt: z.string(),
  flags: flagsSchema,
};

const count = z.int().min(0);

/** The figures on a handover page, as the handheld knew them when the shift ended. */
export const shiftCountsSchema = z.object({
  scans: count,
  vehicles: count,
  pieces: count,
  unmanifested: count,
  voided: count,
  drivers: count,
  photos: count,
  tickets: count,
  netKg: count,
  incidents: count,
  unsynced: count,
});
export type ShiftCounts = z.infer<typeof shiftCountsSchema>;

export const shiftSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  siteId: z.string(),
  voyageId: z.string(),
  deviceId: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  status: z.enum(['open', 'closed']),
  handoverNote: z.string(),
  counts: shiftCountsSchema.nullable(),
  flags: flagsSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const scanSchema = z.object({
  ...capture,
  shiftId: z.string(),
  voyageId: z.string(),
  codeType: codeTypeSchema,
  /** Empty for a licence, whose payload is never kept. */
  value: z.string(),
  entry: scanEntrySchema,
  manifestLineId: z.string().nullable(),
  unmanifested: z.boolean(),
  holdPosition: z.string(),
  quantity: z.number(),
  driverId: z.string().nullable(),
  photoIds: z.array(z.string()),
});
export type Scan = z.infer<typeof scanSchema>;

/** Voids or amends a scan, which itself stays as captured. `standingScans` applies them. */
export const correctionSchema = z.object({
  ...capture,
  voyageId: z.string(),
  scanId: z.string(),
  action: correctionActionSchema,
  reason: z.string(),
  holdPosition: z.string().nullable(),
  quantity: z.number().nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;

/** Two offline handhelds may each add one person; the hash tells that they are the same. */
export const driverSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Empty, like the name, once the driver has been erased. */
  licenceIdHash: z.string(),
  name: z.string(),
});
export type Driver = z.infer<typeof driverSchema>;

/** A truck's first pass over the weighbridge, waiting for its second. */
export const weighingSchema = z.object({
  ...capture,
  voyageId: z.string(),
  shiftId: z.string().nullable(),
  truckPlate: z.string(),
  pass: passKindSchema,
  kg: z.number(),
  source: weightSourceSchema,
  rawFrame: z.string().nullable(),
  status: z.enum(['open', 'closed', 'void']),
  voidReason: z.string().optional(),
});
export type Weighing = z.infer<typeof weighingSchema>;

export const weighTicketSchema = z.object({
  ...capture,
  voyageId: z.string(),
  shiftId: z.string().nullable(),
  ticketNo: z.string(),
  truckPlate: z.string(),
  grossKg: z.number(),
  tareKg: z.number(),
  netKg: z.number(),
  /** Manual if either pass was. */
  source: weightSourceSchema,
  /** Each pass's indicator frame in hex; null for a weight that was typed. */
  grossFrame: z.string().nullable(),
  tareFrame: z.string().nullable(),
  /** The first pass, which holds its own shift, user, device and time. */
  weighingId: z.string().nullable(),
  /** The registry tare that this ticket was compared with. */
  registryTareKg: z.number().nullable(),
  witnessUserId: z.string().nullable(),
  /** Only `confirmed` counts. A `rival` names a weighing that an earlier ticket had closed. */
  status: z.enum(['confirmed', 'awaiting-witness', 'rival', 'void']),
  voidReason: z.string().optional(),
  scanId: z.string().nullable(),
  manifestLineId: z.string().nullable(),
  photoIds: z.array(z.string()),
});
export type WeighTicket = z.infer<typeof weighTicketSchema>;

export const incidentSchema = z.object({
  ...capture,
  voyageId: z.string().nullable(),
  shiftId: z.string().nullable(),
  category: incidentCategorySchema,
  scanId: z.string().nullable(),
  manifestLineId: z.string().nullable(),
  quantity: z.number(),
  note: z.string(),
  photoIds: z.array(z.string()),
  status: z.enum(['open', 'released', 'closed']),
  releasedBy: z.string().nullable(),
  closingNote: z.string(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** Known from the moment its parent arrives. The last three fields are null until its bytes do. */
export const photoSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  voyageId: z.string().nullable(),
  userId: z.string(),
  deviceId: z.string(),
  parentType: photoParentSchema,
  parentId: z.string(),
  takenAt: z.string(),
  storedAt: z.string().nullable(),
  contentType: z.string().nullable(),
  remotePath: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;
