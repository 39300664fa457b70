import {
  deletionRefusalSchema,
  deletionRequestQuerySchema,
  deletionRequestSchema,
  erasureSchema,
  newDeletionRequestSchema,
  pageOf,
  personQuerySchema,
  personSchema,
} from '@port-tally/domain';
import { defineRoute, idParams, type Route } from '../http/route';
import { erasePerson } from '../services/erasure/erase';
import { findPeople } from '../services/erasure/people';
import { declineRequest, lodgeRequest, pageOfRequests } from '../services/erasure/requests';
import { ADMINS_ONLY, ANY_USER } from './policies';

const listsRequests = { query: deletionRequestQuerySchema, reply: pageOf(deletionRequestSchema) };

export const erasureRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/deletion-requests',
    summary: "Ask for your own data, or a driver's, to be erased; safe to repeat",
    access: ANY_USER,
    body: newDeletionRequestSchema,
    reply: deletionRequestSchema,
    status: 201,
    handle: ({ context, caller, body }) => lodgeRequest(context, caller, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/deletion-requests',
    summary: 'The deletion requests that the caller has lodged, newest first',
    access: ANY_USER,
    ...listsRequests,
    handle: ({ context, caller, query }) =>
      pageOfRequests(context, caller, { ...query, userId: caller.userId }),
  }),
  defineRoute({
    method: 'GET',
    path: '/deletion-requests',
    summary: "The organisation's deletion requests, newest first",
    access: ADMINS_ONLY,
    ...listsRequests,
    handle: ({ context, caller, query }) => pageOfRequests(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/deletion-requests/:id/decline',
    summary: 'Decline a deletion request, with a note for whoever lodged it',
    access: ADMINS_ONLY,
    params: idParams,
    body: deletionRefusalSchema,
    reply: deletionRequestSchema,
    handle: ({ context, caller, params, body }) => declineRequest(context, caller, params.id, body.note),
  }),
  defineRoute({
    method: 'GET',
    path: '/people',
    summary: 'Find a driver or user to erase',
    access: ADMINS_ONLY,
    query: personQuerySchema,
    reply: pageOf(personSchema),
    handle: ({ context, caller, query }) => findPeople(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/erasures',
    summary: 'Anonymise a driver or user for good, keeping the tally facts; safe to repeat',
    access: ADMINS_ONLY,
    body: erasureSchema,
    handle: ({ context, caller, body }) => erasePerson(context, caller, body),
  }),
];
