import type { Readable } from 'node:stream';
import { idSchema } from '@port-tally/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { Failure } from '../failure';
import type { Caller, Policy, UserCaller } from '../services/access';

type Access = 'public' | Policy;

type CallerUnder<A extends Access> = A extends 'public'
  ? null
  : 'apiKey' extends keyof A
    ? Caller
    : UserCaller;

/** A reply that is not JSON. With a `fileName`, browsers save it. */
export class FileReply {
  constructor(
    readonly contentType: string,
    readonly content: Buffer | string | Readable,
    readonly fileName?: string,
  ) {}
}

/** As the `params` of a path with `:id`. */
export const idParams = z.object({ id: idSchema });

/** As a route's `body`: the bytes as sent, whatever their content type. */
export const bytesBody = z.custom<Buffer>(Buffer.isBuffer, 'The request has no body.');

/** As a route's `reply`. */
export const fileReply = z.instanceof(FileReply);

interface RouteFacts<A extends Access, Params, Query, Body, Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: A;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** As sent and once unzipped; `LIMITS.bodyBytes` when left out. */
  maxBodyBytes?: number;
  /** Left out, the route answers 204. */
  reply?: z.ZodType<Reply>;
  status?: 201;
}

interface Call<Who, Params, Query, Body> {
  context: ServerContext;
  caller: Who;
  params: Params;
  query: Query;
  body: Body;
  address: string;
}

export interface Route extends RouteFacts<Access, unknown, unknown, unknown, unknown> {
  /** Validates the input and runs the handler. The caller must already have met `access`. */
  run(call: Call<Caller | null, unknown, unknown, unknown>): Promise<unknown>;
}

const FAULTS_SHOWN = 5;

function parse<Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value {
  const parsed = schema?.safeParse(input);
  if (!parsed?.error) return parsed?.data as Value;
  const faults = parsed.error.issues
    .slice(0, FAULTS_SHOWN)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Failure('invalid_request', faults.join('; '));
}

export function defineRoute<
  const A extends Access,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Reply = void,
>({
  handle,
  ...facts
}: RouteFacts<A, Params, Query, Body, Reply> & {
  handle: (call: Call<CallerUnder<A>, Params, Query, Body>) => Promise<NoInfer<Reply>>;
}): Route {
  return {
    ...facts,
    run: async ({ context, caller, params, query, body, address }) =>
      handle({
        context,
        address,
        caller: caller as CallerUnder<A>,
        params: parse(facts.params, params),
        query: parse(facts.query, query),
        body: parse(facts.body, body),
      }),
  };
}
