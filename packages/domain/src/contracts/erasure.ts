import { z } from 'zod';
import { idSchema, labelSchema, nameSchema, noteSchema, pageQuerySchema, reasonSchema } from './fields';

/** What an erased user is called wherever their work is shown. An erased driver's name is empty. */
export const ERASED_USER_NAME = 'Erased user';

const personKindSchema = z.enum(['user', 'driver']);

/** `POST /deletion-requests`: for the caller's own data, or on a driver's behalf. */
export const newDeletionRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('user'), note: noteSchema.default('') }),
  z.object({ kind: z.literal('driver'), driverName: nameSchema, note: noteSchema.default('') }),
]);
export type NewDeletionRequest = z.infer<typeof newDeletionRequestSchema>;

export const deletionRequestSchema = z.object({
  id: z.string(),
  kind: personKindSchema,
  /** Whose data it is. It goes, with both notes, when they are erased. */
  subjectName: z.string(),
  note: z.string(),
  /** Who lodged it. For a `user` request, this is also the person to erase. */
  userId: z.string(),
  userName: z.string(),
  lodgedAt: z.string(),
  status: z.enum(['waiting', 'erased', 'declined']),
  decidedAt: z.string().nullable(),
  /** Why it was declined. */
  decisionNote: z.string(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** `GET /deletion-requests` for an administrator, and `GET /me/deletion-requests`. Newest first. */
export const deletionRequestQuerySchema = pageQuerySchema.extend({
  status: deletionRequestSchema.shape.status.optional(),
});
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;

/** `POST /deletion-requests/{id}/decline` */
export const deletionRefusalSchema = z.object({ note: reasonSchema });

/** `GET /people`. Every word of `search` must be in the name, username or e-mail. */
export const personQuerySchema = pageQuerySchema.extend({
  kind: personKindSchema.optional(),
  search: labelSchema.default(''),
});
export type PersonQuery = z.infer<typeof personQuerySchema>;

/** Someone who can be erased. A driver is listed once, however many handhelds added them. */
export const personSchema = z.object({
  kind: personKindSchema,
  id: z.string(),
  name: z.string(),
  /** Null for a driver. */
  username: z.string().nullable(),
  siteIds: z.array(z.string()),
  /** When a driver was last added on a handheld, to tell namesakes apart. Null for a user. */
  addedAt: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** `POST /erasures`. It cannot be undone. A user's own requests are settled without being named. */
export const erasureSchema = z.object({
  kind: personKindSchema,
  id: idSchema,
  requestId: idSchema.optional(),
});
export type Erasure = z.infer<typeof erasureSchema>;

/** In a sync reply: whom the handheld must forget, and the `erasedSince` to send from now on. */
export const erasedPeopleSchema = z.object({
  userIds: z.array(z.string()),
  driverIds: z.array(z.string()),
  cursor: z.string(),
});
export type ErasedPeople = z.infer<typeof erasedPeopleSchema>;
