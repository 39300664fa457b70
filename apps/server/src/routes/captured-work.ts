import {
  correctionSchema,
  driverSchema,
  incidentSchema,
  pageOf,
  photoSchema,
  RECORD_QUERIES,
  scanSchema,
  shiftSchema,
  weighingSchema,
  weighTicketSchema,
} from '@port-tally/domain';
import type { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import { CAPTURED_WORK, type WorkList, type WorkQuery } from '../services/captured-work';
import { ANYONE_READS } from './policies';

function listRoute<Item>(
  name: keyof typeof RECORD_QUERIES,
  item: z.ZodType<Item>,
  list: WorkList<Item>,
  summary: string,
): Route {
  const query: z.ZodType<WorkQuery> = RECORD_QUERIES[name];
  return defineRoute({
    method: 'GET',
    path: `/${name}`,
    summary,
    access: ANYONE_READS,
    query,
    reply: pageOf(item),
    handle: (call) => list(call.context, call.caller, call.query),
  });
}

const { shifts, scans, corrections, weighings, tickets, incidents, drivers, photos } = CAPTURED_WORK;

export const capturedWorkRoutes: Route[] = [
  listRoute('shifts', shiftSchema, shifts, 'Shifts and their handovers, newest first'),
  listRoute('scans', scanSchema, scans, 'Scans as captured, voided ones included'),
  listRoute('corrections', correctionSchema, corrections, 'Voids and amendments of scans'),
  listRoute('weighings', weighingSchema, weighings, 'First passes over the weighbridge'),
  listRoute('tickets', weighTicketSchema, tickets, 'Weigh tickets'),
  listRoute('incidents', incidentSchema, incidents, 'Damage, holds and refusals'),
  listRoute('drivers', driverSchema, drivers, 'Drivers, by the site that added them'),
  listRoute('photos', photoSchema, photos, 'Photos, including those still on a handheld'),
];
