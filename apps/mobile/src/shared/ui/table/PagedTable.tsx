import { space } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardSlices } from '../card-slices';
import { Rule } from '../Layout';
import { usePager } from '../use-pager';
import { useWidth } from '../use-width';
import { type TableProps, TableTop } from './TableFrame';
import { mustStack, TableRow } from './TableRow';

/** A table that shares a scrolling screen with other cards, and so shows a few rows at a time. */
export function PagedTable<Item>({
  pageSize = 10,
  ...table
}: TableProps<Item> & { pageSize?: number }): ReactNode {
  const slices = useCardSlices();
  const { width, onLayout } = useWidth();
  const stacked = mustStack(table.columns, width);
  const { shown, pager } = usePager(table.items, pageSize);

  return (
    <View role="table" aria-label={table.title} onLayout={onLayout}>
      <TableTop table={table} stacked={stacked} />
      <View style={slices.middle}>
        {shown.map((item) => (
          <TableRow key={table.keyOf(item)} columns={table.columns} item={item} stacked={stacked} />
        ))}
        {pager && <Rule />}
      </View>
      <View style={[slices.bottom, Boolean(pager) && styles.pager]}>{pager}</View>
    </View>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: space[16], paddingVertical: space[8] } });
