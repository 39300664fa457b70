import type { ServerContext } from '../../context';

/** How far a handheld has pulled. */
export interface PullPlace {
  /** It has every change up to this sequence number. */
  sinceSeq: number;
  /** Where the last page stopped, when the changes up to `upToSeq` did not fit in it. */
  paging?: { upToSeq: number; part: number; after: number };
}

const RADIX = 36;
const NUMBERS = /^[0-9a-z]{1,10}(?:(?:\.[0-9a-z]{1,10}){2}\.-?[0-9a-z]{1,10})?$/;

export function encodePlace({ installation }: ServerContext, { sinceSeq, paging }: PullPlace): string {
  const numbers = paging ? [sinceSeq, paging.upToSeq, paging.part, paging.after] : [sinceSeq];
  return installation.epoch + numbers.map((number) => number.toString(RADIX)).join('.');
}

/** Null for a cursor from before a restore, or one this server never gave: the pull then starts over. */
export function decodePlace({ installation }: ServerContext, cursor: string | undefined): PullPlace | null {
  if (!cursor) return { sinceSeq: 0 };
  const numbers = cursor.slice(installation.epoch.length);
  if (!cursor.startsWith(installation.epoch) || !NUMBERS.test(numbers)) return null;
  const [sinceSeq = 0, upToSeq, part = 0, after = 0] = numbers
    .split('.')
    .map((text) => parseInt(text, RADIX));
  return upToSeq === undefined ? { sinceSeq } : { sinceSeq, paging: { upToSeq, part, after } };
}
