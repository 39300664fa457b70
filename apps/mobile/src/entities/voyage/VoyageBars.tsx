import { type Progress, type Voyage, voyageProgress } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCount } from '@/shared/lib/format';
import { Column, ProgressBar, Row, StatusBadge, Text } from '@/shared/ui';
import { formatAmount } from './voyage-words';

function MeasureBar({ progress, compact }: { progress: Progress; compact?: boolean | undefined }): ReactNode {
  const { t } = useTranslation('voyage');
  const { measure, tallied, expected, remaining, overBy, percent } = progress;
  const name = t(`progress.${measure}`);
  return (
    <Column gap={4}>
      <Row justify="space-between" align="baseline" gap={8} wrap>
        <Text step={compact ? 'strong' : 'display'}>
          {formatCount(tallied)}
          <Text ink="second">{t('progress.of', { expected: formatCount(expected) })}</Text>
        </Text>
        <Text step="label" ink="second">
          {name}
        </Text>
      </Row>
      <ProgressBar label={name} value={tallied} total={expected} />
      <Row gap={8} wrap>
        <Text step="caption" ink="second">
          {t('progress.remaining', { amount: formatAmount(measure, remaining) })}
        </Text>
        {overBy > 0 && (
          <StatusBadge
            tone="warning"
            label={t('progress.overBy', { amount: formatAmount(measure, overBy) })}
          />
        )}
        {percent !== null && (
          <Text step="label" style={styles.percent}>
            {t('progress.percent', { percent })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** A bar for each kind of cargo on the voyage. Unmanifested cargo stands beside them, never in them. */
export function VoyageBars({ voyage, compact }: { voyage: Voyage; compact?: boolean }): ReactNode {
  const { t } = useTranslation('voyage');
  const bars = voyageProgress(voyage);
  return (
    <Column gap={compact ? 8 : 12}>
      {bars.map((progress) => (
        <MeasureBar key={progress.measure} progress={progress} compact={compact} />
      ))}
      {bars.length === 0 && <Text ink="second">{t('progress.noManifest')}</Text>}
      {voyage.unmanifestedCount > 0 && (
        <StatusBadge
          tone="warning"
          label={t('progress.unmanifested', { amount: formatCount(voyage.unmanifestedCount) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ percent: { marginLeft: 'auto' } });
