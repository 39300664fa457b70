import {
  heldDecisionSchema,
  heldOutcomeSchema,
  heldWorkQuerySchema,
  heldWorkSchema,
  pageOf,
} from '@port-tally/domain';
import { defineRoute, type Route } from '../http/route';
import { acceptHeldWork, declineHeldWork, listHeldWork } from '../services/held-work';
import { MANAGERS_ONLY } from './policies';

export const heldWorkRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/held-work',
    summary: 'Work that is stored but not counted, grouped by person, device and voyage',
    access: MANAGERS_ONLY,
    query: heldWorkQuerySchema,
    reply: pageOf(heldWorkSchema),
    handle: ({ context, caller, query }) => listHeldWork(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/held-work/accept',
    summary: 'Count held writes, under their author and capture time',
    access: MANAGERS_ONLY,
    body: heldDecisionSchema,
    reply: heldOutcomeSchema,
    handle: ({ context, caller, body }) => acceptHeldWork(context, caller, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/held-work/decline',
    summary: 'Set held writes aside; they are kept, and can still be accepted',
    access: MANAGERS_ONLY,
    body: heldDecisionSchema,
    reply: heldOutcomeSchema,
    handle: ({ context, caller, body }) => declineHeldWork(context, caller, body),
  }),
];
