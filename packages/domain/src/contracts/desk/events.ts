import { z } from 'zod';
import { cursorSchema, pageQuerySchema } from '../fields';
import { LIMITS } from '../limits';
import { correctionSchema, incidentSchema, scanSchema, weighingSchema, weighTicketSchema } from '../records';
import { manifestLineSchema } from '../voyages';
import { siteFilterSchema } from './planning';

const name = z.string().nullable();

/** Joined when it is read, since an audit event holds no personal values. Records are as they stand now. */
const eventContextSchema = z.object({
  /** Null for a command on the server; an API key's name for a terminal system. */
  userName: name,
  siteName: name,
  timezone: name,
  /** The device's ticket prefix, by which Admin lists it. */
  deviceName: name,
  deviceModel: name,
  voyageNo: name,
  vesselName: name,
  driverName: name,
  /** Who witnessed the ticket, or released the hold. */
  witnessName: name,
  /** The record that the event is about, or a photo's parent, with the scan and line that it links to. */
  scan: scanSchema.nullable(),
  correction: correctionSchema.nullable(),
  weighing: weighingSchema.nullable(),
  ticket: weighTicketSchema.nullable(),
  incident: incidentSchema.nullable(),
  line: manifestLineSchema.nullable(),
  /** That record's photos, or just the one that the event is about. */
  photos: z.array(z.object({ id: z.string(), arrived: z.boolean() })),
});
export type EventContext = z.infer<typeof eventContextSchema>;

const auditEventSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  siteId: z.string().nullable(),
  voyageId: z.string().nullable(),
  userId: z.string().nullable(),
  apiKeyId: z.string().nullable(),
  deviceId: z.string().nullable(),
  action: z.string(),
  entityType: z.string(),
  entityId: z.string(),
  /** When it happened, which for offline work is long before `recordedAt`. */
  at: z.string(),
  recordedAt: z.string(),
  detail: z.record(z.string(), z.unknown()).nullable(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const describedEventSchema = auditEventSchema.extend({ context: eventContextSchema });
export type DescribedEvent = z.infer<typeof describedEventSchema>;

export const eventQuerySchema = siteFilterSchema.extend({
  since: cursorSchema.optional(),
  /** For a live view: skips all but this many of the newest events. Leave it out to miss none. */
  latest: z.coerce.number().int().min(0).max(LIMITS.pageSize).optional(),
  limit: pageQuerySchema.shape.limit,
  context: z.stringbool().default(false),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

/** In commit order. `next` is always the cursor to ask with; `more` says to ask again at once. */
export const eventPageSchema = z.object({
  items: z.array(describedEventSchema.partial({ context: true })),
  next: z.string(),
  more: z.boolean(),
});
export type EventPage = z.infer<typeof eventPageSchema>;
