import type { ReactNode } from 'react';
import { formatCount } from '../lib/format';
import { SectionTitle } from './Card';
import { Column } from './Layout';
import { Text } from './Text';
import { usePager } from './use-pager';

const CARDS_SHOWN = 5;

interface PagedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

/** A counted run of cards that shares a screen with others. It is left out while it has none. */
export function PagedSection<Item>({ title, items, children }: PagedSectionProps<Item>): ReactNode {
  const { shown, pager } = usePager(items, CARDS_SHOWN);
  if (items.length === 0) return null;
  return (
    <Column role="region" aria-label={title}>
      <SectionTitle
        title={title}
        right={
          <Text step="heading" ink="second">
            {formatCount(items.length)}
          </Text>
        }
      />
      {shown.map((item) => children(item))}
      {pager}
    </Column>
  );
}
