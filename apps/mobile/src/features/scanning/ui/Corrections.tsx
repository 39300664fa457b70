import type { ScanDetail } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/entities/shift';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { Button, Card, Column, Row, Text } from '@/shared/ui';
import { AmendDialog } from './AmendDialog';
import { VoidDialog } from './VoidDialog';

export function CorrectionButtons({ scan }: { scan: ScanDetail }): ReactNode {
  const { t } = useTranslation('scanning');
  const [open, setOpen] = useState<'amend' | 'void' | null>(null);
  const close = (): void => setOpen(null);
  if (scan.voided) return null;
  if (!scan.mayCorrect) {
    return (
      <Text step="caption" ink="second" align="center">
        {t('correction.supervisorOnly')}
      </Text>
    );
  }
  return (
    <Row>
      <Button
        grow
        kind="outlined"
        icon="create-outline"
        label={t('correction.amend')}
        onPress={() => setOpen('amend')}
      />
      <Button grow kind="outlined" icon="ban" label={t('correction.void')} onPress={() => setOpen('void')} />
      {open === 'amend' && <AmendDialog scan={scan} onClose={close} />}
      {open === 'void' && <VoidDialog scan={scan} onClose={close} />}
    </Row>
  );
}

export function CorrectionHistory({ scan }: { scan: ScanDetail }): ReactNode {
  const { t } = useTranslation('scanning');
  const { timezone } = useShift().site;
  if (scan.corrections.length === 0) return null;
  return (
    <Card title={t('correction.history')} gap={8}>
      {scan.corrections.map(({ id, action, reason, capturedAt }) => (
        <Column key={id} gap={0}>
          <Text step="label" ink="second">
            {joinFacts(t(`correction.action.${action}`), formatWhen(capturedAt, timezone))}
          </Text>
          <Text>{reason}</Text>
        </Column>
      ))}
    </Card>
  );
}
