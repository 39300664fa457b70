import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FailureCode } from '@port-tally/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from '../failure';
import { errorCode } from '../installation/setup-error';
import { API_HEADERS } from './headers';
import { bodyTooLarge } from './request-body';

// A busy, full or unreachable store: the system's codes, SQLite's, and PostgreSQL's classes 08, 40, 53 and 57.
const PASSING_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|NOSPC|HOSTUNREACH|AI_AGAIN)|SQLITE_(BUSY|FULL|IOERR)|(08|40|53|57)...$)/;
// The PostgreSQL client gives these no code.
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const LINGER_MS = 3_000;
const LOGGED_REFUSALS: FailureCode[] = ['bad_credentials', 'wrong_pin', 'pin_locked', 'device_revoked'];

function toFailure(error: Error & { statusCode?: number }, request: FastifyRequest): Failure {
  if (error instanceof Failure) return error;
  if (error.statusCode === 413) return bodyTooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode === 415) return new Failure('unsupported_type');
  if (error.statusCode && error.statusCode < 500) return new Failure('invalid_request');
  const isPassing = PASSING_CODE.test(errorCode(error) ?? '') || PASSING_MESSAGE.test(error.message);
  return new Failure(isPassing ? 'unavailable' : 'server_fault');
}

/** Hanging up on a client that is still sending would lose it the refusal, so the rest is dropped unread for a while. */
function lingerOver({ raw }: FastifyRequest, reply: FastifyReply): void {
  if (reply.raw.shouldKeepAlive) reply.removeHeader('connection');
  setTimeout(() => raw.complete || raw.destroy(), LINGER_MS).unref();
}

/** Answers a request that failed before it was a whole HTTP message, so that no route or reply exists for it. */
export function refuseUnreadable(error: Error, socket: Socket): void {
  const cause = errorCode(error) ?? '';
  // Only the HTTP parser's verdicts are answered. A handheld whose request stalled must see a lost link, and retry.
  if (socket.writable && cause.startsWith('HPE_')) {
    const { status, code, message } =
      cause === 'HPE_HEADER_OVERFLOW'
        ? new Failure('too_large', 'The address and headers are over the size limit.')
        : new Failure('invalid_request', 'The request is not valid HTTP.');
    const body = JSON.stringify({ code, message });
    const headers = {
      ...API_HEADERS,
      connection: 'close',
      'content-type': 'application/json',
      'content-length': body.length,
    };
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    socket.write([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

/** The one error handler: every failure leaves as `{code, message}`. */
export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterMs } = toFailure(error, request);
  // The route's pattern, never the URL, whose query may hold a VIN or a plate.
  const call = { method: request.method, route: request.routeOptions.url, status, code };
  if (status >= 500 && !(error instanceof Failure)) {
    // Not the whole error: a database's carries the values of the row.
    request.log.error({ ...call, cause: errorCode(error), stack: error.stack }, 'request failed');
  } else if (LOGGED_REFUSALS.includes(code)) {
    request.log.info({ ...call, address: request.ip }, 'request refused');
  }
  if (code === 'too_large') lingerOver(request, reply);
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1_000));
  reply.status(status).type('application/json').headers(API_HEADERS).send({ code, message });
}
