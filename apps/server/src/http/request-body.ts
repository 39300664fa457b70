import type { IncomingHttpHeaders } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@port-tally/domain';
import { Failure } from '../failure';
import { errorCode } from '../installation/setup-error';

const JSON_TYPE = /^application\/json\s*(;|$)/i;
const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

const isJson = (headers: IncomingHttpHeaders): boolean => JSON_TYPE.test(headers['content-type'] ?? '');

export function bodyTooLarge(maxBytes: number): Failure {
  return new Failure('too_large', `The body is over this route's limit of ${maxBytes} bytes, zipped or not.`);
}

export function unzipBody(sent: Buffer, headers: IncomingHttpHeaders, maxBytes: number): Buffer {
  // React Native on Android drops Content-Encoding from a binary body. JSON never begins as gzip does.
  const isUnlabelledGzip = isJson(headers) && sent.subarray(0, GZIP_MAGIC.length).equals(GZIP_MAGIC);
  const encoding = headers['content-encoding']?.toLowerCase() ?? (isUnlabelledGzip ? 'gzip' : 'identity');
  if (encoding === 'identity') return sent;
  if (encoding !== 'gzip') throw new Failure('unsupported_type', 'Send the body plain or gzipped.');
  try {
    return gunzipSync(sent, { maxOutputLength: maxBytes });
  } catch (error) {
    if (errorCode(error) === 'ERR_BUFFER_TOO_LARGE') throw bodyTooLarge(maxBytes);
    throw new Failure('invalid_request', 'The gzipped body is damaged or cut short.');
  }
}

/** Runs before parsing, because a few megabytes of `[[[[` or `{},{},` parse into hundreds. */
function requireModestShape(json: Buffer): void {
  const { length } = json;
  let depth = 0;
  let values = 0;
  for (let at = 0; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (at++; at < length && json[at] !== QUOTE; at++) if (json[at] === BACKSLASH) at++;
    } else if (byte === COMMA) {
      values++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++;
      if (++depth > LIMITS.jsonDepth) {
        throw new Failure('invalid_request', `The body is nested more than ${LIMITS.jsonDepth} levels deep.`);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
  if (values > LIMITS.jsonValues) {
    throw new Failure('too_large', `The body holds more than ${LIMITS.jsonValues} values.`);
  }
}

export function parseJsonBody(bytes: Buffer, headers: IncomingHttpHeaders): unknown {
  if (!isJson(headers)) {
    throw new Failure('unsupported_type', 'Send the body as application/json.');
  }
  requireModestShape(bytes);
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new Failure('invalid_request', 'The body is not valid JSON.');
  }
}
