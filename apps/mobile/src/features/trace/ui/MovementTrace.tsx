import type { Trace } from '@port-tally/domain';
import { space, widths } from '@port-tally/tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventStep, foldPhotos } from '@/entities/audit-event';
import { LoadingOrFailure } from '@/entities/server-data';
import { useTraceQuery } from '@/entities/trace-query';
import { Column, EmptyNotice, SectionTitle, Text, useCardSlices } from '@/shared/ui';
import { useTrace } from '../api/use-trace';
import { TracePaging } from './TracePaging';
import { TraceSearch } from './TraceSearch';
import { TraceSubjects } from './TraceSubjects';

/** The top of the card that holds the steps. */
function MovementsHead({ trace, query, count }: { trace: Trace; query: string; count: number }): ReactNode {
  const { t } = useTranslation('trace');
  const slices = useCardSlices();
  if (count === 0) {
    const known = trace.lines.length > 0 || trace.truck !== null;
    const title = known ? t('unmoved') : t('none', { query });
    return <EmptyNotice icon="search" title={title} hint={t(known ? 'unmovedHint' : 'noneHint')} />;
  }
  return (
    <View style={[slices.top, slices.title]}>
      <SectionTitle
        title={t('movements')}
        right={
          <Text step="caption" ink="second">
            {t('events', { count })}
          </Text>
        }
      />
    </View>
  );
}

export function MovementTrace(): ReactNode {
  const { t } = useTranslation('trace');
  const slices = useCardSlices();
  const [{ query, before }, ask] = useTraceQuery();
  const read = useTrace({ query, before });
  const trace = read.data;
  const events = useMemo(() => foldPhotos(trace?.events ?? []), [trace]);
  const search = (typed: string): unknown =>
    typed === query && !before ? read.refetch() : ask({ query: typed });

  const head = (
    <Column gap={16}>
      <TraceSearch query={query} onSearch={search} />
      {query === '' && <EmptyNotice icon="git-commit-outline" title={t('start')} hint={t('startHint')} />}
      {query !== '' && !trace && <LoadingOrFailure read={read} />}
      {trace && (
        <>
          <TraceSubjects lines={trace.lines} truck={trace.truck} />
          <TracePaging trace={trace} before={before} onMove={(time) => ask({ query, before: time })} />
          <MovementsHead trace={trace} query={query} count={events.length} />
        </>
      )}
    </Column>
  );

  return (
    <Column grow role="list" aria-label={t('movements')} style={styles.column}>
      <FlashList
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={[slices.middle, styles.step]}>
            <EventStep inFull event={item} last={item === events.at(-1)} />
          </View>
        )}
        ListHeaderComponent={head}
        ListFooterComponent={events.length > 0 ? <View style={slices.bottom} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: widths.reading },
  step: { paddingHorizontal: space[16] },
  content: { paddingVertical: space[16] },
});
