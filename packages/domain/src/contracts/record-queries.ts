import type { z } from 'zod';
import { idSchema, pageQuerySchema } from './fields';
import { incidentSchema, shiftSchema, weighingSchema, weighTicketSchema } from './records';

// Filters for the lists of captured work. With no site, a list covers every site the caller may read.

const id = idSchema.optional();
const atSite = pageQuerySchema.extend({ siteId: id });
const onVoyage = atSite.extend({ voyageId: id, userId: id });
const inShift = onVoyage.extend({ shiftId: id });

export const RECORD_QUERIES = {
  shifts: onVoyage.extend({ status: shiftSchema.shape.status.optional() }),
  scans: inShift.extend({ manifestLineId: id }),
  corrections: onVoyage.extend({ scanId: id }),
  weighings: inShift.extend({ status: weighingSchema.shape.status.optional() }),
  tickets: inShift.extend({ scanId: id, status: weighTicketSchema.shape.status.optional() }),
  incidents: inShift.extend({ scanId: id, status: incidentSchema.shape.status.optional() }),
  drivers: atSite,
  photos: atSite.extend({ parentId: id }),
} as const;

export type RecordQuery<List extends keyof typeof RECORD_QUERIES> = z.infer<(typeof RECORD_QUERIES)[List]>;
