import type { Page } from '@port-tally/domain';
import { type ReactNode, useMemo } from 'react';
import { TableCard, type TableCardProps } from '@/shared/ui';
import type { ServerList } from './queries';
import { LoadingOrFailure } from './ReadNotices';

interface ServerTableProps<Item> extends Pick<
  TableCardProps<Item>,
  'title' | 'right' | 'columns' | 'empty' | 'above'
> {
  list: ServerList<Page<Item>>;
}

const idOf = ({ id }: { id: string }): string => id;

/** A table card that fetches its next page as the reader nears the end. */
export function ServerTable<Item extends { id: string }>({
  list,
  empty,
  ...table
}: ServerTableProps<Item>): ReactNode {
  const items = useMemo(() => list.data?.pages.flatMap((page) => page.items) ?? [], [list.data]);
  return (
    <TableCard
      {...table}
      items={items}
      keyOf={idOf}
      empty={list.data ? empty : <LoadingOrFailure read={list} />}
      footer={list.hasNextPage && <LoadingOrFailure read={{ ...list, refetch: list.fetchNextPage }} />}
      onEndReached={() => {
        if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
      }}
    />
  );
}
