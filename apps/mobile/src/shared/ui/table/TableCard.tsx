import { space } from '@port-tally/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardSlices } from '../card-slices';
import { Column } from '../Layout';
import { useWidth } from '../use-width';
import { type TableProps, TableTop } from './TableFrame';
import { mustStack, TableRow } from './TableRow';

export interface TableCardProps<Item> extends TableProps<Item> {
  /** Filters and figures that scroll away above the card. */
  above?: ReactNode;
  /** Under the last row: the next page's spinner or failure. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A table of any length. It is the screen's scroller, so it goes in a frame with `scroll={false}`. */
export function TableCard<Item>({ above, footer, onEndReached, ...table }: TableCardProps<Item>): ReactNode {
  const slices = useCardSlices();
  const { width, onLayout } = useWidth();
  const stacked = mustStack(table.columns, width);
  return (
    <Column grow role="table" aria-label={table.title} onLayout={onLayout}>
      <FlashList
        data={table.items}
        keyExtractor={table.keyOf}
        renderItem={({ item }) => (
          <View style={slices.middle}>
            <TableRow columns={table.columns} item={item} stacked={stacked} />
          </View>
        )}
        ListHeaderComponent={
          <Column gap={16}>
            {above}
            <TableTop table={table} stacked={stacked} />
          </Column>
        }
        ListFooterComponent={<View style={slices.bottom}>{footer}</View>}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space[16] } });
