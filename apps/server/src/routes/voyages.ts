import {
  pageOf,
  storedVoyageSchema,
  voyageClosingSchema,
  voyageDetailSchema,
  voyageInputSchema,
  voyageQuerySchema,
} from '@port-tally/domain';
import { defineRoute, idParams, type Route } from '../http/route';
import { listVoyages, operateVoyage, putVoyage, showVoyage } from '../services/voyages';
import { ANYONE_READS, MANAGERS_WRITE } from './policies';

const changesVoyage = { access: MANAGERS_WRITE, params: idParams, reply: storedVoyageSchema };

export const voyageRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/voyages',
    summary: 'List voyages with their totals, newest first',
    access: ANYONE_READS,
    query: voyageQuerySchema,
    reply: pageOf(storedVoyageSchema),
    handle: ({ context, caller, query }) => listVoyages(context, caller, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/voyages/:id',
    summary: 'Read a voyage and its open shifts',
    access: ANYONE_READS,
    params: idParams,
    reply: voyageDetailSchema,
    handle: ({ context, caller, params }) => showVoyage(context, caller, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages',
    summary: 'Plan a new voyage',
    access: MANAGERS_WRITE,
    body: voyageInputSchema,
    reply: storedVoyageSchema,
    status: 201,
    handle: ({ context, caller, body }) => putVoyage(context, caller, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/voyages/:id',
    summary: 'Create or replace a voyage under an id of your own; safe to repeat',
    ...changesVoyage,
    body: voyageInputSchema,
    handle: ({ context, caller, params, body }) => putVoyage(context, caller, body, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages/:id/open',
    summary: 'Open a planned voyage for shifts',
    ...changesVoyage,
    handle: ({ context, caller, params }) => operateVoyage(context, caller, params.id, { name: 'open' }),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages/:id/close',
    summary: 'Close a voyage into the archive',
    ...changesVoyage,
    body: voyageClosingSchema,
    handle: ({ context, caller, params, body }) =>
      operateVoyage(context, caller, params.id, { name: 'close', ...body }),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages/:id/reopen',
    summary: 'Reopen a closed voyage',
    ...changesVoyage,
    handle: ({ context, caller, params }) => operateVoyage(context, caller, params.id, { name: 'reopen' }),
  }),
];
