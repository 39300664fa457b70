import { lineCode, type Progress } from '@port-tally/domain';
import type { LineView } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { progressText } from '@/entities/voyage';
import { formatCount } from '@/shared/lib/format';
import { Card, Column, ProgressBar, Row, StatusBadge, Text } from '@/shared/ui';
import { isCountedLine } from './cargo-words';
import { ScanCode } from './ScanCode';

export function LineProgress(progress: Progress): ReactNode {
  const { t } = useTranslation('tally');
  const { tallied, expected, remaining, overBy } = progress;
  const count = progressText(progress);
  return (
    <Column gap={4}>
      <Row justify="space-between" gap={8} wrap>
        <Text step="strong">{count}</Text>
        <Text ink="second">{t('left', { amount: formatCount(remaining) })}</Text>
        {overBy > 0 && <StatusBadge tone="warning" label={t('overBy', { amount: formatCount(overBy) })} />}
      </Row>
      <ProgressBar label={count} value={tallied} total={expected} />
    </Column>
  );
}

export function LineSummary({ line }: { line: LineView }): ReactNode {
  const { t } = useTranslation('tally');
  const counted = isCountedLine(line);
  return (
    <Column gap={8}>
      <ScanCode scan={{ codeType: line.vin ? 'vin' : 'qr', value: lineCode(line) ?? '', line }} />
      {counted && <LineProgress {...line.progress} />}
      {!counted && line.progress.tallied > 0 && <StatusBadge tone="done" label={t('standing.tallied')} />}
      {line.withdrawn && <StatusBadge tone="warning" label={t('line.withdrawn')} />}
      {line.held && <StatusBadge tone="fault" icon="hand-left" label={t('standing.held')} />}
    </Column>
  );
}

export function LineCard({
  line,
  onPress,
}: {
  line: LineView;
  onPress?: (line: LineView) => unknown;
}): ReactNode {
  return (
    <Card onPress={onPress && (() => onPress(line))}>
      <LineSummary line={line} />
    </Card>
  );
}
