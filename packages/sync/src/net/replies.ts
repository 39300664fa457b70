import { failureSchema } from '@port-tally/domain';
import type { z } from 'zod';
import { RequestFailure, type RequestFailureKind } from '../api/failures';

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A 200 proves nothing by itself: a captive portal sends one too. */
export function parseReply<Reply>(schema: z.ZodType<Reply>, text: string): Reply {
  const reply = schema.safeParse(readJson(text));
  if (!reply.success) throw new RequestFailure('invalid');
  return reply.data;
}

/** Only a failure in our server's own words counts as a refusal. */
export function failureOfReply(status: number, text: string): RequestFailure {
  const body = readJson(text);
  const { data } = failureSchema.safeParse(body);
  const reply = data && { ...data, status, body };
  if (status >= 500 || status === 429 || status === 408) return new RequestFailure('unavailable', reply);
  return new RequestFailure(reply ? 'refused' : 'invalid', reply);
}

/** Why no connection was made, from what the platform's error says and how the clock looks. */
export function connectionFailureKind(detail: string, clockLooksWrong: boolean): RequestFailureKind {
  if (clockLooksWrong || /NOT_?YET_?VALID/i.test(detail)) return 'wrong-clock';
  return /CERT_|certificat|chain validation|not verified/i.test(detail)
    ? 'untrusted-certificate'
    : 'unreachable';
}
