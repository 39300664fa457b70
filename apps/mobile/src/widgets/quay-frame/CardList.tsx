import { space } from '@port-tally/tokens';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  card: (item: Item) => ReactNode;
  /** Scrolls away with the cards. */
  above?: ReactElement | null;
  empty: ReactElement;
}

/**
 * A whole shift's cards, of which only those near the view are drawn. It is the screen's scroller.
 * Not FlashList: in a browser it measures a covered screen's cards as 0 high, and then draws them all.
 */
export function CardList<Item extends { id: string }>({
  items,
  card,
  above,
  empty,
}: CardListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.spaced}>{card(item)}</View>}
      ListHeaderComponent={above}
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space[12] }, spaced: { paddingBottom: space[12] } });
