import {
  FAILURES,
  failureSchema,
  LIMITS,
  syncRequestSchema,
  WRITE_RECORDS,
  writeEnvelopeSchema,
} from '@port-tally/domain';
import { z } from 'zod';
import { version } from '../version';
import { bytesBody, fileReply, type Route } from '../http/route';
import { NamedSchemas, parametersOf, pascalCase } from './schemas';

const BYTES = { schema: { type: 'string', format: 'binary' } };
const FAILURE = { $ref: '#/components/responses/Failure' };

const bearer = (description: string): object => ({ type: 'http', scheme: 'bearer', description });
const asJson = (schema: object): object => ({ 'application/json': { schema } });

const SECURITY_SCHEMES = {
  apiKey: bearer('Issued by an administrator, for some sites, to read or to write.'),
  accessToken: bearer('From POST /auth/login or POST /auth/refresh.'),
  uploadToken: bearer("From POST /auth/login. It sends that user's captured work, and reads nothing."),
};

const INTRODUCTION = [
  'Times are ISO 8601 in UTC. A list gives `{items, next}`: pass `next` as `after` until it is null.',
  'Replies may gain fields. Every failure is `{code, message}`:',
  '',
  '| Status | Code | Meaning |',
  '| --- | --- | --- |',
  ...Object.entries(FAILURES).map(([code, [status, message]]) => `| ${status} | \`${code}\` | ${message} |`),
].join('\n');

/** `PUT /voyages/:id/manifest` is `putVoyageManifest`. */
function operationId({ method, path }: Route): string {
  return method.toLowerCase() + pascalCase(path.replace(/s\/:id/, ''));
}

function describeAccess({ access }: Route): object {
  if (access === 'public') return { description: 'Needs no credential.', security: [] };
  const people = access.admin ? 'administrators' : access.roles.map((role) => `${role}s`).join(', ');
  return {
    description: `For ${people}${access.apiKey ? `, and API keys that ${access.apiKey}` : ''}.`,
    security: [
      ...(access.apiKey ? [{ apiKey: [] }] : []),
      { accessToken: [] },
      ...(access.upload ? [{ uploadToken: [] }] : []),
    ],
  };
}

/** The route takes any list, and checks each write apart. The document shows the writes that pass. */
function syncBatch(requests: NamedSchemas): z.ZodType {
  const kinds = Object.entries(WRITE_RECORDS).map(([kind, record]) =>
    requests.name(writeEnvelopeSchema.extend({ kind: z.literal(kind), record }), `${pascalCase(kind)}Write`),
  );
  const writes = z.array(requests.name(z.union(kinds), 'Write')).max(LIMITS.writesPerSync);
  return requests.name(syncRequestSchema.extend({ writes }), 'SyncBatch');
}

function describeOperation(route: Route, requests: NamedSchemas, replies: NamedSchemas): object {
  const { reply, status = reply ? 200 : 204 } = route;
  const body = route.body === syncRequestSchema ? syncBatch(requests) : route.body;
  const id = operationId(route);
  return {
    operationId: id,
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    ...describeAccess(route),
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: body && {
      required: !body.safeParse(undefined).success,
      content:
        body === bytesBody
          ? { 'application/octet-stream': BYTES }
          : asJson(requests.refer(body, `${pascalCase(id)}Request`)),
    },
    responses: {
      [status]: {
        description: 'Done.',
        content:
          reply &&
          (reply === fileReply ? { '*/*': BYTES } : asJson(replies.refer(reply, `${pascalCase(id)}Reply`))),
      },
      default: FAILURE,
    },
  };
}

/** OpenAPI 3.1, from the same routes and contracts that validate each call. */
export function describeApi(routes: readonly Route[]): object {
  const [requests, replies] = [new NamedSchemas('input'), new NamedSchemas('output')];
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describeOperation(route, requests, replies),
    };
  }
  const failure = {
    description: 'One of the failures listed at the top.',
    content: asJson(replies.refer(failureSchema, 'Failure')),
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Port Cargo Tally', version, description: INTRODUCTION },
    servers: [{ url: '/' }],
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: { Failure: failure },
      schemas: { ...replies.components(), ...requests.components() },
    },
  };
}
