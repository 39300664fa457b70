import type { Page, PageQuery } from '@port-tally/domain';
import type { ServerContext } from '../context';
import { Failure } from '../failure';

const CURSOR = /^([0-9a-f]{8})([0-9a-z]{1,10})$/;

/** A place in an organisation's commit order. */
export function encodeCursor({ installation }: ServerContext, seq: number): string {
  return installation.epoch + seq.toString(36);
}

/** The number in a cursor, or 0 for none. One from before a restore is refused. */
export function decodeCursor({ installation }: ServerContext, cursor: string | undefined): number {
  if (!cursor) return 0;
  const [, epoch, seq] = CURSOR.exec(cursor) ?? [];
  if (!seq) throw new Failure('invalid_request', 'The cursor is not one that this server gave out.');
  if (epoch !== installation.epoch) throw new Failure('cursor_expired');
  return parseInt(seq, 36);
}

/** One page from rows read with a limit of `limit + 1`. */
export function toPage<Item>(read: Item[], limit: number, cursorOf: (last: Item) => string): Page<Item> {
  const items = read.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && read.length > limit ? cursorOf(last) : null };
}

/** Pages by a unique key rather than an offset, so that a list which shrinks meanwhile skips nothing. */
export function pageByKey<Item>(
  items: readonly Item[],
  { after, limit }: PageQuery,
  keyOf: (item: Item) => string,
  order: 'ascending' | 'descending',
): Page<Item> {
  const follows = (a: string, b: string): boolean => (order === 'ascending' ? a > b : a < b);
  const rest = items.filter((item) => !after || follows(keyOf(item), after));
  return toPage(
    rest.sort((a, b) => (follows(keyOf(a), keyOf(b)) ? 1 : -1)),
    limit,
    keyOf,
  );
}
