import type { LineContent, ManifestRevision } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '@/shared/lib/format';
import { Column, FigureTile, PagedTable, Row, StatusBadge, type TableColumn, Text } from '@/shared/ui';
import { amountOf, differences } from '../model/line-words';
import { LineName } from './LineName';

const ROWS_SHOWN = 5;
const TONES = {
  added: 'done',
  changed: 'waiting',
  removed: 'warning',
  warnings: 'warning',
  errors: 'fault',
} as const;

type Part = keyof typeof TONES;
type RowMessage = ManifestRevision['errors'][number];

function Change({ before, after, byLineNumber }: ManifestRevision['changed'][number]): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'import' });
  return (
    <Column gap={4}>
      <Text>{differences(before, after).join('\n')}</Text>
      {byLineNumber && <StatusBadge tone="warning" label={t('byLineNumber')} />}
    </Column>
  );
}

/** What a file would do. Whatever needs the manager's eye comes first. */
export function RevisionPreview({ revision }: { revision: ManifestRevision }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'import' });
  const { outcome, counts } = revision;

  function table<Item>(part: Part, items: Item[], columns: TableColumn<Item>[]): ReactNode {
    const total = formatCount(counts[part]);
    const label = counts[part] > items.length ? t('sample', { shown: items.length, total }) : total;
    return (
      items.length > 0 && (
        <PagedTable
          title={t(`part.${part}`)}
          right={<StatusBadge tone={TONES[part]} label={label} />}
          columns={columns}
          items={items}
          keyOf={(item) => String(items.indexOf(item))}
          pageSize={ROWS_SHOWN}
          empty={null}
        />
      )
    );
  }

  const messages: TableColumn<RowMessage>[] = [
    { title: t('where'), width: 80, cell: ({ row }) => t('row', { row }) },
    { title: t('problem'), width: 400, cell: ({ message }) => message },
  ];
  const cargo = { title: t('cargo'), width: 240, cell: (line: LineContent) => <LineName line={line} /> };

  return (
    <>
      {outcome !== 'refused' && (
        <Row wrap align="stretch" gap={8}>
          {(['added', 'changed', 'removed'] as const).map((part) => (
            <FigureTile
              compact
              key={part}
              label={t(`part.${part}`)}
              value={counts[part]}
              tone={counts[part] > 0 ? TONES[part] : undefined}
            />
          ))}
          <FigureTile compact label={t('part.unchanged')} value={counts.unchanged} />
        </Row>
      )}
      {table('errors', revision.errors, messages)}
      {table('warnings', revision.warnings, messages)}
      {table('removed', revision.removed, [
        cargo,
        {
          title: t('tally'),
          width: 240,
          cell: (line) =>
            line.tallied > 0 ? (
              <StatusBadge tone="warning" label={t('keepsTally', { amount: amountOf(line, line.tallied) })} />
            ) : (
              t('untallied')
            ),
        },
      ])}
      {table('changed', revision.changed, [
        { ...cargo, cell: ({ after }) => <LineName line={after} /> },
        { title: t('change'), width: 240, cell: (change) => <Change {...change} /> },
      ])}
      {table('added', revision.added, [
        cargo,
        { title: t('quantity'), width: 240, cell: (line) => amountOf(line) },
      ])}
    </>
  );
}
