import { z } from 'zod';
import { idSchema, labelSchema, nameSchema, plateSchema, weightKgSchema } from './fields';
import { LIMITS } from './limits';

export const roleSchema = z.enum(['operator', 'supervisor', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const siteSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  licenceActive: z.boolean(),
  timezone: z.string(),
});
export type Site = z.infer<typeof siteSchema>;

export const profileSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  username: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  role: roleSchema,
  siteIds: z.array(z.string()),
  isAdmin: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** `GET /me`: the caller as the server now sees them, with their own sites. */
export const identitySchema = z.object({ user: profileSchema, sites: z.array(siteSchema) });
export type Identity = z.infer<typeof identitySchema>;

/** Chosen by the device. It is stored as it is, so it holds no control characters or half pairs. */
export const deviceIdSchema = nameSchema.regex(/^[^\p{Cc}\p{Cs}]+$/u);
export const scannerTypeSchema = z.enum(['hardware', 'camera']);

/** `POST /auth/login` */
export const signInSchema = z.object({
  organisationCode: nameSchema,
  login: nameSchema,
  password: z.string().min(1).max(LIMITS.passwordLength),
  device: z
    .object({
      id: deviceIdSchema,
      model: labelSchema.default(''),
      scannerType: scannerTypeSchema.default('camera'),
    })
    .optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signedInSchema = identitySchema.extend({
  accessToken: z.string(),
  /** Lets a handheld renew just before a request it is making anyway. */
  accessSeconds: z.number(),
  refreshToken: z.string(),
  /** Sends this user's captured work from this device, and reads nothing. It outlives the sign-in. */
  uploadToken: z.string(),
  /** With `user.orgId`, names whose queue and cache a handheld holds. A restore keeps it. */
  installationId: z.string(),
  /** Hex key for hashing drivers' licence numbers, and nothing else. */
  driverHashKey: z.string(),
  /** This device's prefix for ticket numbers, unique in the organisation. */
  ticketPrefix: z.string(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

/** `POST /auth/refresh` and `POST /auth/logout` */
export const renewalSchema = z.object({ refreshToken: z.string().min(1).max(1_024) });

/** The refresh token stays the same, so a lost reply or two renewals at once never end a sign-in. */
export const renewedSchema = signedInSchema.pick({
  accessToken: true,
  accessSeconds: true,
  refreshToken: true,
  user: true,
  sites: true,
});
export type Renewed = z.infer<typeof renewedSchema>;

/** What a handheld must drop, told in every sync reply whoever is signed in. */
export const deviceStandingSchema = z.object({
  revoked: z.boolean(),
  /** Everyone who has signed in on this device. */
  users: z.array(
    z.object({
      userId: z.string(),
      /** False once they are disabled, or their password has changed since they signed in here. */
      maySignIn: z.boolean(),
      role: roleSchema,
      siteIds: z.array(z.string()),
    }),
  ),
  unlicensedSiteIds: z.array(z.string()),
});
export type DeviceStanding = z.infer<typeof deviceStandingSchema>;

export const pinSchema = z.string().regex(/^\d{6}$/);

/** The one record, with its values, that a witness id is good for. */
const witnessSubjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ticket'),
    id: idSchema,
    truckPlate: plateSchema,
    grossKg: weightKgSchema,
    tareKg: weightKgSchema,
  }),
  z.object({ kind: z.literal('release'), id: idSchema }),
]);
export type WitnessSubject = z.infer<typeof witnessSubjectSchema>;

/** `POST /pin/verify` */
export const pinCheckSchema = z.object({
  pin: pinSchema,
  /** Left out, it means the caller if they hold a PIN, else the only PIN holder at their sites. */
  supervisorId: idSchema.optional(),
  /** Left out, the witness id binds to the first record that uses it. */
  subject: witnessSubjectSchema.optional(),
});
export type PinCheck = z.infer<typeof pinCheckSchema>;

export const witnessedSchema = z.object({ witnessId: z.string(), witnessUserId: z.string() });
export type Witnessed = z.infer<typeof witnessedSchema>;

/** An item of `GET /witnesses?siteId=`: someone who holds a PIN there. */
export const pinHolderSchema = z.object({ id: z.string(), displayName: z.string() });
export type PinHolder = z.infer<typeof pinHolderSchema>;
