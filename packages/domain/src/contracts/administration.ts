import { z } from 'zod';
import { pinSchema, profileSchema, roleSchema, scannerTypeSchema } from './accounts';
import { idSchema, nameSchema } from './fields';
import { LIMITS } from './limits';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_SITES = 1_000;

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(LIMITS.passwordLength);
const siteIdsSchema = z.array(idSchema).min(1).max(MAX_SITES);

const accountFields = {
  /** Holds no `@`, so that it can never be someone else's e-mail. */
  username: nameSchema.regex(/^[\p{L}\p{N}._-]+$/u),
  email: z.string().trim().max(LIMITS.nameLength).pipe(z.email()).nullable(),
  displayName: nameSchema,
  role: roleSchema,
  isAdmin: z.boolean(),
  siteIds: siteIdsSchema,
};

/** An item of `GET /users`. */
export const accountSchema = profileSchema.extend({
  disabled: z.boolean(),
  hasPin: z.boolean(),
  pinLockedUntil: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** `POST /users` */
export const newAccountSchema = z.object({
  ...accountFields,
  email: accountFields.email.optional(),
  isAdmin: z.boolean().optional(),
  password: passwordSchema,
  pin: pinSchema.optional(),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

/** `PATCH /users/{id}` */
export const accountChangeSchema = z.object({ ...accountFields, disabled: z.boolean() }).partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

/** `PUT /users/{id}/password` */
export const passwordResetSchema = z.object({ password: passwordSchema });

/** `PUT /users/{id}/pin`. Null takes the PIN away. */
export const pinChangeSchema = z.object({ pin: pinSchema.nullable() });

type Reach = Pick<Account, 'isAdmin' | 'siteIds'>;

/** An admin manages everyone. Another manager, those who are no admin and work only at that manager's sites. */
export function managesAccount(manager: Reach, account: Reach): boolean {
  return manager.isAdmin || (!account.isAdmin && account.siteIds.every((id) => manager.siteIds.includes(id)));
}

/** An item of `GET /devices`. */
export const knownDeviceSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  model: z.string(),
  scannerType: scannerTypeSchema,
  /** Short and unique in the organisation, such as `H7`: the name to show for the device. */
  ticketPrefix: z.string(),
  lastSeen: z.string(),
  lastUserId: z.string(),
  lastUserName: z.string(),
  revoked: z.boolean(),
  batteryLevel: z.number().nullable(),
  queueLength: z.number(),
  refusedCount: z.number(),
});
export type KnownDevice = z.infer<typeof knownDeviceSchema>;

/** `PATCH /devices/{id}` */
export const deviceChangeSchema = z.object({ revoked: z.boolean() });

/** `POST /api-keys` */
export const newApiKeySchema = z.object({
  name: nameSchema,
  /** A key that writes also reads. */
  access: z.enum(['read', 'write']),
  siteIds: siteIdsSchema,
});
export type NewApiKey = z.infer<typeof newApiKeySchema>;

/** An item of `GET /api-keys`. */
export const apiKeySchema = newApiKeySchema.extend({
  id: z.string(),
  createdAt: z.string(),
  revokedAt: z.string().nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

/** `secret` is the bearer token. Only its hash is kept, so this reply is the one time it is shown. */
export const issuedApiKeySchema = apiKeySchema.extend({ secret: z.string() });
export type IssuedApiKey = z.infer<typeof issuedApiKeySchema>;
