import {
  archiveQuerySchema,
  archiveTotalsQuerySchema,
  archiveTotalsSchema,
  cargoListQuerySchema,
  cargoListSchema,
  dashboardSchema,
  eventPageSchema,
  eventQuerySchema,
  exceptionQuerySchema,
  pageOf,
  raisedExceptionSchema,
  resolutionSchema,
  siteFilterSchema,
  storedVoyageSchema,
  traceQuerySchema,
  traceSchema,
} from '@port-tally/domain';
import { defineRoute, FileReply, fileReply, idParams, type Route } from '../http/route';
import { searchArchive, totalArchive } from '../services/reports/archive';
import { listCargo } from '../services/reports/cargo-lists';
import { readDashboard } from '../services/reports/dashboard';
import { readEvents } from '../services/reports/events';
import { listExceptions, resolveExceptions } from '../services/reports/exceptions';
import { exportTally } from '../services/reports/tally-sheet';
import { traceMovement } from '../services/reports/trace';
import { ANYONE_READS, MANAGERS_ONLY, MANAGERS_READ, REVIEWERS_READ } from './policies';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/events',
    summary: 'Follow the audit trail in commit order',
    access: ANYONE_READS,
    query: eventQuerySchema,
    reply: eventPageSchema,
    handle: ({ context, caller, query }) => readEvents(context, caller, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/dashboard',
    summary: 'Read voyage progress, throughput and open exceptions',
    access: MANAGERS_READ,
    query: siteFilterSchema,
    reply: dashboardSchema,
    handle: ({ context, caller, query }) => readDashboard(context, caller, query.siteId),
  }),
  defineRoute({
    method: 'GET',
    path: '/exceptions',
    summary: 'List open or resolved exceptions, newest first',
    access: REVIEWERS_READ,
    query: exceptionQuerySchema,
    reply: pageOf(raisedExceptionSchema),
    handle: ({ context, caller, query }) => listExceptions(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/exceptions/resolve',
    summary: 'Resolve the exceptions of some tickets or scans with a note',
    access: MANAGERS_ONLY,
    body: resolutionSchema,
    handle: ({ context, caller, body }) => resolveExceptions(context, caller, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/voyages/:id/cargo',
    summary: "List a voyage's missing, excess, unmanifested, held or damaged cargo",
    access: REVIEWERS_READ,
    params: idParams,
    query: cargoListQuerySchema,
    reply: cargoListSchema,
    handle: ({ context, caller, params, query }) => listCargo(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/voyages/:id/tally.csv',
    summary: "Export a voyage's tally as CSV",
    access: REVIEWERS_READ,
    params: idParams,
    reply: fileReply,
    handle: async ({ context, caller, params }) => {
      const { csv, fileName } = await exportTally(context, caller, params.id);
      return new FileReply('text/csv; charset=utf-8', csv, fileName);
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/trace',
    summary: 'Trace a movement by VIN or its ending, cargo code, plate or ticket number',
    access: REVIEWERS_READ,
    query: traceQuerySchema,
    reply: traceSchema,
    handle: ({ context, caller, query }) => traceMovement(context, caller, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/archive/voyages',
    summary: 'Search closed voyages',
    access: MANAGERS_READ,
    query: archiveQuerySchema,
    reply: pageOf(storedVoyageSchema),
    handle: ({ context, caller, query }) => searchArchive(context, caller, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/archive/totals',
    summary: 'Total the closed voyages by site and period',
    access: MANAGERS_READ,
    query: archiveTotalsQuerySchema,
    reply: archiveTotalsSchema,
    handle: ({ context, caller, query }) => totalArchive(context, caller, query),
  }),
];
