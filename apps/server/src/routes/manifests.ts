import {
  importQuerySchema,
  LIMITS,
  lineInputSchema,
  lineQuerySchema,
  manifestInputSchema,
  manifestLineSchema,
  manifestRevisionSchema,
  pageOf,
} from '@port-tally/domain';
import { bytesBody, defineRoute, idParams, type Route } from '../http/route';
import { MAX_MANIFEST_BYTES } from '../manifest-file/limits';
import { asReviser, importManifest, previewManifest } from '../services/manifest/importing';
import { listLines, putLine } from '../services/manifest/lines';
import { ANYONE_READS, MANAGERS_WRITE } from './policies';

const takesLine = { access: MANAGERS_WRITE, body: lineInputSchema, reply: manifestLineSchema };
const revises = { access: MANAGERS_WRITE, params: idParams, reply: manifestRevisionSchema };
const takesFile = { ...revises, body: bytesBody, maxBodyBytes: MAX_MANIFEST_BYTES };

export const manifestRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/manifest-lines',
    summary: "List a voyage's lines with their tallies, in manifest order",
    access: ANYONE_READS,
    query: lineQuerySchema,
    reply: pageOf(manifestLineSchema),
    handle: ({ context, caller, query }) => listLines(context, caller, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/manifest-lines',
    summary: 'Add a line to a manifest',
    ...takesLine,
    status: 201,
    handle: ({ context, caller, body }) => putLine(context, caller, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/manifest-lines/:id',
    summary: 'Create, replace or withdraw a line; safe to repeat',
    ...takesLine,
    params: idParams,
    handle: ({ context, caller, params, body }) => putLine(context, caller, body, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages/:id/manifest-preview',
    summary: 'See what a CSV load list would add, change and remove',
    ...takesFile,
    handle: async ({ context, caller, params, body }) =>
      previewManifest(context, await asReviser(context, caller, params.id), body),
  }),
  defineRoute({
    method: 'POST',
    path: '/voyages/:id/manifest-import',
    summary: 'Replace the manifest with a CSV load list, all or nothing; safe to repeat',
    ...takesFile,
    query: importQuerySchema,
    handle: async ({ context, caller, params, query, body }) =>
      importManifest(context, await asReviser(context, caller, params.id), body, query.manifestVersion),
  }),
  defineRoute({
    method: 'PUT',
    path: '/voyages/:id/manifest',
    summary: 'Replace the manifest with these lines, all or nothing; safe to repeat',
    ...revises,
    query: importQuerySchema,
    body: manifestInputSchema,
    maxBodyBytes: LIMITS.batchBytes,
    handle: async ({ context, caller, params, query, body }) => {
      const lines = body.lines.map((line) => ({ ...line, lineNoFromFile: true }));
      return importManifest(
        context,
        await asReviser(context, caller, params.id),
        lines,
        query.manifestVersion,
      );
    },
  }),
];
