import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../Card';
import { useCardSlices } from '../card-slices';
import { type TableColumn, TableHead } from './TableRow';

export interface TableProps<Item> {
  title: string;
  /** Stands opposite the title: a total, or an action. */
  right?: ReactNode;
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Shown when there are no items: an empty notice, a spinner or a failure. */
  empty: ReactNode;
}

export function TableTop<Item>({ table, stacked }: { table: TableProps<Item>; stacked: boolean }): ReactNode {
  const slices = useCardSlices();
  return (
    <View style={slices.top}>
      <View style={slices.title}>
        <SectionTitle title={table.title} right={table.right} />
      </View>
      {table.items.length === 0 ? table.empty : !stacked && <TableHead columns={table.columns} />}
    </View>
  );
}
