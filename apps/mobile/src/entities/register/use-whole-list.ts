import type { Page } from '@port-tally/domain';
import { useEffect, useMemo } from 'react';
import type { ServerList } from '../server-data';

const { compare } = new Intl.Collator('en', { numeric: true });
const squeezed = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/**
 * Reads every page of a short list, then sorts and searches it by `wordsOf`, which must be stable.
 * The server can do neither, because it keeps names and plates sealed.
 */
export function useWholeList<Item>(
  list: ServerList<Page<Item>>,
  wordsOf: (item: Item) => string,
  search = '',
): ServerList<Page<Item>> {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const sorted = useMemo(
    () =>
      data?.pages
        .flatMap(({ items }) => items)
        .sort((one, other) => compare(wordsOf(one), wordsOf(other)))
        .map((item) => ({ item, words: squeezed(wordsOf(item)) })) ?? [],
    [data, wordsOf],
  );
  const found = useMemo(() => {
    const wanted = squeezed(search);
    const items = sorted.filter(({ words }) => words.includes(wanted)).map(({ item }) => item);
    return { pages: [{ items, next: null }], pageParams: [] };
  }, [sorted, search]);

  return list.data ? { ...list, data: found } : list;
}
