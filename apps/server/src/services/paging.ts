import type { Page, PageQuery } from '@port-tally/domain';
import type { ServerContext } from '../context';
import { Failure } from '../failure';
import { decodeCursor, toPage } from './cursors';

/** The number in a cursor, or 0 for none. One from before a restore is refused. */
export function placeOf(context: ServerContext, cursor: string | undefined): number {
  const place = decodeCursor(context, cursor);
  if (place === null) throw new Failure('cursor_expired');
  return place;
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
