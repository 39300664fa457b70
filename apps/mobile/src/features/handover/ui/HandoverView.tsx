import { LIMITS } from '@port-tally/domain';
import type { HandoverSummary } from '@port-tally/sync';
import { Fragment, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FactRows, Field, Rule, StatusBadge, SummaryCard, Text, usePager } from '@/shared/ui';
import { type SheetList, sheetOf } from '../model/handover-sheet';

const ENTRIES_SHOWN = 6;

function ListCard({ list: { title, entries } }: { list: SheetList }): ReactNode {
  const { shown, pager } = usePager(entries, ENTRIES_SHOWN);
  return (
    <Card title={title} gap={8}>
      {shown.map(({ id, subject, facts, note, tone }) => (
        <Fragment key={id}>
          <Rule />
          <Column gap={0}>
            <Text step="strong" ink={tone}>
              {subject}
            </Text>
            <Text step="caption" ink="second">
              {facts}
            </Text>
            {note !== '' && <Text>{note}</Text>}
          </Column>
        </Fragment>
      ))}
      {pager}
    </Card>
  );
}

interface HandoverViewProps {
  summary: HandoverSummary;
  /** The note being written, while the shift is the reader's own. */
  note?: { value: string; onChangeText: (text: string) => void };
}

export function HandoverView({ summary, note }: HandoverViewProps): ReactNode {
  const { t } = useTranslation('handover');
  const sheet = useMemo(() => sheetOf(summary), [summary]);
  const headline = summary.counts.tickets > summary.counts.scans ? 'tickets' : 'scans';
  const figure = sheet.counts.find(({ name }) => name === headline);
  const counts = sheet.counts.filter((count) => count !== figure);
  const { incidents, ...otherLists } = sheet.lists;
  const unsyncedInk = summary.counts.unsynced > 0 ? 'warning' : undefined;

  return (
    <>
      <SummaryCard
        gap={4}
        title={sheet.operator}
        right={
          <StatusBadge tone={summary.shift.status === 'open' ? 'waiting' : 'done'} label={sheet.status} />
        }
      >
        {[sheet.place, sheet.period, ...sheet.progress].map((fact) => (
          <Text key={fact} ink="second">
            {fact}
          </Text>
        ))}
      </SummaryCard>
      {note ? (
        <Field multiline {...note} label={t('note')} hint={t('noteHint')} maxLength={LIMITS.noteLength} />
      ) : (
        <Card title={t('note')} gap={4}>
          <Text>{sheet.note || t('none')}</Text>
        </Card>
      )}
      <Card label={t('countsTitle')}>
        <FactRows
          figure={figure}
          rows={counts.map((count) => ({
            ...count,
            ink: count.name === 'unsynced' ? unsyncedInk : undefined,
          }))}
        />
      </Card>
      <ListCard list={incidents} />
      {Object.entries(otherLists).map(
        ([name, list]) => list.entries.length > 0 && <ListCard key={name} list={list} />,
      )}
      <Text step="caption" ink="second" align="center">
        {sheet.asOf}
      </Text>
    </>
  );
}
