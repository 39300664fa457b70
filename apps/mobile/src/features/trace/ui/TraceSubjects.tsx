import { lineCode, type Trace } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineStatus, showVoyage } from '@/entities/voyage';
import { formatKg, joinFacts } from '@/shared/lib/format';
import { Button, CargoCode, Column, Row, SummaryCard, Text, usePager } from '@/shared/ui';

const LINES_SHOWN = 3;

/** What the search named: manifest lines, even those never scanned, and a registered truck. */
export function TraceSubjects({ lines, truck }: Pick<Trace, 'lines' | 'truck'>): ReactNode {
  const { t } = useTranslation('trace');
  const { shown, pager } = usePager(lines, LINES_SHOWN);
  return (
    <>
      {shown.map(({ line, voyage }) => (
        <SummaryCard key={line.id}>
          <Row wrap justify="space-between">
            <Column gap={4} style={styles.words}>
              <CargoCode step="title" code={lineCode(line) ?? line.description} />
              <Text step="caption" ink="second">
                {joinFacts(
                  line.description,
                  voyage.vesselName,
                  voyage.voyageNo,
                  t('fact.line', { lineNo: line.lineNo }),
                  line.billOfLading,
                  line.port,
                )}
              </Text>
            </Column>
            <LineStatus line={line} />
            <Button kind="outlined" label={t('viewVoyage')} onPress={() => showVoyage(voyage.id)} />
          </Row>
        </SummaryCard>
      ))}
      {pager}
      {truck && (
        <SummaryCard gap={4}>
          <Text step="title">{truck.plate}</Text>
          <Text step="caption" ink="second">
            {t('registryTare', { weight: formatKg(truck.registryTareKg) })}
          </Text>
        </SummaryCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
