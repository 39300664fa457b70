import { pageOf, truckInputSchema, truckQuerySchema, truckSchema } from '@port-tally/domain';
import { defineRoute, idParams, type Route } from '../http/route';
import { listTrucks, putTruck } from '../services/trucks';
import { ANYONE_READS, MANAGERS_WRITE } from './policies';

const takesTruck = { access: MANAGERS_WRITE, body: truckInputSchema, reply: truckSchema };

export const truckRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/trucks',
    summary: 'List the truck registry, or find one plate in it',
    access: ANYONE_READS,
    query: truckQuerySchema,
    reply: pageOf(truckSchema),
    handle: ({ context, caller, query }) => listTrucks(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/trucks',
    summary: 'Add a truck to the registry',
    ...takesTruck,
    status: 201,
    handle: ({ context, caller, body }) => putTruck(context, caller, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/trucks/:id',
    summary: 'Create, replace or retire a truck; safe to repeat',
    ...takesTruck,
    params: idParams,
    handle: ({ context, caller, params, body }) => putTruck(context, caller, body, params.id),
  }),
];
