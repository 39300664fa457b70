import type { LineView } from '@port-tally/sync';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineCard, LineSearchField } from '@/entities/scan';
import { showDetail, useLineTally, useTrigger } from '@/features/scanning';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatCount } from '@/shared/lib/format';
import { EmptyNotice } from '@/shared/ui';
import { CardList, QuayFrame } from '@/widgets/quay-frame';

/** A search covers the whole manifest: "already tallied" is also an answer to "where is this car?". */
function linesToShow(remaining: LineView[], sought: string): LineView[] {
  return sought ? handheld.scanning.searchLines(sought) : remaining;
}

export function RemainingPage(): ReactNode {
  const { t } = useTranslation('tally');
  const remaining = useLiveOnScreen(handheld.scanning.remaining);
  const [text, setText] = useState('');
  const sought = useDeferredValue(text.trim());
  const lines = useMemo(() => linesToShow(remaining, sought), [remaining, sought]);
  const { pick, dialog } = useLineTally(showDetail);
  useTrigger();
  return (
    <QuayFrame
      title={t('remaining.title')}
      subtitle={t('remaining.lines', { count: remaining.length, amount: formatCount(remaining.length) })}
      backTo="/quay"
      scroll={false}
    >
      <CardList
        above={<LineSearchField value={text} onChange={setText} />}
        items={lines}
        card={(line) => <LineCard line={line} onPress={pick} />}
        empty={
          sought ? (
            <EmptyNotice icon="search" title={t('line.noMatch')} />
          ) : (
            <EmptyNotice icon="checkmark-done" title={t('remaining.none')} />
          )
        }
      />
      {dialog}
    </QuayFrame>
  );
}
