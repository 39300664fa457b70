import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** Shows a list a few items at a time. `pager` is null while they all fit on one page. */
export function usePager<Item>(
  items: readonly Item[],
  pageSize: number,
): { shown: Item[]; pager: ReactNode } {
  const { t } = useTranslation();
  const [askedPage, setPage] = useState(0);
  const lastPage = Math.max(0, Math.ceil(items.length / pageSize) - 1);
  const page = Math.min(askedPage, lastPage);
  const from = page * pageSize;
  const shown = items.slice(from, from + pageSize);
  if (lastPage === 0) return { shown, pager: null };

  const pager = (
    <Row>
      <Text step="caption" ink="second" grow>
        {t('pager.range', { from: from + 1, to: from + shown.length, total: items.length })}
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
  );
  return { shown, pager };
}
