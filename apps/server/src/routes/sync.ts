import { LIMITS, photoSchema, syncReplySchema, syncRequestSchema } from '@port-tally/domain';
import { bytesBody, defineRoute, FileReply, fileReply, idParams, type Route } from '../http/route';
import { readPhoto, storePhoto } from '../services/photos';
import { sync } from '../services/sync/sync';
import { ANYONE_READS, AUTHORS_UPLOAD } from './policies';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/sync',
    summary: 'Store an ordered batch of writes, and read what changed on a voyage; safe to repeat',
    access: AUTHORS_UPLOAD,
    body: syncRequestSchema,
    maxBodyBytes: LIMITS.batchBytes,
    reply: syncReplySchema,
    handle: ({ context, caller, body }) => sync(context, caller, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Store the JPEG, PNG or WebP bytes of a photo whose record has arrived; safe to repeat',
    access: AUTHORS_UPLOAD,
    params: idParams,
    body: bytesBody,
    maxBodyBytes: LIMITS.photoBytes,
    reply: photoSchema,
    handle: ({ context, caller, params, body }) => storePhoto(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/photos/:id',
    summary: "A photo's bytes",
    access: ANYONE_READS,
    params: idParams,
    reply: fileReply,
    async handle({ context, caller, params }) {
      const { contentType, bytes } = await readPhoto(context, caller, params.id);
      return new FileReply(contentType, bytes);
    },
  }),
];
