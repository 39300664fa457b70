import type { Voyage } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useDeskSites } from '@/entities/desk-site';
import { showVoyage, VoyageBars, voyageCaption } from '@/entities/voyage';
import { Card, Column, EmptyNotice, Icon, Row, SummaryCard, Text, useGutter, useWidth } from '@/shared/ui';

const LEAST_CARD_WIDTH = 270;

/** As many across as fit, evened out so that four cards make two rows of two, not three and one. */
function cardsAcross(count: number, room: number): number {
  const fitting = Math.max(1, Math.floor(room / LEAST_CARD_WIDTH));
  return Math.ceil(count / Math.ceil(count / fitting));
}

export function OpenVoyages({ voyages }: { voyages: Voyage[] }): ReactNode {
  const { t } = useTranslation(['dashboard', 'voyage']);
  const { nameOf } = useDeskSites();
  const { width, onLayout } = useWidth();
  const gap = useGutter();

  if (voyages.length === 0) {
    const action = { label: t('voyage:list.add'), onPress: () => router.navigate('/desk/admin') };
    return (
      <Card>
        <EmptyNotice
          icon="boat-outline"
          title={t('voyages.none')}
          hint={t('voyages.noneHint')}
          action={action}
        />
      </Card>
    );
  }
  // One card more than this would overflow the row, once the gaps are added.
  const flexBasis = `${100 / (cardsAcross(voyages.length, width) + 1)}%` as const;
  return (
    <Row wrap align="stretch" gap={gap} onLayout={onLayout}>
      {voyages.map((voyage) => (
        <SummaryCard
          key={voyage.id}
          onPress={() => showVoyage(voyage.id)}
          style={[styles.card, { flexBasis }]}
        >
          <Row gap={8} align="flex-start">
            <Column grow gap={0}>
              <Text step="heading">{voyage.vesselName}</Text>
              <Text step="caption" ink="second">
                {voyageCaption(voyage, nameOf(voyage.siteId))}
              </Text>
            </Column>
            <Icon name="chevron-forward" ink="accent" />
          </Row>
          <VoyageBars voyage={voyage} />
        </SummaryCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
