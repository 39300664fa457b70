import { z } from 'zod';

/** The one catalogue of failures: each code with its HTTP status and default message. */
export const FAILURES = {
  invalid_request: [400, 'The request is not valid.'],
  bad_credentials: [401, 'The organisation code, username or password is wrong.'],
  not_signed_in: [401, 'The bearer token is missing, expired or not valid.'],
  sign_in_ended: [401, 'This sign-in has ended. Sign in again.'],
  wrong_pin: [401, 'The PIN is wrong.'],
  account_disabled: [403, 'This account is disabled.'],
  licence_inactive: [403, 'The site licence is inactive.'],
  device_revoked: [403, 'This device has been revoked.'],
  forbidden: [403, 'Your role or sites do not allow this.'],
  not_found: [404, 'There is no such record.'],
  conflict: [409, 'This clashes with a record that exists already.'],
  login_taken: [409, 'Another account already has this username or e-mail.'],
  last_admin: [409, 'The organisation needs one administrator. Make someone else an administrator first.'],
  voyage_closed: [409, 'This voyage is closed, and kept read-only.'],
  parent_not_synced: [409, "The photo's record has not arrived yet."],
  cursor_expired: [410, 'The server was restored from a backup. Read again from the start.'],
  too_large: [413, 'The request is over the size limit.'],
  unsupported_type: [415, 'This kind of content is not accepted here.'],
  pin_locked: [423, 'This PIN is locked for 15 minutes after five wrong tries.'],
  too_many_requests: [429, 'Too many requests. Wait, then try again.'],
  server_fault: [500, 'The server could not complete the request.'],
  unavailable: [503, 'The server is briefly unavailable.'],
} as const satisfies Record<string, readonly [number, string]>;
export type FailureCode = keyof typeof FAILURES;

/** `code` is open, so that an old handheld can still show a newer server's failure. */
export const failureSchema = z.object({ code: z.string(), message: z.string() });
