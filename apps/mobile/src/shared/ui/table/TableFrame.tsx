import { radius, space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../../theme';
import { SectionTitle } from '../Card';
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

/** The card is drawn in three slices, so that a virtualised list can put rows between them. */
export const useSlices = styleHook(({ colours }) => {
  const sides = {
    backgroundColor: colours.card,
    borderColor: colours.cardOutline,
    borderLeftWidth: stroke.card,
    borderRightWidth: stroke.card,
  };
  return {
    top: {
      ...sides,
      borderTopWidth: stroke.card,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    title: { padding: space[16] },
    middle: sides,
    bottom: {
      ...sides,
      minHeight: radius.card,
      borderBottomWidth: stroke.card,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
});

export function TableTop<Item>({ table, stacked }: { table: TableProps<Item>; stacked: boolean }): ReactNode {
  const slices = useSlices();
  return (
    <View style={slices.top}>
      <View style={slices.title}>
        <SectionTitle title={table.title} right={table.right} />
      </View>
      {table.items.length === 0 ? table.empty : !stacked && <TableHead columns={table.columns} />}
    </View>
  );
}
