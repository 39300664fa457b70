import type { Page } from '@port-tally/domain';
import type { ServerContext } from '../context';
import { Failure } from '../failure';

const CURSOR = /^([0-9a-f]{8})([0-9a-z]{1,10})$/;

/** A place in an organisation's commit order. */
export function encodeCursor({ installation }: ServerContext, seq: number): string {
  return installation.epoch + seq.toString(36);
}

/** The sequence number; 0 for no cursor, and null for one from before a restore. */
export function decodeCursor({ installation }: ServerContext, cursor: string | undefined): number | null {
  if (!cursor) return 0;
  const [, epoch, seq] = CURSOR.exec(cursor) ?? [];
  if (!seq) throw new Failure('invalid_request', 'The cursor is not one that this server gave out.');
  return epoch === installation.epoch ? parseInt(seq, 36) : null;
}

/** One page from rows read with a limit of `limit + 1`. */
export function toPage<Item>(read: Item[], limit: number, cursorOf: (last: Item) => string): Page<Item> {
  const items = read.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && read.length > limit ? cursorOf(last) : null };
}
