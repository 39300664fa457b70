import { space } from '@port-tally/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  card: (item: Item) => ReactNode;
  /** Scrolls away with the cards. */
  above?: ReactElement | null;
  empty: ReactElement;
}

/** A whole shift's cards, of which only those in view are drawn. It is the screen's scroller. */
export function CardList<Item extends { id: string }>({
  items,
  card,
  above,
  empty,
}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.spaced}>{card(item)}</View>}
      ListHeaderComponent={above}
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      // New work goes on top, and should push the rest down in plain sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space[12] }, spaced: { paddingBottom: space[12] } });
