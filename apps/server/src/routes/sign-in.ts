import {
  identitySchema,
  idSchema,
  pageOf,
  pinCheckSchema,
  pinHolderSchema,
  renewalSchema,
  renewedSchema,
  signedInSchema,
  signInSchema,
  siteSchema,
  witnessedSchema,
} from '@port-tally/domain';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import { checkHealth } from '../services/health';
import { describeCaller, readableSites, renewSignIn, signIn, signOut } from '../services/sign-in';
import { readPinHolders, verifyPin } from '../services/witnessing';
import { ANY_USER, ANYONE_READS } from './policies';

export const signInRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
    handle: ({ context }) => checkHealth(context),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in by username or e-mail',
    access: 'public',
    body: signInSchema,
    reply: signedInSchema,
    handle: ({ context, body, address }) => signIn(context, body, address),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    access: 'public',
    body: renewalSchema,
    reply: renewedSchema,
    handle: ({ context, body }) => renewSignIn(context, body.refreshToken),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in; its upload credential stays valid',
    access: 'public',
    body: renewalSchema,
    handle: ({ context, body }) => signOut(context, body.refreshToken),
  }),
  defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The caller and their own sites',
    access: ANY_USER,
    reply: identitySchema,
    handle: ({ context, caller }) => describeCaller(context, caller),
  }),
  defineRoute({
    method: 'GET',
    path: '/sites',
    summary: 'The sites that the caller may read',
    access: ANYONE_READS,
    reply: pageOf(siteSchema),
    handle: async ({ context, caller }) => ({ items: await readableSites(context, caller), next: null }),
  }),
  defineRoute({
    method: 'GET',
    path: '/witnesses',
    summary: 'Who holds a supervisor PIN at a site',
    access: ANY_USER,
    query: z.object({ siteId: idSchema.optional() }),
    reply: pageOf(pinHolderSchema),
    handle: async ({ context, caller, query }) => ({
      items: await readPinHolders(context, caller, query.siteId),
      next: null,
    }),
  }),
  defineRoute({
    method: 'POST',
    path: '/pin/verify',
    summary: 'Check a supervisor PIN, and get a witness id for one record',
    access: ANY_USER,
    body: pinCheckSchema,
    reply: witnessedSchema,
    handle: ({ context, caller, body }) => verifyPin(context, caller, body),
  }),
];
