import type { Trace } from '@port-tally/domain';
import { space, widths } from '@port-tally/tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventStep, foldPhotos } from '@/entities/audit-event';
import { Unread } from '@/entities/server-data';
import { useTraceQuery } from '@/entities/trace-query';
import { Column, EmptyNotice, SectionTitle, Text } from '@/shared/ui';
import { useTrace } from '../api/use-trace';
import { TracePaging } from './TracePaging';
import { TraceSearch } from './TraceSearch';
import { TraceSubjects } from './TraceSubjects';

function Findings({ trace, query, count }: { trace: Trace; query: string; count: number }): ReactNode {
  const { t } = useTranslation('trace');
  const known = trace.lines.length > 0 || trace.truck !== null;
  return (
    <>
      <TraceSubjects lines={trace.lines} truck={trace.truck} />

      {count === 0 ? (
        <EmptyNotice
          icon="search"
          title={known ? t('unmoved') : t('none', { query })}
          hint={t(known ? 'unmovedHint' : 'noneHint')}
        />
      ) : (
        <SectionTitle
          title={t('movements')}
          right={
            <Text step="caption" ink="second">
              {t('events', { count })}
            </Text>
          }
        />
      )}
    </>
  );
}

export function MovementTrace(): ReactNode {
  const [{ query, before }, ask] = useTraceQuery();
  const { t } = useTranslation('trace');
  const trace = useTrace({ query, before });
  const search = (typed: string): unknown =>
    typed === query && !before ? trace.refetch() : ask({ query: typed });
  const events = useMemo(() => foldPhotos(trace.data?.events ?? []), [trace.data]);

  return (
    <Column grow role="list" aria-label={t('movements')} style={styles.column}>
      <FlashList
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EventStep inFull event={item} last={item === events.at(-1)} />}
        ListHeaderComponent={
          <Column gap={16} style={styles.head}>
            <TraceSearch query={query} onSearch={search} />
            {query === '' && (
              <EmptyNotice icon="git-commit-outline" title={t('start')} hint={t('startHint')} />
            )}
            {query !== '' && !trace.data && <Unread read={trace} />}
            {trace.data && <Findings trace={trace.data} query={query} count={events.length} />}
            {trace.data && (
              <TracePaging
                trace={trace.data}
                before={before}
                onMove={(time) => ask({ query, before: time })}
              />
            )}
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: widths.reading },
  head: { paddingBottom: space[16] },
  content: { paddingVertical: space[16] },
});
