import {
  accountChangeSchema,
  accountSchema,
  apiKeySchema,
  deviceChangeSchema,
  deviceIdSchema,
  idSchema,
  issuedApiKeySchema,
  knownDeviceSchema,
  newAccountSchema,
  newApiKeySchema,
  pageOf,
  pageQuerySchema,
  passwordResetSchema,
  pinChangeSchema,
} from '@port-tally/domain';
import { z } from 'zod';
import { defineRoute, idParams, type Route } from '../http/route';
import { ADMINS_ONLY, MANAGERS } from '../services/access';
import { resetPassword } from '../services/accounts';
import { issueApiKey, readApiKeys, revokeApiKey } from '../services/api-keys';
import { pageOfDevices, setDeviceRevoked } from '../services/devices';
import { changeAccount, createAccount, pageOfAccounts, setPin } from '../services/user-admin';

const managers = { roles: MANAGERS };

export const adminRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/users',
    summary: "The organisation's accounts",
    access: managers,
    query: pageQuerySchema.extend({ siteId: idSchema.optional() }),
    reply: pageOf(accountSchema),
    handle: ({ context, caller, query }) => pageOfAccounts(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/users',
    summary: 'Create an account',
    access: ADMINS_ONLY,
    body: newAccountSchema,
    reply: accountSchema,
    status: 201,
    handle: ({ context, caller, body }) => createAccount(context, caller, body),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change an account's names, role or sites, or disable it",
    access: managers,
    params: idParams,
    body: accountChangeSchema,
    reply: accountSchema,
    handle: ({ context, caller, params, body }) => changeAccount(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/users/:id/password',
    summary: "Reset a password, which ends the user's sign-ins",
    access: ADMINS_ONLY,
    params: idParams,
    body: passwordResetSchema,
    handle: ({ context, caller, params, body }) => resetPassword(context, caller, params.id, body.password),
  }),
  defineRoute({
    method: 'PUT',
    path: '/users/:id/pin',
    summary: 'Set or remove a supervisor PIN',
    access: managers,
    params: idParams,
    body: pinChangeSchema,
    reply: accountSchema,
    handle: ({ context, caller, params, body }) => setPin(context, caller, params.id, body.pin),
  }),
  defineRoute({
    method: 'GET',
    path: '/devices',
    summary: 'Every device that has signed in',
    access: managers,
    query: pageQuerySchema,
    reply: pageOf(knownDeviceSchema),
    handle: ({ context, caller, query }) => pageOfDevices(context, caller, query),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/devices/:id',
    summary: 'Revoke a device, or take it back into use',
    access: managers,
    params: z.object({ id: deviceIdSchema }),
    body: deviceChangeSchema,
    reply: knownDeviceSchema,
    handle: ({ context, caller, params, body }) => setDeviceRevoked(context, caller, params.id, body.revoked),
  }),
  defineRoute({
    method: 'GET',
    path: '/api-keys',
    summary: 'API keys, without their secrets',
    access: ADMINS_ONLY,
    reply: pageOf(apiKeySchema),
    handle: async ({ context, caller }) => ({ items: await readApiKeys(context, caller), next: null }),
  }),
  defineRoute({
    method: 'POST',
    path: '/api-keys',
    summary: 'Issue an API key; its secret is shown only in this reply',
    access: ADMINS_ONLY,
    body: newApiKeySchema,
    reply: issuedApiKeySchema,
    status: 201,
    handle: ({ context, caller, body }) => issueApiKey(context, caller, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    access: ADMINS_ONLY,
    params: idParams,
    handle: ({ context, caller, params }) => revokeApiKey(context, caller, params.id),
  }),
];
