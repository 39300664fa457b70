import { space } from '@port-tally/tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { Row, Rule } from '../Layout';
import { Text } from '../Text';
import { useWidth } from '../use-width';
import { type TableProps, TableTop, useSlices } from './TableFrame';
import { mustStack, TableRow } from './TableRow';

/** A table that shares a scrolling screen with other cards, and so shows a few rows at a time. */
export function PagedTable<Item>({
  pageSize = 10,
  ...table
}: TableProps<Item> & { pageSize?: number }): ReactNode {
  const { t } = useTranslation();
  const slices = useSlices();
  const { width, onLayout } = useWidth();
  const stacked = mustStack(table.columns, width);
  const [askedPage, setPage] = useState(0);
  const total = table.items.length;
  const lastPage = Math.max(0, Math.ceil(total / pageSize) - 1);
  const page = Math.min(askedPage, lastPage);
  const from = page * pageSize;
  const shown = table.items.slice(from, from + pageSize);

  return (
    <View role="table" aria-label={table.title} onLayout={onLayout}>
      <TableTop table={table} stacked={stacked} />
      <View style={slices.middle}>
        {shown.map((item) => (
          <TableRow key={table.keyOf(item)} columns={table.columns} item={item} stacked={stacked} />
        ))}
        {lastPage > 0 && <Rule />}
      </View>
      <View style={slices.bottom}>
        {lastPage > 0 && (
          <Row gap={8} style={styles.pager}>
            <Text step="caption" ink="second" grow>
              {t('pager.range', { from: from + 1, to: from + shown.length, total })}
            </Text>
            <IconButton
              repeatable
              icon="chevron-back"
              label={t('pager.previous')}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <IconButton
              repeatable
              icon="chevron-forward"
              label={t('pager.next')}
              disabled={page === lastPage}
              onPress={() => setPage(page + 1)}
            />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: space[16], paddingVertical: space[8] } });
