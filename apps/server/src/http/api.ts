import rateLimit from '@fastify/rate-limit';
import { LIMITS, MINUTE } from '@port-tally/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { Failure } from '../failure';
import { requirePolicy, type Caller } from '../services/access';
import { identifyCaller } from '../services/authentication';
import { API_HEADERS, FILE_POLICY } from './headers';
import { parseJsonBody, unzipBody } from './request-body';
import { bytesBody, FileReply, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export interface ApiOptions {
  context: ServerContext;
  routes: Route[];
  requestsPerMinute: number;
  /** Runs before anything else on each call, and may throw a failure in its place. */
  beforeCall?: ((route: Route) => void) | undefined;
}

const BEARER = /^Bearer +(\S+)$/i;

/** Each credential has its own allowance, so handhelds behind one address never use up each other's. */
function allowanceKey({ caller, ip }: FastifyRequest): string {
  return caller ? (caller.apiKeyId ?? `${caller.userId} ${caller.deviceId}`) : ip;
}

function readBody(route: Route, { body, headers, routeOptions }: FastifyRequest): unknown {
  if (!route.body || !Buffer.isBuffer(body) || body.length === 0) return undefined;
  const bytes = unzipBody(body, headers, routeOptions.bodyLimit);
  return route.body === bytesBody ? bytes : parseJsonBody(bytes, headers);
}

function send(route: Route, result: unknown, reply: FastifyReply): FastifyReply {
  if (!route.reply) return reply.status(204).send();
  if (!(result instanceof FileReply)) return reply.status(route.status ?? 200).send(result);
  if (result.fileName) {
    reply.header(
      'content-disposition',
      `attachment; filename="${result.fileName.replace(/[^\w.-]+/g, '_')}"`,
    );
  }
  return reply.header('content-security-policy', FILE_POLICY).type(result.contentType).send(result.content);
}

export async function api(app: FastifyInstance, options: ApiOptions): Promise<void> {
  const { context, routes, requestsPerMinute, beforeCall } = options;
  await app.register(rateLimit, { global: false });
  const spendAllowance = app.createRateLimit({
    max: requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: allowanceKey,
  });
  app.decorateRequest('caller', null);

  // Before the body is read, so that a stranger cannot make the server hold one.
  const admit = async (route: Route, request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    reply.headers(API_HEADERS);
    beforeCall?.(route);
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (token && route.access !== 'public') request.caller = await identifyCaller(context, token);
    const allowance = await spendAllowance(request);
    if (!allowance.isAllowed && allowance.isExceeded)
      throw new Failure('too_many_requests', undefined, allowance.ttl);
    if (route.access !== 'public') requirePolicy(request.caller, route.access);
    if (request.url.includes('%00'))
      throw new Failure('invalid_request', 'The address holds a NUL character.');
  };

  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxBodyBytes ?? LIMITS.bodyBytes,
      onRequest: (request, reply) => admit(route, request, reply),
      handler: async (request, reply) => {
        const { caller, params, query, ip: address } = request;
        const body = readBody(route, request);
        return send(route, await route.run({ context, caller, params, query, body, address }), reply);
      },
    });
  }
}
